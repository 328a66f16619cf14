import { defineMessages } from '../../../language';

export const planMessages = defineMessages({
  en: {
    heading: (name: string | undefined) =>
      name
        ? `${name}: here is what I would see, in this order.`
        : 'Here is what I would see, starting from where you are.',
    dayTrips: 'These make good day trips. Pick one a day:',
    // prettier-ignore
    kinds: {
      worship: 'place of worship', fortress: 'fortress', ruins: 'ruins', museum: 'museum', monument: 'landmark',
      street: 'a place to stroll', market: 'market', park: 'park', cave: 'cave', nature: 'natural sight',
      hike: 'a hike, so do not go alone', resort: 'resort', village: 'village',
    },
    fromStart: (distance: string) => `${distance} away`,
    fromPrevious: (distance: string) => `${distance} further`,
    takeTaxi: 'take a taxi',
    halfDay: 'half a day or more',
    daylightOnly: 'daylight only',
    advice:
      'Distances are in a straight line. I do not have opening hours, so check them first. Start a check-in before you set off, and book a ride back if it is dark.',
    noSights: 'I know of no sights there. Name another town in Georgia.',
    noEveningSights: 'I would not suggest any sight in this area after dark. Ask me about tomorrow.',
  },
  ka: {
    heading: (name) =>
      name
        ? `${name}: გირჩევთ, ამ თანმიმდევრობით ნახოთ.`
        : 'თქვენი ადგილიდან გირჩევთ, ამ თანმიმდევრობით ნახოთ.',
    dayTrips: 'ერთდღიანი გასვლისთვის აირჩიეთ ერთ-ერთი:',
    // prettier-ignore
    kinds: {
      worship: 'სალოცავი', fortress: 'ციხე', ruins: 'ნანგრევები', museum: 'მუზეუმი', monument: 'ღირსშესანიშნაობა',
      street: 'სასეირნო ადგილი', market: 'ბაზარი', park: 'პარკი', cave: 'მღვიმე', nature: 'ბუნების სანახაობა',
      hike: 'ლაშქრობა, მარტო ნუ წახვალთ', resort: 'კურორტი', village: 'სოფელი',
    },
    fromStart: (distance) => `მანძილი ${distance}`,
    fromPrevious: (distance) => `კიდევ ${distance}`,
    takeTaxi: 'ტაქსით',
    halfDay: 'ნახევარი დღე ან მეტი',
    daylightOnly: 'მხოლოდ დღისით',
    advice:
      'მანძილები სწორი ხაზითაა. სამუშაო საათები არ ვიცი, ამიტომ წინასწარ გადაამოწმეთ. გასვლამდე ჩართეთ უსაფრთხოების ტაიმერი, სიბნელეში კი ტაქსით დაბრუნდით.',
    noSights: 'იქაურ ღირსშესანიშნაობებს არ ვიცნობ. დაასახელეთ საქართველოს სხვა ქალაქი.',
    noEveningSights: 'დაბნელების შემდეგ ამ მიდამოში ვერაფრის ნახვას გირჩევთ. ხვალინდელ დღეზე მკითხეთ.',
  },
  ru: {
    heading: (name) =>
      name
        ? `${name}: советую посмотреть в таком порядке.`
        : 'Советую такой маршрут от места, где вы сейчас.',
    dayTrips: 'Для поездки на день выберите что-то одно:',
    // prettier-ignore
    kinds: {
      worship: 'храм', fortress: 'крепость', ruins: 'руины', museum: 'музей', monument: 'достопримечательность',
      street: 'место для прогулки', market: 'рынок', park: 'парк', cave: 'пещера', nature: 'природа',
      hike: 'поход, не ходите в одиночку', resort: 'курорт', village: 'село',
    },
    fromStart: (distance) => `в ${distance}`,
    fromPrevious: (distance) => `ещё ${distance}`,
    takeTaxi: 'на такси',
    halfDay: 'полдня или больше',
    daylightOnly: 'только засветло',
    advice:
      'Расстояния указаны по прямой. Часов работы я не знаю, уточните их заранее. Перед выходом включите таймер безопасности, а в темноте возвращайтесь на такси.',
    noSights: 'Достопримечательностей там я не знаю. Назовите другой город Грузии.',
    noEveningSights: 'В темноте я не советую ничего осматривать в этих местах. Спросите меня про завтра.',
  },
});
