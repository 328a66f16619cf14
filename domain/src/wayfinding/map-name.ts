import type { LocalizedText } from '../language';
import type { MapPack } from '../map/pack/map-pack';

export type MapNames = Pick<MapPack, 'enNames' | 'kaNames' | 'ruNames'>;

export function getMapName({ enNames, kaNames, ruNames }: MapNames, nameIndex: number): LocalizedText {
  return {
    en: enNames[nameIndex] as string,
    ka: kaNames[nameIndex] as string,
    ru: ruNames[nameIndex] as string,
  };
}
