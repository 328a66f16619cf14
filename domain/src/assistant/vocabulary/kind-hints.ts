import type { LocalizedText } from '../../language';
import type { EmergencyKind } from '../emergency-kind';

/** Words that are no evidence of an emergency, but indicate its kind once one is recognised. */
export const KIND_HINTS: Partial<Record<EmergencyKind, LocalizedText>> = {
  selfHarm: {
    en: `from|hate|end|trust myself, being alive, of living|life|existing, to exist, goodbye*, farewell,
      better|happier .. without me, miss me, no|the point, end it|everything|things, when im gone, burden,
      hopeless|worthless|depress*, dont want to live|wake`,
    ka: `საკუთარ* თავ*, *მშვიდობებ*, უჩემოდ, აზრი + აღარ|არ, ცხოვრება|სიცოცხლე + მომბეზრდა|აღარ|დამღალა,
      დეპრესი*, გავქრე, ტვირთი`,
    ru: `собой + сделаю|сделать|покончу, ненавижу|боюсь себя, прощай*|попрощал*, без меня + лучше|легче, смысла,
      жить + устала|устал|надоело|незачем, исчезнуть, депресси*, обуза`,
  },
  drowning: { en: 'waves', ka: 'ტალღ*', ru: 'волны|волной|волнами|течением' },
  unrest: { en: 'rally|protest*', ka: 'აქციაზე|მიტინგ*', ru: 'митинг*|протест*' },
  animal: {
    en: 'sheepdog*, shepherd*|sheep dog|dogs',
    ka: 'ნაგაზ*, მეცხვარ*|მწყემს* ძაღლ*',
    ru: 'пастуш*|чабанск* собак*|псы|пес|овчарк*',
  },
  drugged: {
    en: 'sip|sips|cocktail, my|her|one drink|beer, one glass, only .. drinking, drank|chacha|wine + gave',
    ka: 'ყლუპ*|კოქტეილ*|სასმელ*, ერთი ჭიქ*',
    ru: 'глоток|глотка|коктейл*|бокал*|напит*',
  },
  driver: {
    en: 'driver|taxi|cab|driving, my ride, the way to, he .. off the app',
    ka: 'მძღოლ*|ტაქს*',
    ru: 'водител*|такси*|газует|везет|едем',
  },
  sexualAssault: {
    en: 'undress*|handsy|naked, my jeans|tights|underwear|bra|skirt',
    ka: 'შიშველ*|საცვ*|მხდის',
    ru: 'раздева*|голая|голый|белье|колготки|юбку',
  },
  lost: { en: '^ lost on|in, im|were|got lost', ka: 'დავიკარგე*', ru: 'заблудил*|потерялась|потерялись' },
};
