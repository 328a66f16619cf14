import type { LocalizedText } from '../../language';
import { ACTION_CLASSES } from './word-classes/actions';
import { BODY_CLASSES } from './word-classes/body';
import { EVERYDAY_CLASSES } from './word-classes/everyday';
import { PEOPLE_CLASSES } from './word-classes/people';
import { THING_CLASSES } from './word-classes/things';
import { TRAVEL_CLASSES } from './word-classes/travel';

/** Sets of single words that phrases refer to by name. */
export const WORD_CLASSES: Record<string, LocalizedText> = {
  ...ACTION_CLASSES,
  ...BODY_CLASSES,
  ...EVERYDAY_CLASSES,
  ...PEOPLE_CLASSES,
  ...THING_CLASSES,
  ...TRAVEL_CLASSES,
};
