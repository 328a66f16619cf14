import { defineMessages } from '@travel-safety/domain/language';

export const phraseMessages = defineMessages({
  en: {
    title: 'Phrases',
    situation: 'Situation',
    showFullScreen: 'Shows the phrase full screen',
    disclaimer: 'A native speaker has not yet checked these phrases.',
    categories: {
      emergency: 'Emergency',
      harassment: 'Harassment',
      medical: 'Medical',
      police: 'Police',
      taxi: 'Taxi',
      money: 'Money',
    },
  },
  ka: {
    title: 'ფრაზები',
    situation: 'სიტუაცია',
    showFullScreen: 'ფრაზას მთელ ეკრანზე აჩვენებს',
    disclaimer: 'ეს ფრაზები ქართულენოვან რედაქტორს ჯერ არ შეუმოწმებია.',
    categories: {
      emergency: 'საფრთხე',
      harassment: 'შევიწროება',
      medical: 'ექიმი',
      police: 'პოლიცია',
      taxi: 'ტაქსი',
      money: 'ფული',
    },
  },
  ru: {
    title: 'Фразы',
    situation: 'Ситуация',
    showFullScreen: 'Показывает фразу на весь экран',
    disclaimer: 'Носитель языка ещё не проверял эти фразы.',
    categories: {
      emergency: 'Опасность',
      harassment: 'Пристают',
      medical: 'Здоровье',
      police: 'Полиция',
      taxi: 'Такси',
      money: 'Деньги',
    },
  },
});
