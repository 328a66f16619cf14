import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import type { Lang } from '@travel-safety/domain/language';
import { CATEGORY_NAMES } from '@travel-safety/domain/map/places';
import { formatDistance } from '@travel-safety/domain/text/format';
import { getStraightDistanceM } from '@travel-safety/domain/wayfinding/bearing';
import type { SearchResult } from '@travel-safety/domain/wayfinding/search/search-result';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { useLang } from '../../i18n/language-context';
import { mapMessages } from '../../i18n/map';
import { readingMessages } from '../../i18n/reading';
import { searchMessages } from '../../i18n/search';
import { PinIcon } from '../../map/pin-icon';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { LocationRow } from './location-row';

function describeKind({ kind, place }: SearchResult, lang: Lang): { label?: string; glyph: LucideIcon } {
  const { kinds } = searchMessages[lang];
  switch (kind) {
    case 'city':
    case 'town':
      return { label: kinds[kind], glyph: Building };
    case 'village':
      return { label: kinds.village, glyph: House };
    case 'zone':
    case 'district':
      return { label: kinds[kind], glyph: MapIcon };
    case 'mainStreet':
    case 'street':
      return { label: kinds.street, glyph: Signpost };
    default:
      return { label: place && CATEGORY_NAMES[place.category][lang], glyph: OctagonAlert };
  }
}

interface SearchRowProps {
  result: SearchResult;
  origin: LatLng | null;
  onPress(): void;
}

export function SearchRow({ result, origin, onPress }: SearchRowProps): ReactElement {
  const lang = useLang();
  const { kind, place, isOccupied } = result;
  const { label, glyph } = describeKind(result, lang);
  const surroundings = result.surroundings?.[lang];
  const details = [
    label,
    surroundings && kind === 'village' ? searchMessages[lang].nearTown(surroundings) : surroundings,
    place?.mapDataAsOf !== undefined && readingMessages[lang].unconfirmed,
  ];
  const distance = origin && !isOccupied && (
    <Text variant="detail" color="textMuted">
      {formatDistance(getStraightDistanceM(origin, result), lang)}
    </Text>
  );
  return (
    <LocationRow
      testID="search-result"
      symbol={
        place ? (
          <PinIcon symbol={place.category} />
        ) : (
          <Icon glyph={glyph} color={isOccupied ? 'dangerText' : 'primary'} />
        )
      }
      title={result.name[lang]}
      detail={details.filter(Boolean).join(' · ')}
      trailing={distance}
      onPress={onPress}
    >
      {isOccupied && <Badge tone="danger" label={mapMessages[lang].occupied} />}
    </LocationRow>
  );
}
