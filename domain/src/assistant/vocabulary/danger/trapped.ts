import type { Signs } from '../strength';

export const TRAPPED_SIGNS: Signs = {
  strong: {
    en: `WONT .. let|letting|allow|allowing|lets ME .. out|go|leave|off|exit,
      locked|locking|shut ME in|inside|up, SELF|been|being|got|were .. locked in|inside|up,
      SELF|were|COMPANION|people .. trapped, kidnapped|abducted|kidnaped, kidnapping|kidnap|abducting ME,
      being|am|im held|kept, holding|keeping|keeps|kept|held ME .. here|hostage|captive|prisoner|inside|
      locked|ROOM|until, tied me|up, PERSON .. locked|locks|bolted .. DOOR, locked from .. outside,
      CANT .. get|climb|find .. out $, CANT get out, CANT escape,
      stuck|trapped .. lift|elevator|cable|gondola|chairlift|cave|under|rubble|basement|hole,
      not allowed to leave, CANT leave + until|unless|PERSON|locked, no way out,
      PERSON .. lock|close|closed .. DOOR + key|WONT|CANT, PERSON .. take|took|taken|hid .. key|keys + DOOR|
      locked|phone|CANT, PERSON .. WONT open .. DOOR, CANT go out|outside + DOOR|PERSON,
      cable|gondola|chairlift|lift|elevator .. stopped|stuck|broke + hour|hours|inside|hanging|SELF|were,
      DOOR + padlock*|chained|bolted|barred, took .. my phone + DOOR|locked|ROOM,
      in .. trunk|boot + SELF|me, hands .. tied|cuffed|taped, blindfold*,
      marry + force|forced|stole|took|against|WONT, WONT let me leave, put|threw|shoved|shut|pushed|keep|
      keeping me|us in|into .. room|basement|cellar|shed|cage|garage + bars|lock*|key|dark|guard*,
      lift|elevator + between floors, chained|handcuffed|tied|taped to .. bed|radiator|chair|pipe,
      took|hid|taken my .. phone + bride|wife|shoes|keys|leave, put|puts .. chain on + PERSON,
      bolted|padlocked|chained|barricaded me|us in, im|am|were .. prisoner|prisoners|captive|hostage,
      WONT unlock + PERSON, shut|stuck|locked in .. ENCLOSURE,
      PERSON + stands|standing in .. doorway + go|leave, locked from .. other side, against my will,
      lockd|loked in,
      must|force|forcing|make|making .. marry him,
      PERSON + bolted|barred|padlocked .. from outside`,
    ka: `WONT მიშვებ*|გვიშვებ*|გამიშვ*|გამომიშვ*|გაგიშვებ*, ჩამკეტ*|გამომკეტ*|ჩაგვკეტ*|გამოგვკეტ*|
      დამამწყვდ*, ჩაკეტილ*|გამოკეტილ*|გაჭედილ*|დაბმულ*|ჩარჩენილ*|დამწყვდეულ*|მძევლად|ტყვედ|ტყვეობაში|
      ხაფანგში + ვარ|ვართ|ვყავარ*|ვყავართ, გამიტაც*|მომიტაც*|მიტაცებ*|გაიტაც*|მოიტაც*|გაგვიტაც*,
      დამაბ* + თოკ*|ხელ*, დამაბეს, CANT გამოვდივარ*|გავდივარ*|ამოვდივარ*|გადმოვდივარ*|გამოვალ|გავაღწ*|
      გამოვაღწ*|ვაღწევ*|გავრბივარ, გავიჭედე*|ჩავრჩი*|გაიჭედა|გაჩერდა + ლიფტ*|საბაგირო*|ROOM,
      PERSON + ჩაკეტ*|გადაკეტ*|დაკეტ*|ჩამიკეტ* + DOOR, გარედან + ჩაკეტ*|დაკეტ*|ჩამიკეტ*,
      გასვლის|წასვლის + WONT მაძლევ*, ქვეშ|ნანგრევ* + მოვყევი*|მოყვა|მოჰყვა,
      გასაღებ* + წაიღო|წამართ*|დამალა, კარს + WONT მიღებ*, საბარგულში + ვარ|ჩამ*, ხელებ* + შემიკრ*|შეკრული,
      ცოლად + ძალით|მომიტაც*, გასასვლელ* + გადამიკეტ*|გადაკეტ*|გადაგვიკეტ*, ლიფტ* + სართულებს შორის,
      შემაგდეს|შემაგდო|ჩამაგდეს|შემამწყვდ* + ROOM|ENCLOSURE, მიმაბ*|მიმაჯაჭვ*|მიბმული,
      დამიმალ*|წამართ* + რძალ*|ცოლი|ტელეფონ*, გადარაზ*|ჩარაზ*, ტყვე|ტყვეები|მძევალი + ვარ|ვართ,
      გამოსვლა|გასვლა + არ შემიძლია|შეგვიძლია, ურდული + გამიყარ*|გაუყარ*, მეღობება|მეღობებიან,
      ჭიშკარს + WONT მიღებ*, მეორე მხრიდან* + დაკეტ*|ჩაკეტ*, ძალით + მაჩერებ*|მტოვებ*|გვაჩერებ*,
      საბაგირო* + გაჩერებული|გაჭედილი|ვკიდივართ, ვყავარ + ჩაკეტილი|გამოკეტილი, საუნ* + WONT იღებ*,
      ცოლად + გაყვე*|გავყვე*|გაჰყვე* + ძალით|მაიძულ*|მომიტაც*|უნდა,
      გარედან + ჩარაზ*|გადარაზ*|ჩამიკეტ*`,
    ru: `не выпуска*|отпуска*|выпустят|выпустит|отпустят|отпустит,
      не дает|дают|разреша*|позволя* .. выйти|уехать|выходить, не пуска* + ME|домой|наружу|выход*,
      запер|заперли|заперла|закрыл|закрыли|связал|связали|удержива* + меня|нас,
      заперта|заперты|взаперти|связана, держат|держит + меня|нас + силой|насильно|здесь|тут|ROOM|заложник*,
      в заложниках|плену|ловушке|западне, не CANT .. выбрат*|выйти|вылезти|вырват*|сбежат*,
      застрял* + лифт*|канатк*|канатн*|подъемник*|пещер*|кабинк*|фуникулер*,
      PERSON + запер*|закрыл*|заблокир* + DOOR|ключ, заперт*|закрыт*|заперли|закрыли + снаружи, под завал*,
      придавил*|зажало|завалило, похитил*|похища*, ^ меня украли $,
      ключ|ключи + забрал*|отобрал*|спрятал*|унес, канатк*|подъемник*|лифт|кабинк* + встал*|остановил*|
      завис* + висим|вишу|внутри|час*, в багажнике + я|меня, руки + связан*, замуж + насильно|силой|украли,
      приковал*|пристегнул* + ME|батаре*|наручник*, закрыл|закрыли + ROOM + решетк*|PERSON,
      не выйти|выбраться $, связал|связали + руки|ноги, меня|нас + увезли|вывезли|завезли|утащили + PERSON|
      силой|незнаком*, кляп*, лифт* + между этаж*, посадил*|бросил*|затолкал*|загнал*|держат + решетк*|
      подвал*|клетк*|сарай|погреб*, привязал*|привязан*|прикован* + кроват*|стул*|батаре*|труб*,
      спрятал*|забрал*|отобрал* + невест*|обувь, накинул + цепочк*|засов, пленниц*|заложниц*,
      выйти|выбраться + нельзя|невозможно|никак + ENCLOSURE|ROOM,
      на засов|замок + закрыл*|запер* + ушел|ушли|меня, уйти|выйти + загоражива*|мешает,
      закрыт*|заперт* + с той|другой стороны, висим|вишу + кабинк*|канатк*|подъемник*,
      заклинил* + саун*|парилк*, заперли|запрели в ROOM,
      заставля*|силой + замуж,
      задвинул*|запер|заперли + засов*|щеколд*|снаружи + PERSON`,
  },
  medium: {
    en: `trapped, kidnap*, abduct*, captive, locked in|inside, CANT leave, CANT open .. DOOR,
      DOOR .. WONT open, no handle, he|they has|have|took|kept|pocketed the key|keys,
      go|leave + when|until|till he|they say|says|decide*|want*, PERSON + im|were not going|leaving,
      bars on .. window|windows, between me and the door|exit`,
    ka: `გატაცებ*, გავიჭედე*, ჩავრჩი*, ხაფანგ*, DOOR + WONT იღებ*, CANT ვაღებ*, სახელურ* + არ,
      გასაღებ* + მას|მათ აქვს|აქვთ, წახვალო|გახვალო|წახვალთო|გახვალთო|დარჩებიო, გისოს*,
      კართან|კარში + გადამიდგ*|ჩადგა|ჩამიდგ*`,
    ru: `похищени*, застрял*, заперли|запер, DOOR + не открыва*, не CANT .. уйти|открыть, нет ручки,
      ключ|ключи у него|них, уйдешь|выйдешь|уедешь|выйдете|уйдете + не|когда|никуда|пока,
      решетк* + окн*|комнат*, встал|стоит в дверях`,
  },
  weak: {
    en: `stuck, locked, basement|cellar, blocked|blocking, bars, shut, windowless, guard*, not allowed,
      let me|us, cage|chain*|tied|gag`,
    ka: 'ჩაკეტ*|დაკეტილ*, ბოქლომ*, მდარაჯ*|გვდარაჯ*, უფლება*, გალია*, შიგნიდან|გარედან',
    ru: 'заперт*|заблокир*, ключом, изнутри, охраня*, душно, клетк*|цепи',
  },
};
