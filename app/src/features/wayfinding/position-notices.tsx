import type { Fix } from '@travel-safety/domain/geo/coordinates';
import { listFixCaveats } from '@travel-safety/domain/sos/location-message';
import type { WalkRefusal } from '@travel-safety/domain/wayfinding/walk';
import type { ReactElement } from 'react';
import { useLang, useMessages } from '../../i18n/language-context';
import { walkMessages } from '../../i18n/walk';
import { OccupiedNotice } from '../../map/occupied-notice';
import { useAppStore } from '../../state/app-context';
import { useAtlas } from '../../state/atlas-loader';
import { createLocationStore } from '../../state/location-store';
import { useClockValue } from '../../state/use-clock-value';
import { Notice } from '../../ui/notice';

function FixNotices({ fix }: { fix: Fix }): ReactElement {
  const lang = useLang();
  const atlas = useAtlas();
  const caveats = useClockValue((now) => listFixCaveats(fix, now, lang).join(' '));
  return (
    <>
      {caveats !== '' && <Notice tone="warning" body={caveats} />}
      {atlas && <OccupiedNotice reading={atlas.readArea(fix, 'day')} />}
    </>
  );
}

/** Warns when the newest fix is old or imprecise, or lies in or near an occupied territory. */
export function PositionNotices(): ReactElement | null {
  const lastFix = useAppStore(createLocationStore, (state) => state.lastFix);
  return lastFix && <FixNotices fix={lastFix} />;
}

export function RefusalNotice({ reason }: { reason: WalkRefusal }): ReactElement {
  const t = useMessages(walkMessages);
  return <Notice tone={reason === 'abroad' ? 'info' : 'danger'} {...t.refusals[reason]} />;
}
