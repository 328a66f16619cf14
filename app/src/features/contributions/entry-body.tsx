import type { ReactElement } from 'react';
import type { Entry } from '../../state/contributions/entries';
import { Text } from '../../ui/text';
import { TitleRow } from '../../ui/title-row';
import { PhotoRow } from './photos/photo-row';
import { Rating } from './rating';
import { SyncBadge, SyncNotice } from './sync-status';

/** The rating, text, photos and upload state of one of her entries, for the inside of a card. */
export function EntryBody({ entry }: { entry: Entry }): ReactElement {
  const { rating, text, photoIds } = entry.content;
  return (
    <>
      <TitleRow>
        <Rating rating={rating} size={20} />
        <SyncBadge entry={entry} />
      </TitleRow>
      {text !== '' && <Text selectable>{text}</Text>}
      <PhotoRow contributionId={entry.id} photoIds={photoIds} />
      <SyncNotice entry={entry} />
    </>
  );
}
