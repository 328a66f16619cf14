import type { LocalizedText } from '../../language';

/** Sets of single words that phrases refer to by name. */
export const WORD_CLASSES: Record<string, LocalizedText> = {
  PERSON: {
    en: `man men mans guy guys someone someones somebody somebodys smn some1 stranger strangers he hes they
      theyre dude dudes bloke blokes lads boys host landlord owner boyfriend bf husband ex partner date
      driver guide boss employer group gang drunk drunks creep person people neighbour neighbor roommate
      bouncer bouncers guard guards teenagers male attacker masseur attendant instructor waiter bartender
      barman therapist manager receptionist passenger policeman officer soldier kidnapper thugs thug psycho
      maniac madman lunatic weirdo`,
    ka: `კაცი კაცმა კაცს კაცებ* კაცია მამაკაც* ბიჭი ბიჭმა ბიჭებ* ტიპი ტიპმა ტიპს ტიპებ* ვიღაც* უცნობ* უცხო
      მთვრალ* მასპინძ* მეპატრონ* პატრონ* ქმარ* შეყვარებულ* ყოფილი ყოფილმა მძღოლ* ტაქსისტ* გიდი გიდმა მეზობ*
      უფროს* დამსაქმებ* ისინი ჯგუფი ბანდა მანიაკ* პარტნიორ* დაცვა დაცვამ ადამიანი მან მექისე* მასაჟისტ*
      ინსტრუქტორ* მიმტან* ბარმენ* მენეჯერ* მგზავრი მამინაცვ* მეუღლე* მამამთილ* გიჟი გიჟმა ნარკომან* ნასვამი
      ორნი სამნი ოთხნი`,
    ru: `мужчин* мужик* парень парни парня парней парнем тип типы типов кто незнаком* он они чувак* человек
      люди хозяин* хозяев* владелец муж бывший водител* таксист* гид сосед* начальник* работодател*
      компания группа банда пьяный пьяные пьяных маньяк* охранник* охрана двое трое четверо подростк*
      партнер* сожител* массажист* неизвестн* банщик* инструктор* официант* бармен* менеджер*
      администратор* пассажир попутчик отчим проводник дед отморозк* гопник* псих сумасшедш* наркоман*
      бомж* урод* алкаш*`,
  },
  COMPANION: {
    en: `friend friends she shes he hes sister brother mum mom mother dad father husband wife partner
      boyfriend girlfriend son daughter child kid baby toddler girl boy woman man someone somebody
      companion roommate person lady tourist passenger grandma`,
    ka: `მეგობ* დაქალ* დედა* მამა მამაჩემ* ძმა ძმას დას ქმარ* ცოლ* შვილ* ბავშვ* გოგო* ბიჭ* ქალი ქალს კაცი
      კაცს ადამიან* ვიღაც* ბებია* ტურისტი`,
    ru: `подруг* друг друга другу она он сестр* брат брата брату мама маме маму папа папе муж мужа мужу
      жена жене сын* доч* ребен* малыш* девушк* девочк* мальчик* женщин* мужчин* человек* парень парню
      бабушк* попутчи* напарни* соседк* подружк*`,
  },
  CHILD: {
    en: 'child children kid kids son daughter baby toddler boy girl niece nephew yo old infant',
    ka: 'ბავშვ* შვილ* გოგონა* ბიჭუნა* ქალიშვილ* ვაჟ* დისშვილ* ძმისშვილ* პატარამ პატარას ჩვილ*',
    ru: `ребен* дети детей сын* дочь дочк* дочер* малыш* девочк* мальчик* племянни* внук* внучк* младш*
      мелкий мелкая грудничок`,
  },
  SELF: {
    en: 'i im ive iam we weve am',
    ka: 'მე ჩვენ ვარ ვართ',
    ru: 'я мы',
  },
  ME: {
    en: 'me us her',
    ka: 'მე ჩვენ ჩემს ჩემ ჩვენს ჩემთან ჩემკენ ჩემსკენ ჩემზე',
    ru: 'меня нас мне нам ее мной мною нами',
  },
  MY: {
    en: 'my our her his',
    ka: 'ჩემი ჩემს ჩემ ჩემმა ჩვენი ჩვენს',
    ru: 'мой моя мое мои мою моей моем моего моему моим моих наш*',
  },
  /** Russian phrases put не before this class. */
  CANT: {
    en: 'cant cannot cnt couldnt unable not barely hardly',
    ka: 'ვერ ვეღარ ძლივს ვერსად ვერაფერს ვერაფრით',
    ru: 'могу можем может могут получается удается смогу смогла',
  },
  WONT: {
    en: 'wont doesnt isnt not wouldnt refuses refusing refused refuse didnt dont arent hasnt aint never no',
    ka: 'არ აღარ არსად',
    ru: 'не',
  },
  BODY: {
    en: `head leg legs arm arms ankle knee wrist hand hands foot feet back neck hip rib ribs shoulder face
      nose eye eyes finger fingers toes spine skull throat chest stomach belly thigh jaw collarbone
      forehead hair mouth`,
    ka: `თავი თავში თავზე თავიდან ფეხი ფეხს ფეხზე ფეხში ფეხებ* ფეხიდან ხელი ხელს ხელზე ხელში ხელებ* ხელიდან
      კოჭ* მუხლ* მაჯა* ზურგ* კისერ* ნეკნ* მხარი სახე სახეში ცხვირ* თვალი თითი თითებ* ხერხემ* ყელი ყელში
      მკერდ* მუცელ* ტერფ* მკლავი წელი თეძო*`,
    ru: `голов* нога ноги ногу ногой ноге ног рука руки руку рукой руке рук лодыжк* колен* запяст* спин*
      шея шею шее бедр* ребр* плеч* лицо лицу нос глаз глаза палец пальц* позвоноч* горло груд* живот
      животе стоп* голен* щиколот* челюст* ключиц* волосы`,
  },
  VEHICLE: {
    en: `car taxi cab van minibus marshrutka bus bolt yandex uber truck jeep vehicle suv motorbike
      motorcycle scooter bike minivan lorry moped quad atv snowmobile`,
    ka: `მანქან* ტაქსი ტაქსით ტაქსიში ტაქსში ტაქსიდან ტაქსის ტაქსიმ ტაქსმა მარშრუტკ* მარშუტკ* ავტობუს*
      მიკროავტობუს* ბოლტ* ფურგონ* ჯიპ* სატვირთო* მოტო* სკუტერ* ავტომობილ* ველოსიპედ* კვადროციკლ* თოვლმავალ*`,
    ru: `машин* такси тачк* маршрутк* автобус* микроавтобус* болт* фургон* джип* грузовик* мотоцикл*
      самокат* скутер* авто автомобил* велосипед* попутк* мопед* квадроцикл* квадрик* снегоход*`,
  },
  DRIVER: {
    en: 'driver drivers taxi cab cabbie bolt yandex uber cabbies',
    ka: 'მძღოლ* ტაქსი* ტაქსშ* ბოლტ* შოფერ* უბერ*',
    ru: 'водител* водил* таксист* такси шофер* убер*',
  },
  ROOM: {
    en: `room apartment flat house hotel hostel guesthouse airbnb dorm bedroom bathroom toilet building
      basement cellar tent kitchen corridor hallway hall stairwell stairs garage cabin compartment balcony
      floor`,
    ka: `ოთახ* ბინა ბინაში ბინის ბინიდან სახლ* სასტუმრო* ჰოსტელ* ნომერში ნომრის აბაზან* სააბაზანო* ტუალეტ*
      შენობ* სარდაფ* კარავ* კარვ* სამზარეულო* დერეფ* სადარბაზო* კორპუს* აივან* აივნ* სართულ* კუპე*`,
    ru: `комнат* квартир* дом дома доме отел* гостиниц* хостел* гестхаус* номер номере номера ванн* туалет*
      здани* подвал* палатк* кухн* коридор* подъезд* лестниц* гараж* балкон* этаж* купе`,
  },
  DOOR: {
    en: 'door doors window windows lock handle doorknob balcony gate',
    ka: 'კარი კარს კარზე კარის კართან კარებ* კარში ფანჯ* საკეტ* სახელურ* აივან* აივნ*',
    ru: 'двер* окно окна окне окном замок замке ручку ручка балкон*',
  },
  OUTDOORS: {
    en: `forest woods mountain mountains trail path track hike hiking trek trekking ridge glacier gorge
      canyon ravine cliff slope pass fog snow blizzard wilderness nowhere cave ledge valley whiteout piste`,
    ka: `ტყე ტყეში ტყის* ტყისკენ მთა მთაში მთაზე მთებ* მთის ბილიკ* ლაშქრობ* ქედზე მყინვარ* ხეობ* ხევში
      კანიონ* კლდ* ფერდობ* უღელტეხილ* ნისლ* თოვლ* ქარბუქ* გამოქვაბულ* მღვიმ* ხრამ*`,
    ru: `лес лесу леса горах горы горе гору троп* поход* хреб* ледник* ущел* каньон* скал* склон* перевал*
      туман* снег* метел* пург* пещер* обрыв* овраг* уступ* глуш*`,
  },
  WEAPON: {
    en: 'knife knives gun guns pistol rifle weapon weapons blade machete axe bat crowbar shotgun syringe',
    ka: 'დანა დანით დანას დანებ* დანის იარაღ* პისტოლეტ* თოფ* ნაჯახ* ხელკეტ* ცულით',
    ru: `нож ножа ножом ножи ножами ножик* пистолет* оружи* ружье* ствол* топор* битой биты заточк*
      автоматами автоматом`,
  },
  VALUABLE: {
    en: `bag handbag purse wallet phone backpack money cash passport camera everything cards card necklace
      belongings stuff documents iphone`,
    ka: 'ჩანთ* საფულ* ტელეფონ* ზურგჩანთ* ფული ფულს პასპორტ* ყველაფერი ბარათ* ნივთებ* საბუთ* კამერა',
    ru: `сумк* сумочк* кошел* телефон* рюкзак* деньги денег паспорт* карты карту вещи документ* камеру
      цепочк* бумажник*`,
  },
  ANIMAL: {
    en: `dog dogs sheepdog sheepdogs stray strays bear bears wolf wolves snake viper adder scorpion spider
      bull boar jackal jackals pack cat`,
    ka: `ძაღლ* ნაგაზ* დათვ* მგელ* მგლებ* გველი გველმა გველის გველგესლ* გიურზ* მორიელ* ობობ* ხროვ* ტურებ*
      ტახი კატამ`,
    ru: `собак* собач* пес псы пса псов овчарк* медвед* волк* змея змеи змею гадюк* гюрз* скорпион* паук*
      бык кабан* шакал* стая свора кошка алаба*`,
  },
  DRINK: {
    en: 'drink drinks wine beer cocktail glass tea coffee water juice chacha shot shots food sip sips',
    ka: 'სასმელ* სასმლ* ღვინ* ლუდ* კოქტეილ* ჭიქ* ჩაი ჩაიში ჩაის ყავა* წვენ* ჭაჭ* საჭმელ* ყლუპ*',
    ru: 'напит* вино вина вине пиво пива коктейл* бокал* стакан* чай чая кофе сок чач* рюмк* еду глотк*',
  },
  MONEY: {
    en: 'lari laris gel ₾ dollars dollar usd euro euros € bucks',
    ka: 'ლარ* ლ ₾ დოლარ* ევრო',
    ru: 'лари лар ₾ доллар* евро рубл* бакс*',
  },
  SERVICE: {
    en: `pharmacy pharmacies chemist chemists drugstore atm atms cashpoint bankomat hospital hospitals
      clinic clinics doctor dentist er police toilet toilets restroom restrooms bathroom wc loo embassy
      consulate supermarket cashmachine`,
    ka: `აფთიაქ* ბანკომატ* საავადმყოფო* კლინიკ* ექიმ* სტომატოლოგ* პოლიცი* ტუალეტ* საპირფარეშო* საელჩო*
      საკონსულო* ჰოსპიტ* ტრავმპუნქტ*`,
    ru: `аптек* банкомат* больниц* клиник* поликлиник* врач* стоматолог* травмпункт* полици* туалет* уборн*
      посольств* консульств* госпитал* медпункт*`,
  },
  NIGHT: {
    en: 'night nights nighttime evening late midnight dark pm',
    ka: 'საღამო* გვიან* შუაღამ* სიბნელ* ღამე ღამეა ღამეს ღამით ღამის ღამღამობით',
    ru: 'ночь ночью ночи ночам ночн* вечер вечером вечера вечерам поздно поздн* полуноч* полночь темнот*',
  },
  TOWN: {
    en: `tbilisi batumi kutaisi rustavi zugdidi gori telavi poti kobuleti borjomi mestia kazbegi
      stepantsminda gudauri bakuriani mtskheta sighnaghi signagi kakheti svaneti tusheti vake vera
      saburtalo sololaki gldani didube avlabari chugureti marjanishvili mtatsminda varketili isani samgori
      nadzaladevi digomi rustaveli ortachala abanotubani`,
    ka: `თბილის* ბათუმ* ქუთაის* რუსთავ* ზუგდიდ* გორი გორში თელავ* ფოთი ფოთში ქობულეთ* ბორჯომ* მესტია*
      ყაზბეგ* გუდაურ* ბაკურიან* მცხეთ* სიღნაღ* კახეთ* სვანეთ* თუშეთ* ვაკე ვაკეში ვაკეზე ვერაზე საბურთალო*
      სოლოლაკ* გლდან* დიდუბ* ავლაბ* ჩუღურეთ* მარჯანიშვილ* მთაწმინდ* ვარკეთილ* ისანი ისანში სამგორ*
      ნაძალადევ* დიღომ* ორთაჭალ*`,
    ru: `тбилиси батуми кутаиси рустави зугдиди гори телави поти кобулети боржоми мести* казбег* гудаури
      бакуриани мцхет* сигнахи кахети* сванети* тушети* ваке сабуртало сололаки глдани дидубе авлабар*
      чугурети марджанишвили мтацминд* варкетили исани самгори надзаладеви дигоми руставели ортачал*`,
  },
  PILLS: {
    en: 'pills tablets meds medication painkillers paracetamol sleepers antidepressants xanax',
    ka: 'აბი აბებ* წამალ* წამლებ* ტაბლეტ* საძილე* დამამშვიდებ* ანტიდეპრესანტ* პარაცეტამოლ*',
    ru: 'таблет* снотворн* лекарств* антидепрессант* парацетамол* успокоительн* транквилизатор*',
  },
  HARM: {
    en: `split cracked smashed crushed gashed slashed sliced severed punctured impaled mangled shattered
      kicked struck scalded stabbed pierced trampled bashed gored`,
    ka: `*ხეთქ* *ჩეჩქვ* *ჭყლიტ* *ჭყლეტ* *მტვრი* *გლიჯ* *ჩეხა *ჩეხეს *მისკდ* *უსკდ* *მერჭ* *ერჭო *მესო
      *მიტეხ* *უტეხ* *მიტყდ* *უტყდ* *მიჭრა *მიჭრეს *მეჭრა *მეჭედ* *ფლით* *სერა *მწყდა *მოხვდა მომხვდა`,
    ru: `проломил* проломлен* размозж* раздавил* раскроил* расшиб* разодрал* разорвал* разрезал* прострел*
      пропорол* проткнул* воткнул* лягнул* перебил* перебит* прищемил* придавил* оторвал* вывернул*
      вывернут* прилетело раскроен* рассечен*`,
  },
};
