import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { FieldError } from './field-error';
import { useIsLargeText } from './large-text';
import { Text } from './text';
import { createStyleHook, radii, spacing, typography, useTheme } from './theme';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, style, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.textMuted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && [styles.multiline, isLargeText && styles.tallMultiline],
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="detail" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: { gap: spacing.xs },
  input: {
    // Omits lineHeight, which misaligns a single-line TextInput on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.heading.fontSize,
    minHeight: 52,
    padding: spacing.md,
    color: colors.text,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.md,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  tallMultiline: { minHeight: 192 },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.warningText },
}));
