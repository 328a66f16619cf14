import type { Signs } from '../strength';

export const DROWNING_SIGNS: Signs = {
  strong: {
    en: `drowning|drowned, current|tide|waves|wave|riptide|river|sea .. pulling|pulled|dragging|dragged|
      carrying|carried|took|taking|swept|sweeping, CANT .. swim|get .. back|shore + shore|sea|water|swim|
      current, fell|fallen|jumped .. in|into|through|off .. river|sea|lake|water|ice|boat|raft,
      went|gone|going under|underwater, WONT .. come|coming|came .. up + water|dived|sea|under|lake,
      WONT surfaced|resurfaced, boat|raft|kayak .. sinking|capsized|flipped|overturned, out to sea`,
    ka: `ვიხრჩობი*|იხრჩობა|იხრჩობიან|დაიხრჩო|ვიძირები*|იძირება|ჩაიძირა|იხრჩვება|ვიხრჩვები, დინება*|ტალღ*|
      მდინარემ|წყალმა|წყალს|ზღვამ + გაიტაც*|გამიტაც*|წაიღო|მიაქვს|მივყავარ|მიმაქვს|მიმათრევ*|წამიღო|მითრევს|
      შეიტაც*|მიჰყავს|შემიტაც*, წყალში|მდინარეში|ზღვაში|ტბაში|მტკვარში + ჩავარდ*|გადავარდ*|გაუჩინარ*|
      გადახტა, ნაპირ* + CANT, წყლიდან + WONT|CANT ამო*, ნავი + გადაბრუნდ*|ამოტრიალდ*|ამობრუნდ*`,
    ru: `тону|тонет|тонем|тонут|утонул*|захлебыва*|захлебнул*, течени*|волн*|река|рекой|море + уносит|
      унесло|унесла|сносит|снесло|тащит|затягива*|смыло|утащил*, упал*|провалил*|сорвал* + в|под реку|воду|
      море|озеро|лед|куру, не CANT .. выплыт*|доплыт*, берег* + не CANT, не выныр*|всплыва*|выплыл*,
      под воду + ушел|ушла, лодк*|катер*|рафт* + перевернул*`,
  },
  medium: {
    en: 'sinking, capsized, overboard, riptide, rip current',
    ka: 'დახრჩობ*, მორევ*',
    ru: 'уносит|унесло, за бортом',
  },
  weak: {
    en: 'shore, waves, current',
    ka: 'ნაპირ*, ტალღ*, დინება*',
    ru: 'берег*, волны, течени*',
  },
};
