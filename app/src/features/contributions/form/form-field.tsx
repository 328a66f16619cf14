import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../../ui/field-error';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/theme';

interface FormFieldProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** The label and the error of a field that is not a `TextField`. */
export function FormField({ label, error, children }: FormFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
