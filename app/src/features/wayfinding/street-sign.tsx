import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ContourLines } from '../../ui/contour-lines';
import { FixedArea } from '../../ui/large-text';
import { Text } from '../../ui/text';
import { createStyleHook, radii, spacing } from '../../ui/theme';

const MAX_FONT_SIZES = { headline: 34, subline: 24 };
const LINE_HEIGHT_RATIO = 1.3;
// The width of a wide Georgian letter in ems.
const LETTER_WIDTH_RATIO = 0.72;
// Used until the sign is measured: the width that it has on the smallest phone.
const INITIAL_TEXT_WIDTH = 240;

interface StreetSignProps {
  overline?: string;
  /** The first is the headline. */
  lines: string[];
  footnotes?: string[];
}

/** Georgian text on a slate plate, as large as is possible without breaking a word. */
export function StreetSign({ overline, lines, footnotes = [] }: StreetSignProps): ReactElement {
  const styles = useStyles();
  const [textWidth, setTextWidth] = useState(INITIAL_TEXT_WIDTH);

  function getLineStyle(line: string, index: number): { fontSize: number; lineHeight: number } {
    const letterCount = Math.max(...line.split(/[ -]/).map((word) => word.length));
    const maxFontSize = index === 0 ? MAX_FONT_SIZES.headline : MAX_FONT_SIZES.subline;
    const fontSize = Math.min(maxFontSize, Math.floor(textWidth / (letterCount * LETTER_WIDTH_RATIO)));
    return { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
  }

  return (
    <View testID="street-sign" accessible accessibilityLanguage="ka" style={styles.plate}>
      <ContourLines />
      <FixedArea>
        <View style={styles.frame}>
          <View
            onLayout={({ nativeEvent }) => setTextWidth(nativeEvent.layout.width || INITIAL_TEXT_WIDTH)}
            style={styles.texts}
          >
            {overline !== undefined && (
              <Text variant="heading" color="onHeaderMuted">
                {overline}
              </Text>
            )}
            {lines.map((line, index) => (
              <Text
                key={index}
                variant="display"
                color="onHeader"
                allowFontScaling={false}
                style={getLineStyle(line, index)}
              >
                {line}
              </Text>
            ))}
          </View>
          {footnotes.map((footnote) => (
            <Text key={footnote} variant="heading" color="onHeader" style={styles.footnote}>
              {footnote}
            </Text>
          ))}
        </View>
      </FixedArea>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  plate: { padding: spacing.xs, borderRadius: radii.lg, backgroundColor: colors.header, overflow: 'hidden' },
  frame: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1.5,
    borderColor: colors.onHeaderMuted,
    borderRadius: radii.lg - spacing.xs,
  },
  texts: { gap: spacing.xs },
  footnote: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.outline },
}));
