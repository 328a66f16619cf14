import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { useMemo } from 'react';
import { contributionMessages } from '../../i18n/contributions';
import { useLang, useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import { useAtlas } from '../../state/atlas-loader';
import { createContributionStore } from '../../state/contributions/contribution-store';
import type { Draft } from '../../state/contributions/draft-store';
import type { Entry } from '../../state/contributions/entries';

/** Returns her places and reviews, newest first. */
export function useEntries(): Entry[] {
  const entries = useAppStore(createContributionStore, (state) => state.entries);
  return useMemo(
    () =>
      entries
        .filter(({ isDeleted }) => !isDeleted)
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    [entries],
  );
}

export function useOwnReview(poiId: string): Entry | undefined {
  return useEntries().find(({ content }) => content.kind === 'review' && content.poiId === poiId);
}

/** Returns the name and position of her own place, or of the map's place that a review is about. */
export function useSubject({ kind, poiId, name, position }: Draft): { name: string; position?: LatLng } {
  const t = useMessages(contributionMessages);
  const lang = useLang();
  const atlas = useAtlas();
  if (kind === 'place') return { name: name || t.newPlace, position };
  const place = atlas?.places.find(({ id }) => id === poiId);
  return { name: place?.name[lang] ?? t.yourReview, position: place };
}
