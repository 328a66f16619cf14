import { contributionContentSchema, MAX_PHOTO_COUNT } from '@travel-safety/domain/contributions/contribution';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import type { z } from 'zod';
import { commonMessages } from '../../../i18n/common';
import { contributionFormMessages } from '../../../i18n/contribution-form';
import { useMessages } from '../../../i18n/language-context';
import { useAppContext, useAppStore } from '../../../state/app-context';
import { createContributionStore } from '../../../state/contributions/contribution-store';
import { createDraftStore, type Draft } from '../../../state/contributions/draft-store';
import { useConfirm } from '../../../ui/confirm-dialog';
import { navigateBack } from '../../../ui/navigate-back';
import { hideToast, showToast } from '../../../ui/toast';
import { useFormAccess } from '../use-form-access';

interface FormOptions {
  formRoute: string;
  /** The id of the entry to replace. Omitted for a new one. */
  entryId: string | undefined;
  /** Called once, with the draft that she left in this form earlier. */
  getInitialDraft(storedDraft: Draft | undefined): Draft;
}

export interface ContributionForm {
  contributionId: string;
  draft: Draft;
  /** Empty until the first attempt to save. */
  errors: Partial<Record<keyof Draft, string>>;
  isRestored: boolean;
  hasStoredDraft: boolean;
  isPickingPhotos: boolean;
  updateDraft(changes: Partial<Draft>): void;
  addPhotos(): Promise<void>;
  saveAndClose(): void;
  discardAndClose(): Promise<void>;
}

/** Leaving the form keeps its draft, so it needs no discard guard. */
export function useContributionForm({ formRoute, entryId, getInitialDraft }: FormOptions): ContributionForm {
  const t = useMessages(contributionFormMessages);
  const common = useMessages(commonMessages);
  const { getStore, photoLibrary, random } = useAppContext();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { canContribute, openForm } = useFormAccess();
  const draftStore = getStore(createDraftStore);
  const { saveContribution, prunePhotos } = getStore(createContributionStore).getState();
  const storedDraft = useAppStore(createDraftStore, ({ draftByRoute }) => draftByRoute[formRoute]);
  const [isRestored] = useState(storedDraft !== undefined);
  const [draft, setDraft] = useState(() => getInitialDraft(storedDraft));
  const [newId] = useState(() => random.createUuid());
  const [isSubmitted, setSubmitted] = useState(false);
  const [isPickingPhotos, setPickingPhotos] = useState(false);
  const contributionId = entryId ?? newId;
  const content = contributionContentSchema.safeParse(draft);

  function storeDraft(newDraft: Draft): void {
    setDraft(newDraft);
    draftStore.getState().saveDraft(formRoute, newDraft);
  }

  function closeForm(): void {
    draftStore.getState().discardDraft(formRoute);
    prunePhotos();
    // The second tap of a double tap arrives while the screen is closing.
    if (navigation.isFocused()) navigateBack();
  }

  function describeIssue(issue: z.core.$ZodIssue): [string, string | undefined] {
    const field = String(issue.path[0]);
    const messageByField: Record<string, string> = t.errors;
    return [field, issue.code === 'too_big' ? t.tooLong(Number(issue.maximum)) : messageByField[field]];
  }

  return {
    contributionId,
    draft,
    errors: isSubmitted && content.error ? Object.fromEntries(content.error.issues.map(describeIssue)) : {},
    isRestored,
    hasStoredDraft: storedDraft !== undefined,
    isPickingPhotos,
    updateDraft: (changes) => storeDraft({ ...draft, ...changes }),

    async addPhotos() {
      storeDraft(draft);
      setPickingPhotos(true);
      try {
        const pickedIds = await photoLibrary.pickPhotos(MAX_PHOTO_COUNT - draft.photoIds.length);
        // She can type, or discard the draft, while the picked photos are being converted.
        const latestDraft = draftStore.getState().draftByRoute[formRoute];
        if (latestDraft) storeDraft({ ...latestDraft, photoIds: [...latestDraft.photoIds, ...pickedIds] });
      } catch {
        showToast(t.pickerFailed, 'error');
      }
      setPickingPhotos(false);
    },

    saveAndClose() {
      // The toast of a failed attempt would otherwise stay on the next screen.
      hideToast();
      setSubmitted(true);
      // The invalid field can be scrolled out of view or behind the keyboard.
      if (!content.success) return showToast(t.notSaved);
      if (!canContribute) return openForm(formRoute);
      saveContribution(contributionId, content.data);
      closeForm();
    },

    async discardAndClose() {
      const request = { title: t.discardDraft, body: common.discardBody, confirmLabel: common.delete };
      if (await confirm({ ...request, isDestructive: true })) closeForm();
    },
  };
}
