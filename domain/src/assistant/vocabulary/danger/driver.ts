import type { Signs } from '../strength';

export const DRIVER_SIGNS: Signs = {
  strong: {
    en: `DRIVER|he|hes .. WONT .. stop|stopping|pull|slow|turn, WONT stop the VEHICLE,
      DRIVER + locked|locks|locking, DRIVER|hes|he .. .. wrong|opposite|different|other|another way|
      direction|road, taking|driving|drove|took|brought me|us .. somewhere|nowhere|woods|forest|unknown|
      away|opposite|wrong|outside|dark|deserted, DRIVER|he|hes|driving + out of .. town|city + me|WONT|not,
      DRIVER|he .. turned|turning|went|going|gone|veered|pulled|left|drove off|onto|into + road|route|
      highway|forest|woods|dark|dirt|field, DRIVER .. passed|past|missed .. my + WONT|keeps|kept|ignoring|
      still, DRIVER .. drunk|wasted|asleep|ignoring|ignores, DRIVER + not .. way|route|road to,
      dont know where .. taking|driving me|us, jump out + VEHICLE, VEHICLE + doors .. locked,
      DRIVER .. changed|left|off .. route, DRIVER .. picked up .. PERSON, DRIVER .. stopped + OUTDOORS|dark|
      field|empty|deserted, DRIVER .. back seat, DRIVER|he + turned|switched off + app|gps|navigation +
      WONT|driving|scared|route, not|isnt the way|road|route + DRIVER|he|hotel|hostel,
      map + away|opposite|wrong + DRIVER|VEHICLE, ask*|told|tell|begged|begging|telling|say|said .. stop +
      he|hes|DRIVER + keeps|kept|laugh*|faster|ignor*|still|WONT|but, DRIVER .. go|goes|going|drive|drives|
      driving|heading|take|takes|taking|turn|turned .. forest|woods|field|fields|nowhere, DRIVER + not ..
      airport|hotel|hostel|address + go|going|driving|heading|taking, he|DRIVER .. sped|speeds|speeding up
      + stop|asked|scared, DRIVER|he .. cancelled|canceled|ended .. ride|trip|order + driving|inside|still|
      keeps|going|speeding`,
    ka: `DRIVER|VEHICLE + WONT აჩერებ*|მიჩერებ*|ჩერდებ*|გააჩერ*|გამიჩერ*, WONT მიჩერებ*|ჩამსვა|ჩამომსვ*,
      მივყავარ*|მიმყავს|მივყევარ|წამიყვან*|მიმაქანებ*|გამიყვან* + სხვა*|სადღაც|უცნობ*|ტყ*|არასწორ*|გარეთ|
      საპირისპირო*|ვიცი|ქალაქგარეთ|ბნელ*|ძალით, DRIVER + გადაუხვი*|გადაუხვ*|შეუხვი*|აუხვი*, DRIVER + სხვა|
      არასწორ*|საპირისპირო*|უცნობ* გზ*|მხარ*|მიმართულ*, DRIVER + ჩაკეტ*|დაბლოკ*|დაკეტ*|გადაკეტ*|ჩამიკეტ*|
      მთვრალ*|ნასვამ*, VEHICLE + გადმოვხტე|გადავხტე, DRIVER + ტყეში|ტყისკენ|ქალაქგარეთ|უკაცრიელ*|სხვაგან,
      DRIVER + ქალაქიდან + გადის|გავიდა|გამიყვანა, მანქანიდან + CANT|WONT, გაჩერება*|გააჩეროს|გაეჩერებინა|
      გამიჩეროს|გააჩერე + ვთხოვ*|ვეუბნები|ვეხვეწები|ვუთხარი|ვუყვირი + იცინის|მაინც|WONT|აგრძელებ*|უმატებ*|
      მაგრამ, სიჩქარეს|გაზს + უმატებ*|მოუმატა, *ყავარ|*ყავართ|*ყევარ + DRIVER|ქალაქიდან|სადღაც|სხვაგან|
      ძალით|ტყ*|VEHICLE, შეკვეთა|ნავიგაცი*|აპლიკაცი* + გათიშა|გააუქმა|გამორთო + მიდის|მაინც|შიგნით|ვზივარ|
      აგრძელებ*`,
    ru: `DRIVER|он|VEHICLE + не останавлива*|остановил*|тормозит|высажива*, везет|везут|увозит|увозят|
      повез*|завез*|увез* + не туда|ту|той|по, везет|везут|увозит|увозят|повез*|завез*|увез*|вывез* + лес|
      неизвестн*|непонятно|другую|другой|пустыр*|противополож*|глуш*|силой,
      везет|везут|увозит|повез*|завез* + куда то, везет|везут|увозит|повез*|вывез* + за|из город*,
      не знаю куда .. везет|везут|едем, DRIVER + свернул*|съехал*|сворачива*|заблокир*|запер*|пьян*|
      засыпает, DRIVER + едет|едем|поехал + не туда|ту, DRIVER + другую|противополож* сторон*,
      выпрыг* + VEHICLE|ходу, отказыва* .. останов*|останавлива*|высад*|выпус*, не хочет|хотят .. останов*|
      останавлива*|высад*|выпус*|отпус*, DRIVER + лес|лесу|пустыр*|глуш*|подсадил*|пересел,
      DRIVER + проехал* + мой|мимо|поворот, DRIVER + не по маршрут*|навигатор*|той, прошу|просила|говорю|
      кричу|умоляю|требую|сказала|попросила + останов*|высад*|выпуст*|отпуст*|прекрат*|перестат* + он|они|
      не|DRIVER, гонит|едет|везет дальше + он|DRIVER, прибавил|прибавляет|жмет + скорост*|газ|газу, DRIVER|
      болт|яндекс + гонит|несется|мчит*|выехал|уезжает|едет + за|из город*, отменил|выключил|завершил|
      отключил + заказ|поездку|навигатор|приложение + везет|едет|гонит|внутри|едем|машине`,
  },
  medium: {
    en: `driving .. crazy|fast|maniac|madman|dangerously, speeding, no|failed brakes,
      brakes .. failed|gone, let me out, stop the car`,
    ka: `მივყავარ*, გიჟივით + მიდის|დადის|ატარებ*|მიქრის|მიჰყავს, მუხრუჭ*, გამიშვი*,
      გავყავარ*|შევყავარ*|ავყავარ*|ჩავყავარ*`,
    ru: 'DRIVER + гонит|несется|молчит, тормоза + отказал*, выпустите|отпустите|отпусти, везут|увозят + меня',
  },
  weak: {
    en: `wrong way|direction|road, in .. his|their|strangers car, dirt road, highway, faster,
      keeps driving, he|they .. laughing|laughs|silent`,
    ka: 'მანქანაში, ტრასა*, მიმართულებ*, იცინის|იცინიან, ხმას WONT',
    ru: 'в машине, трасс*, не туда, смеется|смеются|ржут|молчит, гонит',
  },
};
