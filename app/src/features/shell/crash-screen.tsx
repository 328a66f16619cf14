import type { ReactElement } from 'react';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export function CrashScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const t = useMessages(commonMessages);
  return (
    <Screen kind="intro" title={t.crashTitle} footer={<Button label={t.retry} onPress={onRetry} />}>
      <Text>{t.crashBody}</Text>
    </Screen>
  );
}
