import { defineMessages } from '@travel-safety/domain/language';

/** Texts that she sends from her own number. Select them by the recipient's language. */
export const checkInSmsMessages = defineMessages({
  en: {
    introduction:
      'Nothing is wrong. You are my trusted contact in a safety app while I am in Georgia. If I miss a check-in, you will get an SMS from an unknown number with my name, my last location and a link that says what to do. It is not spam: please open it and act.',
    confirm: (time: string) =>
      `I'm safe, but I have no internet to stop my check-in timer. Its automatic alert is set for ${time}. If you get it, call me to make sure, and act on it if I don't answer.`,
    extend: (time: string) =>
      `I need more time, but I have no internet to extend my check-in timer. Its automatic alert is set for ${time}. If you get it, try calling me first.`,
  },
  ka: {
    introduction:
      'ყველაფერი რიგზეა. სანამ საქართველოში ვარ, უსაფრთხოების აპში ჩემი სანდო კონტაქტი ხარ. თუ დროულად არ გამოვეხმაურები, უცნობი ნომრიდან მოგივა SMS ჩემი სახელით, ბოლო მდებარეობით და ბმულით, სადაც წერია, როგორ მოიქცე. სპამი არ არის: გთხოვ, გახსენი და იმოქმედე.',
    confirm: (time) =>
      `უსაფრთხოდ ვარ, მაგრამ ინტერნეტი არ მაქვს და ტაიმერს ვერ ვაჩერებ. ავტომატური განგაშის დრო: ${time}. თუ მიიღებ, დამირეკე და გადაამოწმე. თუ არ გიპასუხე, მიჰყევი მის მითითებებს.`,
    extend: (time) =>
      `მეტი დრო მჭირდება, მაგრამ ინტერნეტი არ მაქვს და ტაიმერს ვერ ვაგრძელებ. ავტომატური განგაშის დრო: ${time}. თუ მოგივა, ჯერ დამირეკე.`,
  },
  ru: {
    introduction:
      'Всё в порядке. Пока я в Грузии, ты мой доверенный контакт в приложении безопасности. Если я не отмечусь вовремя, тебе придёт SMS с незнакомого номера: моё имя, последнее местоположение и ссылка с порядком действий. Это не спам: пожалуйста, открой её и действуй.',
    confirm: (time) =>
      `Я в безопасности, но без интернета не могу остановить таймер. Время автоматической тревоги обо мне — ${time}. Получив её, позвони мне и проверь. Если не отвечу, открой ссылку из того SMS и действуй.`,
    extend: (time) =>
      `Я задерживаюсь, но без интернета не могу продлить таймер. Время автоматической тревоги обо мне — ${time}. Получив её, сначала позвони мне.`,
  },
});
