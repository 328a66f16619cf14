import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { isWithinMapLimits } from '@travel-safety/domain/map/camera';
import type { ExtraPin } from '@travel-safety/domain/map/scene/pins';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { contributionFormMessages } from '../../i18n/contribution-form';
import { useMessages } from '../../i18n/language-context';
import { useAppContext } from '../../state/app-context';
import { showToast } from '../../ui/toast';
import { NEW_PLACE_ROUTE } from './form-routes';
import { useEntries } from './use-entries';
import { useFormAccess } from './use-form-access';

interface OwnPlaceSlots {
  extraPins: ExtraPin[];
  onExtraPinPress(pin: ExtraPin): void;
  onLongPress(position: LatLng): void;
}

/** What her own places add to the Map. */
export function useOwnPlaceSlots(): OwnPlaceSlots {
  const t = useMessages(contributionFormMessages);
  const { haptics } = useAppContext();
  const { openForm } = useFormAccess();
  const entries = useEntries();
  const extraPins = useMemo(
    () =>
      entries.flatMap(({ id, content }): ExtraPin[] =>
        content.kind === 'place' ? [{ id, symbol: 'ownPlace', name: content.name, ...content.position }] : [],
      ),
    [entries],
  );
  return {
    extraPins,
    onExtraPinPress: ({ id }) => router.navigate(`/my-places/${id}`),
    onLongPress(position) {
      if (!isWithinMapLimits(position)) return showToast(t.errors.position);
      haptics.playImpact();
      openForm(`${NEW_PLACE_ROUTE}?lat=${position.lat.toFixed(6)}&lng=${position.lng.toFixed(6)}`);
    },
  };
}
