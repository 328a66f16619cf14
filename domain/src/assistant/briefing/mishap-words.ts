import type { LocalizedText } from '../../language';

/** Subjects for problems that are not emergencies. */
export const MISHAP_WORDS = {
  lostPassport: {
    en: 'passport + lost|lose|stolen|missing',
    ka: 'პასპორტ* + *კარგ*|მომპარ*',
    ru: 'паспорт* + потеря*|украл*|пропал*',
  },
  lostCard: {
    en: 'card + lost|stolen|swallowed|ate',
    ka: 'ბარათ* + დავკარგ*|დამეკარგ*|მომპარ*|*ყლაპ*|ჩამრჩა',
    ru: 'карту|карточку + потеря*|украл*|съел|проглотил|зажевал',
  },
  leftInTaxi: {
    en: 'left|forgot|lost my|a|our .. in .. taxi|cab|bolt|yandex',
    ka: 'ტაქსიში|ტაქსში|ბოლტში + დამრჩა|დავტოვე|დავკარგე',
    ru: 'забыл*|оставил*|потерял* + в такси|болте',
  },
  lostLuggage: {
    en: 'luggage|baggage|suitcase + lost|missing, luggage|baggage|suitcase .. didnt|not|never|hasnt arriv*|come',
    ka: 'ბარგი|ჩემოდანი + დაიკარგა|დამეკარგა|დამიკარგეს|ჩამოსულა',
    ru: 'багаж|чемодан + потеря*|пропал, багаж|чемодан + не прилетел|пришел|приехал',
  },
  lostProperty: {
    en: 'wallet|purse|phone|bag|backpack + stolen|stole, lost my|a wallet|purse|phone|bag|backpack',
    ka: 'საფულე|ტელეფონი|ჩანთა + დავკარგე|დამეკარგა|მომპარეს',
    ru: 'кошелек|телефон|сумку|рюкзак + потерял|потеряла|украли|вытащили',
  },
  lockedOut: {
    en: 'locked out, lost .. key|keys',
    ka: 'გასაღებ* + დავკარგე|დამეკარგა|დამრჩა',
    ru: 'ключ|ключи + потерял*|забыл*, дверь + захлопнул*',
  },
  lowBattery: {
    en: 'phone|battery .. .. die|dying, battery + low',
    ka: 'ტელეფონი|ბატარეა + მიჯდება|ჯდება|დამიჯდა',
    ru: 'телефон|батаре*|зарядка + садится|сядет|разряж*|разрядил*',
  },
  fareDispute: {
    en: 'meter + broken|no|off|refus*|without|isnt|doesnt, driver* + no change',
    ka: 'მრიცხველ* + *ფუჭ*|არ, მძღოლ* + ხურდა',
    ru: 'счетчик* + сломан|сломал*|не|нет|без, таксист*|водител* + сдач*',
  },
  contraception: {
    en: 'morning after pill|pills, emergency contracept*, postinor|escapelle',
    ka: 'გადაუდებ*|სასწრაფო კონტრაცე*, პოსტინორ*|ესკაპელ*',
    ru: 'экстренн* контрацеп*, постинор*|эскапел*',
  },
  minorIllness: {
    en: 'toothache|headache|diarrhea|diarrhoea|cystitis|uti, have|got|caught a cold|cough|fever, sore throat',
    ka: 'კბილი|ყელი|თავი + მტკივა, გავცივდი|ცისტიტ*|მახველებს',
    ru: 'зуб|горло|голова + болит, простудил*|простыл*|цистит*|насморк*',
  },
  staring: { en: 'stare|stares|staring', ka: 'მაშტერდებ*|მომშტერებ*', ru: 'пялятся|глазеют' },
} satisfies Record<string, LocalizedText>;
