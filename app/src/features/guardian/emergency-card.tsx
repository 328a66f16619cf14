import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { sosMessages } from '../../i18n/sos';
import { WayfindingLinks } from '../../map/wayfinding-links';
import { useAppContext } from '../../state/app-context';
import { createContactsStore } from '../../state/contacts-store';
import { createSosStore } from '../../state/sos-store';
import { Button } from '../../ui/button';
import { FixedArea } from '../../ui/large-text';
import { Text } from '../../ui/text';
import { createStyleHook, radii, spacing } from '../../ui/theme';
import { EmergencyCallButton } from '../../widgets/emergency-call-button';
import { PositionSummary } from './position-summary';
import { ReplyText } from './reply-text';

/** The buttons come before the steps, so that they are on screen on a small phone with large text. */
export function EmergencyCard({ guidance }: { guidance: string }): ReactElement {
  const { share } = useMessages(sosMessages);
  const styles = useStyles();
  const { getStore } = useAppContext();
  const [headline, ...steps] = guidance.split('\n');

  function sharePosition(): void {
    const { openSheet, shareLocation } = getStore(createSosStore).getState();
    const { contacts } = getStore(createContactsStore).getState();
    // The sheet shows the progress and the outcome.
    openSheet();
    void shareLocation(contacts.find((contact) => contact.isPrimary) ?? null);
  }

  return (
    <View style={styles.card}>
      <FixedArea>
        <Text variant="title" color="onDanger" style={styles.headline}>
          {headline}
        </Text>
      </FixedArea>
      <View style={styles.body}>
        <FixedArea>
          <EmergencyCallButton />
          <Button label={share} icon={MapPin} onPress={sharePosition} />
        </FixedArea>
        <PositionSummary />
        <WayfindingLinks />
        <ReplyText text={steps.join('\n')} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    borderWidth: 2,
    borderColor: colors.danger,
    borderRadius: radii.lg,
    backgroundColor: colors.dangerSoft,
    overflow: 'hidden',
  },
  headline: { padding: spacing.md, backgroundColor: colors.danger },
  body: { gap: spacing.md, padding: spacing.md },
}));
