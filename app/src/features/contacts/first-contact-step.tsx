import type { ReactElement } from 'react';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/language-context';
import { onboardingMessages } from '../../i18n/onboarding';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ContactFields } from './contact-fields';
import { useContactForm } from './use-contact-form';

interface FirstContactStepProps {
  stepLabel: string;
  onDone(): void;
}

export function FirstContactStep({ stepLabel, onDone }: FirstContactStepProps): ReactElement {
  const t = useMessages(onboardingMessages);
  const common = useMessages(commonMessages);
  const form = useContactForm();

  async function handleSave(): Promise<void> {
    if (await form.saveDraft()) onDone();
  }

  const skipButton = <Button variant="secondary" label={t.skip} onPress={onDone} />;
  return (
    <Screen
      kind="intro"
      overline={stepLabel}
      title={t.contactTitle}
      footer={form.isDirty ? <Button label={common.save} onPress={handleSave} /> : skipButton}
    >
      <ContactFields form={form} />
      {form.isDirty && skipButton}
    </Screen>
  );
}
