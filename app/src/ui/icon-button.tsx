import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import type { ColorRole } from './theme';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  color?: ColorRole;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon glyph={icon} size={24} color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
