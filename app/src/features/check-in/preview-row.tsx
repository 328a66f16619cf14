import { router } from 'expo-router';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { checkInSetupMessages } from '../../i18n/check-in-setup';
import { useMessages } from '../../i18n/language-context';
import { ListRow } from '../../ui/list-row';

export function PreviewRow(): ReactElement {
  const t = useMessages(checkInSetupMessages);
  return (
    <ListRow
      icon={MessageSquareText}
      title={t.preview}
      detail={t.previewDetail}
      onPress={() => router.push('/alert-preview')}
    />
  );
}
