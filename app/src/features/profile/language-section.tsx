import type { ReactElement } from 'react';
import { useMessages } from '../../i18n/language-context';
import { profileMessages } from '../../i18n/profile';
import { useAppStore } from '../../state/app-context';
import { createSettingsStore } from '../../state/settings-store';
import { LanguageChoice } from '../../ui/language-choice';
import { Section } from '../../ui/section';

export function LanguageSection(): ReactElement {
  const t = useMessages(profileMessages);
  const settings = useAppStore(createSettingsStore, (state) => state);
  return (
    <Section title={t.language}>
      <LanguageChoice
        label={t.language}
        value={settings.lang}
        onChange={(lang) => settings.setSetting('lang', lang)}
      />
    </Section>
  );
}
