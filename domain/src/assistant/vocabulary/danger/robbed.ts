import type { Signs } from '../strength';

export const ROBBED_SIGNS: Signs = {
  strong: {
    en: `SELF|been|got|being|was|just .. robbed|mugged|carjacked, robbed|robbing|mugged|mugging|rob me|us,
      snatched|snatching|ripped|grabbed|stole|stealing|yanked .. my|our VALUABLE,
      PERSON .. took|taking|taken .. my|our VALUABLE, ran|running|drove|rode off|away with my,
      VALUABLE .. just .. stolen|snatched, VALUABLE .. snatched,
      demanding|demand|demands .. my VALUABLE|pin, forcing|forced|making|marching|marched me .. .. atm|
      withdraw|pin, PERSON .. take|steal|grab|snatch .. my VALUABLE,
      ripped|pulled|tore .. VALUABLE .. off|from, give|hand .. VALUABLE + or|else|says|demand* + PERSON +
      my|me, took everything, emptied|emptying|searching|through my|our pockets + PERSON,
      want|wants|asking .. my pin + PERSON, bouncer*|security|guards + door|exit + pay + until|till|unless|
      WONT, being held up $, ripped|snatched|yanked my chain|watch|earrings,
      PERSON .. .. robbing|looting|ransacking,
      VALUABLE + taken|took|take .. by force`,
    ka: `გამძარცვ*|მძარცვ*|გაგვძარცვ*|გვძარცვ*|დამაყაჩაღ*|მაყაჩაღ*|დაგვაყაჩაღ*|გამქურდ*, წამართვ*|წამართ*|
      წაგვართ*|მართმევ*|გამომტაც*|გამომგლიჯ*|წამგლიჯ*|ჩამომგლიჯ*|მომტაც*|წამტაც*|გამტაც* + VALUABLE,
      მომპარ* + ახლა*|წუთ*|გაიქც*|გარბ*, მაიძულებ*|ძალით + ბანკომატ*|ფულ*|გადახდ*|გადავიხად*,
      ყველაფერი + წამართ*|წაიღეს, ჯიბეებ* + ამომიტრიალ*|გამიჩხრიკ*|მიჩხრეკ*|დამიცარიელ*,
      პინს|პინკოდს + მთხოვენ|ითხოვენ, სანამ + გადაიხდი*|გადავიხდი* + გახვალ*|წახვალ*|გავალ|გაგიშვებ*,
      ჩამომწყვიტ*|ჩამომხსნ* + VALUABLE,
      ბანკომატ* + მომახსნევინ*|გამომატანინ*|მაიძულეს,
      VALUABLE + ძალით + წაიღ*`,
    ru: `ограбил*|ограблен|ограблена|обокрал*|обчистил*, грабят|грабит + ME, ^ грабят,
      вырвал*|выхватил*|отобрал*|отнял*|отбира*|отнима*|отжал*|сорвал*|вырыва* + VALUABLE,
      украл*|вытащил*|стащил* + только что, украл* + убежал*|убега*,
      заставля*|ведут|силой + банкомат*|снять|пин, требует|требуют + отдать|кошелек|телефон,
      забрали|отобрали|отняли все, все забрали|отобрали|отняли,
      карманы + вывернул*|обшарил*|обчистил*|выворачива*, хотят|требуют + пин,
      пока не заплат*|оплат* + не выйд*|уйд*|выпуст*, выдрал*|выдернул*|содрал* + VALUABLE,
      сдернул* + VALUABLE, гопстоп*|гопнул*, гоп стоп*, прижали|окружили|схватили + вытащил*|забрал*|отнял*,
      заставил*|вынудил* + банкомат*|снять|пин,
      VALUABLE + силой + забрал*|взял*`,
  },
  medium: {
    en: 'robbery, robbed, mugged, mugging, mugger*, robber|robbers, thief, stolen, stole',
    ka: 'ძარცვ*, ყაჩაღ*, ქურდი, მომპარ*, წამართ*',
    ru: 'ограблени*, грабител*, грабят, вор, украл*, отобрал*|отнял*',
  },
  weak: {
    en: 'ran off|away, took my, rings|jewel*',
    ka: 'გაიქც*, წაიღ*, პინს, ბეჭდ*|სამკაულ*',
    ru: 'убежал|убежали, забрал*, кольц*|сережк*',
  },
};
