import { formatCoordinates } from '@travel-safety/domain/geo/coordinates';
import { describePosition } from '@travel-safety/domain/wayfinding/describe-position';
import { getDescriptionLines } from '@travel-safety/domain/wayfinding/description-text';
import { useMemo } from 'react';
import { useLang } from '../../i18n/language-context';
import { useAtlas } from '../../state/atlas-loader';
import type { Stay } from '../../state/stay-store';

/** Returns the street and the town of `position` in her language, or its coordinates where it has neither. */
export function useAddress(position: Omit<Stay, 'label'> | null): string {
  const atlas = useAtlas();
  const lang = useLang();
  return useMemo(() => {
    if (!position) return '';
    if (position.searchedNames) return position.searchedNames.map((name) => name[lang]).join(', ');
    const address = atlas ? getDescriptionLines(describePosition(atlas, position), lang).address : [];
    return address.join(', ') || formatCoordinates(position);
  }, [atlas, position, lang]);
}
