import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from './icon';
import { useIsLargeText } from './large-text';
import { Spinner } from './spinner';
import { Text } from './text';
import { type ColorRole, createStyleHook, radii, spacing } from './theme';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

const CONTENT_COLORS: Record<ButtonVariant, ColorRole> = {
  primary: 'onPrimary',
  secondary: 'primary',
  plain: 'primary',
  danger: 'onDanger',
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {isBusy ? (
        <Spinner color={color} />
      ) : (
        icon && !isLargeText && <Icon glyph={icon} size={20} color={color} />
      )}
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  primary: { minHeight: 56, backgroundColor: colors.primary },
  danger: { minHeight: 56, backgroundColor: colors.danger },
  secondary: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  plain: {},
  label: { flexShrink: 1, textAlign: 'center' },
}));
