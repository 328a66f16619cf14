import { defineMessages } from '@travel-safety/domain/language';

export const profileMessages = defineMessages({
  en: { subtitle: 'Your people and your settings', language: 'Language' },
  ka: { subtitle: 'თქვენი ახლობლები და პარამეტრები', language: 'ენა' },
  ru: { subtitle: 'Ваши близкие и настройки', language: 'Язык' },
});
