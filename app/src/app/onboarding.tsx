import type { ReactElement } from 'react';
import { FirstContactStep } from '../features/contacts/first-contact-step';
import { OnboardingFlow } from '../features/onboarding/onboarding-flow';

export default function OnboardingRoute(): ReactElement {
  return <OnboardingFlow ContactStep={FirstContactStep} />;
}
