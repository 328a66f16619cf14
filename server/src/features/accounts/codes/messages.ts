import { CODE_LIFETIME_MINUTES } from '@travel-safety/domain/input/sign-in';
import { defineMessages } from '@travel-safety/domain/language';

// A headline is the whole SMS and the e-mail's subject. Each fits one 70-character segment.
export const codeMessages = defineMessages({
  en: {
    headlines: {
      'sign-in': (code: string) => `${code} is your Travel Safety sign-in code. Do not share it.`,
      deletion: (code: string) => `${code} is the code to delete your Travel Safety account.`,
    },
    emailNote: `The code works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this message and give the code to nobody.`,
  },
  ka: {
    headlines: {
      'sign-in': (code) => `${code} — Travel Safety-ში შესვლის კოდი. არავის გაუზიაროთ.`,
      deletion: (code) => `${code} — Travel Safety-ის ანგარიშის წაშლის კოდი.`,
    },
    emailNote: `კოდი ერთჯერადია და ${CODE_LIFETIME_MINUTES} წუთი მოქმედებს. თუ ის თქვენ არ მოგითხოვიათ, ყურადღება არ მიაქციოთ და არავის გაუზიაროთ.`,
  },
  ru: {
    headlines: {
      'sign-in': (code) => `${code} — код для входа в Travel Safety. Никому его не сообщайте.`,
      deletion: (code) => `${code} — код для удаления аккаунта Travel Safety.`,
    },
    emailNote: `Код одноразовый и действует ${CODE_LIFETIME_MINUTES} минут. Если вы его не запрашивали, ничего не делайте и никому его не сообщайте.`,
  },
});
