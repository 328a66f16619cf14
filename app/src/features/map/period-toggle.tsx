import type { Period } from '@travel-safety/domain/time/period';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { mapMessages } from '../../i18n/map';
import { Chip } from '../../ui/chip';
import { createStyleHook, FLOATING_SHADOW, radii } from '../../ui/theme';

interface PeriodToggleProps {
  period: Period;
  onChange(period: Period): void;
}

export const PeriodToggle = memo(function PeriodToggle({
  period,
  onChange,
}: PeriodToggleProps): ReactElement {
  const t = useMessages(mapMessages);
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t.scoresFor} style={styles.toggle}>
      {(['day', 'night'] as const).map((option) => (
        <Chip
          key={option}
          role="radio"
          icon={option === 'day' ? Sun : Moon}
          label={t.periods[option]}
          isSelected={option === period}
          onPress={() => onChange(option)}
          style={styles.option}
        />
      ))}
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  toggle: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  option: { borderWidth: 0 },
}));
