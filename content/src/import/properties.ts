// Feature properties from OpenStreetMap tags. An empty value is undefined, which JSON.stringify leaves out.
import type { MapProperties } from '../map/map-data';
import type { Tags } from './pbf-block';

const PRINTABLE_ASCII = /^[ -~]+$/;

/** Returns the first of `keys` that has a value other than white space. */
export function getTagText(tags: Tags, ...keys: string[]): string | undefined {
  return keys.map((key) => tags[key]?.trim()).find(Boolean);
}

/** Prefers Georgian. Any other name is better than none, because the map compiler needs `name` to label a feature. */
export function getName(tags: Tags): string | undefined {
  return getTagText(tags, 'name:ka', 'name', 'name:en', 'name:ru');
}

export function getNames(tags: Tags): Pick<MapProperties, 'name' | 'name_en' | 'name_ru'> {
  const latinName = getTagText(tags, 'name')?.match(PRINTABLE_ASCII)?.[0];
  return {
    name: getName(tags),
    name_en: getTagText(tags, 'name:en') ?? (tags['name:ka'] ? latinName : undefined),
    name_ru: getTagText(tags, 'name:ru'),
  };
}

export function getStructureFlags({
  bridge = 'no',
  tunnel = 'no',
}: Tags): Pick<MapProperties, 'bridge' | 'tunnel'> {
  return {
    bridge: bridge === 'no' ? undefined : true,
    // A building passage is an archway at street level.
    tunnel: tunnel === 'no' || tunnel === 'building_passage' ? undefined : true,
  };
}
