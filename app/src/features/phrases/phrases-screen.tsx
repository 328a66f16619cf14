import { pack } from '@travel-safety/content/pack';
import { PHRASE_CATEGORIES, type PhraseCategory } from '@travel-safety/domain/content/guide-category';
import { type ReactElement, useState } from 'react';
import { useMessages } from '../../i18n/language-context';
import { phraseMessages } from '../../i18n/phrases';
import { ChoiceGroup } from '../../ui/choice-group';
import { PhraseCard } from '../../ui/phrase-card';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';

export function PhrasesScreen(): ReactElement {
  const t = useMessages(phraseMessages);
  const [category, setCategory] = useState<PhraseCategory>('emergency');
  const options = PHRASE_CATEGORIES.map((value) => ({ value, label: t.categories[value] }));
  const phrases = pack.phrases.filter((phrase) => phrase.category === category);
  return (
    <Screen title={t.title}>
      <ChoiceGroup label={t.situation} options={options} value={category} onChange={setCategory} />
      <Section title={t.categories[category]} footnote={t.disclaimer}>
        {phrases.map((phrase) => (
          <PhraseCard key={phrase.id} phrase={phrase} />
        ))}
      </Section>
    </Screen>
  );
}
