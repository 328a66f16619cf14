import { router, useFocusEffect } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useCallback } from 'react';
import { accountMessages } from '../../i18n/account';
import { useMessages } from '../../i18n/language-context';
import { signInMessages } from '../../i18n/sign-in';
import { createAccountStore } from '../../state/account/account-store';
import { useAppStore } from '../../state/app-context';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Spinner } from '../../ui/spinner';
import { type AccountAction, useAccountActions } from './use-account-actions';

export function AccountSection(): ReactElement {
  const t = useMessages(accountMessages);
  const { title: signInLabel } = useMessages(signInMessages);
  const { account, refreshAccount } = useAppStore(createAccountStore, (state) => state);
  const actions = useAccountActions();
  useFocusEffect(useCallback(() => void refreshAccount(), [refreshAccount]));

  function renderAction(
    action: AccountAction,
    icon: LucideIcon,
    title: string,
    detail?: string,
  ): ReactElement {
    return (
      <ListRow
        icon={icon}
        title={title}
        detail={detail}
        trailing={actions.runningAction === action ? <Spinner /> : undefined}
        onPress={actions.runningAction ? undefined : actions[action]}
      />
    );
  }

  const otherSessionCount = account?.otherSessionCount ?? 0;
  return (
    <Section title={t.title}>
      <ListCard>
        {account ? (
          <ListRow icon={CircleUserRound} title={account.address} detail={t.signedIn} />
        ) : (
          <ListRow
            icon={LogIn}
            title={signInLabel}
            detail={t.signInDetail}
            onPress={() => router.push('/sign-in')}
          />
        )}
        {otherSessionCount > 0 &&
          renderAction('signOutOthers', Smartphone, t.signOutOthers, t.otherSessions(otherSessionCount))}
        {account && renderAction('signOut', LogOut, t.signOut)}
        {renderAction('deleteAccount', Trash, account ? t.deleteAccount : t.deleteData)}
      </ListCard>
    </Section>
  );
}
