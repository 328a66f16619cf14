import type { Signs } from '../strength';

export const DROWNING_SIGNS: Signs = {
  strong: {
    en: `drowning|drowned, current|tide|waves|wave|riptide|river|sea .. pulling|pulled|dragging|dragged|
      carrying|carried|took|taking|swept|sweeping, CANT .. swim|get .. back|shore + shore|sea|water|swim|
      current, fell|fallen|jumped .. in|into|through|off .. river|sea|lake|water|ice|boat|raft,
      went|gone|going under|underwater, WONT .. come|coming|came .. up + water|dived|sea|under|lake,
      WONT surfaced|resurfaced, boat|raft|kayak .. sinking|capsized|flipped|overturned, out to sea,
      VEHICLE|ROOM|boat|cave .. filling|fills|full|filled .. water,
      VEHICLE .. sinking|floating|submerged|underwater, VEHICLE .. in|into .. river|lake|sea,
      river|water|stream .. rose|risen|burst|overflow*, swimming|swim + cramp|exhausted|drifting + CANT|far|
      shore, drifting .. out|away, cut off .. tide|water|river,
      boat|raft|kayak|canoe|paddleboard|jetski|dinghy .. tipped|turned|sank|sunk|leaking|rolled,
      hasnt|didnt|never|not come|came|coming .. up $, CANT .. afloat, pulled .. out .. water|sea|river|pool,
      face down + water|pool|sea, boat|raft|kayak|ferry|dinghy|yacht .. going|went down|under,
      taking on water, ice .. broke|cracking|cracked|gave, swam|swimming|dived|dove + CANT see|find +
      COMPANION|him|her, lilo|float|inflatable|paddleboard|mattress + blowing|blown|drifting|floating|
      carried out|away, caught in .. rip|current|undertow`,
    ka: `ვიხრჩობი*|იხრჩობა|იხრჩობიან|დაიხრჩო|ვიძირები*|იძირება|ჩაიძირა|იხრჩვება|ვიხრჩვები, დინება*|ტალღ*|
      მდინარემ|წყალმა|წყალს|ზღვამ + გაიტაც*|გამიტაც*|წაიღო|მიაქვს|მივყავარ|მიმაქვს|მიმათრევ*|წამიღო|მითრევს|
      შეიტაც*|მიჰყავს|შემიტაც*, წყალში|მდინარეში|ზღვაში|ტბაში|მტკვარში + ჩავარდ*|გადავარდ*|გაუჩინარ*|
      გადახტა, ნაპირ* + CANT, წყლიდან + WONT|CANT ამო*, ნავი + გადაბრუნდ*|ამოტრიალდ*|ამობრუნდ*,
      VEHICLE|ROOM|ნავი + წყლით + ივსება|აივსო|გაივსო, VEHICLE + მდინარე*|ნიაღვარ*|წყალში|წყალს + მიაქვს|
      ჩარჩა|გაიჭედა|წაიღო|გაიტაცა|ვართ, წყალმა|მდინარემ + მოიმატა|აიწია|მოგვჭრა|მომჭრა|დაფარა,
      CANT გამოვცურავ|ვცურავ|გამოვდივარ + ზღვ*|წყლ*|წყალ*, ჯომარდ*|კაიაკ*|ტივი|კატერ* + გადაბრუნდ*|
      ამოტრიალდ*|ამობრუნდ*, WONT ამოყვინთ*|ამოსულა, ნავ*|კატერ* + წყალი + შემოდის, ყინული + ჩატყდა|ჩამიტყდა,
      გაცურა|შეცურა|ჩაყვინთა + აღარ|ვეღარ უჩანს|ჩანს|ვხედავ|ამოდის, ლეიბ*|გასაბერ* + შუა|ღია ზღვაში,
      ნავი + ამოყირავდ*|გადაყირავდ*, ყინული + *ტყდება|იბზარება`,
    ru: `тону|тонет|тонем|тонут|утонул*|захлебыва*|захлебнул*,
      течени*|волн*|река|рекой|море + уносит|унесло|унесла|сносит|снесло|тащит|затягива*|смыло|утащил*,
      упал*|провалил*|сорвал* + в|под реку|воду|море|озеро|лед|куру, не CANT .. выплыт*|доплыт*,
      берег* + не CANT, не выныр*|всплыва*|выплыл*, под воду + ушел|ушла, лодк*|катер*|рафт* + перевернул*,
      смывает|смыло|сносит|снесло|уносит|унесло|несет + VEHICLE|ROOM|ME|мост|COMPANION + рек*|вод*|поток*|
      течени*|мор*|волн*, смывает|смыло, VEHICLE|ROOM|лодк* + наполня*|заполня*|набира* + вод*,
      вода + салон*|хлынул*|поднял*, VEHICLE + в реке|воде, река + поднял*|разлил*,
      каяк*|байдарк*|сап|плот|катамаран*|матрас* + перевернул*|уносит|унесло|опрокинул*,
      идет|идем|пошел ко дну, лед + треснул|трещит|проломил*,
      бассейн*|воды|моря + достал*|вытащил* + синий|синяя|COMPANION,
      заплыл*|уплыл*|нырнул* + не видно|вижу|появля*|вернул*, лодк*|катер* + опрокинул*`,
  },
  medium: {
    en: 'sinking, capsized, overboard, riptide, rip current',
    ka: 'დახრჩობ*, მორევ*',
    ru: 'уносит|унесло, за бортом',
  },
  weak: {
    en: 'current, swam|dived, underwater, lifeguard*',
    ka: 'დინება*, გაცურა|შეცურა, სიღრმ*, მაშველ*',
    ru: 'течени*, заплыл*|уплыл*, глубин*, спасател*',
  },
};
