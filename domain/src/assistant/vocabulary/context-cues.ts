import type { LocalizedText } from '../../language';

/** Cues that apply to the whole message. Each is also a feature of the classifier. */
export const CONTEXT_CUES = {
  firstPerson: {
    en: 'SELF, me|us, my|our, shes|she',
    ka: 'SELF, ME, MY, მაქვს|მყავს|გვაქვს, მეგობარ*|დაქალ*',
    ru: 'SELF, ME, MY, подруг*',
  },
  actor: {
    en: 'PERSON',
    ka: 'PERSON',
    ru: 'PERSON',
  },
  urgency: {
    en: `urgent|urgently|hurry|quick|quickly|asap|immediately, what do|should|can i|we do, what to do $,
      dont know what to do, what now, where do|can|should i run|hide, right now + help|please,
      how do i stop|help|save|wake .. it|him|her|bleeding, how do i get out|away $`,
    ka: `სასწრაფოდ|ჩქარა|სწრაფად|ახლავე, რა ვქნა|ვქნათ|ვუყო|ვუშველო, როგორ მოვიქცე, სად გავიქცე|დავიმალო,
      როგორ ვუშველო|გავექცე|დავაღწიო|მოვასულიერო`,
    ru: `срочно|скорее|быстрее|быстро|немедленно, что|че|чо .. делать $, что|че|чо делать ?,
      что мне|нам делать, как быть, куда бежать|спрятат*, быстрей|скорей,
      как .. спасти|откачать|вырваться|оторваться, чем|как ей|ему помочь`,
  },
  question: {
    en: `?, ^ is|are|do|does|can|could|should|would|which|any|whats|wheres|hows|when|who|why,
      ^ what|where|how, is it|there|this|that, are there, how much|many|far|long|safe, where is|can|to|are,
      tell|show|give me, recommend*|suggest*, nearest|closest, ^ will|did|wat|wher|hw|anything|anywhere,
      how do|does|to|can|should|would|common|often|likely, what to|do|should|is|are|if|happens|about|time|
      kind, should|can|could|do|must i|we, where do|should, who do|to|should, can|could|do|would you,
      tips|advice|precautions|statistics|info|explain|wondering|curious|risk|risks|rate|rates,
      want|like|need to know,
      ^ r|shld|shud|wats|gimme`,
    ka: `?, ^ სად|როგორ|რა|რას|როდის|რატომ|ვინ, რომელ*|რამდენ*|როგორია|როგორი, თუ არა $, არის თუ,
      სად არის|შეიძლება|ვიყიდო|ვიპოვო, სადაა, შეიძლება, მირჩი*|მირჩევ*|მითხარი*|მაჩვენე*|მომიყევი*|
      მაინტერესებს, უახლოეს*, ^ ვის|რით|საიდან|რისი|რამე|არის, თუ შეიძლება|არის|იცი*, ხომ არ|არაა,
      როგორ|როდის, რა ვქნა|უნდა|გავაკეთო|მოხდება|ღირს, ვის მივმართო|დავურეკო, სად დავრეკო|წავიდე|მივიდე,
      რჩევ*|სტატისტიკ*|ამიხსენი*|ინფორმაცი*|რისკ*, ხშირია|საჭიროა|აუცილებელია|უსაფრთხოა|ღირს|ჯობია|მართალია|
      ხოლმე,
      ხო არ|არაა, მართლა + საშიშია|ხშირად|თუ, ტყუილია|თაღლითობაა|ხაფანგია|მოსულა|თუა`,
    ru: `?, ли, ^ где|как|что|куда|когда|почему|зачем, сколько|какие|каком|какую,
      ^ какой|какая + лучше|самый|самая, подскажи*|посоветуй*|расскажи*|покажи*|порекоменду*, ближайш*,
      ^ кому|чем|откуда|какой|какая|какое|кто|почем + ты|тебя|можно|нужн*|надо|звонить,
      ^ а если|как|где|что|вдруг, что .. делать|будет|нужно|надо|учесть, как быть|себя|понять|правильно,
      куда звонить|обращат*|обратит*, можно, совет|советы|статистик*|объясни|интересует|риск|риски,
      хочу .. знать|узнать, часто|бывают + тут|здесь|TOWN|грузии|туристов, как .. чтобы,
      или нет $, скок|скока|почем,
      че|что дальше $, какая|какой .. лучшая|лучший`,
  },
  lighthearted: {
    en: `lol|lmao|haha*|hehe*|jk|kidding|joking, 😂|🤣|😅|😍|😄|😀|😊|😋, delicious|tasty|yummy|amazing|gorgeous|
      stunning|awesome|wonderful|adorable|cute|breathtaking|hilarious|fantastic|charming|loved,
      so|too|how good|beautiful|pretty, movie|novel|podcast|netflix|documentary, escape room,
      these|the prices, i|we love|adore|enjoy|enjoyed, lovely|friendly, very|so|really kind|nice|sweet,
      thriller|sitcom, best day|night|trip ever`,
    ka: `ჰაჰა*|ხახა*|ლოლ|ვხუმრობ, 😂|🤣|😅|😍|😄|😀|😊|😋, გემრიელ*|უგემრიელეს*|ულამაზეს*|საოცარ*|საოცრებ*|სილამაზ*|
      მშვენიერ*|საყვარელი|ლამაზია|მაგარია, ფილმ*|სერიალ*|წიგნში, ფასები|ფასებმა, მიყვარს|მომწონს|მომეწონა,
      დეტექტივ*`,
    ru: `хаха*|ахах*|лол|шучу|шутка|ржу, 😂|🤣|😅|😍|😄|😀|😊|😋, вкусн*|красот*|потряса*|восторг*|обалден*|шикарн*|
      классн*|красиво|кайф*|милый|милая|милые|объелась, фильм*|сериал*|книге|квест*, цены|цен|ценами,
      люблю|обожаю|понравил*,
      детектив*|триллер*, лучший день|вечер`,
  },
  recentPast: {
    en: `yesterday, other day, days ago, last weekend|monday|tuesday|wednesday|thursday|friday|saturday|
      sunday, nearly|almost got|died|fell|fainted|drowned`,
    ka: 'გუშინ|გუშინწინ|ამასწინათ, დღის წინ, კინაღამ',
    ru: 'вчера|позавчера, на днях, дня|дней назад, чуть не',
  },
  reassurance: {
    en: `not|no|isnt .. emergency|urgent|rush|hurry, nothing serious|urgent|happened|major|bad, not serious,
      im|am|were|is|its|all|everythings|shes|hes fine|ok|okay|alright $,
      fine|ok|okay|safe|better|good|alright now + im|am|were|all|shes|everything,
      im|am totally|perfectly|completely fine|safe|ok, im|am fine|safe + just|but, all good,
      just curious|wondering|asking|checking, just in case, out of curiosity,
      for future|reference|insurance, false alarm, by mistake + pressed|sos|tapped, found my|our|the way,
      turned out, it healed, got it back`,
    ka: `სასწრაფო|საგანგებო|სერიოზული|გადაუდებელი|საშიში|საჩქარო .. არაფერი*|არაა,
      სასწრაფო|საჩქარო|სერიოზული არ არის, არაფერი სერიოზული|მომხდარა|მიჭირს|საგანგაშო|მჭირს,
      კარგად ვარ|ვართ, ყველაფერი .. კარგადაა|რიგზეა|კარგად|წესრიგშია|მოგვარდა,
      უბრალოდ|ისე მაინტერესებს|ვკითხულობ|გეკითხები*, ყოველი შემთხვევის*, საფრთხეში არ ვარ, ცნობისთვის,
      დაზღვევისთვის, შემთხვევით დავაჭირე, გამიარა`,
    ru: `не срочно|экстренн*, ничего серьезного|страшного|срочного,
      все .. хорошо|нормально|порядке|ок|обошлось|норм|отлично, я в порядке|безопасности,
      просто интересно|спрашиваю|любопытно|интересуюсь|уточняю, на всякий, на будущее, из любопытства,
      для страховк*|страховой, ложная тревога, случайно нажал*, обошлось|нашлась|нашелся, все|уже прошло`,
  },
  /** Outweighs every topic that has no strong sign. */
  otherSubject: {
    en: `weather|forecast, sim|esim|wifi, visa, tap water, tipping, premium|subscription,
      plug|socket|adapter, what .. wear|pack|eat, good night|evening, insurance, safe to drink|eat,
      im|am|got|arrived|home safe $, last night, talk|see|text|write .. later, what can you do,
      laundry|laundromat, timer, i|we|to tip $, i|we|to tip ?,
      time zone|difference, gonna|will|going .. rain|snow, be|it sunny|windy|humid|cloudy, top up,
      night|nighty night, goodnight,
      essay|homework|exam|assignment|deadline`,
    ka: `ამინდ*|იწვიმებს, სიმ|ინტერნეტ*, ვიზა*, ონკანის, პრემიუმ*, რა ჩავიცვა|ვჭამო, ღამე|საღამო მშვიდობის*,
      დაზღვევ*, მერე მოგწერ, რა შეგიძლია, ტაიმერ*|სარეცხ*,
      ითოვებს|გამოიდარებს|გრადუსი*, მზე|წვიმა|ქარი|თოვლი|სიცხე იქნება, სასაათო,
      ძილი ნებისა, ტკბილი ძილი,
      დავალებ*|გამოცდა*|დედლაინ*`,
    ru: `погод*|прогноз*, симк*|сим|вайфай, виза|визу|визы, из .. крана, чаевы*, премиум*|подписк*, розетк*,
      что надеть|поесть|попробовать, спокойной ночи, добрый вечер, страховк*, прошлой ночью,
      вчера вечером|ночью, потом напишу, что .. умеешь, таймер*|постират*|прачечн*,
      ветрено|градусов|пасмурно, будет солнце|дождь|снег|жарко|холодно|тепло, как дела $, часовой пояс,
      доброй ночи, сладких снов,
      домашк*|экзамен*|дедлайн*|курсов*`,
  },
  /** Asks how safe a named place is. */
  namedPlaceSafety: {
    en: `TOWN + safe|unsafe|dangerous|sketchy|dodgy|risky,
      TOWN + chill|ok|okay|alright|fine|rough|calm|quiet|safety|like`,
    ka: `TOWN + უსაფრთხოა|საშიშია|სახიფათოა,
      TOWN + როგორია|ნორმალურია|მშვიდია|წყნარია|საღამოობით|ღამღამობით,
      TOWN + მოსულა`,
    ru: `TOWN + безопасно|безопасен|опасно|опасен,
      TOWN + стремно|спокойно|норм|нормально|тихо|безопасности|вечерам|ночам`,
  },
  /** Refers to this night, or to a trip that she will make. */
  specificOuting: {
    en: `tonight|tonite|today|now, this evening, home|back|hotel|hostel|airport|taxi|arriv*,
      tn|2nite|later|heading|going`,
    ka: `ამაღამ*|დღეს|ახლა, ამ საღამოს|ღამით|ღამეს, სახლ*|დაბრუნებ*|სასტუმრო*|აეროპორტ*|ტაქს*,
      მივდივარ*|ვაპირებ*|ეხლა`,
    ru: `сегодня|сейчас, этим вечером, этой ночью, домой|возвращ*|отел*|хостел*|аэропорт*|такси,
      иду|идем|собираюсь|пойду`,
  },
  everyday: {
    en: `FOOD|AMENITY|DEVICE|ERRAND|LEISURE|PLEASANT|AILMENT|ROUTINE|TRIVIAL, first time,
      travelling|traveling|holiday|vacation,
      would|id like, want|wanna|planning|going to hike|try|buy|rent|learn|book|ski, looking for a|an|some,
      next week|month, wants to ride|see|try|visit, payment|language, a cold|headache|cough $`,
    ka: `FOOD|AMENITY|DEVICE|ERRAND|LEISURE|PLEASANT|AILMENT|ROUTINE|TRIVIAL, პირველად|ვმოგზაურობ,
      მინდა + ყიდვა|ვიყიდო|ლაშქრობ*|ვიქირაო|გასინჯვა`,
    ru: `FOOD|AMENITY|DEVICE|ERRAND|LEISURE|PLEASANT|AILMENT|ROUTINE|TRIVIAL, первый раз,
      впервые|путешеству*|отпуск|прогулки,
      хочу|планирую .. поехать|купить|попробоват*|арендоват*|сходить|поход|горы`,
  },
  mildness: {
    en: `mild|minor|slight|slightly|tiny, small|little|paper cut|scratch|burn|blister|bruise, a bit|little,
      scratch|scraped|grazed|stubbed`,
    ka: 'მსუბუქ*|ოდნავ|ცოტა|ცოტათი, პატარა ჭრილობ*, ნაკაწრ*|გავიკაწრ*',
    ru: `слегка|немножко|немного|чуток|легкий|легкая|небольшой|небольшая|царапин*|поцарапал*|ссадин*,
      чуть чуть`,
  },
  /** Places and objects that are as frequent in harmless remarks as in emergencies. */
  setting: {
    en: `DOOR|OUTDOORS|GROUND|HEIGHT|CLOTHES|ENCLOSURE|OPEN_WATER|bed|bunk|wind|air|water|sea|river|shore|
      waves|tent|key|outside|inside|downstairs|pin|glass|bottle|boat|raft|ground|floor|drink|smell|smells|
      ice|icy|hours|under|heavy|deep|plate|corner|corners|pockets|wallet|purse|heat|desert|crowd|ahead`,
    ka: `DOOR|OUTDOORS|GROUND|HEIGHT|CLOTHES|ENCLOSURE|OPEN_WATER|ლოგინ*|საწოლ*|ქარი|ქარმა|ჰაერი|წყალი|
      წყალში|წყლით|ზღვაში|მდინარ*|ნაპირ*|ტალღ*|კარავ*|გასაღებ*|გარეთ|შიგნით|ლიფტ*|სარდაფ*|სასმელ*|სუნი|
      სუნია|მძიმე*|ღრმა*|ჯიბე*|საფულ*|ქვეშ|ისევ|მაინც|ხმა`,
    ru: `DOOR|OUTDOORS|GROUND|HEIGHT|CLOTHES|ENCLOSURE|OPEN_WATER|кроват*|постел*|койк*|ветер|ветром|
      воздух*|вода|воде|водой|море|река|реки|реку|реке|речк*|рекой|берег*|волны|палатк*|ключ|снаружи|внутри|
      внизу|лифт*|подвал*|пин|пахнет|запах*|тяжел*|глубок*|карман|карманы|кошел*|лед|лодк*|катер*|впереди|
      напротив|нельзя`,
  },
} satisfies Record<string, LocalizedText>;
