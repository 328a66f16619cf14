import { buildAlertMessage } from '@travel-safety/domain/check-in/alert-message';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { checkInSetupMessages } from '../../i18n/check-in-setup';
import { checkInSmsMessages } from '../../i18n/check-in-sms';
import { useMessages } from '../../i18n/language-context';
import { useAppContext, useAppStore } from '../../state/app-context';
import { useRunningCheckIn } from '../../state/check-in/view-store';
import { createContactsStore } from '../../state/contacts-store';
import { createLocationStore } from '../../state/location-store';
import { createSettingsStore } from '../../state/settings-store';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { createStyleHook, radii, spacing } from '../../ui/theme';
import { NoContactState } from './no-contact-state';
import { useComposeSms } from './use-compose-sms';

export function AlertPreviewScreen(): ReactElement {
  const t = useMessages(checkInSetupMessages);
  const styles = useStyles();
  const { clock, http } = useAppContext();
  const contacts = useAppStore(createContactsStore, (state) => state.contacts);
  const savedName = useAppStore(createSettingsStore, (state) => state.travellerName);
  const lastFix = useAppStore(createLocationStore, (state) => state.lastFix);
  const checkIn = useRunningCheckIn();
  const composeSms = useComposeSms();
  const alert = {
    travellerName: checkIn?.travellerName ?? savedName ?? '…',
    fix: checkIn ? checkIn.location : lastFix,
    // The phone never learns a contact's token.
    pageUrl: `${http.baseUrl}/a/…`,
    now: clock.now(),
  };

  return (
    <Screen title={t.preview}>
      {contacts.length === 0 ? <NoContactState /> : <Text>{t.previewIntro}</Text>}
      {contacts.map(({ id, name, phoneE164, lang }, index) => (
        <Section key={id} title={name} footnote={index === contacts.length - 1 ? t.previewPage : undefined}>
          <View style={styles.bubble}>
            <Text>{buildAlertMessage({ ...alert, lang })}</Text>
          </View>
          <Button
            variant="secondary"
            icon={Send}
            label={t.introduce(name)}
            onPress={() => composeSms(phoneE164, checkInSmsMessages[lang].introduction)}
          />
        </Section>
      ))}
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bubble: {
    marginRight: spacing.xxl,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderBottomLeftRadius: radii.sm,
    backgroundColor: colors.primarySoft,
  },
}));
