import { pack } from '@travel-safety/content/pack';
import { transliterateForPronunciation } from '@travel-safety/domain/text/transliterate';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useLang, useMessages } from '../../i18n/language-context';
import { phraseMessages } from '../../i18n/phrases';
import { useKeepAwake } from '../../state/use-keep-awake';
import { LargeGeorgianCard } from '../../ui/large-georgian-card';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export function PhraseScreen({ phraseId }: { phraseId: string }): ReactElement {
  const t = useMessages(phraseMessages);
  const lang = useLang();
  useKeepAwake();
  const phrase = pack.phrases.find(({ id }) => id === phraseId);
  if (!phrase) return <Redirect href="/phrases" />;

  // Both translations appear, because the person she shows the card to may not read Georgian.
  const [ownTranslation, otherTranslation] = lang === 'ru' ? [phrase.ru, phrase.en] : [phrase.en, phrase.ru];
  return (
    <Screen title={t.categories[phrase.category]} isScrollable={false}>
      <LargeGeorgianCard text={phrase.ka}>
        <Text variant="heading" color="primary">
          {transliterateForPronunciation(phrase.ka, lang === 'ru' ? 'cyrillic' : 'latin')}
        </Text>
        <Text>{ownTranslation}</Text>
        <Text variant="detail" color="textMuted">
          {otherTranslation}
        </Text>
      </LargeGeorgianCard>
    </Screen>
  );
}
