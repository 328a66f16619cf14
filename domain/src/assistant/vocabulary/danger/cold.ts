import type { Signs } from '../strength';

export const COLD_SIGNS: Signs = {
  strong: {
    en: `hypotherm*|frostbit* + SELF|COMPANION|my|think, freezing|frozen|cold|shivering|soaked + OUTDOORS|
      stuck|stranded|shelter|numb|sleepy|confused + SELF|COMPANION|my|were|CANT, freezing|freeze to death,
      stopped|stop shivering, fingers|toes|hands|feet .. numb|white|black|blue, snowed in,
      VEHICLE + stuck|buried + snow, no feeling in, minus # + outside|stuck|night|coat|jacket|locked + SELF|
      were, so|very|too cold + CANT|sleep|sleepy|numb|outside, blue|white|black fingers|toes|lips,
      tent + blew|blown|ripped|collapsed|destroyed + wet|snow*|sleet*|storm|cold|wind`,
    ka: `ვიყინები*|გავიყინე*|გავიყინები*|იყინება|მცივა|გვცივა + OUTDOORS|CANT|სველ*|ღამ*|გარეთ|მეძინება|
      ვკანკალებ, მომეყინ*|მოეყინ*|წამეყინ*, BODY + CANT|WONT ვგრძნობ* + სიცივ*|ყინვ*|თოვ*|ქარბუქ*|ცივა|
      მცივა|ქოხ*, VEHICLE + თოვლში + გაიჭედ*|ჩარჩ*|ჩაეფლ*, თითებ* + გამითეთრდ*|გამილურჯდ*|გამიშავდ*|
      გამეყინ*|გამიშეშდ*, ვითოშები*|გავითოშე*, კარავი + წაიღო|დაგლიჯა|დაიხა + ქარმა|თოვ*, ჩაგვთოვა|ჩამთოვა`,
    ru: `замерза*|замерзл*|замерзну|окоченел*|холодно|промокл* + OUTDOORS|застрял*|насмерть|засыпа*|сон|
      трясет|укрыт*, отморозил*|обморозил*, не чувству*|чую + BODY + холод*|мороз*|снег*|пург*|метел*|
      замерз*|минус|приют, VEHICLE + замело|занесло|сугроб*, пальц* + побелел*|почернел*|белые|гнутся,
      перестал* дрожать, коченею|коченеем, палатк* + сорвал*|унесл*|порвал*|сломал* + ветр*|снег*|мокр*|
      холод*`,
  },
  medium: {
    en: 'hypotherm*, frostbit*, SELF|were .. freezing, blizzard|whiteout|snowstorm',
    ka: 'ვიყინები*, ჰიპოთერმი*, მოყინვ*, ქარბუქ*',
    ru: 'замерзаю|замерзаем|замерзает, переохлажд*, обморожен*, метель|пурга|буран',
  },
  weak: {
    en: `cold|freezing|frozen, shivering, soaked|wet, shelter, minus, sleet*|hail|snowing, drenched,
      chattering, no coat|jacket|gloves`,
    ka: `მცივა|გვცივა|ცივა|სიცივ*|ყინვ*|გავიყინე, სველი|დავსველდი, მინუს*, თოვს|სეტყვ*, გავილუმპ*|გალუმპ*,
      ყინულ*, მიკაწკაწებ*`,
    ru: `холодно|холод|мороз*|замерзл*, промокл*|мокрая, минус, град, мокрые|насквозь, ледян*,
      без куртки|перчаток`,
  },
};
