import { defineMessages } from '@travel-safety/domain/language';

export const sourceMessages = defineMessages({
  en: {
    source: 'Source',
    sources: 'Sources',
    guidance:
      'Reported cases, rules and official warnings come from the sources. The rest is general guidance, written by an AI model.',
  },
  ka: {
    source: 'წყარო',
    sources: 'წყაროები',
    guidance:
      'შემთხვევები, წესები და ოფიციალური გაფრთხილებები წყაროებს ეყრდნობა. დანარჩენი ხელოვნური ინტელექტის მიერ დაწერილი ზოგადი რჩევებია.',
  },
  ru: {
    source: 'Источник',
    sources: 'Источники',
    guidance:
      'Случаи, правила и официальные предупреждения взяты из источников. Остальное — общие советы, написанные ИИ.',
  },
});
