import { router } from 'expo-router';
import { useAppStore } from '../../state/app-context';
import { createStayStore, type Stay } from '../../state/stay-store';

/** Returns a function that opens the editor on `draft`, or on the saved stay when `draft` is null. */
export function useStayEditor(): (draft: Stay | null) => void {
  const setDraft = useAppStore(createStayStore, (state) => state.setDraft);
  return (draft) => {
    setDraft(draft);
    router.push('/stay');
  };
}
