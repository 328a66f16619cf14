import type { Signs } from '../strength';

export const INJURED_SIGNS: Signs = {
  strong: {
    en: `SELF|COMPANION|BODY|still|its|keeps .. bleeding|bleeds, bleeding .. badly|heavily|lot|bad|out|
      everywhere|much|from|stop|stopping|alot, stop|heavy|severe .. bleeding|blood, lot|lots|much|losing|
      covered|pool|coughing|vomiting|throwing|full|soaked .. blood, blood .. everywhere|pouring|gushing|
      spurting|stop|coming|running|over|soaking, broke|broken|fractured|dislocated|snapped|shattered|
      crushed|smashed|cracked|split|sliced|gashed .. BODY|bone, BODY .. broken|fractured|dislocated|crushed|
      snapped|bent, bone .. sticking|out|through|showing, see .. bone, hit|banged|bashed MY head,
      SELF|COMPANION|people .. injured|wounded, im|am|is|are|hes|shes|got|badly|seriously hurt, badly|
      seriously|severely injured|cut|burned|burnt, cut|burned|burnt|scalded|hurt .. badly|deep|deeply|bad,
      deep cut|wound|gash, fell|fallen|slipped|tripped|twisted|sprained + CANT .. move|walk|stand|up|weight|
      feel, fell|fallen|slid off|down|from|into|through + SELF|COMPANION|OUTDOORS|stairs|horse,
      CANT .. move|feel MY BODY, CANT move|stand $, CANT get|stand up, electrocuted, electric shock,
      struck|hit by lightning, boiling water|oil + BODY|spilled|skin|COMPANION, head injury|wound, BODY ..
      pinned|trapped|stuck under|between|in, thrown .. horse|bike|scooter, came|fell off .. scooter|bike|
      horse|motorbike + BODY|CANT|blood, cut .. finger off, glass|nail|metal .. in|through my BODY, hanging|
      clinging|dangling + OUTDOORS|edge|rope, BODY|SELF|COMPANION .. pinned|impaled|wedged,
      fell|fallen .. # m|metres|meters|feet, fell|fallen into|in|down .. crevasse|hole|manhole|shaft|well|
      pit, HARM .. BODY, BODY .. HARM, dived|dove|fell|jumped + not|isnt moving,
      acid + threw|thrown|face|eyes`,
    ka: `სისხლ* + მდის|მომდის|სდის|მოსდის|მოდის|ჩერდებ*|ვაჩერებ*|ბევრ*|ვკარგავ|კარგავ*|ვიცლები|იცლება|ვარ|
      ასხამს|თქრიალ*|ვაღებინებ|მიჩერდებ*|წამომივიდა|ყველგან|წევს, სისხლდენ*, სისხლიან*, მოვიტეხ*|მოიტეხ*|
      გავიტეხ*|გაიტეხ*|მომტყდ*|მოსტყდ*|მომტეხ*|გამიტეხ*|მოტეხილი, BODY + გატეხილ*|ამომივარდ*|გამიტყდ*|
      გამისკდ*|გაუტყდ*|დავარტყი|დაარტყა|მივარტყი, ძვალი + ჩანს|მიჩანს|უჩანს|გამო*,
      დავშავდი*|დაშავდ*|დაშავებულ*|დავიჭერი, გავიჭერი|გაიჭრა|ჭრილობ*|დავიწვი|დაიწვა|დამეწვა|დამწვრობ* +
      ღრმ*|ძლიერ*|ძალიან|მძიმე*|საშინლ*|მაგრად, დავეცი|წავიქეცი|დაეცა|წაიქცა|ვიღრძე|ვიტკინე|გადამიბრუნდა|
      დამიცდა|დავვარდი + CANT, ჩამოვვარდი|გადმოვვარდი|ჩავვარდი|გადავვარდი|დავგორდი|ჩამოვარდა|გადმოვარდა|
      გადავარდა|ჩავარდა|დაგორდა|გადაიჩეხ* + OUTDOORS|კიბ*|ცხენ*|სიმაღლ*|ორმო*|COMPANION|აივნ*|VEHICLE, CANT
      ვდგები|დგება|ვმოძრაობ|ვინძრევი|ინძრევა|ვამოძრავებ|ვანძრევ|ვადგამ|ავდექი|გავინძერი|მოძრაობს,
      დენმა|მეხი|მეხმა + დამარტყ*|დაარტყ*|დაეცა, მდუღარე + გადამესხ*|გადაესხ*|გადავისხ*|დამესხ*|გადაისხ*,
      ცხენმა + გადმომაგდ*|ჩამომაგდ*|გადმოაგდ*, ვკიდივარ|ჩამოკიდებული, ფეხზე + CANT,
      ქვა|ლოდი|ხე + დამეცა|დაეცა|მომხვდა|მოხვდა, HARM + BODY, ტყვია*|ტყვიით + მომხვდა|მოხვდა|დაჭრ*,
      შემასხ*|შეასხ*|გადამასხ* + სახე*|თვალ*|მჟავ*`,
    ru: `кровь|крови|кровью + идет|течет|хлещет|льется|много|останавлива*|остановит*|теряю|теряет|истека*|
      вся|весь|лужа|луже|рвет|кашля*|рвота|везде|фонтан*|сильно|BODY,
      кровотечени*|кровища|истекаю|истекает, сломал*|сломан*|вывихнул*|разбил*|разбит*|пробил*|пробит*|
      рассек*|раздроб*|распорол* + BODY, перелом*, кость + торчит|видно|видна, ударил* + головой|затылком,
      ранен|ранена|ранены|раненые|раненый|травмирован*|пострадавш*, порезал*|порез|рана|рану|ожог*|обожгл*|
      обжег*|ушибл*|поранил* + глубок*|сильн*|серьезн*|больш*, упал*|подвернул*|поскользнул*|повредил* + не
      CANT|встает|двига*|шевел*, упал*|сорвал*|провалил*|свалил* + OUTDOORS|лестниц*|высот*|лошад*|яму|люк|
      трещин*|балкон*, не CANT .. встать|двигат*|пошевел*|шевел*|наступит*, ударил*|ударило + током|молни*,
      ошпарил*|обварил*, кипят* + облил*|опрокинул*|пролил*, лошадь + сбросил*,
      вишу|повисла + OUTDOORS|краю, отрезал*|отрубил*|оторвал*|проткнул* + палец|ногу|руку,
      камень|камнем|дерево + BODY + упал*|попал*, HARM + BODY, плеснул*|облил* + кислот*|лицо,
      пуля|пулей + попал*|задел*|ранил*, вишу|повисла|висит + веревк*|трос*|сил`,
  },
  medium: {
    en: `bleeding, blood, injured, injury, wound*, fracture*, concussion, SELF|COMPANION .. fell|fallen,
      CANT .. walk|move|stand, gash, agony, burns, not|isnt moving + COMPANION, bullet, dangling,
      on top of me`,
    ka: `სისხლ*, ჭრილობ*, ტრავმ*, მოტეხილობ*, დამწვრობ*, დავეცი|წავიქეცი|ჩავვარდი|ჩამოვვარდი|გადმოვვარდი,
      CANT დავდივარ|გავივლი|მივდივარ, სიარული WONT შემიძლია, გავიჭერი, ტყვია*,
      *გვიმტვრ*|*მიმტვრ*|ამტვრევენ, ქვეშ ვარ|ვართ`,
    ru: `кровь|крови|кровью|кровит, рана|раны|рану, травм*, сотрясени*, ожог*,
      упала|сорвалась|сорвался|провалилась, не CANT .. идти|ходить|стоять, порезал*, стрелял*, пуля,
      сил нет + держат*|плыть|идти|OUTDOORS`,
  },
  weak: {
    en: `BODY, hurt|hurts|hurting, pain|painful, fell|slipped, cut, swollen|swelling, twisted|sprained,
      broken`,
    ka: 'BODY, მტკივა|სტკივა|ტკივა|ტკივილ*|მეტკინა, გამისივდ*|შესიებ*|გასიებ*|დასიებ*, ვიღრძე, დაეცა|წაიქცა',
    ru: 'BODY, болит|больно|боль|боли, упал|упали, опух*|распух*|отек*, подвернул*',
  },
};
