import { pack } from '@travel-safety/content/pack';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fareMessages } from '../../i18n/fares';
import { useLang, useMessages } from '../../i18n/language-context';
import { ChoiceGroup } from '../../ui/choice-group';
import { useIsLargeText } from '../../ui/large-text';
import { TextField } from '../../ui/text-field';
import { spacing } from '../../ui/theme';
import type { FareForm } from './use-fare-form';

const MAX_INPUT_LENGTH = 16;

export function FareFields({ form }: { form: FareForm }): ReactElement {
  const t = useMessages(fareMessages);
  const lang = useLang();
  const fieldStyle = useIsLargeText() ? styles.fullWidthField : styles.field;
  const { kmError, quoteError, setValues } = form;
  return (
    <>
      <ChoiceGroup
        label={t.where}
        options={pack.fareRules.map((rule) => ({ value: rule, label: rule.name[lang] }))}
        value={form.rule}
        onChange={(rule) => setValues({ rule })}
      />
      <View style={styles.row}>
        <View style={fieldStyle}>
          <TextField
            label={t.distance}
            value={form.kmText}
            onChangeText={(kmText) => setValues({ kmText })}
            error={kmError && (kmError === 'too-large' ? t.tooFar : t.errors[kmError])}
            inputMode="decimal"
            returnKeyType="done"
            maxLength={MAX_INPUT_LENGTH}
          />
        </View>
        <View style={fieldStyle}>
          <TextField
            label={t.quote}
            value={form.quoteText}
            onChangeText={(quoteText) => setValues({ quoteText })}
            error={quoteError && t.errors[quoteError]}
            inputMode="decimal"
            returnKeyType="done"
            maxLength={MAX_INPUT_LENGTH}
          />
        </View>
      </View>
      <ChoiceGroup
        label={t.when}
        options={(['day', 'night'] as const).map((value) => ({
          value,
          label: t.periods[value],
          icon: value === 'day' ? Sun : Moon,
        }))}
        value={form.period}
        onChange={(period) => setValues({ period })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { flex: 1 },
  fullWidthField: { width: '100%' },
});
