import type { LocalizedText } from '../../../language';

/** The subjects of travel questions. */
export const TRAVEL_CLASSES: Record<string, LocalizedText> = {
  MONEY: {
    en: 'lari laris gel ₾ dollars dollar usd euro euros € bucks',
    ka: 'ლარ* ლ ₾ დოლარ* ევრო',
    ru: 'лари лар ₾ доллар* евро рубл* бакс*',
  },
  SERVICE: {
    en: `pharmacy pharmacies chemist chemists drugstore atm atms cashpoint bankomat hospital hospitals
      clinic clinics doctor dentist er police toilet toilets restroom restrooms bathroom wc loo embassy
      consulate supermarket cashmachine
      lavatory washroom
      apotheke apteka farmacia pharmacie
      loos`,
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
      stepantsminda gudauri bakuriani mtskheta sighnaghi signagi kakheti svaneti tusheti vake vera saburtalo
      sololaki gldani didube avlabari chugureti marjanishvili mtatsminda varketili isani samgori nadzaladevi
      digomi rustaveli ortachala abanotubani gonio sarpi kvariati ureki anaklia akhaltsikhe ozurgeti
      chiatura tskaltubo marneuli lagodekhi kvareli racha adjara imereti guria samegrelo khevsureti omalo
      shatili juta mukhiani temka vazisubani ponichala lilo navtlughi krtsanisi bagebi nutsubidze dighomi
      aghmashenebeli agmashenebeli shardeni dezerter* fabrika
      truso ushguli`,
    ka: `თბილის* ბათუმ* ქუთაის* რუსთავ* ზუგდიდ* გორი გორში თელავ* ფოთი ფოთში ქობულეთ* ბორჯომ* მესტია*
      ყაზბეგ* გუდაურ* ბაკურიან* მცხეთ* სიღნაღ* კახეთ* სვანეთ* თუშეთ* ვაკე ვაკეში ვაკეზე ვერაზე საბურთალო*
      სოლოლაკ* გლდან* დიდუბ* ავლაბ* ჩუღურეთ* მარჯანიშვილ* მთაწმინდ* ვარკეთილ* ისანი ისანში სამგორ*
      ნაძალადევ* დიღომ* ორთაჭალ* გონიო* სარფ* კვარიათ* ურეკ* ანაკლი* ახალციხ* ოზურგეთ* ჭიათურ* წყალტუბო*
      მარნეულ* ლაგოდეხ* ყვარელ* რაჭა* აჭარა* იმერეთ* გურია* სამეგრელო* ხევსურეთ* ომალო* შატილ* მუხიან* თემქ*
      ვაზისუბ* ფონიჭალ* ლილო* ნავთლუღ* კრწანის* ბაგებ* ნუცუბიძ* აღმაშენებ* შარდენ* დეზერტირ* ფაბრიკა*
      ვაკემდე ვაკიდან სტეფანწმინდ* აბანოთუბ*
      თრუსო* ჯუთა* უშგულ*`,
    ru: `тбилиси батуми кутаиси рустави зугдиди гори телави поти кобулети боржоми мести* казбег* гудаури
      бакуриани мцхет* сигнахи кахети* сванети* тушети* ваке сабуртало сололаки глдани дидубе авлабар*
      чугурети марджанишвили мтацминд* варкетили исани самгори надзаладеви дигоми руставели ортачал* гонио
      сарпи квариати уреки анакли* ахалцихе озургети чиатур* цхалтубо марнеули лагодехи кварели рача рачу
      аджари* имерети* гури* хевсурети* омало шатили мухиани темка вазисубани поничал* лило навтлуги
      крцаниси багеби нуцубидзе агмашенебели шардени дезертир* фабрик* степанцминд* абанотубани
      трусо джута джуты джуту ушгули`,
  },
  HUB: {
    en: `airport station terminal centre center downtown town hotel hostel square avenue boulevard port
      bazaar market`,
    ka: `აეროპორტ* სადგურ* ავტოსადგურ* ვაგზ* ცენტრ* სასტუმრო* ჰოსტელ* მოედან* მოედნ* გამზირ* ბულვარ* პორტ*
      ბაზარ* ბაზრ*`,
    ru: `аэропорт* вокзал* автовокзал* станци* центр* отел* гостиниц* хостел* площад* проспект* бульвар*
      набережн* порт порта рынок рынк* базар*`,
  },
  SIGHT: {
    en: `sights attractions museum* galler* church* monaster* fortress* castle* architecture art history
      nature viewpoint* winer* vineyard* waterfall* canyon* caves lakes parks markets baths
      botanical cathedral* zoo`,
    ka: `მუზეუმ* გალერე* ეკლესი* ტაძრ* მონასტ* ციხე* არქიტექტურ* ხელოვნებ* ბუნება* მარან* მარნ* ჩანჩქერ*
      კანიონ* მღვიმ* ტბებ* პარკებ* აბანოებ*
      ბოტანიკურ* ზოოპარკ*`,
    ru: `музе* галере* церк* храм* монастыр* крепост* замки архитектур* искусств* природ* смотров*
      винодельн* водопад* каньон* пещер* озера парки бани
      ботаническ* зоопарк*`,
  },
  DAY: {
    en: `tomorrow tmrw tmr tomorow weekend monday tuesday wednesday thursday friday saturday sunday
      afternoon morning day days week`,
    ka: `ხვალ* ზეგ ორშაბათ* სამშაბათ* ოთხშაბათ* ხუთშაბათ* პარასკევ* შაბათ* კვირა* უიკენდ* დილა დილით შუადღ*
      დღე დღის დღით დღეში დღეებ* დღისთვის`,
    ru: `завтра* послезавтра выходн* понедельник* вторник* среда среду четверг* пятниц* суббот* воскресен*
      утро утром день дня дней денек неделя неделю`,
  },
  NUMERAL: {
    en: 'five ten fifteen twenty thirty forty fifty sixty seventy eighty ninety hundred',
    ka: 'ხუთი ათი ათს თხუთმეტ* ოცი ოცს ოცდა* ორმოც* სამოც* ოთხმოც* ასი ასს ორას*',
    ru: `пять десять пятнадцат* двадцат* тридцат* сорок пятьдесят полтинник шестьдесят семьдесят восемьдесят
      девяносто сто сотню сотку двести`,
  },
};
