import type { MapPack } from '@travel-safety/domain/map/pack/map-pack';

/** Implemented by `content/pack/map/index.cjs`, which `npm run content:build` generates. */
export declare const mapPack: MapPack;
