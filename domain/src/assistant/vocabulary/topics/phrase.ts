import type { Signs } from '../strength';

export const PHRASE_SIGNS: Signs = {
  strong: {
    en: `in georgian|russian, phrase*, pronounc*|pronunciation, georgian words|greeting*|basics,
      basic|useful|some georgian $, say + hello|thanks|thank|cheers|sorry|goodbye,
      in .. local|their|her|his language, how .. thank|greet|compliment|apologi*|toast,
      what do|should|can i tell|answer|reply the|a|to, polite|politely|nicely|firmly + refuse|decline|ask|
      tell|say, way to say|ask|refuse|tell|greet, explain|tell|ask + waiter|pharmacist|driver|host|seller|
      vendor + how|need, how .. address|order|refuse|decline + politely|georgian|waiter|older,
      local word|words|term, how do|to|can .. ask for|if|where|how, how do|to|can .. ask the|a|about,
      kartuli, georgian slang,
      how do|to|can .. tell the|a|my|him|her|them, what do|should i call out,
      ^ whats hello|thanks|goodbye|cheers|please|sorry`,
    ka: `ქართულად|ინგლისურად|რუსულად, გამოთქმ*, სასაუბრო*, სიტყვა|სიტყვებ*,
      როგორ .. მივესალმო|შევაქო|დავემშვიდობო, მადლობა როგორ, მის|მათ|ადგილობრივ ენაზე, რა ვუთხრა|ვუპასუხო,
      როგორ მივმართო|ავუხსნა|ვკითხო|ვთხოვო|მოვუბოდიშო, თვლა|რიცხვები + მასწავლე,
      გამოვთქვა|წარმოვთქვა|გავეცნო, ქართული სლენგ*|ჟარგონ*,
      როგორ .. სწორი|სწორად + თუ,
      ლათინური|ქართული ასოებით`,
    ru: `по грузински, на грузинском|грузинский, разговорник*, произнош*, слова|слово|слов|выражени*,
      как .. поздороват*|поблагодарит*|извинит*, на ее|его|их|местном|родном языке, по местному|ихнему,
      как .. похвалит*|попрощат*, как .. отказат*|обратит*|объяснит*|попросит*|спросит*|ответит* + вежливо|
      официант*|водител*|продавц*|хозя*|аптек*|местн*, что .. сказать|ответить + чтобы|водител*|официант*|
      таксист*, как попросить,
      как спросить|представиться, грузинский сленг,
      как правильно + говорить|назвать,
      русскими|латинскими буквами`,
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
