import type { Signs } from '../strength';

export const FARE_SIGNS: Signs = {
  strong: {
    en: `fare|fares, DRIVER|ride|taxis|transfer|maxim + MONEY|much|cost|costs|price|prices|charge|charges|
      charged|charging|pay|rate|rates|expensive|quoted|quote|fair|overcharg*|cheaper|cheap|tariff,
      # MONEY + airport|km|kilomet*|from|trip|drive, DRIVER .. wants|asks|asking|says|said|quoted|asked|
      offered .. #, per km|kilomet*, how much + from .. to, how much + airport, price|cost + airport|km,
      # .. for .. # km, ride|hailing|rideshare app|apps, ride hailing,
      order|ordering|book|booking|hail|hailing|call|calling .. car|cab|taxi|ride + app|best|how|which,
      wants|asking|asks|quoted|says|charging|charged|paid #|NUMERAL + to|from .. TOWN|HUB,
      ride|lift|drive to + come|run|set|cost|much, rate|price|cost|much + TOWN|HUB to .. TOWN|HUB,
      DRIVER|ride + NUMERAL|steep|reasonable|haggle|negotiate, how much + to .. TOWN + get|car|pay|cost,
      how much to TOWN, is #|NUMERAL + to|from .. TOWN|HUB, surge, DRIVER + want|ask + for TOWN,
      asking|wants # + should i take|get|pay, order|book|call a car,
      cabs|taxis + meter|meters|haggle|cost|charge|price|prices|expensive|cheap|card|cash, driver + whole|
      full day,
      taxi app|apps|application*,
      jeep|delica|minivan + much|cost|price`,
    ka: `ტარიფ*, DRIVER|მგზავრობ*|ტრანსფერ*|იანდექს*|ტაქსს + MONEY|ღირს|ეღირება|ფას*|დამიჯდებ*|ჯდება|
      დაჯდება|გადავიხად*|გადავუხად*|ძვირ*|რამდენ*|ღირებულ*|იაფ*|#, MONEY + აეროპორტ*|კმ|კილომეტრ*|*მდე,
      რა|რამდენი ღირს|ეღირება|დამიჯდება|ჯდება|დაჯდება + აეროპორტ*|წასვლა|მისვლა|ჩასვლა|გზა|კილომეტრ*,
      მანქან*|ტაქს* + გამოვიძახ*|გამოძახებ*|შევუკვეთ*|გამოსაძახ*, რამდენს + იღებენ|ითხოვენ|გამომართმევ*,
      *მდე + მთხოვს|მთხოვა|მითხრა|გადავიხადე|გამომართვა + #|NUMERAL,
      TOWN|HUB + დამიჯდება|დაჯდება|გადავიხადო|გადავუხადო + რა|რამდენ*,
      TOWN|HUB + TOWN|HUB + ღირს|ფასი|მთხოვს|რამდენია + *მდე|*დან,
      DRIVER + NUMERAL|შევევაჭრო|ვევაჭრო|ბევრი*, *მდე + NUMERAL|# + ფასი*|ბევრი*|ძვირი*|ნორმალური*,
      კილომეტრ* + რამდენ* + მივცე|გადავიხადო, კილომეტრ*|კმ + გამომართვა|გადავიხადე|მთხოვს,
      მძღოლი + ზედმეტს + გადამახდევინ*, მძღოლ* + ზედმეტს + იღებენ|ითხოვენ, წაყვანა*|მიყვანა* + რას|რამდენ*,
      ჩავუჯდე,
      მძღოლი + მთელი დღით, ეკონომ* + კომფორტ*,
      DRIVER + აპი|აპლიკაცი*,
      ჯიპ*|მინივენ* + ღირს|რამდენ*|ფასი,
      საცობ* + თანხა|ფასი + იმატებს|იზრდება|მოიმატებს`,
    ru: `тариф*, DRIVER|поездк*|трансфер*|болт*|яндекс*|доехат*|проезд*|довез* + MONEY|стоит|стоить|
      стоимост*|цена|цену|цены|дорого|дороже|сколько|заплатит*|платить|переплат*|обойдет*|почем|дешевл*|#,
      MONEY + аэропорт*|км|километр*|до, за км|километр, сколько|цена + аэропорт* + стоит|платить|цена|
      отдать|выйдет, машину|такси + заказыва*|заказат*|вызват*|вызыват*,
      сколько .. берут|возьмут|просят|отдать + до|из, частник*|бомбила|бомбилы,
      просит|просят|хочет|назвал|заплатила|взял|содрал* #|NUMERAL + до|от|из,
      сколько|почем + встанет|выйдет|обойдет*|стоит|платить + до TOWN|HUB, почем + из|до|от TOWN|HUB,
      DRIVER + NUMERAL|торговат*|жирно|многовато|ценник*|расценк*,
      #|NUMERAL + до|от TOWN|HUB + норм*|много|дорого|адекватн*, #|NUMERAL + до|от TOWN|HUB + цена,
      за # км|километр*, DRIVER + доплат*, просит|просят #|NUMERAL + садиться|ехать,
      эконом* + комфорт*, водител* + весь|целый день, бомбил*, DRIVER|болт* + чаевы*|оплачива*|оплатит*|
      наличк*,
      такси + приложени*,
      заброск*|джип*|минивэн* + почем|сколько|цена,
      сколько натикает|набежит|накапает,
      поездк* + подорожа*`,
  },
  medium: {
    en: `taxi|taxis|cab|bolt|yandex|uber, meter, # MONEY + fair|much|ok|normal|reasonable|to,
      cabbie|cabbies|maxim, cancellation fee, minimum charge|fare`,
    ka: 'ტაქსი*|ბოლტ*, მრიცხველ*, MONEY + ბევრი*|ნორმალურ*|ძვირ*, უბერ*|იანდექს*|მაქსიმი, ტაქსისტ*',
    ru: `такси|таксист*|болт, счетчик*, MONEY + много|нормальн*|норм|дорого|адекватн*, убер*|яндекс,
      болте|болта|болтом|яндексе|максим, подач* + машин*|стоит`,
  },
  weak: {
    en: 'MONEY, price|cost, how much, km, airport, ride, marshrutka',
    ka: 'MONEY, ფასი|ღირს, კმ, აეროპორტ*',
    ru: 'MONEY, цена|стоит, км, аэропорт*',
  },
};
