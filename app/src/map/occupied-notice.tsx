import type { Reading } from '@travel-safety/domain/map/reading';
import type { ReactElement } from 'react';
import { useLang, useMessages } from '../i18n/language-context';
import { readingMessages } from '../i18n/reading';
import { Notice } from '../ui/notice';
import { SourceNote } from '../ui/source-note';

export function OccupiedNotice({ reading: { occupied } }: { reading: Reading }): ReactElement | null {
  const t = useMessages(readingMessages);
  const lang = useLang();
  if (!occupied) return null;
  return (
    <Notice
      tone="danger"
      title={t.occupiedTitle[occupied.kind]}
      body={t.occupiedBody[occupied.kind](occupied.area.name[lang])}
    >
      <SourceNote sourceIds={occupied.area.sourceIds} />
    </Notice>
  );
}
