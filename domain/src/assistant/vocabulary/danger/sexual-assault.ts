import type { Signs } from '../strength';

export const SEXUAL_ASSAULT_SIGNS: Signs = {
  strong: {
    en: `raped|raping, rape ME, SELF|PERSON .. .. rape, sexually assaulted|abused|harassed|harassing|
      assaulting|attacked, groped|groping|gropes|molested|molesting|fondl*, touching|touched|touches ME,
      PERSON .. touch|kiss|kissing|kissed|undress|undressing|rubbing|pressing|grinding .. me, touching|
      touched|grabbed|grabbing|stroking|rubbing|squeezed my BODY|breast*|boob*|butt|ass|bum|body|thighs|
      crotch, hand|hands .. on|up|under|between|in|inside|down my BODY|skirt|dress|shirt|thighs|pants|top|
      breast*|trousers, hands on|over me, forced|forcing|force|forces himself|themselves,
      forced|forcing|made|making|forces|pressuring|wants|demanding|demands .. sex|undress|strip|naked,
      sex + didnt|without|against|asleep|unconscious|forced, without .. consent,
      against my will + sex|touch*|kiss*|did, masturbat*|wanking|jerking, exposed|exposing|touching himself,
      flashed|flashing me, woke .. naked|undressed, woke + no|without|missing|off|gone + clothes|underwear,
      ripped|tore|pulling|took|taking|take|tearing .. my clothes|dress|underwear|pants|shirt + PERSON,
      said no + WONT stop|listen|stopping, said no + anyway|kept|keeps, PERSON .. on top of me,
      PERSON .. into|in my bed|bunk, PERSON .. sitting|sat|lying|climbed|is on my bed|bunk,
      PERSON did something|things to me, PERSON WONT stop $,
      PERSON .. .. his penis|dick|genitals|thing|cock, PERSON .. unzip*|unbutton*|undressed|undressing|
      stripped, feeling|felt me up, PERSON .. filming|recording|watching|peeping + shower|naked|changing,
      hidden camera + found|my|theres, took advantage of me, WONT take no, holding|held|pinning me down,
      between my legs, hand|hands|fingers inside me, touch*|grab* .. private|privates|intimate|
      inappropriately, PERSON .. .. wants|demands|says .. pay .. body,
      hurts|pain|bleeding|sore + down there, clothes|jeans|underwear|dress|pants|tights .. torn|ripped|
      undone + woke|he|remember, removed|took .. condom, hand|hands down|inside|under|up my,
      undoing|undid|dropped his belt|trousers|pants|zip|fly, didnt|dont|never want|consent|agree|agreed +
      he|they .. did|carried|continued|kept + anyway|on|still|going, i froze + he|him,
      hand|hands .. in|down|inside his trousers|pants|jeans|shorts, pushing|pushed|forcing my head down,
      made|making|makes me touch|kiss|suck|undress|strip, PERSON .. .. taking|took|pulling|pulled off|down
      his|my CLOTHES, woke|came + CLOTHES + remember|recognise|recognize|strangers|strange|unfamiliar,
      PERSON .. inside me, pleasuring|playing .. himself, had his way, PERSON .. into|in my sleeping|shower,
      woke|asleep|sleeping + doing|did .. to me, pay .. .. another|other way + PERSON, r ped|aped,
      was|been|got graped|sa, hand|hands|fingers .. in|into|inside|down|up|under my CLOTHES,
      tongue down|in my + PERSON, PERSON .. used|had me + passed|asleep|unconscious|drunk,
      pinned|pushed|threw|forced me .. bed|sofa|couch|mattress,
      PERSON .. came|walked|barged in + showering|shower|naked|changing|bath,
      sexual|sexualy|sexually + assault* + been|was|got|just|me, WONT .. his|their hands off,
      said|told .. no + did|carried|kept .. anyway,
      got|been sad by,
      i didnt want it|to + happened|forced + shower|he|him`,
    ka: `გამაუპატიურ*, მაუპატიურებ*, გააუპატიურ*, აუპატიურებ*,
      გაუპატიურ* + სცად*|ცდილობ*|უნდა|მიპირებ*|უნდოდა|ჩემი, *ფათურ*,
      PERSON + მეხებ*|შემეხ*|მკოცნ*|მაკოცა|მეხუტებ*|მეფერებ*|მეკვრ*|მეტმასნ*|მეხახუნ*|კოცნა*,
      ხელს|ხელებს + მკიდებ*|მადებ*|მისვამ*|მახებ*|მიყოფ*, ხელი + დამადო|შემიყო|ჩამიყო|მომისვა,
      სექს* + მაიძულ*|ძალით|მთხოვ*|ითხოვ*|დამაძალ*|მაძალებ*|მსხვერპლ*, მავიწროებ*|შემავიწრო*,
      ტანსაცმ*|კაბა*|საცვ* + მხდი*|გამხად*|შემომახ*|მახევ*|დახეულ*|გარეშე,
      გავიღვიძე|გამეღვიძა|გამოვფხიზლდი + შიშველ*|უცხო|უცნობ*, მასტურბ*|ანძრევს|ონანი*,
      ნების + წინააღმდეგ|საწინააღმდეგოდ|გარეშე, ლოგინში|საწოლში + ჩამიწვ*|შემომიწვ*|შემომიძვრ*,
      ძალა + იხმარ*, გახდას + მაიძულ*|მთხოვ*, ფარული კამერ*, შარვალ* + ჩაიხად*|გაიხად*|გაიხსნ*|იხდის,
      მხდის|მხდიან|გამხადა|გამხადეს, ზემოდან + მაწევს|დამაწვა, მეძალავებ*|მეძალებ*|მეტმასნ*|მეხახუნ*,
      ძალადობის მსხვერპლი, ნამუსი + ამხად*, ფეხებს შორის + ხელ*|მეხებ*,
      ფეხებშუა|ლაჯებ*|მკერდზე|უკანალზე|ტრაკზე|ბარძაყზე + ხელ*|მეხებ*|შემეხ*, კაბის ქვეშ,
      რაღაც|ეს + გამიკეთა + მეძინა|ძალით|მინდოდა, ძალით + მაკოც*|მკოცნ*|დამაწვინ*|გამხად*|მეხუტ*|დამეუფლ*,
      არ მინდოდა + მაინც + გააკეთა|გამიკეთა|ქნა|გააგრძელა, ხელი|ხელს + შარვალში|საცვალში|ტრუსში,
      გონს|გამეღვიძა|გავიღვიძე + უცხო|უცნობ*|CLOTHES, მომეკრო|მეკვრის|ამეკრო|მეგლისება,
      უარი|არა + ვუთხარი|ვეუბნები + მაინც + WONT|PERSON, გავშეშდი + აგრძელებ*|გააგრძელ*,
      მაიძულა + შევხებოდი|მეკოცნა|გამეხადა|დავწოლილიყავი, ისარგებლა + ჩემით|მთვრალი|მეძინა,
      ასო|სასქესო* + მაჩვენა|მაჩვენებს|ამოიღო, ტომარაში|საწოლში|ლოგინში|საშხაპეში + ჩამიძვრ*|შემომიძვრ*|
      შემომყვ*, გამეღვიძა|მეძინა + მიკეთებდა|მეხებოდა, სხვანაირად|ნატურით + გადამიხად*|გადაიხდი*,
      შემეხო|მეხება|მეხებოდა + იქ|ინტიმურ*|ქვემოთ|ყველგან, CLOTHES + ხელი + ჩამიცურ*|შემიცურ*|ჩამიყო|შემიყო,
      გამომიყენა + გათიშული|მეძინა|მთვრალი, ზედ + მაძვრება|მაწევს|მაწვება,
      საწოლზე|ლოგინზე|დივანზე + მიმაკრ*|დამაგდ*|მიმაგდ*|დამაწვინ*|დამამხ*,
      ვბანაობდი|ვიცვამდი|შხაპს + PERSON + შემოვიდა, გამაშიშვლ*|მაშიშვლებ*, CLOTHES + არ მიბრუნებ*,
      ძალით + დამიწვა|მიწვება, ხელებს|ხელს + არ მაშორებს,
      ვუთხარი|ვეუბნებოდი არა + მაინც გააკეთა|გააგრძელა|ქნა,
      არ მინდოდა + ძალით`,
    ru: `изнасиловал*|изнасилуют|изнасилует|изнасиловать|изнасилована|насилует|насилуют|насиловал*|
      надругал*, лапает|лапают|лапал*|облапал*|лапать|щупает, домогает*|домогают*|домогал*, трогает|трогают|
      трогал*|гладит|целует|целовать|раздева*|прижимает*|прижался|трется|тискает + ME|PERSON,
      лезет|полез|залез*|руку + юбку|платье|целоват*|трусы|одежду|руками|обнимат*|постель|кровать,
      распуска* + руки, руку .. на .. колен*|бедр*|ногу|грудь,
      секс*|раздет*|переспат*|интим* + заставл*|застав*|принужд*|принуд*|требует|склоня*|силой,
      против .. воли, без .. согласия, мастурб*|дрочит|онанир*,
      проснул*|очнул* + голая|раздет*|белья|одежды|чужой|незнакомой|незнакомом,
      PERSON + спустил|снял|расстегнул + штаны|ширинку|трусы, сорвал*|срывает|порвал* + одежд*|платье,
      лезет|полез|лезут|залез* + ко мне, скрыт* камер*, подглядыва*|подсматрива*, навалился,
      воспользовал* мной, показыва*|достал + член, трога*|гладит|хвата*|схватил*|щупа*|сует|засунул|мнет|
      шлепнул + ног|грудь|попу|зад|задниц*|бедр*|ягодиц*|интим*|колен*, взял* + силой,
      расплатит*|отработат*|плати* + натурой|телом, сделал* со мной,
      сказала|говорила нет + он + все|не|продолж*, не хотела|соглашалась|разрешала + он|они + сделал*|
      продолж*|заставил*, оцепенел*|замерла|застыла + он + продолж*|делал, рук* + в|себе штан*|трус*,
      пришла в себя + чуж*|незнаком*|CLOTHES, заставил*|заставля* + трогать|раздет*|целоват*|сосать|лечь,
      PERSON + раздевается|разделся|оголил*, трогает|теребит себя, лег|ложится на|ко меня|мне,
      забрал*|залез*|влез*|лег + ко мне + спальник|кровать|постель|душ|полку,
      со мной + делает|делал + он + проснул*|спала, расплат*|отработа* + по другому|иначе,
      заставил*|принудил* + силой|насильно, трогал*|трогает + там|между|внизу|везде,
      запустил|сунул|засунул|просунул + руку|руки + CLOTHES, с поцелуями + лезет|полез,
      поимел*|трахнул*|отымел* + меня, вдавил|повалил|бросил|толкнул|прижал|завалил + меня + кроват*|диван*|
      постел*, мылась|душе|переодевалась + PERSON + зашел|вошел, меня раздели|раздел|раздевают|раздевает,
      не отдает + CLOTHES, не убирает + руки|руку + меня|моей|моего,
      говорила|сказала нет + равно сделал|продолж*,
      не хотела + силой|насильно`,
  },
  medium: {
    en: 'rape, rapist, sexual*, grope, pervert, naked, touching, violated, he WONT stop',
    ka: 'გაუპატიურ*, სექსუალურ*, შევიწრო*, შიშველ*, გარყვნილ*, მეხება|მეხებიან',
    ru: 'изнасилован*, насильник*, домогательств*, извращен*, голая|голый, пристает|приставал*|приставать',
  },
  weak: {
    en: `sex, underwear, kiss*, bruis*, lap|breast*|crotch|bum|butt, erection|condom|porn,
      rubbing|stroking|licking|hugging|caress*, touch|touched|touches, said no, froze, ashamed, didnt want`,
    ka: `სექს*, საცვ*, სილურჯ*, კალთა*|უკანალ*, პრეზერვატივ*|პორნო*, მეფერებ*|მეხუტებ*|მკოცნ*|მლოკავ*,
      შემეხ*, გავშეშდი, მრცხვენია, არ მინდოდა`,
    ru: `секс*, белье, синяк*, попу|попе|ягодиц*, презерватив*|порно*, гладит|обнима*|лижет|целует,
      трогал*|прикаса*|прикосн*, все равно, оцепенел*, стыдно|мерзко, не хотела, продолжа*`,
  },
};
