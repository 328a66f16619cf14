import { router, useIsFocused } from 'expo-router';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { type ReactElement, useEffect } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { commonMessages } from '../../i18n/common';
import { contributionMessages } from '../../i18n/contributions';
import { useMessages } from '../../i18n/language-context';
import { useIsSignedIn } from '../../state/account/account-store';
import { useAppStore } from '../../state/app-context';
import { createContributionStore } from '../../state/contributions/contribution-store';
import { createDraftStore } from '../../state/contributions/draft-store';
import type { Entry } from '../../state/contributions/entries';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { Screen, scrollContentStyles } from '../../ui/screen';
import { Spinner } from '../../ui/spinner';
import { spacing } from '../../ui/theme';
import { DraftRow, EntryRow } from './entry-rows';
import { NEW_PLACE_ROUTE } from './form-routes';
import { useEntries } from './use-entries';
import { useFormAccess } from './use-form-access';

const ROWS_PER_SCREEN = 8;

function renderEntry({ item }: { item: Entry }): ReactElement {
  return (
    <ListCard>
      <EntryRow entry={item} />
    </ListCard>
  );
}

function ListHeader(): ReactElement {
  const t = useMessages(contributionMessages);
  const common = useMessages(commonMessages);
  const { syncStatus, syncContributions } = useAppStore(createContributionStore, (state) => state);
  const draftByRoute = useAppStore(createDraftStore, (state) => state.draftByRoute);
  const isSignedIn = useIsSignedIn();
  return (
    <>
      {isSignedIn && syncStatus === 'interrupted' && (
        <Notice tone="info" body={t.syncInterrupted}>
          <Button variant="secondary" label={common.retry} onPress={syncContributions} />
        </Notice>
      )}
      {Object.entries(draftByRoute).map(([formRoute, draft]) => (
        <ListCard key={formRoute}>
          <DraftRow formRoute={formRoute} draft={draft} />
        </ListCard>
      ))}
    </>
  );
}

function EmptyList(): ReactElement {
  const t = useMessages(contributionMessages);
  const isSyncing = useAppStore(createContributionStore, ({ syncStatus }) => syncStatus === 'running');
  const isSignedIn = useIsSignedIn();
  if (isSyncing) return <Spinner />;
  return (
    <EmptyState icon={MapPinned} title={t.emptyTitle} body={t.emptyBody}>
      {!isSignedIn && (
        <Button variant="secondary" label={t.signInForPlaces} onPress={() => router.push('/sign-in')} />
      )}
    </EmptyState>
  );
}

export function MyPlacesScreen(): ReactElement {
  const t = useMessages(contributionMessages);
  const entries = useEntries();
  const { openForm } = useFormAccess();
  const isSignedIn = useIsSignedIn();
  const syncContributions = useAppStore(createContributionStore, (state) => state.syncContributions);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && isSignedIn) void syncContributions();
  }, [isFocused, isSignedIn, syncContributions]);
  return (
    <Screen
      title={t.myPlaces}
      isScrollable={false}
      footer={<Button label={t.addPlace} onPress={() => openForm(NEW_PLACE_ROUTE)} />}
    >
      <FlatList
        data={entries}
        initialNumToRender={ROWS_PER_SCREEN}
        windowSize={5}
        renderItem={renderEntry}
        ListHeaderComponent={ListHeader}
        ListHeaderComponentStyle={styles.list}
        ListEmptyComponent={EmptyList}
        contentContainerStyle={[scrollContentStyles.content, styles.list]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
