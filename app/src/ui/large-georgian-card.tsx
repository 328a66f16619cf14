import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { FixedArea } from './large-text';
import { Text } from './text';
import { createStyleHook, sizes, spacing } from './theme';

const MEASURED_FONT_SIZE = 40;
const MAX_FONT_SIZE = 96;
const LINE_HEIGHT_RATIO = 1.35;
// The width of a Georgian letter in ems, including its share of the unused end of each line.
const CHARACTER_WIDTH_RATIO = 0.9;
// Covers the rounding of glyph widths between MEASURED_FONT_SIZE and the fitted size.
const WIDTH_MARGIN_RATIO = 0.96;

/** Returns the largest size at which the longest word fits one line and the text roughly fits `area`. */
function fitFontSize(
  text: string,
  longestWordWidth: number,
  area: { width: number; height: number },
): number {
  const widthLimit = (MEASURED_FONT_SIZE * area.width * WIDTH_MARGIN_RATIO) / longestWordWidth;
  const areaLimit = Math.sqrt(
    (area.width * area.height) / (text.length * CHARACTER_WIDTH_RATIO * LINE_HEIGHT_RATIO),
  );
  return Math.floor(Math.min(MAX_FONT_SIZE, widthLimit, areaLimit));
}

interface LargeGeorgianCardProps {
  text: string;
  /** Shown below the text, beside the SOS button: a translation or a pronunciation. */
  children?: ReactNode;
}

/** Fills a non-scrolling `Screen` with `text`, as large as is possible without breaking a word. */
export function LargeGeorgianCard({ text, children }: LargeGeorgianCardProps): ReactElement {
  const styles = useStyles();
  const [area, setArea] = useState({ width: 0, height: 0 });
  const [longestWordWidth, setLongestWordWidth] = useState(0);
  const isMeasured = area.width > 0 && area.height > 0 && longestWordWidth > 0;
  const fontSize = fitFontSize(text, longestWordWidth, area);

  return (
    <View style={styles.card}>
      <View aria-hidden style={styles.measuringLayer}>
        <Text
          variant="display"
          allowFontScaling={false}
          onLayout={(event) => setLongestWordWidth(event.nativeEvent.layout.width)}
          style={styles.measuredText}
        >
          {text.replace(/ +/g, '\n')}
        </Text>
      </View>
      <ScrollView
        onLayout={(event) => setArea(event.nativeEvent.layout)}
        style={styles.area}
        contentContainerStyle={styles.centred}
      >
        {isMeasured && (
          <Text
            testID="large-georgian-text"
            variant="display"
            accessibilityLanguage="ka"
            allowFontScaling={false}
            style={[styles.text, { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }]}
          >
            {text}
          </Text>
        )}
      </ScrollView>
      <ScrollView style={styles.footer} contentContainerStyle={styles.footerContent}>
        <FixedArea>{children}</FixedArea>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { flex: 1, backgroundColor: colors.surface, overflow: 'hidden' },
  measuringLayer: {
    position: 'absolute',
    width: 4000,
    alignItems: 'flex-start',
    opacity: 0,
    pointerEvents: 'none',
  },
  measuredText: { fontSize: MEASURED_FONT_SIZE },
  area: { flex: 1, margin: spacing.sm },
  centred: { flexGrow: 1, justifyContent: 'center' },
  text: { textAlign: 'center' },
  footer: {
    flexGrow: 0,
    maxHeight: '45%',
    borderTopWidth: 1,
    borderTopColor: colors.rule,
    backgroundColor: colors.background,
  },
  footerContent: {
    gap: spacing.xs,
    minHeight: sizes.sosClearance,
    padding: spacing.lg,
    paddingRight: sizes.sosClearance,
  },
}));
