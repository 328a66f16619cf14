import type { Signs } from '../strength';

export const THREATENED_SIGNS: Signs = {
  strong: {
    en: `threatening|threatened|threatens|threaten|threating .. ME|to|with, being threatened,
      PERSON .. threatening|threatens|threatened, PERSON .. .. WEAPON,
      pulled|pulling|pointing|pointed|waving|holding|showed|showing|brandishing|flashed .. WEAPON,
      knifepoint|gunpoint, WEAPON to|at|on|against me|my, kill|murder|hurt|stab|shoot|harm|beat|strangle|cut
      me|us, gunshots|gunfire|gunman|shooter, shots fired, hear|heard|hearing .. shots|shooting|screams|
      screaming, PERSON|theres .. shooting, armed PERSON, fear|afraid|scared for my life|safety,
      PERSON .. .. violent|aggressive, PERSON .. smashing|throwing .. things|everything|stuff|bottles|
      furniture|stones|rocks, blackmailing me, gunshot, PERSON .. say|says|said|told|tell|tells|telling ..
      .. quiet|shut|scream|undress|move + me, PERSON .. want|wants|try|tries|trying|tried|going|gonna ..
      kill|hurt|beat|hit|grab|kidnap|rob|strangle|stab, PERSON .. .. ill|will|youll .. regret|disappear|
      sorry, swinging|waving|brandishing|raised|holding|threw .. bottle|stick|brick|rock|hammer|pipe|chair|
      belt + PERSON + at me|us, slit|cut|break|snap|smash .. my|your throat|neck|legs|face|teeth,
      bury|burn|drown|finish|end me|us + PERSON, make me pay|disappear|sorry|regret,
      PERSON + never|not|wont .. alive, bangs + screaming|running|people|everyone,
      PERSON + nobody|one knows|will + youre|hear|find|where|believe, PERSON + throw|pour .. acid|petrol,
      hell|theyll|gonna|will stab|shoot someone|everyone|people|us,
      burn .. place|house|hostel down + PERSON,
      held|holding|pressed|pressing|put .. TOOL .. my throat|neck|ribs|back|face, says|texts|texting|
      wrote .. .. im|youre dead|finished|next + PERSON,
      PERSON + throw|push me off|out|from .. HEIGHT|window,
      knows|know which|what room + coming|come + PERSON`,
    ka: `მემუქრ*, დამემუქრ*, გვემუქრ*, იმუქრებ*, მომკლავ*, მომკლას|მომკლან, დაგვხოც*, მოგვკლავ*, მოგკლავ*,
      მკლავენ, მოკვლ* + უნდა|მიპირებ*|ცდილობ*|მპირდებ*, WEAPON + PERSON|აქვს|აქვთ|ამოიღ*|უჭირავ*|დამადო|
      მომადო|იქნევ*|მაჩვენ*|დამიმიზნ*|მიმიზნებ*|დააძრო, ისვრიან|ისვრის|მესროლ*|გვესვრ*|მესვრ*|ესროლ*|
      გაისროლ*, სროლა*|სროლის|გასროლ*, შეიარაღებულ*, მაშანტაჟებ*,
      PERSON + აგრესიულ*|ამტვრევ*|ლეწავ*|მაშინებ*, გაჩუმდიო|გაჩუმდი|ჩუმად|ამოიღოო|იყვირო + მეუბნებ*|მითხრ*|
      მიყვირ*, ინანებო|განანებ*|მანანებ*, ცემით|ცემას + მიპირებ*,
      მიქნევ*|მომიქნი*|გვიქნევ*|მიმიზნებ*|გვიმიზნებ*|მიღერებ*|მომიღერ*,
      ცოცხალს|ცოცხალი + WONT|CANT დაგტოვებ*|დამტოვებ*|გახვალ*,
      დაგამტვრევ*|გცემთო|გცემო|დაგჭრი*|დაგახრჩობ*|ჩაგაძაღლ*, *გჭრი*|*მჭრის|*მჭრას + ყელ*, დაგმარხავ*|
      დაგწვავ*|გაგაქრობ*|დაგბრიდ*|აგჩეხავ*|მიგასიკვდილ*|დაგასახიჩრ*|მოგსპობ*|დამწვავს|დამმარხავ*|გამაქრობ*,
      ვერავინ გიპოვი*|გაიგებს|გიშველი*, არავინ იცის + ხარო|ხარ, ვერავინ|არავინ + გაიგონებსო|დაგიჯერებ*,
      დაგისერ*|დაგჩეხ*|შეგასხამ*|დაგამახინჯ*, მოგტეხავ*|დაგიმტვრევ*|დავხოცავ*,
      WEAPON + დამანახ*|დაგვანახ*|მომაბჯინ*|დაგვიძრო|აძრობს, გადაგიწვავ*,
      მომადო|მომაბჯინ*|მომიღერ* + TOOL|WEAPON,
      გადაგაგდებ*|დაგახრჩობ*|დაგჭრი*|დაგწვავ*|დაგამტვრევ*|დაგმარხავ*|გაგაქრობ*|აგჩეხ*|გაგაუპატიურებ*|
      გცემო|დაგბრიდავ*,
      ვიცი + ხარო|ცხოვრობო + მოგაკითხავ*|მოვალ*|გიპოვი*`,
    ru: `угрожает|угрожают|угрожал*|грозит|грозится|грозятся|пригрозил*,
      убьет|убьют|зарежет|зарежут|прибьет|пристрелит|убивают|покалечит|прирежет,
      убить|зарезать|избить + ME|хочет|хотят|обещ*|пыта*, WEAPON + PERSON|него|них|достал*|вытащил*|
      приставил*|размахива*|машет|наставил*|направил*|показал*|держит,
      стреляют|стреляет|стрельб*|выстрел*|перестрелк*, вооружен*, боюсь|страшно за .. жизнь, шантажиру*,
      PERSON + агрессив*|неадекват*|буянит|крушит|бешенстве|ярости|швыряет, молчать|молчи|заткнись|заткнут*|
      тихо|кричать|дергат*|раздеват* + велел*|приказ*|сказал|сказали|говорит|орет,
      хочет|хотят|пытает*|пытают*|пытал* .. ударит*|схватит*|увезти|ограбит*|затащит*|похитит*|раздет*,
      машет|размахива*|тычет|кинул|швырнул|целится + бутылк*|палк*|кирпич*|молотк*|арматур*|розочк*|меня,
      переломаем|переломают|закопаем|закопает|закопают|прирежем|зарежу|убьем,
      стрелял*|целится|целятся + меня|нас, перере*|сверн*|перегры* + горло|шею|глотку, обещ*|грозит*|сказал|
      говорит + изуроду*|изуродоват*|сжечь|сожжет|закопат*|придуш*|утопит*|прибить|покалечит*,
      живой|живая|живыми + не выйд*|уйд*|отпуст*|выпуст*|остав*,
      никто не найдет|услышит + PERSON|говорит|сказал, хлопки + легли|бегут|кричат|крики|паника,
      никто не знает + ты здесь|тут|где, обольет|порежет|изобьет|задушит|пристрелят|изуродует|подожжет,
      достал* + перо|волын*, сейчас|щас .. ударит|убьет|нападет|набросится|выстрелит,
      спалит|сожжет|подожжет + дом|нами|меня,
      приставил*|замахнул*|замахива* + TOOL|WEAPON|BODY, тебе конец|хана|крышка, велит|велел|приказал*
      молчать,
      выкинет|сбросит|выбросит|скинет|выкину|сброшу + ME|тебя + балкон*|окн*,
      знает|знаю + каком номере + придет|приду`,
  },
  medium: {
    en: `WEAPON, threat*, shooting, terrorist*, violent, aggressive,
      yelling|shouting|screaming|swearing at me|us, hostage*, murder*, or else, ill|will regret,
      psycho|maniac|madman|lunatic, broken bottle, ill|youll be sorry,
      knows|know .. my room|address|hotel|hostel + PERSON|says, under|inside his jacket|coat,
      PERSON .. coming|come|back for me, teach me a lesson, PERSON + lost it|control,
      PERSON .. raging|rampage|berserk|unhinged, PERSON + not to .. scream|move|tell|call,
      PERSON + post|send|share|leak .. photos|videos|nudes|pictures + unless|if|naked,
      teach me + TOOL|lesson, something sharp`,
    ka: `WEAPON, მუქარ*, ტერორისტ*, ტერაქტ*, აგრესიულ*, მიყვირ*, გვიყვირ*, მაგინებ*, მძევ*, მკვლელ*, მოკლეს,
      მაშინებ*, მანიაკ*|გიჟი, თორემ + PERSON|გადაიხადე, მოგაკითხავ*|მოგაგნებ*|გიპოვი*|მოგივლი*|გიჩვენებ*|
      გასწავლი* + ვიცი|ამაღამ|მაინც|ჭკუა*|სეირს, ქურთუკის ქვეშ, ბათქ*, TOOL + უჭირავ*|ხელში|ამოიღო|იქნევ*,
      გაცოფ*|გამხეც*|გადაირია, ხმა არ ამოიღო*|ამოვიღო`,
    ru: `WEAPON, угроз*, террорист*, теракт*, агрессив*, орет|орут|кричит|кричат на меня|нас, заложни*,
      убий*, убил|убили, пожалею, псих|маньяк*, иначе + PERSON|плати,
      знаю|знает + твой|мой|где + номер|адрес|живешь|живу, под курткой,
      TOOL + него|них|руке|руках|достал|схватил, пожалеешь|проучит*|достану,
      озверел*|взбесил*|рассвиреп*|слетел, не рыпа*|пикн*|дергайся|ори,
      выложит*|разошлет|сольет + фото|видео, чем|что то остр*`,
  },
  weak: {
    en: `yelling|shouting|screaming|yells|shouts|screams, angry|furious|mad|crazy, drunk, demanding|demands,
      bang|bangs, rage|raging|swearing|cursing, fist|fists, warned|warning, unless,
      ordered|ordering|orders me|us, telling|tells|told me|us to, wants|want my, shut up,
      menacing|hostile|intimidat*`,
    ka: `ყვირი*, კივი*, გაბრაზ*, მთვრალ*, ითხოვ*, გაგიჟდა, უჭირავ*, მთხოვს|მთხოვენ, მეუბნებ*|მიბრძან*,
      წამოდიო|გამომყევიო|ჩაჯექიო|ჩაჯექი|გააღეო|გაიხადეო|მოდიო|მომეციო, იგინებ*|ღრიალ*|ბღავ*, მუშტ*, თორემ,
      ცოფ*`,
    ru: `орет|орут|кричит|кричат|крики, злой|злится|разозлил*, пьян*, требует|требуют, хлопк*|грохот*,
      матер*|рычит, кулак*, иначе, велит|велят|велел*|приказыва*|приказал*, ярост*|бешен*, обещает,
      достал|достает`,
  },
};
