import type { Signs } from '../strength';

export const PHRASE_SIGNS: Signs = {
  strong: {
    en: `in georgian|russian, phrase*, pronounc*|pronunciation, georgian words|greeting*|basics,
      basic|useful|some georgian $, say + hello|thanks|thank|cheers|sorry|goodbye,
      in .. local|their|her|his language, how .. thank|greet|compliment|apologi*|toast`,
    ka: `ქართულად|ინგლისურად|რუსულად, გამოთქმ*, სასაუბრო*, სიტყვა|სიტყვებ*,
      როგორ .. მივესალმო|შევაქო|დავემშვიდობო, მადლობა როგორ, მის|მათ|ადგილობრივ ენაზე`,
    ru: `по грузински, на грузинском|грузинский, разговорник*, произнош*, слова|слово|слов|выражени*,
      как .. поздороват*|поблагодарит*|извинит*, на ее|его|их|местном|родном языке, по местному|ихнему,
      как .. похвалит*|попрощат*`,
  },
  medium: {
    en: 'what .. say|shout, greet*, words',
    ka: 'რა ვუთხრა|ვუპასუხო|დავიყვირო, მივესალმო',
    ru: 'что .. сказать|ответить|крикнуть|кричать',
  },
  weak: {
    en: 'say, georgian, language, politely, mean|means',
    ka: 'თქმა, ენაზე, ზრდილობიან*|თავაზიან*',
    ru: 'сказать, язык*, вежливо',
  },
};
