import { pack } from '@travel-safety/content/pack';
import type { ReactElement } from 'react';
import { helpMessages } from '../../i18n/help';
import { useLang, useMessages } from '../../i18n/language-context';
import { ListCard } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { ScreenTips } from '../../ui/screen-tips';
import { PhoneRow } from './phone-row';

export function EmergencyNumbersScreen(): ReactElement {
  const t = useMessages(helpMessages);
  const lang = useLang();
  const [emergencyRow, ...helplineRows] = pack.emergencyNumbers.map((line) => (
    <PhoneRow
      key={line.id}
      phone={line.number}
      label={line.is24h ? `${line.label[lang]} · 24/7` : line.label[lang]}
      detail={line.detail[lang]}
      sourceIds={line.sourceIds}
    />
  ));
  return (
    <Screen title={t.numbers}>
      <ListCard>{emergencyRow}</ListCard>
      <ScreenTips screen="emergency-numbers" />
      <ListCard>{helplineRows}</ListCard>
    </Screen>
  );
}
