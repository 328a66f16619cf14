import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { contactMessages } from '../../i18n/contacts';
import { useMessages } from '../../i18n/language-context';
import { ListCard } from '../../ui/card';
import { FieldError } from '../../ui/field-error';
import { LanguageChoice } from '../../ui/language-choice';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { spacing } from '../../ui/theme';
import { ToggleRow } from '../../ui/toggle-row';
import { TravellerNameField } from '../../ui/traveller-name-field';
import type { ContactForm } from './use-contact-form';

export function ContactFields({ form }: { form: ContactForm }): ReactElement {
  const t = useMessages(contactMessages);
  const { draft, errors, canChangePrimary, updateDraft } = form;
  return (
    <>
      <TextField
        label={t.name}
        value={draft.name}
        error={errors.name}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={(name) => updateDraft({ name })}
      />
      <TextField
        label={t.phone}
        hint={t.phoneHint}
        value={draft.phone}
        error={errors.phone}
        inputMode="tel"
        onChangeText={(phone) => updateDraft({ phone })}
      />
      <View style={styles.field}>
        <Text variant="label">{t.language}</Text>
        <LanguageChoice label={t.language} value={draft.lang} onChange={(lang) => updateDraft({ lang })} />
      </View>
      <TravellerNameField
        value={draft.travellerName}
        error={errors.travellerName}
        onChangeText={(travellerName) => updateDraft({ travellerName })}
      />
      <View style={styles.field}>
        <ListCard>
          {canChangePrimary && (
            <ToggleRow
              role="switch"
              title={t.primary}
              detail={t.primaryDetail}
              isChecked={draft.isPrimary}
              onChange={(isPrimary) => updateDraft({ isPrimary })}
            />
          )}
          <ToggleRow
            role="checkbox"
            title={t.consent}
            isChecked={draft.hasConsent}
            onChange={(hasConsent) => updateDraft({ hasConsent })}
          />
        </ListCard>
        {errors.hasConsent !== undefined && <FieldError message={errors.hasConsent} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
