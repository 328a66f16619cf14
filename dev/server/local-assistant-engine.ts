import type { Question } from '@travel-safety/domain/api/assistant';
import type { Briefing } from '@travel-safety/domain/assistant/briefing/briefing';
import { defineMessages } from '@travel-safety/domain/language';
import { foldText } from '@travel-safety/domain/text/normalize';
import type { AssistantEngine } from '@travel-safety/server/assistant-engine';

const THANKS = /thank|спасибо|благодар|მადლობ|madlob|spasibo/;
const GREETING =
  /^(hi|hello|hey|good \p{L}+|привет|здравствуй\p{L}*|добр\p{L}+ \p{L}+|გამარჯობა\p{L}*|სალამი|gamarjoba|privet)( there)?\P{L}*$/u;
const INTRODUCTION_REQUEST =
  /who are you|how are you|what can you|кто (ты|вы)|(ты|вы) кто|как дела|уме(ешь|ете)|ვინ ხარ|როგორ ხარ|რა შეგიძლია/;

const messages = defineMessages({
  en: {
    thanks: 'You are welcome. Take care.',
    greeting: 'Hello, I am Guardian.',
    unknown: 'I do not have reliable information on that, and I will not guess.',
    abilities:
      'I can tell you how safe an area in Georgia is, check a taxi price, find the nearest pharmacy or police station, explain scams, plan a day or give you a Georgian phrase.',
  },
  ka: {
    thanks: 'არაფრის. თავს გაუფრთხილდით.',
    greeting: 'გამარჯობა, მე მცველი ვარ.',
    unknown: 'ამაზე სანდო ინფორმაცია არ მაქვს და ვარაუდით ვერ გიპასუხებთ.',
    abilities:
      'შემიძლია გითხრათ, რამდენად უსაფრთხოა უბანი, შევამოწმო ტაქსის ფასი, ვიპოვო უახლოესი აფთიაქი ან პოლიცია, აგიხსნათ თაღლითობები და დაგიგეგმოთ დღე.',
  },
  ru: {
    thanks: 'Пожалуйста. Берегите себя.',
    greeting: 'Здравствуйте, я Хранитель.',
    unknown: 'Надёжных сведений об этом у меня нет, а гадать я не буду.',
    abilities:
      'Я могу рассказать, насколько безопасен район, проверить цену такси, найти ближайшую аптеку или полицию, объяснить схемы обмана, составить план на день или подсказать фразу по-грузински.',
  },
});

export function composeLocalReply({ text, lang }: Question, { facts }: Briefing): string {
  if (facts.length > 0) return facts.join('\n\n');
  const t = messages[lang];
  const foldedText = foldText(text);
  if (THANKS.test(foldedText)) return t.thanks;
  const isGreeting = GREETING.test(foldedText) || INTRODUCTION_REQUEST.test(foldedText);
  return `${isGreeting ? t.greeting : t.unknown} ${t.abilities}`;
}

/** Answers from the briefing alone, with no model and no network. */
export const localAssistantEngine: AssistantEngine = {
  generateReply: async (question, briefing) => ({ ok: true, value: composeLocalReply(question, briefing) }),
};
