import type { RandomSource } from '@travel-safety/app/src/ports';
import { createUrlToken } from '@travel-safety/domain/text/url-token';

export const random: RandomSource = {
  createUuid: () => crypto.randomUUID(),
  createToken: () => createUrlToken((bytes) => crypto.getRandomValues(bytes)),
};
