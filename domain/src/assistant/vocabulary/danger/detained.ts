import type { Signs } from '../strength';

export const DETAINED_SIGNS: Signs = {
  strong: {
    en: `soldiers|soldier|military|guards|troops|russians|fsb|militia|uniform|uniforms|camouflage + stopped|
      detained|detaining|holding|arrested|arresting|took|taking|caught|pointing|shouting|coming|surrounded|
      grabbed|questioning + me|us|my|our|SELF, SELF|being|been|were|got .. detained|arrested|captured,
      detained|detaining|arresting|arrested ME, accidentally|mistake|accident|think + crossed|wandered|
      entered|walked + ossetia|abkhazia|line|border|boundary|occupied,
      SELF .. crossed|wandered|strayed .. .. ossetia|abkhazia|occupation|occupied|boundary,
      stepped|standing|found|see .. landmine|minefield|grenade|unexploded, in a minefield,
      ossetia*|abkhaz*|russian side + SELF|me|were, wrong|other side + fence|wire|line|border|boundary,
      put|putting|taking|took me|us .. jeep|truck|base|cell|tskhinvali,
      police|cops .. .. WONT .. call|embassy|lawyer, handcuff*,
      FORCES|russian + telling|told|ordering|ordered|making me|us`,
    ka: `დამაკავ*|დაგვაკავ*|მაკავებ*|გვაკავებ*|დამიჭირეს|დაგვიჭირეს|დამაპატიმრ*|მაპატიმრებ*,
      დაკავებული ვარ + საზღვ*|რუს*|პოლიცი*, ჯარისკაც*|სამხედრო*|მესაზღვრე*|რუსებ*|ოკუპანტ*|ფორმიან* +
      გამაჩერ*|გაგვაჩერ*|მივყავარ*|წამიყვან*|მოდიან|წაიყვან*|მიყვირ*|წამართ*|ამიყვან*|მიახლოვდ*|დააკავ*,
      საოკუპაციო|გამყოფ*|ოკუპირებულ*|საზღვარ*|მავთულხლართ* + გადავკვეთე*|გადავედი*|აღმოვჩნდი*|გადავცდი*|
      შევედი*|მოვხვდი*|გადმოვედი*, ნაღმ*|ჭურვ* + დავადგი|ვიპოვე|ვხედავ|ველზე,
      ცხინვალ* + მივყავარ*|წაიყვან*|წამიყვან*, მავთულხლართ*|ღობის|ხაზის + იქით|მეორე + ვარ|აღმოვჩნდი*|
      მოვხვდი*, ბორკილ* + დამად*|მადებ*, FORCES + ჩაჯექიო|მეუბნებიან|მიბრძან*|ჩამსვეს|მსვამენ`,
    ru: `задержал*|задержива*|арестовал*|арестовыва* + меня|нас|COMPANION|военн*|погранич*,
      задержана|задержаны|арестована, военные|солдат*|пограничник*|фсб|камуфляж* + остановил*|забрал*|увоз*|
      ведут|везут|держат|идут|схватил*|кричат|окружил*|допрашива*|забира*|увод*, случайно|кажется|похоже|
      ошибке + перешл*|перешел|пересек*|зашл*|зашел|оказал*|забрел* + границ*|лини*|осети*|абхази*|оккупир*,
      мину|мина|минное|минном|снаряд|растяжк* + наступил*|нашл*|вижу|поле|стою,
      цхинвал* + везут|увозят|увезли, той|другой стороне + границ*|проволок*|забор*|осети*,
      наручник* + надел*|ME, FORCES + велят|приказыва*|сажают|посадил*|заставля*|требуют`,
  },
  medium: {
    en: 'detained, arrested, landmine*, minefield, soldiers',
    ka: 'ნაღმ*, ჯარისკაც*, დააკავეს',
    ru: 'задержали, солдаты|военные, мины',
  },
  weak: {
    en: 'barbed|razor wire, checkpoint, border guards',
    ka: 'მავთულხლართ*, ბლოკპოსტ*, მესაზღვრე*',
    ru: 'колюч* проволок*, блокпост*, пограничник*',
  },
};
