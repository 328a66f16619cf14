import type { ReactElement } from 'react';
import { contactMessages } from '../i18n/contacts';
import { useMessages } from '../i18n/language-context';
import { TextField } from './text-field';

interface TravellerNameFieldProps {
  value: string;
  error?: string;
  onChangeText(name: string): void;
}

export function TravellerNameField(props: TravellerNameFieldProps): ReactElement {
  const t = useMessages(contactMessages);
  return (
    <TextField
      label={t.travellerName}
      hint={t.travellerNameHint}
      autoCapitalize="words"
      autoComplete="given-name"
      {...props}
    />
  );
}
