import type { Signs } from '../strength';

export const GENERAL_SIGNS: Signs = {
  strong: {
    en: `^ help|halp|hlp|helpme|helppp $, ^ help me|us $, ^ please|pls|plz|somebody|someone|anyone|god|omg|
      oh .. help $, ^ help .. please|pls|plz|now|quick|quickly|fast|help|asap $,
      ^ please|pls|plz|somebody|someone|anyone|god help me|us $, somebody|someone|send|get help,
      need help now|urgently|immediately|fast|asap|quick, need help right now,
      need urgent|immediate|emergency|medical help|assistance|attention, ^ i|we need help $, ^ need help $,
      save|rescue me|us, ^ sos|mayday|🆘|112|911|999 $, sos sos|help|please|pls, ^ s o s, ^ emergency $,
      its|is|have|having .. emergency $, medical emergency, SELF|were|life|COMPANION .. in .. danger,
      SELF|were .. in .. trouble, call|send|get|need|ring|phone .. ambulance|paramedics|firefighters|rescue|
      rescuers, call|send|get .. police|cops|112|911, need .. police|cops $, police|doctor|ambulance .. now|
      quick|quickly|fast|hurry|urgently|asap|immediately + need|please|pls|call, im|am|were not safe,
      dont feel safe + now|PERSON|him, get me out, dont want to die, come quick|quickly|fast,
      ^ i|im|am .. scared|terrified $, something .. happened|happening to me + bad|terrible|awful,
      if i dont .. make|survive|answer|reply, if .. happens to me + PERSON, tell my .. i love, im next,
      hes|theyre going to .. me $, begging .. help, this is .. emergency, ^ help|halp|hlp|hepl|hlep|sos|112|
      911|police|emergency .. please|pls|plz|now|quick|quickly|fast|hurry|asap|urgent|112|sos|someone|
      somebody|anyone $, ^ hlp|halp|hepl|hlep|hel|elp me|us $,
      ^ hurry|quick|quickly|urgent|please|pls|plz|need|call .. hlp|halp|help|112|911|police|ambulance $,
      ^ please|pls|plz .. anyone|anybody|somebody|someone $,
      send someone|somebody|anyone + CANT|please|pls|now|quick*|fast, ^ send someone|somebody $,
      life or|and death, tell|alert|contact|inform|notify .. police|cops + i|im|please|pls + am|at|address|
      reads|now, if anyone|someone|anybody reads|sees|gets|finds this,
      need .. cops|police asap|now|quick|fast|here, he|hes .. WONT stop|stopping $, ask*|told|tell|begged|
      begging|telling|say|said .. stop + he|hes + keeps|kept|laugh*|faster|ignor*|still|WONT|but,
      call someone|somebody for me`,
    ka: `მიშველე*|გვიშველე*|მიშველოს|უშველეთ|მაშველეთ, გადამარჩინ*|გადაგვარჩინ*|მიხსენით,
      ^ დამეხმარეთ|დამეხმარე|დაგვეხმარეთ|მომეხმარეთ|შველა $,
      ^ გთხოვ*|ვინმე*|სასწრაფოდ|ჩქარა|დამეხმარეთ .. დამეხმარ*|დაგვეხმარ* $,
      ^ დამეხმარ* გთხოვ*|ვინმე*|სასწრაფოდ|ჩქარა|რა $, ^ დახმარება მჭირდება|გვჭირდება $,
      ^ მჭირდება დახმარება $, სასწრაფოდ|ახლავე|ჩქარა|გადაუდებ* + დახმარება|ექიმი|პოლიცია + მჭირდება|
      გვჭირდება|სჭირდება|მინდა, საფრთხეში + ვარ|ვართ|არის|ვიმყოფები, საფრთხეშია, სასწრაფო|სასწრაფოს|პოლიცია|
      პოლიციას|პატრულ*|მაშველ*|სახანძრო*|112 + გამოიძახ*|გამოუძახ*|გამომიძახ*|დაურეკ*|დარეკე*|გამოგზავნ*|
      გამოუშვ*|გამომიგზავნ*, სასწრაფო|მაშველ*|პოლიცია .. მჭირდება|გვჭირდება|სჭირდება|ჩქარა,
      მჭირდება|გვჭირდება|ჩქარა სასწრაფო|პოლიცია, გამიყვანეთ|გამომიყვანეთ, სიკვდილი არ მინდა, ^ სოს $,
      უსაფრთხოდ WONT ვარ, ჩქარა|სწრაფად + მოდით, რამე + დამემართოს|დამემართება + PERSON, ცოცხალი + CANT,
      გასაჭირში ვარ, საფრთხე მემუქრება, შველა მჭირდება|მინდა, ხიფათში, ვიღუპები*|იღუპება|დავიღუპებით,
      ^ 112|პოლიცია|პატრული|სასწრაფო|ექიმი|დახმარება|სოს .. ჩქარა|სწრაფად|სასწრაფოდ|გთხოვთ|ახლავე $,
      ^ ჩქარა|სწრაფად|სასწრაფოდ|გთხოვთ .. 112|პოლიცია|პატრული|სასწრაფო|ექიმი|დახმარება $,
      ^ გეხვეწებით|გემუდარებით|გთხოვთ ვინმე* $, ვინმე + გამოგზავნეთ|გამომიგზავნეთ|მოვიდეს,
      სიკვდილ სიცოცხლის, ვერ გადავრჩები*, პოლიციას + უთხარით|შეატყობინეთ|გააგებინეთ|აცნობეთ,
      ვინც|ვინმე ამას კითხულობს, შარში|ხათაბალაში + ვარ|ვართ|გავეხვიე, რაღაც ხდება + მოდით|მეშინია,
      ვინმეს + დაურეკეთ|დაუძახეთ, გაჩერდი|შეწყვიტე|მომეშვი + მეთქი|ვუთხარი|ვეუბნები + არ|მაინც`,
    ru: `спасите|спаси|спасайте|караул, ^ помогите|памагите|помоги|хелп|сос|памагити $,
      ^ пожалуйста|прошу|умоляю|срочно|люди|кто|помогите|господи .. помогите|помоги $, ^ помогите|помоги ..
      мне|нам|пожалуйста|прошу|умоляю|срочно|скорее|быстрее|нибудь|пж|плиз|пожалуста $, на помощь,
      ^ нужна помощь $, ^ мне|нам|срочно|очень .. нужна помощь $,
      нужна срочная|экстренная|медицинская помощь, нужна помощь срочно, в опасности|беде, вызовите|вызови|
      вызывайте|позовите|пришлите|звоните|позвоните + скорую|полицию|спасател*|пожарн*|врача|112|милицию|
      помощь, нужна|нужны|срочно + скорая|скорую|спасатели, нужна полиция, срочно + врач|врача|полицию,
      экстренная|чрезвычайная ситуация, у меня|нас чп|беда, вытащите|заберите + меня|нас, не хочу умирать,
      я не в безопасности, угроза жизни, мне конец, не выживу|доживу, помощь нужна + срочно|скорее,
      прошу помощи, ^ помощь $, погибаю|погибаем|гибнем|погибнем|погибает, ^ 112|полиция|полицию|скорую|
      врача|помощь|сос .. скорее|быстрее|скорей|быстро|пожалуйста|сюда|срочно $,
      ^ скорее|быстрее|срочно|пожалуйста .. 112|полицию|врача|помощь $,
      ^ умоляю|пожалуйста|прошу кто нибудь $, пришлите|отправьте кого, жизни и смерти,
      сообщите|передайте|скажите + полицию|полиции|спасател*, кто .. читает|прочтет|увидит + это|я,
      ментов|копов|наряд|патруль + срочно|сюда|быстрее|вызов*, ^ приезжайте $, происходит + приезжайте,
      серьезно|сильно|крупно влипл*, он + не останавлива*|остановил*, прошу|просила|говорю|кричу|умоляю|
      требую|сказала|попросила + останов*|высад*|выпуст*|отпуст*|прекрат*|перестат* + он|они|не,
      позвоните|позовите кому|кого нибудь`,
  },
  medium: {
    en: `help, sos, 🆘, emergency, danger, ambulance, ^ police $,
      scared|terrified|frightened|afraid|petrified|panicking|scarred, freaking out,
      feel|feeling|am|im .. unsafe, dont feel safe, something .. wrong|bad|terrible|awful,
      CANT talk|call|scream, hes|theyre .. coming|here|back|outside, he|they .. hear|find|see me,
      please hurry, screaming for, scaerd|scred|scard|sacared|scareed|terified,
      no water + since|hours|heat|day, people .. screaming|running|lying|dead|dying|falling, bodies,
      go away + he|him, get him off, ^ he|hes|they|theyre coming|back|here $,
      he|they is|are coming|back|here $, not ok|okay + im|shes|am, hlp|halp|hepl|hlep,
      life jacket|jackets + no`,
    ka: `დამეხმარ*|დაგვეხმარ*, ^ პოლიცია|სასწრაფო|დახმარება|საფრთხე $,
      მეშინია|გვეშინია|შემეშინდა|შეშინებულ*|მეშინიაა, პანიკა*, საგანგებო, გადაუდებელ*, უბედურებ*,
      CANT ვლაპარაკობ|ვრეკავ|დავრეკავ|ვილაპარაკებ, ლაპარაკი WONT შემიძლია, ცუდი|საშინელ* + ხდება|მოხდა,
      უსაფრთხოდ + WONT|CANT ვგრძნობ, მიპოვ*|გაიგონებს, მეშნია|მეშინა|მეშიინა,
      წყალი + WONT მაქვს|გვაქვს + სიცხ*|დღეა|საათია|OUTDOORS, ხალხი + კივის|გარბის|ყრია|ყვირის,
      რაღაც + მჭირს|სჭირს|დაემართა|მემართება|ემართება, რაღაც .. ცუდი|საშინელი`,
    ru: `помогите|памагите|помоги, нужна помощь, сос, ^ полиция|полицию|опасность|врача $, скорая|скорую,
      страшно|боюсь|напуган*|испугал*|боимся, паник*, в ужасе, беда,
      не могу говорить|звонить|позвонить|кричать, не чувствую .. безопасности,
      он|они .. услыш*|найдет|найдут|вернет*|возвраща*|здесь, что то .. не так,
      что то плохое|страшное|ужасное, страшна|старшно|срашно|стршно|страшо,
      без|нет воды + жар*|сутки|утра|день|OUTDOORS, люди + кричат|бегут|лежат|падают, что то + со мной,
      с ней|ним что то, что то .. плохое|страшное|ужасное`,
  },
  weak: {
    en: `alone, crying|shaking|trembling, CANT .. get|stop|find|reach|feel, wont|refuses|refusing, keeps,
      trying to, please|pls|plz, omg|god|fuck|shit, suddenly, police, ignoring|ignores, getting worse,
      hard to, too late, help, smashed|slammed|rammed|crushed|pinned|wedged|tipped|flipped|sank|snapped|
      burst|cracked|ripping|dragged|thrown|knocked|kicked|kicking|squeez*|falling|sliding|slipping|hanging|
      buried, kill|killed|die|dead|death, hasnt|wont|isnt|doesnt .. come|stop|move|answer|open|go|wake,
      stopped, gone, lying, underneath, edge, everywhere, barely, badly, scary, horrible|terrible, hid|hide,
      escape, fighting, cant, no way, on me, at me, off me, rope|tape, cliff, stranger|strangers,
      two|three|four|2|3|4 men|guys, VEHICLE + inside|into, going down,
      nobody|noone .. around|here|else|near|hear|hears|answers,
      no one .. around|here|else|near|hear|hears|answers, no one, nobody, not slowing|stopping|right|normal,
      wrong, scream, desperate|begging|begged, quietly|silent, spreading, middle of, 1|2|3|4 am, 4am,
      terrifying|nightmare|horror, tighter`,
    ka: `მარტო*, ვტირი*|ვკანკალებ*|მაკანკალებს|ტირის, ვერ|ვეღარ, აღარ, ცდილობ*, გთხოვ*|გეხვეწებ*|გემუდარებ*,
      ღმერთო, უცებ|უეცრად, პოლიცი*, საათია|წუთია, ძლიერ*|საშინლ*, *ჭყლიტ*|*ჭყლეტ*|*მტვრ*|*ნგრი*|*ნგრე*|
      *ვარდა|*ვარდი|*ვარდით|*ჯახ*|*გლიჯ*|*გლეჯ*|*ხრჩ*|*ჭედ*|*ტყდა|*სკდა|*რტყ*|*თრევ*|*კეტა|*კეტეს|*მალე|
      *მალა, ძირს|ყრია|გდია|ვგდივარ|ვწევარ, ყველგან, კარადაში, სიკვდილ*|მკვდარ*|მოკვდა,
      გათიშა|გამორთო|გააუქმა, საშინელ*, უცნობ*, ორი|სამი|ოთხი|ორმა|სამმა PERSON,
      არ ჩერდებ*|ჩანს|მიდის|იღებ*, გარბის|გარბიან|გამოვიქეცი, თოკ*, სიცხეში, მოდიან|მორბიან,
      *ცვივ*|*ღუპ*|*მსხვრ*|*ტეხილ*|*ყლაპ*|*ტაცა|*ტაცეს|*სივდ*|*ბუჟ*|*ძირებ*, PILLS, არავინაა,
      არავინ არის|ჩანს, ვერავინ|არავინ, ვკივი|ვყვირი, ვეხვეწები, ჩუმად, ვრცელდებ*, არაფერი ჩანს, კოშმარ*,
      უარეს*, ვაიმე, გავიქცე, ძლივს`,
    ru: `одна|одну, никого, плачу|трясет|дрожу|плачет|трясусь, не CANT, пытает*|пытают*, отказыва*,
      пожалуйста|умоляю|прошу, господи|боже|бля*, вдруг|внезапно|резко, полици*, сильно, хуже, разбил*|
      разбит*|сломал*|раздавил*|рухнул*|перевернул*|опрокинул*|лопнул*|треснул*|провалил*|сорвал*|падает|
      падают|падаю|скольз*|висит|висим|давят|давит|тащит|тянет|толка*|удар*|швыр*,
      умер|умерла|мертв*|смерт*, на полу|земле|краю, везде|вокруг, еле, в шкафу, под кроватью,
      закрыл|закрыли|выключил|отменил, жутк*|ужасн*, незнаком*, двое|трое|четверо,
      не останавлива*|дает|дают|пуска*|слуша*|открыва*|встает|видно, бегут|бежит, веревк*, на меня, ко мне,
      трогает|трогают, подоконник*, PILLS, обломк*|осколк*, решетк*, никто, кричу|зову, шепотом,
      распространя*, посреди, кошмар*|ужас, мамочки, бежать|убежать, сильнее, больше нет|не, не чувству*`,
  },
};
