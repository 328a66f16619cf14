import { type ComponentType, type ReactElement, useState } from 'react';
import { useMessages } from '../../i18n/language-context';
import { onboardingMessages } from '../../i18n/onboarding';
import { useAppStore } from '../../state/app-context';
import { createSettingsStore } from '../../state/settings-store';
import { LanguageStep } from './language-step';
import { LocationStep } from './location-step';
import type { StepProps } from './step-props';

const STEP_COUNT = 3;

export function OnboardingFlow({ ContactStep }: { ContactStep: ComponentType<StepProps> }): ReactElement {
  const t = useMessages(onboardingMessages);
  const setSetting = useAppStore(createSettingsStore, (settings) => settings.setSetting);
  const [step, setStep] = useState(1);
  const stepLabel = t.step(step, STEP_COUNT);

  if (step === 1) return <LanguageStep stepLabel={stepLabel} onDone={() => setStep(2)} />;
  if (step === 2) return <LocationStep stepLabel={stepLabel} onDone={() => setStep(3)} />;
  return <ContactStep stepLabel={stepLabel} onDone={() => setSetting('isOnboarded', true)} />;
}
