import type { LocalizedText } from '@travel-safety/domain/language';
import { transliterateForPronunciation } from '@travel-safety/domain/text/transliterate';
import type { ReactElement } from 'react';
import { useLang, useMessages } from '../../i18n/language-context';
import { whereAmIMessages } from '../../i18n/where-am-i';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

interface ReadingAidsProps {
  text: LocalizedText;
  /** Translated, but too long to be pronounced. */
  footnotes?: Record<keyof LocalizedText, string[]>;
}

/** The translation and the pronunciation of a Georgian sign. A reader of Georgian needs neither. */
export function ReadingAids({ text, footnotes }: ReadingAidsProps): ReactElement | null {
  const t = useMessages(whereAmIMessages);
  const lang = useLang();
  if (lang === 'ka') return null;
  return (
    <>
      <Section title={t.translation}>
        <Text variant="heading">{text[lang]}</Text>
        {footnotes?.[lang].map((footnote) => (
          <Text key={footnote} color="textMuted">
            {footnote}
          </Text>
        ))}
      </Section>
      <Section title={t.pronunciation}>
        <Text variant="heading" color="primary">
          {transliterateForPronunciation(text.ka, lang === 'ru' ? 'cyrillic' : 'latin')}
        </Text>
      </Section>
    </>
  );
}
