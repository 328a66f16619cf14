import { LANGUAGE_NAMES, LANGUAGES } from '@travel-safety/domain/language';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { onboardingMessages } from '../../i18n/onboarding';
import { useAppStore } from '../../state/app-context';
import { createSettingsStore } from '../../state/settings-store';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { ToggleRow } from '../../ui/toggle-row';
import type { StepProps } from './step-props';

export function LanguageStep({ stepLabel, onDone }: StepProps): ReactElement {
  const t = useMessages(onboardingMessages);
  const settings = useAppStore(createSettingsStore, (state) => state);
  return (
    <Screen
      kind="intro"
      overline={stepLabel}
      title={t.welcomeTitle}
      subtitle={t.welcomeBody}
      footer={<Button label={t.continue} onPress={onDone} />}
    >
      <Section title={t.chooseLanguage}>
        <View role="radiogroup" aria-label={t.chooseLanguage}>
          <ListCard>
            {LANGUAGES.map((lang) => (
              <ToggleRow
                key={lang}
                role="radio"
                title={LANGUAGE_NAMES[lang]}
                isChecked={lang === settings.lang}
                onChange={() => settings.setSetting('lang', lang)}
              />
            ))}
          </ListCard>
        </View>
      </Section>
    </Screen>
  );
}
