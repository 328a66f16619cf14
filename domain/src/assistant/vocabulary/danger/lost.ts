import type { Signs } from '../strength';

export const LOST_SIGNS: Signs = {
  strong: {
    en: `im|am|were|are|iam .. lost, SELF .. got|gotten lost + now|and, lost + OUTDOORS|dark|battery|night,
      lost the|my|our trail|path|way|track|group|bearings, CANT find|see .. way|trail|path|road|track|
      markers, stranded|stuck + OUTDOORS|dark|night|storm, SELF .. stranded,
      dont|no know|idea where i|we|im + dark|scared|alone|battery|OUTDOORS|night|dying,
      CANT get|go|climb .. down|up + OUTDOORS|stuck, off .. trail|path|piste + dark|CANT|fog|battery,
      walking|going in circles, no|out .. water|food + OUTDOORS|days|hours,
      separated|behind|away .. group|friends|guide + dark|OUTDOORS,
      group|guide|everyone .. left|gone + OUTDOORS|dark + me|alone,
      trail|path .. disappeared|gone|vanished|ended, dont know .. way|how .. back|down + OUTDOORS|dark,
      OUTDOORS + getting|got|already|its dark + CANT|no|dont|alone|battery,
      off .. trail|path|piste|route + freezing|torch|night|sun|alone|snow|stuck|gone,
      CANT go|move|climb|get up or down, VEHICLE .. broke|broken|died|dead|stuck + OUTDOORS + night|cold|
      freezing|nobody|dark|fuel, kicked|threw|thrown|dumped me out + VEHICLE|highway|road|dark|night,
      sinking|stuck .. mud|swamp|bog|quicksand, no|dont idea|know which way|direction + battery|dark|
      OUTDOORS|village|percent, VEHICLE|group|guide .. left|went|drove .. without me|us + OUTDOORS|dark|
      night, cairns|markers|markings|waymarks|tracks .. stopped|ended|gone|disappeared|ran,
      no|dont clue|idea|know where .. track|trail|path|road, cliffed|cragfast|benighted,
      wrong turn|way + OUTDOORS + night|dark, wandering + OUTDOORS + since|hours,
      lost + CANT see|find + way|descent|down|anything,
      CANT find .. descent|markers|cairns, lost the markers|markings|cairns|waymarks, nowhere to shelter,
      day|days without water|food + idea|lost|OUTDOORS`,
    ka: `დავიკარგე*|დავიკარგეთ, დაკარგული ვარ|ვართ, გზა|გზას|ბილიკ* + ამებნა|დამებნა|აგვებნა|დაგვებნა|
      ამერია|დავკარგე*|ავცდი*|ავცდით|გადავუხვიე|დამეკარგა, გზა*|ბილიკ* + CANT ვპოულობ*|ვაგნებ*|ვიგნებ*|
      ვიპოვე|ვხედავ*|გავიგენი|მივაგენი, გავიჭედე*|ჩავრჩი*|დავრჩი*|შემომაღამდა|დამაღამდა|დაგვაღამდა +
      OUTDOORS, WONT ვიცი სად ვარ|ვართ + ბნელ*|მეშინია|მარტო|OUTDOORS|ღამ*|მიჯდებ*|ჯდება,
      CANT ჩამოვდივარ*|ჩავდივარ*|ჩამოვალ + OUTDOORS, ჯგუფს + ჩამოვრჩი|ჩამოვშორდი|დავშორდი,
      ბილიკი|გზა + WONT ჩანს, ბილიკი + გაქრა|დაიკარგა, ვერც + ავდივარ|ჩავდივარ|ჩამოვდივარ|ზემოთ|ქვემოთ|
      მაღლა|დაბლა, VEHICLE + გაფუჭდა|გაგვიფუჭდა|ჩაქრა|ჩაგვიქრა|გაიჭედა|ჩარჩა + OUTDOORS,
      ჩამომსვა|ჩამომაგდო|გადმომაგდო|გადმომსვა + ტრასა*|ტყე*|ღამ*|მანქანიდან|უკაცრიელ*,
      ჭაობ* + ჩავეფალი|ვეფლობი, ნიშნულ*|მარკირებ*|კვალი + აღარ|გაქრა|დავკარგე*|გათავდა,
      საით + არ ვიცი|ვიცით + სოფელ*|OUTDOORS|პროცენტ*|ბნელ*, უჩემოდ|უჩვენოდ + წავიდ* + OUTDOORS,
      OUTDOORS + ღამდება|დაღამდა + არასწორ*|ვერ|არ|მარტო, ბილიკი + სადაა|სად + სიბნელ*|ბნელ*|ნისლ*,
      OUTDOORS + დანარჩენები|ჯგუფი|სხვები + დავკარგე, OUTDOORS + დავბოდიალობ|დავეხეტები,
      ჩამომსვეს|ჩამომაგდეს|გადმომაგდეს|დამტოვეს + ტრასა*|ტყე*|უკაცრიელ*|შუაღამ*,
      მარკირებ*|ნიშნულებ* + დავკარგე*, ჩასასვლელს + ვერ ვპოულობ*,
      დღეა უწყლოდ + ვიცით|ვიცი|OUTDOORS`,
    ru: `заблудил*|заплутал*, потерялась|потерялись|потерялся + я|мы|OUTDOORS|темн*|ноч*, ^ потерялась $,
      сбил* с пути|троп*|дороги|маршрут*, потерял* .. тропу|дорогу|тропинку|группу,
      не CANT найти .. дорогу|троп*|путь|выход, троп* + не вижу|видно, застрял*|отстал* + OUTDOORS,
      не знаю|понимаю где я|мы|нахожусь + темн*|страшно|одна|OUTDOORS|ноч*|садится,
      не CANT .. спустит*|слезть, хожу|ходим кругами, высадил*|бросил* + трасс*|OUTDOORS + одну|ночью|меня,
      отстала|отбилась от группы, троп* + пропал*|исчез*|кончил*, не знаю куда идти + OUTDOORS|темн*,
      ни вверх|вниз|туда|вперед ни + OUTDOORS|могу|застрял*, VEHICLE + заглох*|сломал*|застрял* + OUTDOORS,
      выкинул*|выбросил*|вытолкнул* + из машины, болот*|трясин* + засасыва*|увязл*|провалил*,
      метки|маркировк*|указател*|следы + кончил*|пропал*|закончил*|исчез*|замело,
      не знаю|понимаю + какой|какую сторон* + процент*|OUTDOORS|село|деревн*|темн*,
      уехал*|ушл*|ушел + без меня|нас + OUTDOORS|ноч*|темн*, без понятия + где + тропа|я|мы,
      OUTDOORS + не туда + ноч*|темн*, зависл*|завис + скале|склоне|уступе,
      брожу|блуждаю|плутаю|бродим + OUTDOORS, потерял* + спуск*|подъем* + не видно|вижу,
      потерял* метки|маркировк*|разметк*, не CANT найти спуск|метки, укрыться негде, негде укрыться,
      день|дня|сутки без воды|еды + понимаем|знаем|знаю|OUTDOORS`,
  },
  medium: {
    en: `^ lost $, got lost, stranded, middle of nowhere, dont|no know|idea where i|we|im,
      left|dumped|abandoned me + road|highway|alone|OUTDOORS, cliffs|drops + all sides|around`,
    ka: `WONT ვიცი სად ვარ|ვართ, შემომაღამდა|დამაღამდა, მიმატოვ*|დამტოვ* + გზა*|მარტო|ტრასა*,
      აზრზე|წარმოდგენა არ ვარ|მაქვს სად ვარ|ვართ`,
    ru: `потерялась|потерялись|потерялся, не знаю|понимаю где я|мы|нахожусь,
      вода + кончил*|закончил* + иду|идем|час*, понятия не имею где я|мы`,
  },
  weak: {
    en: `lost, dark, battery|percent, phone .. dying|dead|die|dies, no signal|water|light|torch,
      deserted|empty|abandoned, sun .. gone|setting|down, dusk|nightfall, which way, no idea, gps|compass,
      visibility, isolated, exhausted, without me, looks the same, pitch black|dark, no clue`,
    ka: `ბნელ*|დაბნელდ*|ღამდება|სიბნელ*, ელემენტ*|ბატარე*|დამიჯდ*|მიჯდება|პროცენტ*, უკაცრიელ*|მიტოვებულ*,
      მზე ჩადის|ჩავიდა, ბინდდება, საით, დავეხეტები|დავბოდიალობ, ხილვადობ*, მიყრუებულ*, გამოვიფიტე, უჩემოდ,
      ქსელი|კავშირი, ერთნაირ*, წრეზე`,
    ru: `темно|темнеет|стемнело|темнот*|темный|темном, батаре*|заряд*|садится|разряж*|процент*,
      нет связи|воды, безлюдн*|заброшен*|пустыр*, солнце .. село|садится|заходит, сумерк*|смеркает*,
      блужда*|плута*, видимост*, выбил* из сил, без сил, без меня, не ловит, одинаков*, темень|тьма,
      дороги|тропы нет, нет дороги|тропы`,
  },
};
