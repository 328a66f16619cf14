import { USER_PLACE_CATEGORY_NAMES } from '@travel-safety/domain/contributions/category-names';
import { USER_PLACE_CATEGORIES } from '@travel-safety/domain/contributions/contribution';
import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { isWithinMapLimits } from '@travel-safety/domain/map/camera';
import type { ReactElement } from 'react';
import { contributionFormMessages } from '../../../i18n/contribution-form';
import { contributionMessages } from '../../../i18n/contributions';
import { useLang, useMessages } from '../../../i18n/language-context';
import type { Draft } from '../../../state/contributions/draft-store';
import { useRecentFix } from '../../../state/use-recent-fix';
import { ChoiceGroup } from '../../../ui/choice-group';
import { TextField } from '../../../ui/text-field';
import { CATEGORY_ICONS } from '../category-icons';
import { getPlaceFormRoute, NEW_PLACE_ROUTE } from '../form-routes';
import { PositionMap } from '../position-map';
import { useEntries } from '../use-entries';
import { FormField } from './form-field';
import { FormScreen } from './form-screen';
import { useContributionForm } from './use-contribution-form';

const EMPTY_PLACE: Draft = { kind: 'place', name: '', text: '', photoIds: [] };

interface PlaceFormScreenProps {
  /** Omitted for a new place. */
  placeId?: string;
  /** Where she long-pressed the map. Without it, a new place starts where she stands. */
  pressedPosition?: LatLng;
}

export function PlaceFormScreen({ placeId, pressedPosition }: PlaceFormScreenProps): ReactElement {
  const t = useMessages(contributionFormMessages);
  const { addPlace } = useMessages(contributionMessages);
  const lang = useLang();
  const fix = useRecentFix();
  const entry = useEntries().find(({ id, content }) => id === placeId && content.kind === 'place');
  const form = useContributionForm({
    formRoute: placeId ? getPlaceFormRoute(placeId) : NEW_PLACE_ROUTE,
    entryId: entry?.id,
    getInitialDraft(storedDraft) {
      const fields: Draft = storedDraft ?? entry?.content ?? EMPTY_PLACE;
      const ownPosition = fix && isWithinMapLimits(fix) ? { lat: fix.lat, lng: fix.lng } : undefined;
      return { ...fields, position: pressedPosition ?? fields.position ?? ownPosition };
    },
  });
  const { draft, errors, updateDraft } = form;
  const categoryOptions = USER_PLACE_CATEGORIES.map((value) => ({
    value,
    label: USER_PLACE_CATEGORY_NAMES[value][lang],
    icon: CATEGORY_ICONS[value],
  }));

  return (
    <FormScreen title={entry ? t.editPlace : addPlace} form={form}>
      <FormField label={t.position} error={errors.position}>
        <PositionMap
          position={draft.position}
          onChange={({ lat, lng }) => updateDraft({ position: { lat, lng } })}
        />
      </FormField>
      <TextField
        label={t.name}
        error={errors.name}
        value={draft.name}
        onChangeText={(name) => updateDraft({ name })}
      />
      <FormField label={t.category} error={errors.category}>
        <ChoiceGroup
          label={t.category}
          options={categoryOptions}
          value={draft.category}
          onChange={(category) => updateDraft({ category })}
        />
      </FormField>
    </FormScreen>
  );
}
