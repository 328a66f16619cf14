import { MAX_CHECK_IN_MINUTES, MIN_CHECK_IN_MINUTES } from '@travel-safety/domain/check-in/duration';
import { decreaseMinutes, increaseMinutes } from '@travel-safety/domain/check-in/duration-choice';
import { formatDuration, formatGeorgiaTime } from '@travel-safety/domain/text/format';
import { MINUTE_MS } from '@travel-safety/domain/time/units';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { reminderMessages } from '../../i18n/check-in-reminders';
import { checkInSetupMessages } from '../../i18n/check-in-setup';
import { useLang, useMessages } from '../../i18n/language-context';
import { useServerClockValue } from '../../state/use-server-clock-value';
import { Chip } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { createStyleHook, radii, spacing, typography } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { HeroPanel } from './hero-panel';

const PRESET_MINUTES = [MIN_CHECK_IN_MINUTES, 30, 60, 120, 240, 480];
const VALUE_SCALE = 1.4;

interface DurationPickerProps {
  minutes: number;
  /** Set when a check-in cannot start, so that the panel promises no alert. */
  isReminderOnly: boolean;
  onChange(minutes: number): void;
}

export const DurationPicker = memo(function DurationPicker({
  minutes,
  isReminderOnly,
  onChange,
}: DurationPickerProps): ReactElement {
  const t = useMessages(checkInSetupMessages);
  const reminders = useMessages(reminderMessages);
  const lang = useLang();
  const styles = useStyles();
  const duration = formatDuration(minutes * MINUTE_MS, lang);
  const deadline = useServerClockValue((nowMs) =>
    formatGeorgiaTime(new Date(nowMs + minutes * MINUTE_MS), lang),
  );
  useAnnouncement(duration);

  return (
    <>
      <HeroPanel caption={isReminderOnly ? reminders.localWarning : t.promise(deadline)}>
        <Text variant="label" color="onHeaderMuted" style={styles.question}>
          {t.question}
        </Text>
        <Text variant="display" color="onHeader" style={styles.value}>
          {duration}
        </Text>
      </HeroPanel>
      <View style={styles.controls}>
        <View role="radiogroup" aria-label={t.duration} style={styles.presets}>
          {PRESET_MINUTES.map((preset) => (
            <Chip
              key={preset}
              role="radio"
              label={formatDuration(preset * MINUTE_MS, lang)}
              isSelected={preset === minutes}
              onPress={() => onChange(preset)}
              style={styles.preset}
            />
          ))}
        </View>
        <View style={styles.stepper}>
          <IconButton
            icon={Plus}
            label={t.longer}
            color="primary"
            isDisabled={minutes >= MAX_CHECK_IN_MINUTES}
            onPress={() => onChange(increaseMinutes(minutes))}
            style={styles.stepButton}
          />
          <IconButton
            icon={Minus}
            label={t.shorter}
            color="primary"
            isDisabled={minutes <= MIN_CHECK_IN_MINUTES}
            onPress={() => onChange(decreaseMinutes(minutes))}
            style={styles.stepButton}
          />
        </View>
      </View>
    </>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  question: { textAlign: 'center' },
  value: {
    fontSize: typography.display.fontSize * VALUE_SCALE,
    lineHeight: typography.display.lineHeight * VALUE_SCALE,
    textAlign: 'center',
  },
  controls: { flexDirection: 'row', gap: spacing.sm },
  presets: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: { flexGrow: 1, minWidth: '30%', paddingHorizontal: spacing.xs },
  stepper: { gap: spacing.sm },
  stepButton: { flexGrow: 1, borderRadius: radii.md, backgroundColor: colors.primarySoft },
}));
