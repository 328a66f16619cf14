import { defineMessages } from '@travel-safety/domain/language';

export const sourceMessages = defineMessages({
  en: { source: 'Source', sources: 'Sources' },
  ka: { source: 'წყარო', sources: 'წყაროები' },
  ru: { source: 'Источник', sources: 'Источники' },
});
