import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { createStyleHook, radii } from './theme';

interface ToggleRowProps {
  role: 'checkbox' | 'radio' | 'switch';
  title: string;
  detail?: string;
  icon?: LucideIcon;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** The whole row is the target, so the indicator is drawn and is not a second, smaller control. */
export function ToggleRow({ role, isChecked, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.indicator, styles[role], isChecked && styles.checked]}>
      {role === 'switch' && <View style={[styles.thumb, isChecked && styles.checkedThumb]} />}
      {role !== 'switch' && isChecked && <Icon glyph={Check} size={18} color="onPrimary" />}
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      trailing={indicator}
      onPress={() => onChange(!isChecked)}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  indicator: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checkbox: { borderRadius: radii.sm },
  radio: { borderRadius: radii.full },
  switch: { width: 48, height: 28, paddingHorizontal: 3, borderRadius: radii.full },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
  thumb: {
    width: 18,
    height: 18,
    alignSelf: 'flex-start',
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  checkedThumb: { alignSelf: 'flex-end', backgroundColor: colors.onPrimary },
}));
