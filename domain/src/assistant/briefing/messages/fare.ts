import { defineMessages } from '../../../language';

export const fareMessages = defineMessages({
  en: {
    tooHigh: (quote: string) => `${quote} is too high.`,
    fair: (quote: string) => `${quote} is not too high for this trip.`,
    expected: (distance: string, period: string, fare: string, limit: string) =>
      `For ${distance} ${period}, expect about ${fare} and pay no more than ${limit}.`,
    aboveCityRate: (quote: string) =>
      `${quote} is well above the city rate, but I cannot tell whether it is unfair.`,
    mountainTrip: (distance: string, period: string, fare: string) =>
      `At the city rate, ${distance} ${period} costs about ${fare}. This trip takes a mountain road, where a detour or a 4×4 can fairly cost much more, so compare with another driver.`,
    typicalTrip: (name: string) => `That is for the trip between ${name} and the city centre.`,
    assumedRule: (name: string) => `I do not know which town you mean, so I used the rates for ${name}.`,
    mappedTrip: 'I estimated the distance by road on our map, so your route may differ.',
    returnTrip: 'That covers the way there and back. Waiting time may cost extra.',
    reported: 'Prices that travellers reported, for one car:',
    from: (price: string) => `from ${price}`,
    upTo: (price: string) => `up to ${price}`,
    straightLine: (distance: string, period: string, fare: string) =>
      `That is ${distance} in a straight line, which would cost about ${fare} ${period}. The road is longer, so expect more.`,
    unknownPlace: 'I do not know the place you named, so I cannot measure the trip.',
    needDistance: (quote: string, distance: string) =>
      `${quote} would usually cover about ${distance}. To judge it I need the road distance. Enter the kilometres in the fare checker, which is free.`,
    example: (period: string, shortFare: string, longFare: string) =>
      `A taxi ${period} costs about ${shortFare} for 3 km and ${longFare} for 10 km.`,
    foreignCurrency: 'I can only check a price in lari. Ask the driver for the total in lari.',
    advice: 'Agree the total before you get in, or book in an app that shows the price.',
  },
  ka: {
    tooHigh: (quote) => `${quote} ძალიან ძვირია.`,
    fair: (quote) => `${quote} ამ მგზავრობისთვის ძვირი არ არის.`,
    expected: (distance, period, fare, limit) =>
      `${period} ${distance} დაახლოებით ${fare} ღირს; მისაღები მაქსიმუმია ${limit}.`,
    aboveCityRate: (quote) =>
      `${quote} ქალაქის ტარიფზე ბევრად მეტია, მაგრამ ვერ გეტყვით, გადაჭარბებულია თუ არა.`,
    mountainTrip: (distance, period, fare) =>
      `ქალაქის ტარიფით ${period} ${distance} დაახლოებით ${fare} ღირს. ეს მარშრუტი მთის გზაზე გადის: შემოვლითი გზა ან ჯიპი შეიძლება ბევრად ძვირი ღირდეს, ამიტომ ფასი სხვა მძღოლსაც ჰკითხეთ.`,
    typicalTrip: (name) => `გათვლილია მარშრუტზე: ${name} — ქალაქის ცენტრი.`,
    assumedRule: (name) => `არ ვიცი, რომელ ქალაქს გულისხმობთ. გამოყენებული ტარიფი: ${name}.`,
    mappedTrip: 'გზის სიგრძე ჩვენი რუკით შევაფასე; თქვენი მარშრუტი შეიძლება სხვა იყოს.',
    returnTrip: 'ეს ორივე გზის ფასია. ლოდინი შეიძლება ცალკე ღირდეს.',
    reported: 'მოგზაურების დასახელებული ფასები ერთ მანქანაზე:',
    from: (price) => `მინიმუმ ${price}`,
    upTo: (price) => `მაქსიმუმ ${price}`,
    straightLine: (distance, period, fare) =>
      `სწორი ხაზით მანძილია ${distance}, რაც ${period} დაახლოებით ${fare} ეღირებოდა. გზა უფრო გრძელია, ამიტომ მეტს ელოდეთ.`,
    unknownPlace: 'ამ ადგილს არ ვიცნობ, ამიტომ მანძილს ვერ გავზომავ.',
    needDistance: (quote, distance) =>
      `${quote} ჩვეულებრივ დაახლოებით ${distance}-ის საფასურია. შესაფასებლად გზის სიგრძე მჭირდება. კილომეტრები ფასის შემოწმების გვერდზე შეიყვანეთ, ეს უფასოა.`,
    example: (period, shortFare, longFare) =>
      `${period} ტაქსით 3 კმ დაახლოებით ${shortFare} ღირს, 10 კმ კი — ${longFare}.`,
    foreignCurrency: 'ფასს მხოლოდ ლარში ვამოწმებ. მძღოლს სრული თანხა ლარში ჰკითხეთ.',
    advice: 'სრულ თანხაზე ჩაჯდომამდე შეთანხმდით ან ტაქსი აპით გამოიძახეთ, სადაც ფასი წინასწარ ჩანს.',
  },
  ru: {
    tooHigh: (quote) => `${quote} — слишком дорого.`,
    fair: (quote) => `${quote} за такую поездку — не завышенная цена.`,
    expected: (distance, period, fare, limit) =>
      `Поездка на ${distance} ${period} стоит около ${fare}; больше ${limit} платить не стоит.`,
    aboveCityRate: (quote) =>
      `${quote} — намного выше городского тарифа, но завышена ли цена, сказать не могу.`,
    mountainTrip: (distance, period, fare) =>
      `По городскому тарифу поездка на ${distance} ${period} стоит около ${fare}. Маршрут идёт по горной дороге: объезд или внедорожник может стоить намного дороже, поэтому спросите цену и у другого водителя.`,
    typicalTrip: (name) => `Расчёт для маршрута: ${name} — центр города.`,
    assumedRule: (name) => `Не знаю, о каком городе речь, поэтому считаю по тарифу города ${name}.`,
    mappedTrip: 'Расстояние по дороге оценено по нашей карте, ваш маршрут может отличаться.',
    returnTrip: 'Это цена туда и обратно. Ожидание может оплачиваться отдельно.',
    reported: 'Цены за машину по сообщениям путешественников:',
    from: (price) => `от ${price}`,
    upTo: (price) => `до ${price}`,
    straightLine: (distance, period, fare) =>
      `По прямой это ${distance}, что ${period} стоило бы около ${fare}. Дорога длиннее, поэтому выйдет дороже.`,
    unknownPlace: 'Этого места я не знаю, поэтому не могу измерить расстояние.',
    needDistance: (quote, distance) =>
      `За ${quote} обычно можно проехать около ${distance}. Чтобы оценить цену, нужно расстояние по дороге. Введите километры в проверке цены, это бесплатно.`,
    example: (period, shortFare, longFare) =>
      `Такси ${period} стоит около ${shortFare} за 3 км и около ${longFare} за 10 км.`,
    foreignCurrency: 'Я проверяю цены только в лари. Попросите водителя назвать итоговую сумму в лари.',
    advice: 'Договоритесь об итоговой сумме до посадки или закажите машину в приложении, где видна цена.',
  },
});
