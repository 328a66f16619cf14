import type { ContentPack } from '@travel-safety/domain/content/pack';

/** Implemented by `content/pack/content/index.cjs`, which `npm run content:build` generates. */
export declare const pack: ContentPack;
