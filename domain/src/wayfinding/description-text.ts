import { MAX_POSITION_DESCRIPTION_LENGTH } from '../api/device-report';
import { defineMessages, type Lang, type LocalizedText, mapLanguages } from '../language';
import { formatBearing, type Viewpoint } from './bearing';
import type { PositionDescription } from './describe-position';
import type { Landmark } from './landmarks';

// Below this distance a direction is within the error of a good fix.
const MIN_BEARING_DISTANCE_M = 40;

// Every name stays in the nominative, because Georgian and Russian names cannot be inflected reliably.
const descriptionMessages = defineMessages({
  en: {
    near: (name: string) => `Near ${name}`,
    closeBy: 'close by',
    occupied: 'Occupied territory',
    abroad: 'Outside Georgia',
    unknown: 'No known place nearby',
  },
  ka: {
    near: (name) => `ახლოსაა ${name}`,
    closeBy: 'ძალიან ახლოს',
    occupied: 'ოკუპირებული ტერიტორია',
    abroad: 'საქართველოს გარეთ',
    unknown: 'ახლომახლო ცნობილი ადგილი არ არის',
  },
  ru: {
    near: (name) => `Рядом ${name}`,
    closeBy: 'совсем близко',
    occupied: 'Оккупированная территория',
    abroad: 'За пределами Грузии',
    unknown: 'Поблизости нет известных мест',
  },
});

export interface DescriptionLines {
  /** The street, then the neighbourhood and the town. Empty far from any street or zone. */
  address: string[];
  landmarks: string[];
}

function formatLandmark({ name, bearing }: Landmark, lang: Lang, viewpoint: Viewpoint): string {
  const isCloseBy = bearing.distanceM < MIN_BEARING_DISTANCE_M;
  return `${name[lang]}: ${isCloseBy ? descriptionMessages[lang].closeBy : formatBearing(bearing, lang, viewpoint)}`;
}

export function getDescriptionLines(
  description: PositionDescription,
  lang: Lang,
  viewpoint: Viewpoint = 'here',
): DescriptionLines {
  const messages = descriptionMessages[lang];
  if (description.kind === 'abroad') return { address: [messages.abroad], landmarks: [] };
  const qualifyLine = (line: string, index: number): string =>
    index === 0 && description.isApproximate ? messages.near(line) : line;
  if (description.kind === 'occupied') {
    return { address: [description.area[lang], messages.occupied].map(qualifyLine), landmarks: [] };
  }

  const { street, areas, landmarks } = description;
  // A square can be both the street and the landmark.
  const isNewName = (name: LocalizedText): boolean =>
    name[lang].toLowerCase() !== street?.[lang].toLowerCase();
  const areaNames = areas.map((area) => area[lang]);
  const address = [street?.[lang] ?? '', areaNames.join(', ')].filter(Boolean);
  if (address.length + landmarks.length === 0) return { address: [messages.unknown], landmarks: [] };
  return {
    address: address.map(qualifyLine),
    landmarks: landmarks
      .filter(({ name }) => isNewName(name))
      .map((landmark) => formatLandmark(landmark, lang, viewpoint)),
  };
}

/** Returns one line that the server accepts. Landmarks are dropped from the end until it fits. */
export function formatDescription(description: PositionDescription, lang: Lang): string {
  const { address, landmarks } = getDescriptionLines(description, lang);
  const sentences = [address.join(', '), ...landmarks].filter(Boolean);
  while (sentences.length > 1 && sentences.join('. ').length > MAX_POSITION_DESCRIPTION_LENGTH)
    sentences.pop();
  return sentences.join('. ').slice(0, MAX_POSITION_DESCRIPTION_LENGTH);
}

export function localizeDescription(description: PositionDescription): LocalizedText {
  return mapLanguages((lang) => formatDescription(description, lang));
}
