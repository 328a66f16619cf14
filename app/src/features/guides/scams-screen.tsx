import { getFirstSentence } from '@travel-safety/domain/text/first-sentence';
import { pack } from '@travel-safety/content/pack';
import { SCAM_CATEGORIES } from '@travel-safety/domain/content/guide-category';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { guideMessages } from '../../i18n/guides';
import { useLang, useMessages } from '../../i18n/language-context';
import { ListCard } from '../../ui/card';
import { ChoiceGroup } from '../../ui/choice-group';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';

export function ScamsScreen({ initialCategory }: { initialCategory?: string }): ReactElement {
  const t = useMessages(guideMessages);
  const lang = useLang();
  const [category, setCategory] = useState(
    SCAM_CATEGORIES.find((value) => value === initialCategory) ?? 'taxi',
  );
  const options = SCAM_CATEGORIES.map((value) => ({ value, label: t.scamCategories[value] }));
  const scams = pack.scams.filter((scam) => scam.category === category);
  return (
    <Screen title={t.scams}>
      <ChoiceGroup label={t.scams} options={options} value={category} onChange={setCategory} />
      <ListCard>
        {scams.map(({ id, title, body }) => (
          <ListRow
            key={id}
            title={title[lang]}
            detail={getFirstSentence(body[lang])}
            onPress={() => router.push(`/scams/${id}`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
