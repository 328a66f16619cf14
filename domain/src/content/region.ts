import type { LocalizedText } from '../language';

/** The government-controlled regions of Georgia, keyed by the value of a record's `region`. */
export const REGION_NAMES = {
  Tbilisi: { en: 'Tbilisi', ka: 'თბილისი', ru: 'Тбилиси' },
  Adjara: { en: 'Adjara', ka: 'აჭარა', ru: 'Аджария' },
  Guria: { en: 'Guria', ka: 'გურია', ru: 'Гурия' },
  Imereti: { en: 'Imereti', ka: 'იმერეთი', ru: 'Имерети' },
  Kakheti: { en: 'Kakheti', ka: 'კახეთი', ru: 'Кахети' },
  'Kvemo Kartli': { en: 'Kvemo Kartli', ka: 'ქვემო ქართლი', ru: 'Квемо-Картли' },
  'Mtskheta-Mtianeti': { en: 'Mtskheta-Mtianeti', ka: 'მცხეთა-მთიანეთი', ru: 'Мцхета-Мтианети' },
  'Racha-Lechkhumi and Kvemo Svaneti': {
    en: 'Racha-Lechkhumi and Kvemo Svaneti',
    ka: 'რაჭა-ლეჩხუმი და ქვემო სვანეთი',
    ru: 'Рача-Лечхуми и Квемо-Сванети',
  },
  'Samegrelo-Zemo Svaneti': {
    en: 'Samegrelo-Zemo Svaneti',
    ka: 'სამეგრელო-ზემო სვანეთი',
    ru: 'Самегрело-Земо-Сванети',
  },
  'Samtskhe-Javakheti': { en: 'Samtskhe-Javakheti', ka: 'სამცხე-ჯავახეთი', ru: 'Самцхе-Джавахети' },
  'Shida Kartli': { en: 'Shida Kartli', ka: 'შიდა ქართლი', ru: 'Шида-Картли' },
} satisfies Record<string, LocalizedText>;

export type Region = keyof typeof REGION_NAMES;
