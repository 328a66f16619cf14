import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Send from 'lucide-react-native/icons/send';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { type ReactElement, useState } from 'react';
import { useMessages } from '../../i18n/language-context';
import { sosMessages } from '../../i18n/sos';
import { useAppStore } from '../../state/app-context';
import { createContactsStore } from '../../state/contacts-store';
import { createSosStore } from '../../state/sos-store';
import { ActionTile } from '../../ui/action-tile';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

export function ShareActions(): ReactElement {
  const t = useMessages(sosMessages);
  const { share, shareLocation, openRoute } = useAppStore(createSosStore, (sos) => sos);
  const contacts = useAppStore(createContactsStore, (state) => state.contacts);
  const [isContactPromptVisible, setContactPromptVisible] = useState(false);
  const primaryContact = contacts.find((contact) => contact.isPrimary);
  const otherContacts = contacts.filter((contact) => !contact.isPrimary);

  function shareWithoutContact(): void {
    setContactPromptVisible(false);
    void shareLocation(null);
  }

  if (share.phase === 'locating') {
    return (
      <>
        <Notice tone="info" icon={LocateFixed} title={t.locating} body={t.locatingDetail} isAnnounced />
        <ActionTile
          tone="primary"
          icon={Send}
          title={t.sendNow}
          detail={t.sendNowDetail}
          onPress={share.skipWait}
        />
      </>
    );
  }
  if (isContactPromptVisible) {
    return (
      <Notice tone="info" icon={UserRoundPlus} title={t.noContactTitle} body={t.noContactBody} isAnnounced>
        <Button label={t.addContact} onPress={() => openRoute('/contacts/new')} />
        <Button label={t.pickRecipient} variant="secondary" onPress={shareWithoutContact} />
      </Notice>
    );
  }
  return (
    <>
      {share.phase === 'composed' &&
        share.outcome !== 'failed' &&
        otherContacts.map((contact) => (
          <Button
            key={contact.id}
            variant="secondary"
            icon={Send}
            label={t.shareWith(contact.name)}
            onPress={() => shareLocation(contact)}
          />
        ))}
      <ActionTile
        tone="primary"
        icon={MapPin}
        title={t.share}
        detail={primaryContact ? t.shareDetail(primaryContact.name) : t.shareDetailNoContact}
        onPress={() => (primaryContact ? shareLocation(primaryContact) : setContactPromptVisible(true))}
      />
    </>
  );
}
