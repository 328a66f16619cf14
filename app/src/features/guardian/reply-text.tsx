import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

const BULLET = /^[•*-] /;

/** Draws plain text as paragraphs and hanging bullets. Nothing in it becomes a link. */
export function ReplyText({ text }: { text: string }): ReactElement {
  const lines = text.split('\n').filter((line) => line.trim() !== '');
  return (
    <View style={styles.lines}>
      {lines.map((line, index) => (
        <View key={index} style={styles.line}>
          {BULLET.test(line) && (
            <Text aria-hidden color="textMuted">
              •
            </Text>
          )}
          <Text selectable style={styles.text}>
            {line.replace(BULLET, '')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
