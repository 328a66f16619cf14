import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from './chip';
import { spacing } from './theme';

const MAX_SINGLE_ROW_COUNT = 4;

export interface ChoiceGroupProps<Value> {
  /** Read by screen readers; the visible title is the caller's. */
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange(value: Value): void;
}

/** A radio group of chips, which wrap when the labels are long. */
export function ChoiceGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.option, options.length > MAX_SINGLE_ROW_COUNT && styles.gridOption]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1 },
  // At most three in a row, so that a fifth chip is not left alone on the next.
  gridOption: { minWidth: '30%' },
});
