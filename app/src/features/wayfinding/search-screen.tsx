import { isWithinMapLimits } from '@travel-safety/domain/map/camera';
import {
  findHouseNumber,
  MAX_SEARCH_LENGTH,
  searchLocations,
} from '@travel-safety/domain/wayfinding/search/search-locations';
import type { SearchResult } from '@travel-safety/domain/wayfinding/search/search-result';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, Keyboard, View } from 'react-native';
import { fareTripMessages } from '../../i18n/fare-trip';
import { useLang, useMessages } from '../../i18n/language-context';
import { searchMessages } from '../../i18n/search';
import { wayBackMessages } from '../../i18n/way-back';
import { useAppStore } from '../../state/app-context';
import { useAtlas } from '../../state/atlas-loader';
import { createFareTripStore, type TripEnd, type TripEndRole } from '../../state/fare-trip-store';
import type { Stay } from '../../state/stay-store';
import { EmptyState } from '../../ui/empty-state';
import { Screen, scrollContentStyles } from '../../ui/screen';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { createStyleHook } from '../../ui/theme';
import { SearchRow } from './search-row';
import { CategorySuggestions, StaySuggestion } from './search-suggestions';
import { useRouteOrigin } from './use-route-origin';
import { useStayEditor } from './use-stay-editor';

/** What the chosen result is for: the Map, where she is staying, or an end of a taxi trip. */
export const SEARCH_PURPOSES = ['map', 'stay', 'origin', 'destination'] as const;

const MIN_QUERY_LENGTH = 2;
const RERANK_DISTANCE_M = 100;

function getMapParams({ place, zone, lat, lng }: SearchResult): Record<string, string | number> {
  if (place) return { placeId: place.id };
  return zone ? { zoneId: zone.id } : { lat, lng };
}

function createStayDraft(result: SearchResult, query: string): Stay {
  const { lat, lng, place, name, surroundings } = result;
  const searchedNames = place ? undefined : [name, surroundings].filter((text) => text !== undefined);
  return { lat, lng, label: findHouseNumber(query, result), searchedNames };
}

export function SearchScreen({ purpose }: { purpose: (typeof SEARCH_PURPOSES)[number] }): ReactElement {
  const t = useMessages(searchMessages);
  const lang = useLang();
  const styles = useStyles();
  const atlas = useAtlas();
  const position = useRouteOrigin(RERANK_DISTANCE_M);
  const origin = position && isWithinMapLimits(position) ? position : null;
  const setTripEnd = useAppStore(createFareTripStore, (state) => state.setTripEnd);
  const openStayEditor = useStayEditor();
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery.trim());
  const hasQuery = query.length >= MIN_QUERY_LENGTH;
  const results = useMemo(
    () => (atlas && hasQuery ? searchLocations(atlas, query, origin) : []),
    [atlas, hasQuery, query, origin],
  );

  function chooseTripEnd(role: TripEndRole, end: TripEnd): void {
    setTripEnd(role, end);
    router.dismissTo('/fares');
  }

  function chooseResult(result: SearchResult): void {
    Keyboard.dismiss();
    if (purpose === 'map') return router.dismissTo({ pathname: '/', params: getMapParams(result) });
    if (purpose === 'stay') return openStayEditor(createStayDraft(result, query));
    const name = [result.name[lang], result.surroundings?.[lang]].filter(Boolean).join(', ');
    chooseTripEnd(purpose, { lat: result.lat, lng: result.lng, name });
  }

  function renderEmptyState(): ReactElement {
    if (hasQuery)
      return atlas ? <EmptyState icon={SearchX} title={t.noMatchTitle} body={t.noMatchBody} /> : <Spinner />;
    return (
      <>
        <Text variant="detail" color="textMuted">
          {t.hint}
        </Text>
        {purpose === 'map' && <CategorySuggestions onChoose={setTypedQuery} />}
        {(purpose === 'origin' || purpose === 'destination') && (
          <StaySuggestion onChoose={(end) => chooseTripEnd(purpose, end)} />
        )}
      </>
    );
  }

  const titles = { ...fareTripMessages[lang], map: t.title, stay: wayBackMessages[lang].emptyTitle };
  return (
    <Screen title={titles[purpose]} isScrollable={false}>
      <View style={scrollContentStyles.content}>
        <TextField
          label={t.field}
          value={typedQuery}
          onChangeText={setTypedQuery}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus
          autoCorrect={false}
          inputMode="search"
          clearButtonMode="while-editing"
        />
      </View>
      <FlatList
        data={results}
        keyExtractor={({ entryIndex }) => String(entryIndex)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={scrollContentStyles.sosClearance}
        ListEmptyComponent={
          <View style={[scrollContentStyles.content, styles.emptyState]}>{renderEmptyState()}</View>
        }
        renderItem={({ item }) => (
          <View style={styles.row}>
            <SearchRow result={item} origin={origin} onPress={() => chooseResult(item)} />
          </View>
        )}
      />
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  emptyState: { paddingTop: 0 },
  row: { borderTopWidth: 1, borderTopColor: colors.rule, backgroundColor: colors.surface },
}));
