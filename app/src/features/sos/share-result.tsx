import { formatCoordinates } from '@travel-safety/domain/geo/coordinates';
import { listFixCaveats } from '@travel-safety/domain/sos/location-message';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLang, useMessages } from '../../i18n/language-context';
import { sosMessages } from '../../i18n/sos';
import { useAppContext } from '../../state/app-context';
import type { ComposedShare } from '../../state/sos-store';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { showToast } from '../../ui/toast';

export function ShareResult({ share: { fix, message, outcome } }: { share: ComposedShare }): ReactElement {
  const t = useMessages(sosMessages);
  const lang = useLang();
  const { system, clock } = useAppContext();
  const isUnsent = outcome === 'failed' || outcome === 'cancelled';

  async function copyMessage(): Promise<void> {
    await system.copyText(message);
    showToast(t.copied, 'success');
  }

  return (
    <>
      <Notice tone={isUnsent ? 'warning' : 'info'} {...t.outcomes[outcome]} isAnnounced />
      {fix ? (
        <View>
          <Text variant="detail" color="textMuted">
            {t.positionInMessage}
          </Text>
          <Text variant="title" selectable>
            {formatCoordinates(fix)}
          </Text>
          {listFixCaveats(fix, clock.now(), lang).map((caveat) => (
            <Text key={caveat} variant="label" color="warningText">
              {caveat}
            </Text>
          ))}
        </View>
      ) : (
        <Notice tone="warning" body={t.noPosition} />
      )}
      {/* Shown for every outcome: a phone without a SIM opens the composer and reports no error. */}
      <View style={styles.row}>
        <View style={styles.fill}>
          <Button
            variant="secondary"
            icon={Share}
            label={t.shareOtherApp}
            onPress={() => system.shareText(message)}
          />
        </View>
        <IconButton icon={Copy} color="primary" label={t.copy} onPress={copyMessage} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
