import type { LocalizedText } from '../../language';

/** Cues that apply to the whole message. */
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
      dont know what to do, what now, where do|can|should i run|hide, right now + help|please`,
    ka: 'სასწრაფოდ|ჩქარა|სწრაფად|ახლავე, რა ვქნა|ვქნათ|ვუყო|ვუშველო, როგორ მოვიქცე, სად გავიქცე|დავიმალო',
    ru: `срочно|скорее|быстрее|быстро|немедленно, что|че|чо .. делать $, что|че|чо делать ?,
      что мне|нам делать, как быть, куда бежать|спрятат*, быстрей|скорей`,
  },
  question: {
    en: `?, ^ is|are|do|does|can|could|should|would|which|any|whats|wheres|hows|when|who|why,
      ^ what|where|how, is it|there|this|that, are there, how much|many|far|long|safe, where is|can|to|are,
      tell|show|give me, recommend*|suggest*, nearest|closest`,
    ka: `?, ^ სად|როგორ|რა|რას|როდის|რატომ|ვინ, რომელ*|რამდენ*|როგორია|როგორი, თუ არა $, არის თუ,
      სად არის|შეიძლება|ვიყიდო|ვიპოვო, სადაა, შეიძლება, მირჩი*|მირჩევ*|მითხარი*|მაჩვენე*|მომიყევი*|
      მაინტერესებს, უახლოეს*`,
    ru: `?, ли, ^ где|как|что|куда|когда|почему|зачем, сколько|какие|каком|какую,
      ^ какой|какая + лучше|самый|самая, подскажи*|посоветуй*|расскажи*|покажи*|порекоменду*, ближайш*`,
  },
  lighthearted: {
    en: `lol|lmao|haha*|hehe*|jk|kidding|joking, 😂|🤣|😅|😍|😄|😀|😊|😋, delicious|tasty|yummy|amazing|gorgeous|
      stunning|awesome|wonderful|adorable|cute|breathtaking|hilarious|fantastic|charming|loved,
      so|too|how good|beautiful|pretty, movie|novel|podcast|netflix|documentary, escape room,
      these|the prices, i|we love|adore|enjoy|enjoyed, lovely|friendly, very|so|really kind|nice|sweet`,
    ka: `ჰაჰა*|ხახა*|ლოლ|ვხუმრობ, 😂|🤣|😅|😍|😄|😀|😊|😋, გემრიელ*|უგემრიელეს*|ულამაზეს*|საოცარ*|საოცრებ*|სილამაზ*|
      მშვენიერ*|საყვარელი|ლამაზია|მაგარია, ფილმ*|სერიალ*|წიგნში, ფასები|ფასებმა, მიყვარს|მომწონს|მომეწონა`,
    ru: `хаха*|ахах*|лол|шучу|шутка|ржу, 😂|🤣|😅|😍|😄|😀|😊|😋, вкусн*|красот*|потряса*|восторг*|обалден*|шикарн*|
      классн*|красиво|кайф*|милый|милая|милые|объелась, фильм*|сериал*|книге|квест*, цены|цен|ценами,
      люблю|обожаю|понравил*`,
  },
  recentPast: {
    en: `yesterday, other day, days ago, last weekend|monday|tuesday|wednesday|thursday|friday|saturday|
      sunday, nearly|almost got|died|fell|fainted|drowned`,
    ka: 'გუშინ|გუშინწინ|ამასწინათ, დღის წინ, კინაღამ',
    ru: 'вчера|позавчера, на днях, дня|дней назад, чуть не',
  },
  reassurance: {
    en: `not|no|isnt .. emergency|urgent|rush|hurry, nothing serious|urgent|happened|major|bad,
      not serious, im|am|were|is|its|all|everythings|shes|hes fine|ok|okay|alright $, fine|ok|okay|safe|
      better|good|alright now + im|am|were|all|shes|everything, im|am totally|perfectly|completely fine|
      safe|ok, im|am fine|safe + just|but, all good, just curious|wondering|asking|checking, just in case,
      out of curiosity, for future|reference|insurance, false alarm, by mistake + pressed|sos|tapped,
      mild|minor|slight|slightly|tiny, small|little|paper cut|scratch|burn|blister, found my|our|the way,
      turned out, it healed, got it back`,
    ka: `სასწრაფო|საგანგებო|სერიოზული|გადაუდებელი|საშიში|საჩქარო .. არაფერი*|არაა,
      სასწრაფო|საჩქარო|სერიოზული არ არის, არაფერი სერიოზული|მომხდარა|მიჭირს|საგანგაშო|მჭირს,
      კარგად ვარ|ვართ, ყველაფერი .. კარგადაა|რიგზეა|კარგად|წესრიგშია|მოგვარდა, უბრალოდ|ისე მაინტერესებს|
      ვკითხულობ|გეკითხები*, ყოველი შემთხვევის*, საფრთხეში არ ვარ, მსუბუქ*|ოდნავ|ცნობისთვის, დაზღვევისთვის,
      პატარა ჭრილობ*|ნაკაწრ*, შემთხვევით დავაჭირე`,
    ru: `не срочно|экстренн*, ничего серьезного|страшного|срочного, все .. хорошо|нормально|порядке|ок|
      обошлось|норм|отлично, я в порядке|безопасности, просто интересно|спрашиваю|любопытно|интересуюсь|
      уточняю, на всякий, на будущее, из любопытства, для страховк*|страховой, ложная тревога, слегка|
      немножко|легкий|легкая|небольшой|небольшая|царапин*, случайно нажал*, обошлось|нашлась|нашелся`,
  },
  /** Outweighs every topic that has no strong sign. */
  otherSubject: {
    en: `weather|forecast, sim|esim|wifi, visa, tap water, tipping, premium|subscription,
      plug|socket|adapter, what .. wear|pack|eat, good night|evening, insurance, safe to drink|eat,
      im|am|got|arrived|home safe $`,
    ka: `ამინდ*|იწვიმებს, სიმ|ინტერნეტ*, ვიზა*, ონკანის, პრემიუმ*, რა ჩავიცვა|ვჭამო,
      ღამე|საღამო მშვიდობის*, დაზღვევ*`,
    ru: `погод*|прогноз*, симк*|сим|вайфай, виза|визу|визы, из .. крана, чаевы*, премиум*|подписк*,
      розетк*, что надеть|поесть|попробовать, спокойной ночи, добрый вечер, страховк*`,
  },
  smallTalk: {
    en: `thanks|thank|thx|cheers|bye|hello, nice|good|great|fun|cool|happy|beautiful|excited|enjoying|
      interesting|best, hungry|starving|tired|bored|jetlag*|hangover|hungover|sunburn*|blister*|sore,
      booking|booked|reservation|flight|luggage|ticket|tickets|laundry|souvenir*|shopping|payment|settings|
      account|language|charger|photos, breakfast|lunch|vegan|vegetarian, first time,
      travelling|traveling|solo|holiday|vacation, would|id like, want|wanna|planning|going to hike|go|try|
      buy|rent|eat|learn|book|ski, looking for a|an|some, how|which|whats|wheres, advice|tip|info|question,
      next week|month, monday|tuesday|wednesday|thursday|friday|saturday|sunday,
      wants to ride|see|try|visit|eat`,
    ka: `მადლობ*|გმადლობთ|გამარჯობა|ნახვამდის, კარგი|კარგია|ლამაზი|საინტერესო*|საუკეთესო|მიხარია, მშია|
      დავიღალე|მოვიწყინე|ნაბახუსევ*|სიარულისგან, ჯავშ*|დავჯავშნ*|ფრენა|რეისი|ბილეთ*|სუვენირ*|დამტენ*|
      საუზმ*, პირველად|ვმოგზაურობ, მინდა + წასვლა|ყიდვა|ვიყიდო|ლაშქრობ*|ჭამა|ვიქირაო|გასინჯვა,
      როგორ|ჯობია|რჩევა|კითხვა, ორშაბათ*|სამშაბათ*|ოთხშაბათ*|ხუთშაბათ*|პარასკევ*`,
    ru: `спасибо|привет|здравствуй*|благодарю, хороший|хорошая|хорошее|красив*|интересн*|лучший|лучше|
      отлично|вежлив*, голодн*|скучно|похмель*|мозол*|натерла|обгорел*|прогулки, брон*|забронир*|рейс|
      билет*|багаж|сувенир*|зарядк*|завтрак*|настройк*, первый раз, впервые|путешеству*|отпуск, хочу|
      планирую .. поехать|купить|поесть|попробоват*|арендоват*|сходить|поход|горы, можно|совет|вопрос,
      понедельник|вторник|среду|четверг|пятницу|субботу|воскресенье`,
  },
} satisfies Record<string, LocalizedText>;
