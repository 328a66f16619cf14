import { defineMessages } from '@travel-safety/domain/language';

export const scoreMessages = defineMessages({
  en: {
    periods: { day: 'By day', night: 'At night' },
    outOfFive: (score: number) => `${score} of 5`,
    estimatedOn: (date: string) => `An estimate, made ${date}`,
    method:
      'We have no crime figures by neighbourhood. An AI model estimated the scores from travel advice, evening activity, isolation and distance to help. Trust what you see around you.',
  },
  ka: {
    periods: { day: 'დღისით', night: 'ღამით' },
    outOfFive: (score) => `5-დან ${score}`,
    estimatedOn: (date) => `სავარაუდო შეფასება, ${date}`,
    method:
      'უბნების მიხედვით დანაშაულის სტატისტიკა არ გვაქვს. ქულები ხელოვნურმა ინტელექტმა სამოგზაურო რჩევების, საღამოს აქტივობის, იზოლირებულობისა და დახმარებამდე მანძილის მიხედვით შეაფასა. ენდეთ იმას, რასაც გარშემო ხედავთ.',
  },
  ru: {
    periods: { day: 'Днём', night: 'Ночью' },
    outOfFive: (score) => `${score} из 5`,
    estimatedOn: (date) => `Ориентировочная оценка от ${date}`,
    method:
      'Статистики преступлений по районам у нас нет. Баллы выставила модель ИИ по рекомендациям для путешественников, вечерней активности, уединённости и расстоянию до помощи. Доверяйте тому, что видите вокруг.',
  },
});
