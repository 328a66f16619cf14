import { type Lang, LANGUAGE_NAMES, LANGUAGES } from '@travel-safety/domain/language';
import type { ReactElement } from 'react';
import { ChoiceGroup, type ChoiceGroupProps } from './choice-group';

const LANGUAGE_OPTIONS = LANGUAGES.map((lang) => ({ value: lang, label: LANGUAGE_NAMES[lang] }));

export function LanguageChoice(props: Omit<ChoiceGroupProps<Lang>, 'options'>): ReactElement {
  return <ChoiceGroup options={LANGUAGE_OPTIONS} {...props} />;
}
