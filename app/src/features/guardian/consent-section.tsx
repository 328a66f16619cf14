import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { commonMessages } from '../../i18n/common';
import { guardianMessages } from '../../i18n/guardian';
import { useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import { createConsentStore } from '../../state/guardian/consent-store';
import { ListCard } from '../../ui/card';
import { Section } from '../../ui/section';
import { ToggleRow } from '../../ui/toggle-row';

export function GuardianConsentSection(): ReactElement {
  const t = useMessages(guardianMessages);
  const { tabs } = useMessages(commonMessages);
  const { hasConsent, setConsent } = useAppStore(createConsentStore, (consent) => consent);
  return (
    <Section title={tabs.guardian} footnote={t.consentDetail}>
      <ListCard>
        <ToggleRow
          role="switch"
          icon={MessageCircle}
          title={t.consentToggle}
          isChecked={hasConsent}
          onChange={setConsent}
        />
      </ListCard>
    </Section>
  );
}
