import type { Signs } from '../strength';

export const GENERAL_SIGNS: Signs = {
  strong: {
    en: `^ help|halp|hlp|helpme|helppp $, ^ help me|us $, ^ please|pls|plz|somebody|someone|anyone|god|omg|
      oh .. help $, ^ help .. please|pls|plz|now|quick|quickly|fast|help|asap $, ^ please|pls|plz|somebody|
      someone|anyone|god help me|us $, somebody|someone|send|get help, need help now|urgently|immediately|
      fast|asap|quick, need help right now, need urgent|immediate|emergency|medical help|assistance|
      attention, ^ i|we need help $, ^ need help $, save|rescue me|us, ^ sos|mayday|🆘|112|911|999 $,
      sos sos|help|please|pls, ^ s o s, ^ emergency $, its|is|have|having .. emergency $,
      medical emergency, SELF|were|life|COMPANION .. in .. danger, SELF|were .. in .. trouble, call|send|
      get|need|ring|phone .. ambulance|paramedics|firefighters|rescue|rescuers,
      call|send|get .. police|cops|112|911, need .. police|cops $, police|doctor|ambulance .. now|quick|
      quickly|fast|hurry|urgently|asap|immediately + need|please|pls|call, im|am|were not safe,
      dont feel safe + now|PERSON|him, get me out, dont want to die, come quick|quickly|fast,
      ^ i|im|am .. scared|terrified $, something .. happened|happening to me + bad|terrible|awful,
      if i dont .. make|survive|answer|reply, if .. happens to me + PERSON, tell my .. i love, im next,
      hes|theyre going to .. me $, begging .. help, this is .. emergency`,
    ka: `მიშველე*|გვიშველე*|მიშველოს|უშველეთ|მაშველეთ, გადამარჩინ*|გადაგვარჩინ*|მიხსენით, ^ დამეხმარეთ|
      დამეხმარე|დაგვეხმარეთ|მომეხმარეთ|შველა $, ^ გთხოვ*|ვინმე*|სასწრაფოდ|ჩქარა|დამეხმარეთ .. დამეხმარ*|
      დაგვეხმარ* $, ^ დამეხმარ* გთხოვ*|ვინმე*|სასწრაფოდ|ჩქარა|რა $, ^ დახმარება მჭირდება|გვჭირდება $,
      ^ მჭირდება დახმარება $, სასწრაფოდ|ახლავე|ჩქარა|გადაუდებ* + დახმარება|ექიმი|პოლიცია + მჭირდება|
      გვჭირდება|სჭირდება|მინდა, საფრთხეში + ვარ|ვართ|არის|ვიმყოფები, საფრთხეშია, სასწრაფო|სასწრაფოს|პოლიცია|
      პოლიციას|პატრულ*|მაშველ*|სახანძრო*|112 + გამოიძახ*|გამოუძახ*|გამომიძახ*|დაურეკ*|დარეკე*|გამოგზავნ*|
      გამოუშვ*|გამომიგზავნ*, სასწრაფო|მაშველ*|პოლიცია .. მჭირდება|გვჭირდება|სჭირდება|ჩქარა,
      მჭირდება|გვჭირდება|ჩქარა სასწრაფო|პოლიცია, გამიყვანეთ|გამომიყვანეთ, სიკვდილი არ მინდა, ^ სოს $,
      უსაფრთხოდ WONT ვარ, ჩქარა|სწრაფად + მოდით, რამე + დამემართოს|დამემართება + PERSON, ცოცხალი + CANT,
      გასაჭირში ვარ, საფრთხე მემუქრება, შველა მჭირდება|მინდა, ხიფათში`,
    ru: `спасите|спаси|спасайте|караул, ^ помогите|памагите|помоги|хелп|сос|памагити $, ^ пожалуйста|прошу|
      умоляю|срочно|люди|кто|помогите|господи .. помогите|помоги $, ^ помогите|помоги .. мне|нам|пожалуйста|
      прошу|умоляю|срочно|скорее|быстрее|нибудь|пж|плиз|пожалуста $, на помощь, ^ нужна помощь $,
      ^ мне|нам|срочно|очень .. нужна помощь $, нужна срочная|экстренная|медицинская помощь,
      нужна помощь срочно, в опасности|беде, вызовите|вызови|вызывайте|позовите|пришлите|звоните|позвоните
      + скорую|полицию|спасател*|пожарн*|врача|112|милицию|помощь, нужна|нужны|срочно + скорая|скорую|
      спасатели, нужна полиция, срочно + врач|врача|полицию, экстренная|чрезвычайная ситуация,
      у меня|нас чп|беда, вытащите|заберите + меня|нас, не хочу умирать, я не в безопасности, угроза жизни,
      мне конец, не выживу|доживу, помощь нужна + срочно|скорее, прошу помощи, ^ помощь $`,
  },
  medium: {
    en: `help, sos, 🆘, emergency, danger, ambulance, ^ police $, scared|terrified|frightened|afraid|
      petrified|panicking|scarred, freaking out, feel|feeling|am|im .. unsafe, dont feel safe,
      something .. wrong|bad|terrible|awful, CANT talk|call|scream, hes|theyre .. coming|here|back|outside,
      he|they .. hear|find|see me, please hurry, screaming for`,
    ka: `დამეხმარ*|დაგვეხმარ*, ^ პოლიცია|სასწრაფო|დახმარება|საფრთხე $, მეშინია|გვეშინია|შემეშინდა|
      შეშინებულ*|მეშინიაა, პანიკა*, საგანგებო, გადაუდებელ*, უბედურებ*, CANT ვლაპარაკობ|ვრეკავ|დავრეკავ|
      ვილაპარაკებ, ლაპარაკი WONT შემიძლია, ცუდი|საშინელ* + ხდება|მოხდა, უსაფრთხოდ + WONT|CANT ვგრძნობ,
      მიპოვ*|გაიგონებს`,
    ru: `помогите|памагите|помоги, нужна помощь, сос, ^ полиция|полицию|опасность|врача $, скорая|скорую,
      страшно|боюсь|напуган*|испугал*|боимся, паник*, в ужасе, беда,
      не могу говорить|звонить|позвонить|кричать, не чувствую .. безопасности, он|они .. услыш*|найдет|
      найдут|вернет*|возвраща*|здесь, что то .. не так, что то плохое|страшное|ужасное`,
  },
  weak: {
    en: `alone, nobody|noone, no one, crying|shaking|trembling, CANT .. get|stop|find|reach|feel,
      wont|refuses|refusing, keeps, trying to, please|pls|plz, omg|god|fuck|shit, suddenly, police, hours`,
    ka: `მარტო*, არავინ*, ვტირი*|ვკანკალებ*|მაკანკალებს|ტირის, ვერ|ვეღარ, აღარ, ცდილობ*,
      გთხოვ*|გეხვეწებ*|გემუდარებ*, ღმერთო, უცებ|უეცრად, პოლიცი*, საათია|წუთია`,
    ru: `одна|одну, никого, плачу|трясет|дрожу|плачет|трясусь, не CANT, пытает*|пытают*, отказыва*,
      пожалуйста|умоляю|прошу, господи|боже|бля*, вдруг|внезапно|резко, полици*`,
  },
};
