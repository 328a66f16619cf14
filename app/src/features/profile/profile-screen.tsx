import type { ReactElement, ReactNode } from 'react';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/language-context';
import { profileMessages } from '../../i18n/profile';
import { Screen } from '../../ui/screen';

/** `children` are the sections, each from its own feature. */
export function ProfileScreen({ children }: { children: ReactNode }): ReactElement {
  const t = useMessages(profileMessages);
  const common = useMessages(commonMessages);
  return (
    <Screen kind="tab" title={common.tabs.profile} subtitle={t.subtitle}>
      {children}
    </Screen>
  );
}
