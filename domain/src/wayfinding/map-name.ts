import type { LocalizedText } from '../language';
import type { MapPack } from '../map/pack/map-pack';
import { decodeName } from '../map/pack/name-codec';

export type MapNames = Pick<MapPack, 'enNames' | 'kaNames' | 'ruNames'>;

export function getMapName({ enNames, kaNames, ruNames }: MapNames, nameIndex: number): LocalizedText {
  return {
    en: decodeName(enNames[nameIndex] as string, 'en'),
    ka: decodeName(kaNames[nameIndex] as string, 'ka'),
    ru: decodeName(ruNames[nameIndex] as string, 'ru'),
  };
}
