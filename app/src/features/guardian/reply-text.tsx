import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

const BULLET = /^[•*-] /;

const OPENING_PHRASE = /^.{1,80}?[.!?:](?=\s|$)/;

/** Emphasises the direct answer that opens a reply, and the heading of a list. */
function splitEmphasis(line: string, index: number): [emphasis: string, rest: string] {
  if (BULLET.test(line)) return ['', line.replace(BULLET, '')];
  const emphasis = ((index === 0 || line.endsWith(':')) && OPENING_PHRASE.exec(line)?.[0]) || '';
  return [emphasis, line.slice(emphasis.length)];
}

/** Draws plain text as paragraphs and hanging bullets. Nothing in it becomes a link. */
export function ReplyText({ text }: { text: string }): ReactElement {
  const lines = text.split('\n').filter((line) => line.trim() !== '');
  return (
    <View style={styles.lines}>
      {lines.map((line, index) => {
        const [emphasis, rest] = splitEmphasis(line, index);
        return (
          <View key={index} style={styles.line}>
            {BULLET.test(line) && (
              <Text aria-hidden color="textMuted">
                •
              </Text>
            )}
            <Text selectable style={styles.text}>
              <Text variant="bodyStrong">{emphasis}</Text>
              {rest}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
