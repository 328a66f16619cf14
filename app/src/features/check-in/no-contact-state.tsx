import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { checkInSetupMessages } from '../../i18n/check-in-setup';
import { useMessages } from '../../i18n/language-context';
import { EmptyState } from '../../ui/empty-state';

export function NoContactState(): ReactElement {
  const t = useMessages(checkInSetupMessages);
  return <EmptyState icon={UserRoundPlus} title={t.noContactTitle} body={t.noContactBody} />;
}
