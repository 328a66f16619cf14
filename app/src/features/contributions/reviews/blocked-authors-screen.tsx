import type { Block } from '@travel-safety/domain/api/reviews';
import { formatDate } from '@travel-safety/domain/text/format';
import { getGeorgiaIsoDate } from '@travel-safety/domain/time/georgia-time';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { commonMessages } from '../../../i18n/common';
import { useLang, useMessages } from '../../../i18n/language-context';
import { reviewMessages } from '../../../i18n/reviews';
import { useAppStore } from '../../../state/app-context';
import { createReviewStore } from '../../../state/contributions/review-store';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { Spinner } from '../../../ui/spinner';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';

function BlockCard({ block, onDeleted }: { block: Block; onDeleted(): void }): ReactElement {
  const t = useMessages(reviewMessages);
  const lang = useLang();
  const deleteBlock = useAppStore(createReviewStore, (state) => state.deleteBlock);
  const [isBusy, setBusy] = useState(false);

  async function handleUnblock(): Promise<void> {
    setBusy(true);
    const result = await deleteBlock(block.id);
    setBusy(false);
    if (result.ok) onDeleted();
    else showToast(t.actionFailed, 'error');
  }

  return (
    <Card>
      <Text variant="label" color="textMuted">
        {t.blockedOn(formatDate(getGeorgiaIsoDate(new Date(block.createdAt)), lang))}
      </Text>
      {block.reviewText ? <Text numberOfLines={2}>{block.reviewText}</Text> : null}
      <Button variant="secondary" label={t.unblock} isBusy={isBusy} onPress={handleUnblock} />
    </Card>
  );
}

export function BlockedAuthorsScreen(): ReactElement {
  const t = useMessages(reviewMessages);
  const common = useMessages(commonMessages);
  const listBlocks = useAppStore(createReviewStore, (state) => state.listBlocks);
  const [blocks, setBlocks] = useState<Block[]>([]);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  const loadBlocks = useCallback(async () => {
    setStatus('loading');
    const result = await listBlocks();
    if (result.ok) setBlocks(result.value.blocks);
    setStatus(result.ok ? 'loaded' : 'failed');
  }, [listBlocks]);
  useEffect(() => void loadBlocks(), [loadBlocks]);

  return (
    <Screen title={t.blockedAuthors}>
      {status === 'loading' && <Spinner />}
      {status === 'failed' && (
        <Notice tone="warning" body={t.actionFailed}>
          <Button variant="secondary" label={common.retry} onPress={loadBlocks} />
        </Notice>
      )}
      {status === 'loaded' && blocks.length === 0 && (
        <EmptyState icon={UserRoundX} title={t.noBlocksTitle} body={t.noBlocksBody} />
      )}
      {blocks.map((block) => (
        <BlockCard
          key={block.id}
          block={block}
          onDeleted={() => setBlocks((current) => current.filter(({ id }) => id !== block.id))}
        />
      ))}
    </Screen>
  );
}
