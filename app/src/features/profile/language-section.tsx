import type { ReactElement } from 'react';
import { useMessages } from '../../i18n/language-context';
import { profileMessages } from '../../i18n/profile';
import { useAppStore } from '../../state/app-context';
import { createSettingsStore } from '../../state/settings-store';
import { LanguageChoice } from '../../ui/language-choice';
import { Section } from '../../ui/section';

export function LanguageSection(): ReactElement {
  const t = useMessages(profileMessages);
  const lang = useAppStore(createSettingsStore, (settings) => settings.lang);
  const setSetting = useAppStore(createSettingsStore, (settings) => settings.setSetting);
  return (
    <Section title={t.language}>
      <LanguageChoice
        label={t.language}
        value={lang}
        onChange={(chosenLang) => setSetting('lang', chosenLang)}
      />
    </Section>
  );
}
