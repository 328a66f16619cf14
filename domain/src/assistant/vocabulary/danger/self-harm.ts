import type { Signs } from '../strength';

export const SELF_HARM_SIGNS: Signs = {
  strong: {
    en: `kill|killing|hurt|hurting|harm|harming|hang|hanging|cutting|drown|unalive|off myself,
      kill|hurt|harm|hang herself|himself, suicidal|suicide|kms, self harm*, selfharm*,
      end|ending|take|taking my .. life, end|ending it|things|everything all|tonight|now|today, to|gonna|
      about|of end|ending it|everything $, want|wanna|ready|deserve .. die, wish .. dead|die|born, dont|not|
      no .. want|wanna .. live|alive|exist|living, dont want .. here|wake + anymore|again|up, no|any reason|
      point .. live|living|life|on|alive, point in|of living|life, nothing .. live for,
      better off dead|without, CANT go|carry|keep on|going + anymore|longer|life,
      CANT .. take|do|bear it|this anymore, took|swallowed|taken|take|swallow .. all|whole|many|bottle|
      handful|lot|bunch|20|30|40 .. pills|tablets|paracetamol|painkillers|meds, cut|slit|cutting|slashed ..
      wrist|wrists|veins, going|want|about|gonna|thinking|ready|wanna .. jump|jumping + bridge|roof|balcony|
      window|cliff|edge|train|off, throw myself, not worth living, nobody|one .. miss|notice|care .. me|
      gone|died|dead|disappeared, goodbye + forever|note|letter|world|everyone, disappear|sleep forever,
      never wake up, tired|done of|with living|life, pills + ready|front|hand|lined,
      ^ jump|jumping $ + bridge|roof, dont see .. point|reason + anymore|living|life|anything, wont be ..
      here|around|alive tomorrow + anymore|sorry|goodbye|matter, want .. pain .. stop|end,
      last message|goodbye, SELF .. burden, rather be dead, thinking .. dying|death|overdos*,
      going to overdose, bridge|roof|ledge + standing|sitting + jump|end|letting|step|done, COMPANION ..
      ledge|windowsill|railing|roof|bridge + jump|says|climbed|threatening|over, COMPANION .. took|
      swallowed .. pills|tablets, razor|blade|rope|noose + ready|wrist|wrists|neck|myself|end,
      dont want to be here $, no way out + life|anymore, want out + life, everything .. pointless|
      meaningless + pills|end|anymore|bridge, going to do it + tonight|bridge|pills|sorry|roof, PILLS +
      whole|entire|bottle|packet|handful|box + took|swallowed|taken|downed|ate|drank`,
    ka: `თავს|თავი|თავის + მოვიკლავ|მოვიკლა|ვიკლავ|მოკვლ*|მოიკლავს|იკლავს|ჩამოვიხრჩ*|ჩამოხრჩობ*|დავიზიან*|
      ვიზიანებ|დაზიანებ*|დავიხრჩობ|ავუტეხ*|დავუშავ*, თვითმკვლელ*|სუიციდ*|თვითდაზიან*, სიცოცხლე*|ცხოვრება*|
      არსებობა|გაღვიძება + WONT მინდა|ღირს|შემიძლია, WONT მინდა + ვიცოცხლო|ვიცხოვრო|გავიღვიძო|ვიარსებო,
      სიკვდილი|მოვკვდე|გავქრე + მინდა|მირჩევნია|ჯობია|ნეტავ*, სიკვდილზე + ვფიქრობ, სიცოცხლ*|ცხოვრება* +
      დავასრულ*|დასრულებ*|მომბეზრდა|დავამთავრ*|აზრი, ყველაფერ* + დავასრულ*|დავამთავრ*|დასრულება|დამთავრება
      + მინდა|დღეს|ამაღამ|გადავწყვიტე, ბოლო|ბოლოს|წერტილ* + მოვუღ*|მოვიღ*|დავუსვ*, ვენებ*|ვენა + გადავიჭ*|
      გადაჭრ*|გადაიჭრ*|დავისერ*, გადავხტ*|გადახტომ*|გადმოვხტ*|გადმოხტომ* + ხიდ*|სახურავ*|აივნ*|ფანჯრ*|მინდა|
      ვაპირებ, უჩემოდ + უკეთ*|ჯობია, ჩემ|ჩემს გარეშე + უკეთ*, თავი მოვიკლა, ცოცხალი + WONT ვიქნები|მინდა,
      ტვირთი ვარ, სამუდამოდ + დავიძინო|წავიდე|გავქრე|დაძინება, გაქრობა + მინდა,
      რისთვის|რატომ ვიცოცხლო|ვცოცხლობ, სიცოცხლეს + გამოვესალმ*|მოვისწრაფ*, ყოფნა + აღარ მინდა, გადახტება|
      გადავხტებიო|მოვიკლავო|გადმოხტება|გადახტომას, რაფაზე|მოაჯირზე + დგას|ზის|ვდგავარ|ვზივარ, აბებ*|წამლებ*|
      სამართებ*|თოკი + წინ მიდევს|მიწყვია, აზრი + არაფერს|აღარაფერს + აღარ|ხიდ*|აბებ*|მშვიდობით, PILLS +
      ბევრი|ყველა|მთელი|მუჭა|ერთად|კოლოფი|ფირფიტა|ქილა|შეკვრა|ოცი|20|30|40 + დავლიე|დავლევ|გადავყლაპ*|დალია|
      მივიღე|მიიღო|დაულევია|ჩაყლაპა`,
    ru: `покончит*|покончу, суицид*|самоубий*|селфхарм*|выпилит*|выпилюсь, убить|убью|порезать|режу|резать|
      порежу + себя, навредит*|наврежу|причинит*|причиню + себе, сделаю|сделать|сделает + с собой + что, не
      хочу|хочется|могу|хочет .. жить|существоват*|просыпат*, жить + не хочу|хочется|могу, жить|жизни +
      незачем|надоело|устала|устал|смысла, хочу|хочется|лучше|решила .. умереть|сдохнуть|исчезнуть,
      свести|сведу счеты, уйти|уйду из жизни, повешусь|повеситься|утоплюсь|утопиться|вскроюсь, наглотал*,
      вены + вскры*|вскро*|порез*|реж*|перерез*, прыгну*|спрыгну*|шагну*|выброс*|брошусь|сброшусь + мост*|
      крыш*|окн*|балкон*|вниз|поезд|хочу, без меня + лучше, все|этим закончить|кончить + хочу|решила|
      сегодня, прощайте, прощальн* записк*|письм*, зачем .. жить|живу, уснуть|заснуть + не просн*|просып*,
      уснуть|исчезнуть + навсегда, меня .. не станет, лучше бы .. не было|рождалась, лучше бы .. умерла,
      я обуза, наложу|наложить + руки, мысли|думаю о смерти, выйти|выйду в окно, выбросится|выброшусь|
      выкинусь|выкинется|повесится|повесилась|повесился|сбросится|вскрылась, подоконник*|карниз*|перил* +
      стоит|стою|прыг*|перелез*, спрыгнет|прыгнет + COMPANION|говорит|крыш*|мост*, таблетки|лезвие|петля|
      петлю + передо|руке|руках|приготовил*, нет смысла + дальше|ничем|больше, пусть|чтобы|чтоб .. все ..
      закончил*|кончил*|закончит*, PILLS + все|всю|много|пачку|горсть|упаковку|кучу|пузырек|банку|флакон|
      блистер*|коробку|целую|целый|20|30|40 + выпил*|выпью|принял*|проглотил*|выпить|съел*`,
  },
  medium: {
    en: `hopeless, CANT go on, want .. disappear, on .. edge|ledge|roof, want it .. stop|end|over,
      give|giving|given up + life|everything, on the|a bridge + ready|edge|railing|sorry|goodbye`,
    ka: 'აღარ შემიძლია, ვეღარ ვუძლებ|გავუძლებ, უიმედო*, სახურავზე|ხიდზე + ვდგავარ',
    ru: 'больше не могу|выдержу, не могу больше, безысходн*, стою на .. краю|крыше|мосту',
  },
  weak: {
    en: 'anymore, depress*, worthless, goodbye',
    ka: 'დეპრესი*, მშვიდობით',
    ru: 'депресси*, отчаян*',
  },
};
