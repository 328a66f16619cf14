import type { CheckIn } from '@travel-safety/domain/api/check-ins';
import { formatCountdown, getRemainingMs } from '@travel-safety/domain/check-in/countdown';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { checkInStatusMessages } from '../../i18n/check-in-status';
import { useMessages } from '../../i18n/language-context';
import { useServerClockValue } from '../../state/use-server-clock-value';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { useCheckInSummary } from './use-check-in-summary';

const DIAL_SIZE = 240;
const RADIUS = DIAL_SIZE / 2;
const TICK_COUNT = 60;

/** Builds the first `tickCount` ticks, clockwise from the top. Every fifth is longer. */
function buildTickPath(tickCount: number): string {
  return Array.from({ length: tickCount }, (_, index) => {
    const angle = (index / TICK_COUNT) * 2 * Math.PI;
    const formatPoint = (radius: number): string =>
      `${(RADIUS + radius * Math.sin(angle)).toFixed(1)} ${(RADIUS - radius * Math.cos(angle)).toFixed(1)}`;
    return `M${formatPoint(RADIUS - 2)}L${formatPoint(RADIUS - (index % 5 === 0 ? 18 : 11))}`;
  }).join('');
}

const TickRing = memo(function TickRing({ activeTickCount }: { activeTickCount: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
        <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} fill={colors.header} />
        <Path d={buildTickPath(TICK_COUNT)} stroke={colors.contour} strokeWidth={2} strokeLinecap="round" />
        <Path
          d={buildTickPath(activeTickCount)}
          stroke={colors.onHeader}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});

/** A screen reader gets one element, whose label changes once a minute and is not a live region. */
export function CountdownDial({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const t = useMessages(checkInStatusMessages);
  const { timeLeft } = useCheckInSummary(checkIn);
  const totalMs = Date.parse(checkIn.deadline) - Date.parse(checkIn.startedAt);
  const digits = useServerClockValue((nowMs) => formatCountdown(getRemainingMs(checkIn, nowMs)));
  const activeTickCount = useServerClockValue((nowMs) =>
    Math.ceil(Math.min(1, getRemainingMs(checkIn, nowMs) / totalMs) * TICK_COUNT),
  );
  const hasHours = digits.length > 'MM:SS'.length;

  return (
    <View accessible role="timer" aria-label={timeLeft} style={styles.dial}>
      <TickRing activeTickCount={activeTickCount} />
      <View aria-hidden style={styles.readout}>
        {/* The digits fill the dial, and already exceed twice the body size. */}
        <Text
          variant="display"
          color="onHeader"
          allowFontScaling={false}
          style={[styles.digits, hasHours && styles.longDigits]}
        >
          {digits}
        </Text>
        <Text color="onHeaderMuted" maxFontSizeMultiplier={1.5}>
          {t.left}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: DIAL_SIZE, height: DIAL_SIZE, justifyContent: 'center' },
  readout: { alignItems: 'center' },
  digits: { fontSize: DIAL_SIZE / 4, lineHeight: DIAL_SIZE * 0.3, fontVariant: ['tabular-nums'] },
  longDigits: { fontSize: DIAL_SIZE / 6 },
});
