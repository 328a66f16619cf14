import type { LocalizedText } from '../language';
import { CATEGORY_NAMES } from '../map/places';
import type { UserPlaceCategory } from './contribution';

export const USER_PLACE_CATEGORY_NAMES: Record<UserPlaceCategory, LocalizedText> = {
  ...CATEGORY_NAMES,
  stay: { en: 'Place to stay', ka: 'საცხოვრებელი', ru: 'Жильё' },
  food: { en: 'Food and drink', ka: 'კვება', ru: 'Еда и напитки' },
  other: { en: 'Other', ka: 'სხვა', ru: 'Другое' },
};
