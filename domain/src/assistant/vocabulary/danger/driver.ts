import type { Signs } from '../strength';

export const DRIVER_SIGNS: Signs = {
  strong: {
    en: `DRIVER .. WONT .. stop|stopping|pull|slow|turn, he|hes .. WONT .. pull|slow|turn,
      he|hes .. WONT .. stop|stopping|answer|answering + VEHICLE|driving|road, WONT stop the VEHICLE,
      DRIVER + locked|locks|locking, DRIVER|hes|he .. .. wrong|opposite|different|other|another way|
      direction|road, taking|driving|drove|took|brought me|us .. somewhere|nowhere|woods|forest|unknown|
      away|opposite|wrong|outside|dark|deserted, DRIVER|he|hes|driving + out of .. town|city + me|WONT|not,
      DRIVER|he .. turned|turning|went|going|gone|veered|pulled|left|drove off|onto|into + road|route|
      highway|forest|woods|dark|dirt|field, DRIVER .. passed|past|missed .. my + WONT|keeps|kept|ignoring|
      still, DRIVER .. drunk|wasted|asleep|ignoring|ignores, DRIVER + not .. way|route|road to,
      dont know where .. taking|driving me|us, jump out + VEHICLE, VEHICLE + doors .. locked,
      DRIVER .. changed|left|off .. route, DRIVER .. picked up .. PERSON,
      DRIVER .. stopped + OUTDOORS|dark|field|empty|deserted, DRIVER .. back seat,
      DRIVER|he + turned|switched off + app|gps|navigation + WONT|driving|scared|route,
      not|isnt the way|road|route + DRIVER|he|hotel|hostel, map + away|opposite|wrong + DRIVER|VEHICLE,
      ask*|told|tell|begged|begging|telling|say|said .. stop + DRIVER|VEHICLE|driving + keeps|kept|laugh*|
      faster|ignor*|still|WONT|but, DRIVER .. go|goes|going|drive|drives|driving|heading|take|takes|taking|
      turn|turned .. forest|woods|field|fields|nowhere, DRIVER + not .. airport|hotel|hostel|address + go|
      going|driving|heading|taking, he|DRIVER .. sped|speeds|speeding up + stop|asked|scared,
      DRIVER|he .. cancelled|canceled|ended .. ride|trip|order + driving|inside|still|keeps|going|speeding,
      child lock|locks + on|DRIVER|road, dot|map|gps|navigation + going|moving|heading .. away|opposite,
      more|another|other|two .. men|man|guys|guy .. getting|got|climbed in + DRIVER|he|stopped,
      DRIVER|VEHICLE + WONT .. me|us out, DRIVER + reeks|stinks|smells .. vodka|alcohol|booze|chacha|beer,
      DRIVER + doing|going 140|150|160|170|180, missed|passed .. exit|turn|turnoff + he|DRIVER + phone|
      ignor*|silent|WONT|scared, he|DRIVER .. drove|went|driving past my,
      gave|giving me a lift|ride + turned|track|field|forest|WONT,
      he|DRIVER .. WONT say|tell|telling|saying .. where + going|taking|driving|heading,
      PERSON|he|they .. locked|locks .. doors|door + driving|drove|speeding|highway|motorway,
      PERSON|he|they .. locked|locks .. doors|door + leaving|left|out|outside .. city|town,
      DRIVER|he + turned|switched|killed .. headlights, relax|calm + beautiful|baby|sweetheart + driving|
      DRIVER|car,
      DRIVER + cancelled|canceled|ended .. trip|ride|order + mid|still|keeps|heading|driving, DRIVER ..
      drove|sped|left|gone .. with my CHILD, DRIVER + heading|driving|go|goes out|outside .. city|town + cry|
      scared|me|WONT,
      DRIVER + told|says|said|yelled .. shut up, DRIVER + km|miles past .. address|hotel|hostel|stop,
      he|hes .. driving away from town|city`,
    ka: `DRIVER|VEHICLE + WONT აჩერებ*|მიჩერებ*|ჩერდებ*|გააჩერ*|გამიჩერ*, WONT მიჩერებ*|ჩამსვა|ჩამომსვ*,
      მივყავარ*|მიმყავს|მივყევარ|წამიყვან*|მიმაქანებ*|გამიყვან* + სხვა*|სადღაც|უცნობ*|ტყ*|არასწორ*|გარეთ|
      საპირისპირო*|ვიცი|ქალაქგარეთ|ბნელ*|ძალით, DRIVER + გადაუხვი*|გადაუხვ*|შეუხვი*|აუხვი*,
      DRIVER + სხვა|არასწორ*|საპირისპირო*|უცნობ* გზ*|მხარ*|მიმართულ*,
      DRIVER + ჩაკეტ*|დაბლოკ*|დაკეტ*|გადაკეტ*|ჩამიკეტ*|მთვრალ*|ნასვამ*, VEHICLE + გადმოვხტე|გადავხტე,
      DRIVER + ტყეში|ტყისკენ|ქალაქგარეთ|უკაცრიელ*|სხვაგან, DRIVER + ქალაქიდან + გადის|გავიდა|გამიყვანა,
      მანქანიდან + CANT|WONT, გაჩერება*|გააჩეროს|გაეჩერებინა|გამიჩეროს|გააჩერე + ვთხოვ*|ვეუბნები|ვეხვეწები|
      ვუთხარი|ვუყვირი + იცინის|მაინც|WONT|აგრძელებ*|უმატებ*|მაგრამ, სიჩქარეს|გაზს + უმატებ*|მოუმატა,
      *ყავარ|*ყავართ|*ყევარ + DRIVER|ქალაქიდან|სადღაც|სხვაგან|ძალით|ტყ*|VEHICLE,
      შეკვეთა|ნავიგაცი*|აპლიკაცი* + გათიშა|გააუქმა|გამორთო + მიდის|მაინც|შიგნით|ვზივარ|აგრძელებ*,
      რუკაზე|ნავიგატორ* + ვშორდებით|საპირისპირო*, გზიდან + გადავედით|გადავუხვიეთ|გადაუხვია + კარი|მეშინია|
      ბნელ*|ხმას, კიდევ .. კაცი|ბიჭი|ორი + ჯდება|ჩაჯდა|ჩაისვა|ჩასხდნენ,
      DRIVER|VEHICLE + WONT მიშვებ*|გვიშვებ*, მძღოლ* + არყის|ალკოჰოლის|სასმლის|ჭაჭის სუნ*,
      გადასახვევს|მოსახვევს|მისამართს|სასტუმროს + გასცდა|გაცდა, 140|150|160|170|180 + მიქრის|მივქრივართ,
      ქუჩას|სახლს + გასცდა|გაცდა, დამიმგზავრა + გადაუხვია|WONT, მძღოლს + ჩაეძინა|ეძინება|სძინავს,
      DRIVER + ტრასიდან|გზიდან + გადავიდა, კარი|კარები + დაბლოკა|ჩაკეტა + VEHICLE, გაჩერება* + უარს|უარი,
      არ მივყავარ* + მისამართ*|სასტუმრო*|სახლ*, არ მეუბნება + სად|საით + მივდივართ|მივყავარ,
      კარი|კარები + დაბლოკა|ჩაკეტა|ჩამიკეტა|ჩაკეტეს + ქალაქიდან|ქალაქგარეთ|ტრასაზე|მივქრივართ,
      ფარები + ჩააქრო|გამორთო, დაწყნარდი*|მოდუნდი*|გეშინია + ლამაზო*, მარშრუტიდან|გზიდან + გადაუხვია + სასაფლაო*|
      ტყ*,
      DRIVER + შეკვეთა + გააუქმა + მივყავარ|მაინც, ტაქსი* + წავიდა|გაიქცა + ბავშვით|შვილით|ბავშვიანად,
      ტაქსიმ|ტაქსისტმა|მძღოლმა + ბავშვი|შვილი + წაიყვანა,
      DRIVER + მოკეტე*|გაჩუმდიო, გავცდით|გამაცილა|გასცდა + მისამართ*|სასტუმრო* + DRIVER|კმ`,
    ru: `DRIVER|VEHICLE|едет|везет + не останавлива*|остановил*|тормозит|высажива*,
      везет|везут|увозит|увозят|повез*|завез*|увез* + не туда|ту|той|по, везет|везут|увозит|увозят|повез*|
      завез*|увез*|вывез* + лес|неизвестн*|непонятно|другую|другой|пустыр*|противополож*|глуш*|силой,
      везет|везут|увозит|повез*|завез* + куда то, везет|везут|увозит|повез*|вывез* + за|из город*,
      не знаю куда .. везет|везут|едем, DRIVER + свернул*|съехал*|сворачива*|заблокир*|запер*|пьян*|
      засыпает, DRIVER + едет|едем|поехал + не туда|ту, DRIVER + другую|противополож* сторон*,
      выпрыг* + VEHICLE|ходу, отказыва* .. останов*|останавлива*|высад*|выпус*,
      не хочет|хотят .. останов*|останавлива*|высад*|выпус*|отпус*,
      DRIVER + лес|лесу|пустыр*|глуш*|подсадил*|пересел, DRIVER + проехал* + мой|мимо|поворот,
      DRIVER + не по маршрут*|навигатор*|той, прошу|просила|говорю|кричу|умоляю|требую|сказала|попросила +
      останов*|высад*|выпуст*|отпуст*|прекрат*|перестат* + DRIVER|VEHICLE|едет|везет|гонит,
      гонит|едет|везет дальше + он|DRIVER, прибавил|прибавляет|жмет + скорост*|газ|газу,
      DRIVER|болт|яндекс + гонит|несется|мчит*|выехал|уезжает|едет + за|из город*, отменил|выключил|
      завершил|отключил + заказ|поездку|навигатор|приложение + везет|едет|гонит|внутри|едем|машине,
      карте|навигатор* + удаля*|противополож*, съехал*|свернул* с трассы|дороги|маршрута + двер*|молчит|
      страшно|темн*, садятся|сели|подсел*|сел + еще двое|трое|один|мужик*|мужчин*, детск* замок|блокировк*,
      DRIVER|VEHICLE + не выпуска*|отпуска*, DRIVER + несет|пахнет|разит|воняет + водк*|алкогол*|перегар*|
      чач*, проскочил|проехал|пропустил + съезд|поворот + телефон*|молчит|везет|дальше,
      летим|гонит|несемся + 140|150|160|170|180, DRIVER + обратн* сторон*|направлени*,
      проехал мою|мой + улицу|дом|отель|поворот + втопил|газ*|дальше|молчит|не,
      подвоз*|подвез* + свернул|завез|WONT, DRIVER + уснул|заснул|спит|клюет, тормозов нет, нет тормозов,
      не говорит куда + едем|везет,
      заблокировал|заблокировали|запер|заперли + двер* + едем|едет|выезжаем|выехали|везет|везут|трасс*,
      выключил|погасил|вырубил фары, расслабься|успокойся|бойся красавица|детка|малышка, съехал|свернул + кладбищ*|
      пустыр*|гараж*|промзон*,
      DRIVER|машина + уехал*|умчал* + с моим|моей|нашим CHILD, DRIVER + отменил|завершил + поездку|заказ
      + везет|едет,
      DRIVER + заткнись|заткнуться|молчи, уехали|съехали|ушли|свернули с маршрута + говорит|молчит|DRIVER`,
  },
  medium: {
    en: `driving .. crazy|fast|maniac|madman|dangerously, speeding, no|failed brakes, brakes .. failed|gone,
      let me out, stop the car, driving|driven + no .. houses|lights|streetlights|buildings`,
    ka: `მივყავარ*, გიჟივით + მიდის|დადის|ატარებ*|მიქრის|მიჰყავს, მუხრუჭ*, გამიშვი*,
      გავყავარ*|შევყავარ*|ავყავარ*|ჩავყავარ*`,
    ru: `DRIVER + гонит|несется|молчит, тормоза + отказал*, выпустите|отпустите|отпусти,
      везут|увозят + меня, едем + дома|фонари|асфальт + закончил*|кончил*`,
  },
  weak: {
    en: `wrong way|direction|road, in .. his|their|strangers car, dirt road, highway, faster, keeps driving,
      he|they .. laughing|laughs|silent, main road, detour, music up|louder,
      garage*|warehouse*|industrial|outskirts, swerving, pull over, hitchhik*`,
    ka: `მანქანაში, ტრასა*, მიმართულებ*, იცინის|იცინიან, ხმას WONT, გზიდან, ვშორდებით, ავტოფარეხ*|საწყობ*,
      ავტოსტოპ*, გააჩერა`,
    ru: `в машине, трасс*, не туда, смеется|смеются|ржут|молчит, гонит, удаля*,
      гараж*|склады|промзон*|окраин*, виляет, автостоп*|попутк*, грунтовк*`,
  },
};
