import type { LocalizedText } from '../../../language';

/** The subjects of harmless remarks. Each such word counts against an emergency. */
export const EVERYDAY_CLASSES: Record<string, LocalizedText> = {
  FOOD: {
    en: `eat eats eating meal meals food dish dishes menu khinkali khachapuri churchkhela lobio lobiani
      pkhali mtsvadi kharcho dumpling* bread cheese soup broth salad* pizza burger* shawarma cake* dessert*
      chocolate icecream fruit* peach* grapes tomato* watermelon meat sauce adjika spicy coriander cilantro
      garlic portion* breakfast lunch brunch dinner supper snack* feast supra toast toasts tamada feed* fed
      cook* recipe* bakery restaurant* coffee latte espresso tea lemonade saperavi qvevri tasting hungry
      starving stuffed vegan vegetarian gluten calories diet barbecue bbq picnic onion* pastry sweets`,
    ka: `ჭამ* ვჭამ* მაჭმევ* გვაჭმევ* საჭმელ* საჭმლ* კერძ* მენიუ* ხინკ* ხაჭაპურ* აჭარულ* ჩურჩხელ* ლობი* ფხალ*
      მწვად* ხარჩო* პური პურს ყველი ყველს სულგუნ* სუპ* წვნიან* სალათ* პიცა* შაურმ* ნამცხვ* ტორტ* დესერტ*
      შოკოლად* ნაყინ* ხილი ატამ* ატმ* ყურძ* პომიდ* საზამთრო* ხორც* აჯიკ* ცხარე* ქინძ* ნიორ* ხახვ* პორცი*
      საუზმ* სადილ* ვახშ* ვსადილობ* ვვახშმობ* სუფრ* ქეიფ* ვქეიფობ* სადღეგრძელო* თამადა* რეცეპტ* ვამზადებ
      საცხობ* რესტორ* ყავა ყავას ყავის ჩაი ჩაის ლიმონათ* საფერავ* ქვევრ* დეგუსტაცი* მშია მომშივდა გავძეხი
      დავნაყრდი ვეგან* ვეგეტარიან* დიეტ* პიკნიკ* ტკბილ*`,
    ru: `еда еды еде едой ем поел* наелась объел* переел* кушать поесть кормит кормят накормил* закормил*
      блюд* меню хинкал* хачапур* чурчхел* лобио пхали шашлык* харчо хлеб* лаваш* сыр сыра сыром сулугуни
      суп супа супом бульон* салат* пицц* шаурм* торт* десерт* шоколад* морожен* фрукт* персик* виноград*
      помидор* арбуз* мясо мяса соус* аджик* острое острый кинз* чеснок* лук порци* завтрак* позавтрак*
      обед* пообед* ужин* поужин* застоль* тост тосты тамад* рецепт* готовлю готовит пекарн* ресторан* кофе
      кофейн* латте чай чаем лимонад* саперави квеври дегустаци* голодн* проголодал* веган* вегетариан*
      калори* диет* пикник* сладк* мангал*`,
  },
  AMENITY: {
    en: `shower aircon conditioner conditioning ac fridge microwave hairdryer dryer iron laundry laundromat
      washing sheets blanket* duvet pillows towels soap shampoo tap faucet sink drain flush bulb remote tv
      socket adapter plug checkout checkin housekeep* cleaner cleaning dirty dusty smelly noisy renovation*
      drilling snores mosquito* cockroach* bedbug* ants flies rooster* cozy cosy comfy comfortable
      uncomfortable terrace fireplace campfire bonfire
      snoring snore snorer`,
    ka: `შხაპ* დუში კონდიციონერ* მაცივ* ფენი უთო სარეცხ* სამრეცხაო* თეთრეულ* საბანი საპონ* შამპუნ* ონკან*
      ნიჟარ* ნათურ* პულტ* ტელევიზ* ადაპტერ* დამლაგებ* დალაგებ* ჭუჭყ* მტვერი ხმაურიან* რემონტ* ბურღ* ხვრინავ*
      კოღო* ტარაკან* ჭიანჭველ* ბუზ* მამალი მყუდრო* კომფორტ* მოსახერხებ* ტერას* ბუხარ* ბუხრ* კოცონ*
      ხვრინვ*`,
    ru: `душ кондиционер* кондей холодильник* микроволнов* фен утюг* стирал* стирк* постира* прачечн*
      простыни одеял* мыло шампун* кран крана раковин* унитаз* лампочк* пульт* телевизор* переходник*
      заселени* заселил* выселени* уборк* уборщиц* горничн* грязн* пыль шумно шумный шумят ремонт* сверл*
      храпит храпят комар* таракан* клоп* мурав* мухи петух* уютн* удобн* неудобн* террас* камин* костер
      костра
      храп храпа`,
  },
  DEVICE: {
    en: `wifi internet sim esim roaming data bluetooth laptop charger powerbank cable screen headphones
      airpods app apps update download* upload* password login account settings notification* subscription
      premium timer feature bot chatbot email instagram tiktok youtube spotify vpn offline website selfie*
      photo photos pics storage game gaming`,
    ka: `ვაიფაი* ინტერნეტ* სიმ როუმინგ* მეგაბაიტ* ბალანს* ლეპტოპ* კომპიუტერ* დამტენ* კაბელ* ეკრან*
      ყურსასმენ* აპი აპის აპში აპლიკაცი* განახლებ* ჩამოტვირთ* ჩამოვტვირთ* პაროლ* პარამეტრ* შეტყობინებებ*
      გამოწერ* პრემიუმ* ტაიმერ* ფუნქცი* ბოტი მეილ* ინსტაგრამ* ტიკტოკ* იუთუბ* ოფლაინ* საიტი საიტზე სელფ*
      ფოტო* სურათ* თამაშ* ვთამაშობ*`,
    ru: `вайфай* вай интернет* инет симк* есим роуминг* трафик* баланс* ноут* компьютер* зарядк* пауэрбанк*
      кабел* экран* наушник* приложени* обновлени* скача* загруз* грузит* парол* аккаунт* настройк*
      уведомлени* подписк* премиум* таймер* функци* бот инстаграм* инсте тикток* ютуб* впн офлайн*
      сайт* селфи фото* фотк* игра игру игре играю`,
  },
  ERRAND: {
    en: `flight flights plane boarding airline luggage suitcase* ticket tickets booking booked reservation
      delayed delay queue queues traffic timetable visa customs souvenir* shopping postcard* gift gifts
      magnet* bargain discount sale expensive cheap pricey budget refund receipt bank transfer declined
      contactless haircut hairdresser manicure nails makeup lipstick sunscreen sunglasses umbrella shoes
      sandals sneakers heel zipper size packing unpack* deadline meeting zoom colleague* office exam
      homework lesson* alphabet grammar birthday wedding anniversary`,
    ka: `ფრენა* ფრენის რეის* თვითმფრინავ* ბარგ* ჩემოდ* ბილეთ* ჯავშ* დავჯავშნ* აგვიანებს იგვიანებს რიგი რიგში
      რიგია საცობ* განრიგ* ვიზა* საბაჟო* სუვენირ* შოპინგ* საყიდლ* ვიყიდე* საჩუქ* ფასდაკლებ* ძვირ* იაფ*
      ბიუჯეტ* ქვითარ* ბანკი ბანკს ბანკში სალონ* მანიკიურ* ფრჩხილ* მაკიაჟ* სათვალ* ქოლგ* ფეხსაცმ* ქუსლ* ზომა
      ვალაგებ დედლაინ* შეხვედრ* კოლეგ* ოფის* გამოცდ* გაკვეთილ* ანბან* გრამატიკ* დაბადების ქორწილ*`,
    ru: `рейс* самолет* вылет вылета посадк* багаж багажа багажом чемодан* билет* брон* забронир* опаздыва*
      опоздал* очеред* пробк* расписани* виза визу таможн* сувенир* шопинг* покупк* купила купили открытк*
      подарок подарк* магнитик* скидк* распродаж* дорого дорогие дорогущ* дешев* бюджет* возврат банк
      маникюр* ногот* ногти стрижк* парикмахер* макияж* помад* очки зонт* туфл* кроссовк* босоножк* каблук*
      размер* дедлайн* созвон* совещани* коллег* офис* экзамен* урок* алфавит* грамматик* рождения свадьб*`,
  },
  LEISURE: {
    en: `view views sunrise scenery museum* gallery concert* festival theatre theater opera ballet dance
      dances dancing danced sing singing sang song songs polyphon* karaoke football rugby yoga gym workout
      spa scrub sulfur sulphur sunbath* tan reading relax* chill* resting nap architecture balconies fresco*
      flowers garden puppy puppies kitten* cats petted petting wagging rainbow sunny drizzle humid
      guitar backgammon chess zipline dj cartoon* playground sandcastle* crossword knitting sketching
      fireworks`,
    ka: `ხედი ხედია ხედებ* პეიზაჟ* მუზეუმ* გალერე* კონცერტ* ფესტივალ* თეატრ* ოპერა* ოპერის ბალეტ* ცეკვ*
      ვცეკვავ* ვიცეკვ* სიმღერ* ვმღერ* მღერ* იმღერ* კარაოკე* ფეხბურთ* რაგბ* იოგა* ვარჯიშ* სპა გოგირდ* ქისა
      ვირუჯებ* გავირუჯ* ვკითხულობ ვისვენებ* დავისვენ* არქიტექტურ* ფრესკ* ყვავილ* ლეკვ* კნუტ* კატებ* მოვეფერ*
      ცისარტყელ* მზიანი ვსეირნობ* ვისეირნ*
      გიტარ* ნარდ* ჭადრაკ* ზიპლაინ* დიჯეი* მულტფილმ* კროსვორდ* ვხატავ* ფეიერვერკ*`,
    ru: `вид виды видом пейзаж* рассвет* музе* галере* концерт* фестивал* театр* опера оперы оперу балет*
      танц* песн* пели поют поет караоке футбол футбола регби йог* спортзал* тренировк* спа серн* пилинг*
      загораю загар* читаю отдыха* отдохн* архитектур* фреск* цветы цветов щенок щенк* котен* котик*
      котят* кот коты погладил* радуг* солнечно гуляем погулял* нагулял*
      гитар* нарды шахмат* зиплайн* диджей* мультик* песочниц* кроссворд* вяжу рисую салют фейерверк*`,
  },
  PLEASANT: {
    en: `thanks thank thx cheers bye hello nice good great fun funny cool happy glad beautiful pretty
      excited enjoying interesting best sweet polite helpful generous hospitable hospitality welcoming
      helped treated recommended proposed perfect favourite favorite incredible magical yay wow finally`,
    ka: `მადლობ* გმადლობთ გამარჯობა ნახვამდის კარგი კარგია კარგად მაგარი ლამაზ* საინტერესო* საუკეთესო*
      მიხარია გამიხარდ* სიხარულ* ბედნიერ* სასაცილო* ვიცინე* ვხალისობ* გავერთე* სასიამოვნო* ვისიამოვნ* კეთილ*
      თავაზიან* ზრდილობიან* სტუმართმოყვ* დამეხმარა დამეხმარნენ მომეხმარა მაჩუქ* გამიმასპინძლ* მირჩია
      იდეალურ* ჯადოსნურ* ვაუ თბილა`,
    ru: `спасибо привет здравствуй* благодарю хороший хорошая хорошее хорошие отличн* красив* интересн*
      лучший лучшая лучшее рада радост* счастлив* счастья смешн* весел* прикольн* круто крутой приятн*
      добрый добрая добрые вежлив* гостеприим* помог помогла помогли угостил* угоща* подарил* посоветовал*
      идеальн* волшебн* чудесн* прекрасн* замечательн* супер ура вау наконец тепло`,
  },
  /** Harmless things that people do. */
  ROUTINE: {
    en: `chatting chatted
      gossip* giggl* yawn* daydream* doodl* browsing scrolling studying learning teaching practising
      practicing rehears* painting drawing writing typing baking frying grilling brewing serving served
      selling sells buying bought choosing ordered ordering renting borrowed lent sharing shared tidying
      sweeping mopping ironing folding watering gardening planting harvest* fishing grazing herding
      fixing fixed repairing mended decorat* posing photograph* waving waved clapping cheering celebrat*
      congratulat* compliment* greeted hugged teasing humming whistling playing played plays juggl*
      strolling sightsee* lounging napping dozing snoozing overslept unpacking explained explaining
      translated apologi* postponed rescheduled upgraded delivered arrived landed boarded forgot
      remembered prefer* enjoys likes loves annoying boring awkward embarrass* silly lazy proud curious`,
    ka: `ვსაუბრობ* საუბრობ*
      ჭორაობ* ვჭორაობ* ვსწავლობ* სწავლობ* მასწავლა ვმეცადინეობ* მეცადინეობ* ხატავ* დამხატა ღებავ* აცხობ*
      გამოაცხ* ვაცხობ* ხარშავ* ვხარშავ* ამზადებ* მოამზად* ყიდის ყიდიან ყიდულობ* ვყიდულობ* იყიდა არჩევს
      შევუკვეთე* ვიქირავე* მათხოვა ალაგებ* დაალაგ* რეცხავ* ვრეცხავ* გავრეცხ* აუთოებ* ფენს რწყავ* კრეფ*
      ვკრეფ* რთველ* თევზაობ* ძოვს ძოვენ შეაკეთ* შეკეთებ* პოზირებ* ტაშს ზეიმობ* აღვნიშნავ* მომილოც*
      მივულოც* შემიქო მომესალმ* ღიღინებ* თამაშობ* ვითამაშ* უკრავ* სეირნობ* ისვენებ* თვლემს ჩამეძინა
      ამიხსნა მითარგმნა გადაიდო ჩამოვფრინდ* დამავიწყდ* დაავიწყდ* გამახსენდ* მირჩევნია მოსწონ* უყვარს
      მოსაწყენ* უხერხულ* შემრცხვა მეზარება ზარმაც* ვამაყობ მაჯავრებ* ხუმრობ*`,
    ru: `болта* поболтал*
      сплетнича* хихика* зева* учусь учится учим выучил* репетиру* рисует рисуют нарисовал* красят красит
      печет испекл* жарит жарят варит варю сварил* продает продают торгует покупа* купил выбирает выбираю
      заказал* арендовал* одолжил* убирает прибрал* подмета* моет моют стирает стираю развешива* полива*
      урожай* рыбач* рыбалк* пасутся пасется чинит чинят починил* украша* позиру* фотографиру* сфотограф*
      помахал* аплодир* праздну* отмеча* поздрав* похвалил* комплимент* поздоровал* напева* подпева*
      играет играют играем сыграл* дремлет дрыхнет проспал* объяснил* перенесли доставил* прилетел
      прилетела приземлил* забыл* вспомнил* предпочита* нравит* любит скучн* неловко лень ленив* горжусь
      шутит шутят подкалыва*`,
  },
  /** Small possessions and gentle creatures. */
  TRIVIAL: {
    en: `sock socks
      hat scarf gloves slippers pyjamas toothbrush toothpaste comb hairbrush perfume notebook pencil book
      books guidebook magazine diary stamp stamps coins mug spoon fork teapot jar basket toy toys teddy
      doll lego balloon* sticker* candles carpet rug vase pottery sheep goat* lamb* donkey* chicken* hens
      duck* pigeon* seagull* sparrow* butterfl* squirrel* hedgehog* stars moon roses blossom* fountain*
      statue* mural*`,
    ka: `წინდა წინდებ*
      ქუდი ქუდს შარფ* ხელთათმან* ჩუსტ* პიჟამ* ჯაგრის* სავარცხ* სუნამო* რვეულ* ფანქარ* წიგნ* ჟურნალი
      დღიური მონეტ* კოვზ* ჩანგალ* ქილა* კალათა სათამაშო* თოჯინ* ლეგო ბუშტ* სტიკერ* სანთლებ* ხალიჩ*
      კერამიკ* ცხვრებ* ცხვარ* თხა თხამ თხებ* ბატკ* ვირი ქათამ* ქათმ* იხვ* მტრედ* თოლია* ბეღურ* პეპელ*
      ციყვ* ზღარბ* ვარსკვლავ* მთვარე* ვარდები შადრევ* ქანდაკებ*`,
    ru: `носок носки
      шапк* панам* шарф* платок перчатк* тапк* тапочк* пижам* щетк* расческ* духи блокнот* карандаш*
      книг* книжк* путеводител* журнал дневник* монет* кружк* ложк* вилк* корзин* игрушк* кукл* лего
      шарик* наклейк* свечк* ковер ковры керамик* овец овц* коза козы ягнен* ослик* куры куриц* утки
      голуб* чайк* вороб* бабочк* белк* ежик* звезд* луна розы фонтан* статуя статуи мурал*`,
  },
  AILMENT: {
    en: `tired sleepless jetlag* lag bored hangover hungover sunburn* blister blisters sore achy sniffles
      runny sneez* hayfever hiccups heartburn bloated constipat* itchy pimple* splinter toothache period
      homesick insomnia`,
    ka: `დავიღალე* დაღლილ* მოვიწყინე ნაბახუსევ* პახმელ* სიარულისგან კოჟ* სურდო* გავცივდი* გაციებ* ვაცემინებ
      მაცემინებს სლოკინ* გულძმარვ* მექავებ* მუწუკ* ხიწვ* კბილი მენსტრუაცი* მენატრებ* უძილობ* გამომიძინია`,
    ru: `устала устал устали скучно скучаю похмель* мозол* натерла обгорел* крепатур* гудят насморк*
      простыл* простуд* чиха* икот* изжог* запор чешет* чешут* прыщ* заноз* зуб месячные бессонниц* выспал*
      джетлаг*`,
  },
};
