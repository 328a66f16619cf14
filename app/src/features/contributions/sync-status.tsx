import type { ReactElement } from 'react';
import { commonMessages } from '../../i18n/common';
import { contributionMessages } from '../../i18n/contributions';
import { useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import { createContributionStore } from '../../state/contributions/contribution-store';
import type { Entry } from '../../state/contributions/entries';
import { openPaywall } from '../../state/use-premium';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import type { Tone } from '../../ui/tone';

const SYNC_TONES: Record<Entry['syncState'], Tone> = {
  pending: 'info',
  synced: 'success',
  failed: 'warning',
};

export function SyncBadge({ entry }: { entry: Entry }): ReactElement {
  const t = useMessages(contributionMessages);
  return <Badge label={t.syncStates[entry.syncState]} tone={SYNC_TONES[entry.syncState]} />;
}

/** Says why an entry is not on the server, and what she can do. */
export function SyncNotice({ entry: { id, syncState, failure } }: { entry: Entry }): ReactElement | null {
  const t = useMessages(contributionMessages);
  const common = useMessages(commonMessages);
  const retryContribution = useAppStore(createContributionStore, (state) => state.retryContribution);
  if (!failure) return syncState === 'pending' ? <Notice tone="info" body={t.pendingBody} /> : null;
  return (
    <Notice tone="warning" body={t.failures[failure]}>
      {failure === 'premium_required' && (
        <Button variant="secondary" label={t.getPremium} onPress={openPaywall} />
      )}
      {(failure === 'limit_reached' || failure === 'invalid_photo') && (
        <Button variant="secondary" label={common.retry} onPress={() => retryContribution(id)} />
      )}
    </Notice>
  );
}
