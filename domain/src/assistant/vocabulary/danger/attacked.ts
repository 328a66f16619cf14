import type { Signs } from '../strength';

export const ATTACKED_SIGNS: Signs = {
  strong: {
    en: `attacked|attacking|attacks|assaulted|assaulting|beating|beats|punched|punching|kicked|kicking|
      slapped|slapping|strangled|strangling|choked|choking|stabbed|hitting|hurting|shoved|dragging|dragged|
      grabbed|grabbing|grabs|pinned|headbutted|jumped ME, PERSON .. hit|hits|pushed|pushing|pulling|pulled|
      threw|holding|hurts|killing|bit|shot|struck|knocked|grab|drag|pull|attack ME,
      SELF|been|got|being|was|just .. attacked|assaulted|beaten|stabbed|punched|strangled|slapped,
      been|got|was|is shot|jumped, beat|beaten|beating up, PERSON .. beating|attacking|hitting|punching|
      kicking|stabbed|attacked|strangling|dragging|punched|hit .. COMPANION,
      grabbed|grabbing|twisting|gripping|grabs .. MY BODY, PERSON .. holding|pulling|pulled|has .. my BODY,
      WONT .. let|letting go, hands .. my throat|neck|mouth, pull|drag|force|push|get|pulling|forcing|
      pushing|forced|pushed me .. into|in .. car|van + PERSON|trying|tried, under attack, domestic violence,
      threw|throwing|sprayed .. at me|us, dragging|dragged|pulling|forcing|pushing|shoving|bundled|grabbed
      .. COMPANION + VEHICLE|away|alley, all over me, on the ground + kicking|PERSON, pepper sprayed,
      PERSON .. spat|lunged|swung|swinging, PERSON .. got|has|have me $, PERSON .. WONT get off,
      PERSON .. beat|kick|punch|push|hold|catch|choke|hurt|touch|slap|chase|rob|lock|force ME,
      woman|girl|child|someone|somebody .. screaming|screams, pillow|bag|hand|tape over my face|mouth|head,
      by the|my hair|throat|neck|wrist|ponytail|collar + me|her, knee on my, laid|laying into me,
      knocked .. teeth|tooth|unconscious, set upon|on me|us + PERSON|ANIMAL, laying|laid into .. COMPANION,
      getting|being|got|been battered|bashed|jumped|punched|kicked|beaten|bottled|glassed|throttled,
      headlock|chokehold, PERSON .. broke|busted|split my BODY, WONT stop hitting|kicking|punching|beating,
      PERSON .. hurting|abusing|torturing|choking|killing .. COMPANION|CHILD,
      dont let him|them take|get|find|near|hurt|touch me, PERSON hti|hitt|hited|hitted me,
      dragged|dragging|hauled|pulled .. COMPANION|her into|inside .. ROOM|VEHICLE|alley|bushes`,
    ka: `თავს + დამესხ*|დაგვესხ*|მესხმ*|დაესხ*|გვესხმ*|ესხმ*, დამესხნენ,
      მცემს|მცემენ|მცემა|მცემეს|გვცემ*|მცემდა|სცემს|სცემენ|სცემეს|ცემენ|ცემეს|ნაცემი,
      მირტყამ*|მირტყავ*|გვირტყამ*|ურტყამ*, მახრჩობ*|მგუდავ*|დამახრჩ*,
      მიმათრევ*|მათრევ*|შემათრი*|წამათრი*|მექაჩებ*|მტენი*|ჩამტენ*|ჩამათრი*,
      ხელი + მტაცა|ჩამავლო|ჩამჭიდა|მკრა|მკრეს|დამავლო|გადამიგრიხ*|წამიჭირ*|ამაფარ*|მომკიდა,
      მწვდა|მომვარდა|მომვარდნენ|მეცა|დამეტაკა|წამაქცი*, ხელს WONT მიშვებ*, ძალადობს|ძალადობენ|იძალად*,
      მაწამებ*, გამლახ*, ტენიან|ჩატენეს|მიათრევ*|ათრევ*|ჩაათრი*|ახრჩობ*,
      ძალით + VEHICLE|მისვამ*|ჩამსვ*|მაკავებ*|მიჭერ*|შემიყვან*|მიჰყავ*|მასმევ*,
      ვუჭირავარ*|ვუჭერივარ*|მაკავებს|გამაკავ*, თმით|თმაში|თმებში|კედელთან|კედელზე + მათრი*|მწვდა|მიმაყენ*|
      მიმაჭყლიტ*|ამაკრ*|მიმახეთქ*|მიმიმწყვდ*, მიმიმწყვდ*|მომიმწყვდ*, მიწევს + საცემ*|PERSON, წიხლ*|მუშტი,
      დამჭრა|დამჭრეს|დაჭრეს|დაჭრილი*, ქალი|გოგო|ვიღაც*|ქალის + კივის|კივილი|შველას,
      მკლავს|გვკლავ*|გვხოც*|კლავენ|მჩეხ*|მჭრის|მწიხლ*|მბეგვ*,
      დამარტყ*|გამარტყ*|ჩამარტყ*|მომარტყ*|შემომარტყ*|დაარტყეს|ჩაარტყ*|ჩამცხ*|მხეთქა,
      დაარტყა + PERSON|სახეში|თავში, სილა|სილას|ალიყურ*|პანღურ*|მუშტებ*|წიხლებ* + FORCE|PERSON|მომხვდა,
      ფეხებით + შედგ*|შემდგ*|სცემ*|ურტყ*, ყელში + მწვდა|მიჭერს|წამიჭირ* + PERSON|ხელ*,
      FORCE + თმ*|კედელ*|ბალიშ*|იატაკ*|ძირს, მკერდზე|ყელზე|ზემოდან + მაზის|დამაჯდა,
      PERSON + ჩამიმტვრ*|გამიტეხ*|მომტეხ*, VEHICLE + აგდებს|აგდებენ|ტენის + COMPANION, აწამებ*,
      არ წამიყვანოს|წამიყვანონ|მომეკაროს|მიპოვოს,
      შეათრი*|ჩაათრი*|წაათრი*|ჩატენ* + ROOM|VEHICLE|ბუჩქ*`,
    ru: `напал|напали|напала|нападает|набросил*|накинул* + ME|PERSON|COMPANION, ^ напали, бьет|бьют|ударил|
      ударили|ударила|побил*|пинает|пинают|толкнул*|толкает|врезал|повалил*|душил*|порезали + ME|PERSON|
      COMPANION, избил*|избива*|избит*, душит|душат|задушит*, пырнул*|подстрелил*|зарезал*|ранили, схватил*|
      хватает|хватают|тащит|тащат|затащ*|затаскива*|тянет|тянут|заталкива*|затолк*|запихи*|скрутил*|волочет
      + меня|нас|ее|PERSON, держит|схватил*|хватает .. за BODY, поднял* .. руку + меня,
      выкручива*|заламыва*, домашнее насилие, делает .. больно, тащит|тащат|затащ*|затаскива*|заталкива*|
      затолк*|запихи*|запихн*|утащ*|волок*|уводят|уводит + COMPANION|VEHICLE|кусты|подворотн*|подъезд,
      силой|насильно + VEHICLE|сажа*|ведет|ведут|увод*|держ*, PERSON .. меня держит|держат,
      PERSON держит|держат меня, прижал*|зажал* + стен*|углу|угол, замахива*|замахнул*,
      кидает*|кидают*|бросает*|бросают* + на меня|нас, с кулаками, по голове|лицу + дали|получил*|ударил*,
      женщина|девушка|кто + кричит|зовет + помощь|помогите|удары|сосед*|стен*, крики о помощи,
      убивает + меня|ее + PERSON, режут|режет + меня, пощечин*|оплеух*|подзатыльник*,
      за волосы|горло|шею|шкирку + FORCE|PERSON|ME|таска*|держит, подушк* + лицо + PERSON|накрыл*,
      ногами + FORCE, выбил|выбили + зуб*, FORCE + бутылкой|кулаком|ногой|стену|стене|TOOL|WEAPON,
      FORCE + вдвоем|втроем|вчетвером|впятером|толпой, сел|сидит .. на грудь|мне + PERSON,
      меня|нас + отмудох*|отметел*|отдубас*|измордов*|отлупил*, PERSON + сломал|разбил мне BODY,
      сбил|сбили .. с ног, дал|дали|получила + по морде|лицу|голове|зубам,
      кидал*|кидают|швыря* + камн*|бутылк* + нас|меня, истяза*|издевает*|издевают* + COMPANION|CHILD|надо,
      дал|дали|огрел*|ударил* + по башке, не дайте|давайте ему|им + меня, выворачивает руку|руки,
      затащил*|утащил*|затолкал*|запихнул* + COMPANION|ее + ROOM|VEHICLE|кусты`,
  },
  medium: {
    en: `attack, attacked, attacking, attacker, assault*, stabbed, stabbing, beaten, beating,
      fight|fighting|brawl, abus*, violence, grabbed, hit me`,
    ka: 'თავდასხმ*, თავდამსხმ*, ძალადობ*, მოძალად*, ჩხუბ*, ცემა|ცემით|ცემას',
    ru: `нападени*, напал|напали|нападают, драка|драку|дерутся, насили*, бьют|бьет, избиени*, схватил*,
      поножовщин*`,
  },
  weak: {
    en: `hit, pushed, forced|forcing|force, holding, ripped|tore|torn,
      pushing|pulling|pulled|threw|throwing, struggling|struggle, bruised, black eye, against .. wall`,
    ka: `ძალით, მიჭერს, დამიხია|შემომახია, კედელ*, თმით|თმებ*, ვეწინააღმდეგ*, დალურჯ*|ჩალურჯ*, მოიწევ*,
      მესვრის|მესროლა`,
    ru: `силой|насильно, держит|держат, порвал*, заставля*, стене|стену, вырыва*|отбива*|сопротивл*,
      кинул|кидает|бросил`,
  },
};
