import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '@travel-safety/domain/api/check-in-pin';
import Delete from 'lucide-react-native/icons/delete';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useMessages } from '../i18n/language-context';
import { pinMessages } from '../i18n/pin';
import { Button } from './button';
import { FieldError } from './field-error';
import { IconButton } from './icon-button';
import { FixedArea } from './large-text';
import { Sheet } from './sheet';
import { Text } from './text';
import { createStyleHook, radii, spacing } from './theme';
import { Touchable } from './touchable';

const DIGIT_ROWS = ['123', '456', '789'];

export interface PinRequest {
  title: string;
  submitLabel: string;
  /** Resolves to an error message to keep the pad open, or to `undefined` to accept `pin`. */
  validatePin?(pin: string): Promise<string | undefined>;
}

/** Has its own keys: they are larger than the system keyboard's, and no keyboard app sees the PIN. */
export function PinSheet({
  title,
  submitLabel,
  validatePin,
  onDone,
}: PinRequest & { onDone(pin: string | null): void }): ReactElement {
  const t = useMessages(pinMessages);
  const styles = useStyles();
  const [pin, setPin] = useState('');
  const [error, setError] = useState<string>();
  const [isBusy, setBusy] = useState(false);

  async function submitPin(): Promise<void> {
    setError(undefined);
    setBusy(true);
    const message = await validatePin?.(pin);
    if (message === undefined) return onDone(pin);
    setBusy(false);
    setError(message);
    setPin('');
  }

  function renderDigit(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        disabled={isBusy}
        onPress={() => setPin((current) => (current + digit).slice(0, MAX_PIN_LENGTH))}
        style={[styles.cell, styles.digit]}
      >
        <Text variant="display">{digit}</Text>
      </Touchable>
    );
  }

  const submitButton = (
    <Button
      label={submitLabel}
      isBusy={isBusy}
      isDisabled={pin.length < MIN_PIN_LENGTH}
      onPress={submitPin}
    />
  );
  return (
    <Sheet title={title} onClose={() => onDone(null)} footer={submitButton}>
      {error !== undefined && (
        <FixedArea>
          <FieldError message={error} />
        </FixedArea>
      )}
      <View accessible role="img" aria-label={t.digitCount(pin.length)} style={styles.dots}>
        {Array.from({ length: Math.max(MIN_PIN_LENGTH, pin.length) }, (_, index) => (
          <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
        ))}
      </View>
      <View style={styles.keys}>
        {DIGIT_ROWS.map((digits) => (
          <View key={digits} style={styles.row}>
            {[...digits].map(renderDigit)}
          </View>
        ))}
        <View style={styles.row}>
          <View style={styles.cell} />
          {renderDigit('0')}
          <IconButton
            icon={Delete}
            label={t.deleteDigit}
            isDisabled={isBusy}
            onPress={() => setPin((current) => current.slice(0, -1))}
            style={styles.cell}
          />
        </View>
      </View>
    </Sheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg, paddingVertical: spacing.md },
  dot: { width: 16, height: 16, borderRadius: radii.full, borderWidth: 1.5, borderColor: colors.outline },
  filledDot: { backgroundColor: colors.primary, borderColor: colors.primary },
  keys: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, minHeight: 56 },
  digit: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
