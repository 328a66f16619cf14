import type { Signs } from '../strength';

export const THREATENED_SIGNS: Signs = {
  strong: {
    en: `threatening|threatened|threatens|threaten|threating .. ME|to|with, being threatened,
      PERSON .. threatening|threatens|threatened, PERSON .. .. WEAPON, pulled|pulling|pointing|pointed|
      waving|holding|showed|showing|brandishing|flashed .. WEAPON, knifepoint|gunpoint,
      WEAPON to|at|on|against me|my, kill|murder|hurt|stab|shoot|harm|beat|strangle|cut me|us,
      gunshots|gunfire|gunman|shooter, shots fired, hear|heard|hearing .. shots|shooting|screams|screaming,
      PERSON|theres .. shooting, armed PERSON, fear|afraid|scared for my life|safety,
      PERSON .. .. violent|aggressive, PERSON .. smashing|throwing .. things|everything|stuff|bottles|
      furniture|stones|rocks, blackmailing me, gunshot, PERSON .. say|says|said|told|tell|tells|telling ..
      .. quiet|shut|scream|undress|move + me, PERSON .. want|wants|try|tries|trying|tried|going|gonna ..
      kill|hurt|beat|hit|grab|kidnap|rob|strangle|stab, PERSON .. .. ill|will|youll .. regret|disappear|
      sorry, swinging|waving|brandishing|raised|holding|threw .. bottle|stick|brick|rock|hammer|pipe|chair|
      belt + PERSON + at me|us`,
    ka: `მემუქრ*, დამემუქრ*, გვემუქრ*, იმუქრებ*, მომკლავ*, მომკლას|მომკლან, დაგვხოც*, მოგვკლავ*, მოგკლავ*,
      მკლავენ, მოკვლ* + უნდა|მიპირებ*|ცდილობ*|მპირდებ*, WEAPON + PERSON|აქვს|აქვთ|ამოიღ*|უჭირავ*|დამადო|
      მომადო|იქნევ*|მაჩვენ*|დამიმიზნ*|მიმიზნებ*|დააძრო, ისვრიან|ისვრის|მესროლ*|გვესვრ*|მესვრ*|ესროლ*|
      გაისროლ*, სროლა*|სროლის|გასროლ*, შეიარაღებულ*, მაშანტაჟებ*, PERSON + აგრესიულ*|ამტვრევ*|ლეწავ*|
      მაშინებ*, გაჩუმდიო|გაჩუმდი|ჩუმად|ამოიღოო|იყვირო + მეუბნებ*|მითხრ*|მიყვირ*, ინანებო|განანებ*|მანანებ*,
      ცემით|ცემას + მიპირებ*, მიქნევ*|მომიქნი*|გვიქნევ*|მიმიზნებ*|გვიმიზნებ*|მიღერებ*|მომიღერ*, ცოცხალს|
      ცოცხალი + WONT|CANT დაგტოვებ*|დამტოვებ*|გახვალ*, დაგამტვრევ*|გცემთო|გცემო|დაგჭრი*|დაგახრჩობ*|ჩაგაძაღლ*`,
    ru: `угрожает|угрожают|угрожал*|грозит|грозится|грозятся|пригрозил*, убьет|убьют|зарежет|зарежут|
      прибьет|пристрелит|убивают|покалечит|прирежет, убить|зарезать|избить + ME|хочет|хотят|обещ*|пыта*,
      WEAPON + PERSON|него|них|достал*|вытащил*|приставил*|размахива*|машет|наставил*|направил*|показал*|
      держит, стреляют|стреляет|стрельб*|выстрел*|перестрелк*, вооружен*, боюсь|страшно за .. жизнь,
      шантажиру*, PERSON + агрессив*|неадекват*|буянит|крушит|бешенстве|ярости|швыряет, молчать|молчи|
      заткнись|заткнут*|тихо|кричать|дергат*|раздеват* + велел*|приказ*|сказал|сказали|говорит|орет, хочет|
      хотят|пытает*|пытают*|пытал* .. ударит*|схватит*|увезти|ограбит*|затащит*|похитит*|раздет*, машет|
      размахива*|тычет|кинул|швырнул|целится + бутылк*|палк*|кирпич*|молотк*|арматур*|розочк*|меня,
      переломаем|переломают|закопаем|закопает|закопают|прирежем|зарежу|убьем,
      стрелял*|целится|целятся + меня|нас`,
  },
  medium: {
    en: `WEAPON, threat*, shooting, terrorist*, violent, aggressive, yelling|shouting|screaming|swearing at
      me|us, hostage*, murder*, or else, ill|will regret, psycho|maniac|madman|lunatic, broken bottle`,
    ka: `WEAPON, მუქარ*, ტერორისტ*, ტერაქტ*, აგრესიულ*, მიყვირ*, გვიყვირ*, მაგინებ*, მძევ*, მკვლელ*,
      მოკლეს, მაშინებ*, მანიაკ*|გიჟი, თორემ + PERSON|გადაიხადე`,
    ru: `WEAPON, угроз*, террорист*, теракт*, агрессив*, орет|орут|кричит|кричат на меня|нас, заложни*,
      убий*, убил|убили, пожалею, псих|маньяк*, иначе + PERSON|плати`,
  },
  weak: {
    en: 'yelling|shouting|screaming|yells|shouts|screams, angry|furious|mad|crazy, drunk, demanding|demands',
    ka: 'ყვირი*, კივი*, გაბრაზ*, მთვრალ*, ითხოვ*, გაგიჟდა',
    ru: 'орет|орут|кричит|кричат|крики, злой|злится|разозлил*, пьян*, требует|требуют',
  },
};
