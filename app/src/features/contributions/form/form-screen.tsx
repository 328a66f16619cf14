import { MAX_TEXT_LENGTH } from '@travel-safety/domain/contributions/contribution';
import EyeOff from 'lucide-react-native/icons/eye-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement, ReactNode } from 'react';
import { commonMessages } from '../../../i18n/common';
import { contributionFormMessages } from '../../../i18n/contribution-form';
import { contributionMessages } from '../../../i18n/contributions';
import { useMessages } from '../../../i18n/language-context';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { TextField } from '../../../ui/text-field';
import { LegalLinks } from '../../../widgets/legal-links';
import { RatingInput } from '../rating';
import { FormField } from './form-field';
import { PhotosInput } from './photos-input';
import type { ContributionForm } from './use-contribution-form';

interface FormScreenProps {
  title: string;
  form: ContributionForm;
  /** Shown above the fields that places and reviews share. */
  children: ReactNode;
}

export function FormScreen({ title, form, children }: FormScreenProps): ReactElement {
  const t = useMessages(contributionFormMessages);
  const common = useMessages(commonMessages);
  const { visibility } = useMessages(contributionMessages);
  const { draft, errors, updateDraft } = form;
  return (
    <Screen
      title={title}
      footer={<Button label={common.save} isDisabled={form.isPickingPhotos} onPress={form.saveAndClose} />}
    >
      {form.isRestored && <Notice tone="info" icon={PencilLine} body={t.draftRestored} />}
      {children}
      <FormField label={t.rating} error={errors.rating}>
        <RatingInput rating={draft.rating} onChange={(rating) => updateDraft({ rating })} />
      </FormField>
      <TextField
        label={t.textLabel[draft.kind]}
        placeholder={t.textPlaceholder[draft.kind]}
        hint={`${draft.text.length} / ${MAX_TEXT_LENGTH}`}
        error={errors.text}
        value={draft.text}
        multiline
        onChangeText={(text) => updateDraft({ text })}
      />
      <FormField label={t.photos}>
        <PhotosInput form={form} />
      </FormField>
      <Notice
        tone="info"
        icon={draft.kind === 'place' ? EyeOff : UsersRound}
        body={`${visibility[draft.kind]} ${t.photoPrivacy}`}
      />
      {draft.kind === 'review' && <LegalLinks />}
      {form.hasStoredDraft && (
        <Button variant="plain" label={t.discardDraft} onPress={form.discardAndClose} />
      )}
    </Screen>
  );
}
