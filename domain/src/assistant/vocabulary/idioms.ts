import type { LocalizedText } from '../../language';

/** Figurative and everyday uses of alarming words. A danger sign that shares a word with one is ignored. */
export const IDIOMS: LocalizedText = {
  en: `help|helping .. plan|planning|choose|choosing|pick|decide|understand|translate|translating|book|
    booking|figure|learn|order|organise|organize|compare|calculate|pronounce|itinerary|packing|pack,
    thanks|thank|thx .. .. help, big|great|your help, you help with, emergency number|numbers|contact|
    contacts|phrases|phrase|kit|exit|services|contraception|cash|button|fund|passport,
    sos button|feature|work|works|message, press|pressed|test|use|tapped|hit .. sos,
    ambulance .. cost|costs|free|number|price, number .. ambulance|police, feet|legs|shoes|heat|hills|back|
    prices|stairs|jetlag|lag|hangover|boots|blisters|suspense|traffic|weather|sun|it|this|mum|mom ..
    killing|kill|kills|murdering me, dying to|for, dying of .. hunger|boredom|curiosity|laughter|
    embarrassment|heat, to die for, phone|battery|laptop is|was dying|dead + charge|charger|buy|socket,
    dead tired|end|sea, bored|scared|starving|tired to death, kill|killing .. time|hour|hours,
    daylight|highway robbery, lost in translation|thought|menu, lost track|count|interest|weight, lost ..
    sunglasses|umbrella|charger|scarf|hat|earring*|headphones|ticket|luggage|suitcase|voice|appetite|
    receipt|jacket|password|sim|airpods, lost and found, lost property, lost with|about,
    love|like|want|happy .. get|getting lost, follow|following|followed .. instagram|insta|tiktok|facebook|
    twitter|advice|itinerary|recipe|news|blog|diet|rules|suggestion*|recommendation*,
    follow|following|followed|follows me on instagram|insta|tiktok|facebook|twitter|social, the following,
    fell|fallen|falling in love, fell asleep on, food coma, breath away, stole my heart, broke my heart,
    break|breaking the bank, drowning in .. options|work|choices|emails|wine|cheese|food|information|sauce|
    butter|tabs, stuck in traffic, stuck on|for|between|with .. ideas|what|which|where|choosing|planning,
    tourist trap|traps, gave|give|giving|gives me a heart attack, nearly|almost had a heart attack,
    mouth|tongue .. on fire, is|was|are fire $, smoke|smoking area|allowed|break|cigarettes|weed,
    i|to|you smoke, by accident $, hit the road|town|beach|bars|clubs|gym|trail,
    hit me up|with + ideas|best|some|tips|recommendations, beats me $ + why|how|what,
    afraid|scared|terrified|frightened of heights|flying|dogs|spiders|snakes|getting|being,
    im afraid i|that|not|my, blood pressure|test|type|orange|thinners|moon, bear with|in, cant bear,
    bring|carry|buy|pack|souvenir .. knife|spray, swiss|pocket|butter knife,
    shooting .. photos|video|film|stars|pictures, photo shooting|shoot, save me .. money|time|some|from,
    grab|grabbed|grabbing .. coffee|bite|lunch|dinner|drink|taxi|snack,
    attacked|bitten|eaten|bit .. by .. mosquito*|bedbugs|bugs,
    mosquito* .. attacking|attacked|biting|bit|killing|eating me,
    kidnapped|hostage|leave|go + hospitality|supra|feeding|toast|toasts|grandma|granny,
    touched me + story|kindness|song|deeply|music|singing, app|site|website|card|atm|it .. WONT let me,
    spiked + prices|price|fares, app|phone|site|laptop .. crashed|crash, crash course, place to crash,
    burning question, cant get out of bed, hiding .. gem|gems, sun burning, cant move + full|ate|eaten,
    robbed blind, told|tell .. .. quiet area|place|street|neighbourhood|hotel,
    dying|dead|killing|kill|die + lol|lmao|haha*|😂|🤣|😅|😍|delicious|cute|laughing,
    phone|battery is|was|keeps dying, fire pit|place|show, hurt that, bit|little lost,
    passport copy|photo|number|details, card payment|details, was scared|afraid|nervous before|at,
    scared|afraid|nervous to .. walk|travel|hike|take|try|drive|fly|ask,
    help me|us with|check|make|work|say|put|build, help me|us find a|an|the|some|somewhere|something|good|
    cheap, took my breath, hike|climb|walk|stairs|hills killed me, took my card payment,
    help|sos|emergency + cant decide|choose, help .. what .. see|visit|eat|wear|pack|order, help .. which,
    save me + decide|choose|itinerary|bored|boredom, fashion|coffee|wine|food|toilet emergency,
    parcel|package|account .. seized|detained|arrested|blocked,
    hurt myself hiking|skiing|walking|climbing|abroad + if, ^ its cold outside $,
    back|feet|legs|shoulders hurt|hurts from|after .. bus|walking|hike|flight|bed|hills,
    DEVICE .. dying|died|dead|dies|crashed|froze|frozen|killing|broken|broke|cracked,
    drowning|buried|swimming in .. FOOD, FOOD .. killing|kill|killed me, blood red, by|around the fire,
    burnt|burned my tongue|mouth, out of cash|money|ideas|data + help,
    puppy|kitten|cat .. followed|following|follows me, knocked me out + chacha|wine|jetlag|hike,
    traffic jam, hanging out, grab .. FOOD, hit the spot, heavy heart|rain|bag|traffic, heart of,
    water bottle, ice cream, legs .. jelly + stairs|hike|climb*, without|no uniform, ripped jeans,
    nettle* + stung, cat|kitten .. attacked|attacking, cut my hair|nails|fringe,
    stole .. FOOD|fries|chips|seat|blanket, souvenir|gift + WEAPON,
    help me|us fit|squeeze|sort|spend|fill|arrange, hair + done|bun|braid*|dyed|dry|wash*,
    FOOD|cream .. fell, nose|shoulders + peeling + sun|tanned|sunburn*, is murder $,
    baby|kid|toddler|son|daughter|i .. fell asleep $, gone to sleep|bed,
    phone|battery is about|going to die, phone|battery about|going to die,
    men|people .. stare|staring .. is that|it normal,
    stolen|steals|stealing|captured my heart, by accident + called|said|ordered|booked|bought|sent|
    pressed|clicked|deleted, dying|died|dead of|from .. cringe|shame|cuteness|envy|jealousy|thirst,
    cat|kitten|puppy|dog|seagull|pigeon .. stole|stolen|robbed|mugged,
    drowning|buried in .. readings|homework|essays|deadlines|assignments|laundry|paperwork|debt|photos|
    messages, killing|murdering|killed|murdered|destroying|bleeding|robbing|hurting my budget|wallet|diet|
    vibe|mood|battery|savings, killer view|views|photos|sunset|hangover|workout|playlist, shoot .. photos|
    pics|pictures|video|portraits|film, whats the damage, get|getting .. wrecked|hammered|smashed + gonna|
    tonight|party,
    bleeding|haemorrhaging|burning money|cash|lari, kill|killing|murder|torture|torturing|drown|drowning
    .. with FOOD|kindness|wine|hospitality, dressed to kill, full .. might|could|gonna die|explode|burst,
    nappy|diaper|wardrobe|hair|snack|caffeine emergency|disaster|explosion|accident|crisis, CHILD ..
    screaming|screams|crying|howling .. because|over|for .. .. FOOD|toy|cartoon*|banana|cream|nap|tablet,
    screaming blue|bloody murder + CHILD,
    attacked|ambushed|mobbed|mauled|chased by .. puppy|puppies|kitten*|kisses|pigeons|butterflies,
    im|were|totally|absolutely shattered|knackered|wiped, cut .. FOOD|sandwich|apple|banana + wrong,
    heels|sandals|backpack|bra|jeans|cobbles|cobblestones|humidity|homework|deadline|alarm|commute|queue
    .. murder|murdering|kill|killing|killed me, dead on my feet, like a
    zombie|corpse, fall victim,
    laughing|laughed .. .. CANT breathe,
    presentation|meeting|interview|exam|lesson .. car crash, inbox|email .. on fire,
    pigeons|seagulls .. mugged|robbed, hurt my pride|ego, best day|night|scrub|massage
    ever + kidnapped|beat|attacked, help too many|much,
    price|prices|bill + heart attack + saw|gave,
    PERSON + playing .. guitar|music|football|cards|backgammon|chess|accordion, mosquito* + blood, so
    handsome|cute|pretty|beautiful|happy + faint|die, cows|sheep|goats .. blocking|blocked,
    having|for|have a smoke,
    CANT stop yawning|laughing|eating|smiling|buying, WONT stop talking|chatting|raining|singing, streets|
    nightlife be|are|is|get dead, gonna|going|ready .. crash early, crash .. sofa|couch, boss|editor|
    professor|teacher .. kill|murder me + deadline|meeting|essay|report|miss, PERSON .. .. snores + loud|
    loudly, beat|beats|beating|thrashed|destroyed me|us at backgammon|chess|cards|pool|tennis|darts|
    football, reached the top|summit, bags|luggage on the roof, client|boss|editor .. chasing me + inbox|
    report|invoice|deadline, pinging|texting me + manager|work, pulled|dragged me .. .. to dance, cat|
    puppy + lap + CANT move, in a|no hurry, CANT decide|choose, splashed by a car, purple|blue from ..
    wine|berries|blackberries, remote|charger hostage, sending me memes, my tights ripped $, driver ..
    having a smoke,
    fire|fired oven|ovens, throwing stones|pebbles in|into the river|sea|lake|water, place|room|dorm to
    myself, dog followed me + named|cute|friendly, suitcase exploded all over`,
  ka: `დამეხმარ*|მომეხმარ*|მიშველე* + დაგეგმ*|დავგეგმ*|გეგმ*|არჩევ*|ავირჩი*|შერჩევ*|თარგმ*|მარშრუტ*|შედგენ*|
    დაჯავშნ*|პოვნა*|ვიპოვო|გარკვევ*|მოძებნ*, მადლობ* + დახმარებ*|დამეხმარ*|მიშველე|გადამარჩინე,
    სასწრაფო*|საგანგებო|გადაუდებელ*|სახანძრო*|პოლიციის .. ნომერ*|ნომრ*, შიმშილით|სიცილით|მოწყენილობ*|სიცხით|
    სიცხისგან|დაღლილობ*|მშია|ინტერესით|შიმშილისგან|სიცილისგან|ცნობისმოყვარ*|მენატრება + ვკვდები|მოვკვდი|
    მოვკვდები, ვკვდები + ისე მინდა|მშია|მაინტერესებს|მეძინება,
    სიცხე*|ფასებ*|აღმართ*|ფეხსაცმ*|საცობ* + მომკლავს|მკლავს|მომკლა|მკლავენ,
    დრო|დროის + მოვკლა|მოკვლა|მოსაკლავ*, დღისით .. ძარცვა*|ყაჩაღობა*, ძარცვაა|ყაჩაღობაა,
    საცობში + გავიჭედე*|მოვყევი*|ჩავრჩი*, ფიქრებში|თარგმანში|არჩევანში|მენიუში|ინფორმაციაში|ვარიანტებში|
    საქმეში + დავიკარგე|ვიხრჩობი|ვიძირები, გული + მომპარა|მომტაცა,
    სილამაზ*|ხედმა|ქალაქმა|მუსიკამ|წიგნმა + გამიტაც*|სუნთქვა, პირი + მეწვის|იწვის,
    კოღო* + მიკბინა|დამკბინ*|დამესხ*, ინსტაგრამ*|ფეისბუქ* + მომყვებ*|გამომყვა,
    სიმაღლის|ფრენის|ძაღლების|გველების + მეშინია, მეგობარი|დაქალი|დედა|შვილი .. მომყვება,
    აპი|აპლიკაცია|საიტი + WONT მიშვებს, ტურისტულ* ხაფანგ*, სისხლის ანალიზ*|ჯგუფ*|წნევ*, ხანძთ*,
    რაც .. მეხება, ვკვდები|მოვკვდი|მომკლავს|მკლავს + გემრიელ*|ხინკ*|ხაჭაპურ*|ჰაჰა*|😂|🤣|😅|😍|ლამაზ*, მიშველე|
    გადამარჩინე|დამეხმარე|დამეხმარეთ + გადავწყვიტ*|ვწყვეტ|ვირჩევ|ავარჩი*|ვნახო|ჯობია|მირჩი*|ვჭამო|მოვიწყინე,
    მიშველე|გადამარჩინე|დამეხმარე|დამეხმარეთ + გაიხარე*|გმადლობთ|მაგარი|ყოჩაღ|მერსი,
    ვკვდები + ვგიჟდები|ვნახო|მიყვარს|ნახვა, ^ თავი|ყელი|ფეხები|კბილი მტკივა $, ^ გარეთ ცივა $,
    DEVICE + კვდება|მოკვდა|გაიჭედა|ითიშება|გაფუჭდა|გამიტყდა|გატყდა, ენა + დავიწვი|დამეწვა, ცეცხლთან,
    ხელი მთხოვა, ლეკვ*|კნუტ*|კატა + მომყვებ*|მომყვა|გამომყვა|დამყვებ*|ამედევნ*,
    CANT ვჭამ|ვიძინებ|დავიძინე|ვწყვეტ|ვარჩევ|ვხვდები|ვიტან|ვასწრებ|ვიხდი, FOOD + გავსკდები|ვკვდები,
    ცეცხლის ფას*, ღვინო|ჭაჭა|სასმელი + მომეკიდა, სახანძრო კიბ*, სუვენირ*|საჩუქ* + WEAPON,
    ცნობა|ცნობას|მისამართი|ნომერი + მჭირდება, FOOD + ცეცხლია|ცეცხლივით*, ფრჩხილი|ქუსლი + მომტყდა,
    ფეხები + მომწყდა|მომძვრა, მზეზე + დამეწვა|დავიწვი, დამეხმარ* + დავთვალ*|გამოვთვალ*, FOOD + დამივარდა,
    FOOD|ხედი|კონცერტი|წვეულება + ბომბაა|ბომბია, ლეკვ*|კნუტ* + დამესხ*|შემომიტ*, ლეკვ*|კნუტ*|კატამ|თოლიამ
    + მომპარ*|წამართ*|გამძარცვ*, წასვლაზე|ნახვაზე|ჭამაზე|ცეკვაზე|ზღვაზე|ყავაზე ვკვდები, მიშველე + მაპოვნინე|
    მასწავლე|მითარგმნე|ამირჩიე, ფასებმა|მაღაზიებმა|შოპინგმა|სეკონდებმა + გამძარცვ*|გამაკოტრ*, სირცხვილით|
    შურით|ბედნიერებით + ვკვდები|მოვკვდი|დავიწვი|ვიწვი, დავალებებში|საქმეებში|დედლაინებში|მეილებში + ვიხრჩობი|
    ვიძირები|ჩავიხრჩე,
    პირში ცეცხლი|ხანძარი, პირში ცეცხლი წამიკიდა|მიკიდია, ბავშვი|შვილი + კივის|ტირის|ღრიალებს + FOOD|
    სათამაშო*|მულტფილმ*, საჭმლით|ჭმევით|სადღეგრძელოებით + *გვკლა*|მომკლა*|მკლავ*|*ხოცავ*, პამპერს* + ავარია*|
    კატასტროფ*|აფეთქ*, კატა|ლეკვი|კნუტი + ამეკიდა,
    ქუსლებ*|ჩექმებ*|კიბეებ*|ზურგჩანთა|დედლაინ*|გამოცდ*|ნაბახუსევ*|პახმელ* + მომკლავს|მკლავს|მომკლა|
    მკლავენ, ჭამით|საჭმლით|სიცილით|ჭმევით|სმით|სიცხემ + *ხოცა|*ხოცეს|*ხოცავ*|მოგვკლა*|მომკლა*,
    მკვდარივით + დავიღალე|მეძინა|დაღლილ*,
    ვიცინე*|ვიცინი*|სიცილისგან + CANT ვსუნთქავ, სიმღერა|მელოდია + ამეკვიატ*|მეშვება, მეილები|საქმეები|
    დედლაინები + მახრჩობს, გვიშვებს|მიშვებს + შევჭამთ|შევჭამ,
    ფასი|ფასები|ანგარიში + ინფარქტ*, სიმღერა|მელოდია + მშორდება + მომკლა, სიმღერა|მელოდია + მშორდება,
    მიშველე .. .. .. რა ვნახო|ჩავიცვა|ვჭამო|ვიყიდო,
    PERSON + გიტარაზე|ნარდს|დომინოს, კოღო* + სისხლ*, კენჭებს|ბურთს|გუნდებს + ისვრი*, სიმპათიურ* + გული
    წამივა,
    ქუჩები|ქალაქი მკვდარია, უფროსი|ლექტორი მომკლავს + გამოვტოვო|დედლაინ*|დავალებ*, მტრედებმა|თოლიებმა + წამართ*|
    მომპარ*, კატას + კალთაში + ვერ ვინძრევი, ვერ გადავწყვიტე, თეფშიდან + მომპარა, ძალიან დამეხმარე,
    ვიღაც .. ხვრინავს + ტრაქტორ*|ხმამაღლა`,
  ru: `помоги*|помощь + спланир*|составит*|выбрат*|выбор*|подобрат*|перевест*|перевод*|разобрат*|план*|
    маршрут|маршрутом|забронир*|придумат*|понять|посчитат*|организоват*|решить|рассчитат*,
    спасибо + помощь|помог*|спас*, номер|телефон .. скорой|полиции|экстрен*|спасател*|пожарн*, кнопк* сос,
    умираю|умру|помираю|умереть .. голода|голоду|скуки|смеха|смеху|жары|любопытства|усталости|восторга|хочу|
    хочется, с|от голода|голоду|скуки|жары|усталости умираю|умру, умереть не встать,
    жара|цены|подъемы|горки|пробки|туфли|лестницы|каблуки|мама + убьет|убьют|убивают|убивает,
    убить|убью .. время|час|часа|часов|день|вечер|полдня, время убить, грабеж*, это .. ограбление,
    до смерти, страшно .. вкусн*|красив*|интересн*|дорог*|хочу|хочется|устал*|люблю|голодн*|рада, боюсь ..
    высоты|летать|собак|змей|опоздать|переплатит*|пропустит*|успеть|замерзнут*|заблудит*|нарват*|попаст*,
    не страшно, застрял* .. пробк*, потерял*|заблудил*|тону .. выборе|меню|вариант*|информаци*|времени|
    мыслях|делах|работе|отзывах, потерял* голову|счет, глаза|сроки|щеки|рот|рту|свет|тур|путевк*|фонари +
    горят|горит|пожар, просто|это|вообще|прям огонь|бомба|пожар|пушка, взрыв вкус*|мозг*|эмоци*,
    сломал* .. голову|язык, голову сломал*, украл*|похитил* .. сердце,
    комар* + укусил*|покусал*|искусал*|напал*, следит*|следят|слежу + новост*|инстаграм*|погод*|фигур*,
    приложени*|сайт + не пуска*|дает|выпуска*, выйти из аккаунта|приложения|профиля, ловушк* для турист*,
    туристическ* ловушк*, рейс*|поезд|вылет + задерж*, анализ|группа|группу крови, кровь из носу,
    такси|трансфер|гид .. приедет|заедет|приехал за мной|нами, грузия|город|тбилиси + не отпуска*,
    цены + кусают*|бьют, бьет по карману|бюджету, чуть .. не инфаркт|умерла, чуть инфаркт, мне везет,
    скорее всего, перцов* баллончик* + можно|купить|легал*|разреш*,
    умираю|умру|убьет|убивают + вкусн*|хинкал*|хачапур*|красот*|ахах*|хаха*|😂|🤣|😅|😍, застрял* .. аэропорт*,
    помоги* .. найти SERVICE|ближайш*|хорош*|недорог*|жилье|отель|кафе|ресторан|метро|такси,
    спаси|спасай|помоги|помогите|хелп + определит*|посмотреть|посоветуй*|поесть|скуки|скучно,
    следует .. заплатит*|платить|знать|избегат*|взять|брать|ли|делать|опасат*,
    посылк*|счет|карта|аккаунт + арестован*|задержан*|заблокир*, сбежать из города, сбежать от жары|суеты,
    умираю + посмотреть|увидеть|обожаю, ^ у меня болит|болят голова|горло|ноги|зуб $,
    едем|еду|поедем на море, DEVICE .. умира*|умер|сдох*|завис*|сломал*|треснул*|разбил*|отвалива*,
    обожгл* язык|небо, у огня, щенок|котенок|кот|кошка|песик + за мной|нами,
    не могу .. есть|уснуть|заснуть|выбрать|решить|оплатить|дождаться|нарадоват*|наглядет*|поверить,
    FOOD + лопну|умру, сделал .. предложение, пол дня|часа|года|города, я труп,
    за мной заех*|заедет|приедет|зайдет, кот|кошка|котенок напал*, молния + куртк*|сумк*|джинс*|рюкзак*,
    купила|сувенир*|подар* + кинжал*|нож|ножик, FOOD + огонь|огненн*, на солнце + сгорел*|обгорел*,
    сережк*|зонт*|очки|посылк*|шапк* потерял*, выпал зуб, треснул*|разбил* + экран*,
    щенок|щенки|котята + напал*|набросил*, кот|кошка|котенок|щенок|чайка + украл*|стащил*|отобрал*|
    ограбил*, секонды|магазины|цены|шопинг|распродажи + ограбил*|грабят|обчистил*,
    умираю|умерла|сгораю|сгорела .. стыда|кринжа|зависти|умиления|милоты, тону|
    утонула|погрязла .. дедлайн*|учебе|домашк*|письмах|задачах, убивает|убил|убили|добивает .. бюджет|
    батарею|настроение|диету,
    убить|убивает|убьет|убивают|пытает|пытают .. едой|тостами|гостеприимством|хинкали, авария|катастрофа|
    взрыв|чп .. подгузник*|памперс*, ребенок|сын|дочка|малыш + орет|ревет|плачет|кричит + FOOD|игрушк*|
    мультик*|банан*, как резаный|резаная,
    тону .. домке|конспект*|долгах|бумагах|отчетах,
    как труп|зомби|убитая|убитый + устал*|спал*|сплю|уснул*|спать, ботинки|кроссовки|
    рюкзак|брусчатка|дедлайн|сессия|похмелье|ступеньки + убьет|убьют|убивают|убивает|добьет|добьют,
    смеюсь|смеялась|ржу|смеха + дышать|задыхаюсь, песня|мелодия + преследует,
    отпускает|выпускает + доедим|
    доем|поедим|поем, тонну|тонна|тонны, очереди + состарюсь + умру,
    цену|цены|ценник|счет + инфаркт*,
    PERSON + гитаре|нарды|домино|шахматы, комар* + кров*, закат|вид|шутка|песня + убил|убила, коровы|овцы
    + перегород*|перекрыл*,
    за мной зашли|зашла|заехали + друзья|подруг*, ступеньки|лестницы|жара|дорога + доконал*,
    улицы мертвые|вымирают|вымершие, шеф|препод|редактор .. прибьет|убьет + пропущу|дедлайн*|отчет|сдам,
    PERSON + храпит + трактор|паровоз, промокод|дедлайн|виза|бронь + горит|сгорает, FOOD|вид|концерт|
    вечеринка бомба|пушка, болт|приложение|сайт|интернет|сервер упал|упало|лег|легло, кот|кошка + коленях
    + не могу пошевел*, затащили|вытащили .. танцевать, толкнуть речь|тост, заказчик|клиент + преследует
    + правк*, потеряла|потерял очки|зонт|шапку|перчатку|наушники`,
};
