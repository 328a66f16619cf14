import { createUrlToken } from '@travel-safety/domain/text/url-token';
import { getRandomValues, randomUUID } from 'expo-crypto';
import type { RandomSource } from '../ports';

export const random: RandomSource = {
  createUuid: randomUUID,
  createToken: () => createUrlToken(getRandomValues),
};
