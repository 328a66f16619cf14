import type { Signs } from '../strength';

export const FARE_SIGNS: Signs = {
  strong: {
    en: `fare|fares, DRIVER|ride|taxis|transfer|maxim + MONEY|much|cost|costs|price|prices|charge|charges|
      charged|charging|pay|rate|rates|expensive|quoted|quote|fair|overcharg*|cheaper|cheap|tariff, # MONEY
      + airport|km|kilomet*|from|trip|drive, DRIVER .. wants|asks|asking|says|said|quoted|asked|offered ..
      #, per km|kilomet*, how much + from .. to, how much + airport, price|cost + airport|km,
      # .. for .. # km, ride|hailing|rideshare app|apps, ride hailing, order|ordering|book|booking|hail|
      hailing|call|calling .. car|cab|taxi|ride + app|best|how|which`,
    ka: `ტარიფ*, DRIVER|მგზავრობ*|ტრანსფერ*|იანდექს*|ტაქსს + MONEY|ღირს|ეღირება|ფას*|დამიჯდებ*|ჯდება|
      დაჯდება|გადავიხად*|გადავუხად*|ძვირ*|რამდენ*|ღირებულ*|იაფ*|#, MONEY + აეროპორტ*|კმ|კილომეტრ*|*მდე, რა|
      რამდენი ღირს|ეღირება|დამიჯდება|ჯდება|დაჯდება + აეროპორტ*|წასვლა|მისვლა|ჩასვლა|გზა|კილომეტრ*, მანქან*|
      ტაქს* + გამოვიძახ*|გამოძახებ*|შევუკვეთ*|გამოსაძახ*, რამდენს + იღებენ|ითხოვენ|გამომართმევ*`,
    ru: `тариф*, DRIVER|поездк*|трансфер*|болт*|яндекс*|доехат*|проезд*|довез* + MONEY|стоит|стоить|
      стоимост*|цена|цену|цены|дорого|дороже|сколько|заплатит*|платить|переплат*|обойдет*|почем|дешевл*|#,
      MONEY + аэропорт*|км|километр*|до, за км|километр, сколько|цена + аэропорт* + стоит|платить|цена|
      отдать|выйдет, машину|такси + заказыва*|заказат*|вызват*|вызыват*, сколько .. берут|возьмут|просят|
      отдать + до|из, частник*|бомбила|бомбилы`,
  },
  medium: {
    en: `taxi|taxis|cab|bolt|yandex|uber, meter, # MONEY + fair|much|ok|normal|reasonable|to,
      cabbie|cabbies|maxim`,
    ka: 'ტაქსი*|ბოლტ*, მრიცხველ*, MONEY + ბევრი*|ნორმალურ*|ძვირ*, უბერ*|იანდექს*|მაქსიმი',
    ru: 'такси|таксист*|болт, счетчик*, MONEY + много|нормальн*|норм|дорого|адекватн*, убер*|яндекс',
  },
  weak: {
    en: 'MONEY, price|cost, how much, km, airport, ride, marshrutka',
    ka: 'MONEY, ფასი|ღირს, კმ, აეროპორტ*',
    ru: 'MONEY, цена|стоит, км, аэропорт*',
  },
};
