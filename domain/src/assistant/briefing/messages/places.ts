import { defineMessages } from '../../../language';

export const placeMessages = defineMessages({
  en: {
    nearest: {
      police: 'The nearest police stations',
      hospital: 'The nearest hospitals and clinics',
      pharmacy: 'The nearest pharmacies',
      atm: 'The nearest ATMs',
      toilet: 'The nearest toilets',
      metro: 'The nearest metro stations',
      landmark: 'The nearest sights',
    },
    heading: (nearest: string, origin: string | undefined) =>
      `${nearest} that I know, in a straight line from ${origin ?? 'you'}:`,
    noneClose: 'I know of none close by. There may be one that is not on our map, so ask locally.',
    longerByRoad: 'The road can be several times longer, so another place may be quicker to reach.',
    hoursUnknown: 'hours unknown',
    checkHours: 'Places close and hours change, so check before you go far.',
    emergency: 'In an emergency, call 112.',
    helpPoints: 'The nearest places to get help',
    categories: 'I can only find police, hospitals, pharmacies, ATMs, toilets, metro stations and sights.',
    distance: (name: string, distance: string, origin: string | undefined) =>
      `${name} is ${distance} from ${origin ?? 'you'} in a straight line. The road is longer.`,
    onMap: (name: string) =>
      `${name} is on our map. I cannot give the distance without your position in Georgia.`,
    refusals: {
      towardsOccupied:
        'The straight line crosses occupied territory. Keep to the main roads that go round it.',
      acrossBarrier: 'The straight line crosses a state border or open water, so go only by road.',
    },
    noMetro: 'Only Tbilisi has a metro.',
  },
  ka: {
    nearest: {
      police: 'პოლიციის უახლოესი განყოფილებები',
      hospital: 'უახლოესი საავადმყოფოები და კლინიკები',
      pharmacy: 'უახლოესი აფთიაქები',
      atm: 'უახლოესი ბანკომატები',
      toilet: 'უახლოესი ტუალეტები',
      metro: 'მეტროს უახლოესი სადგურები',
      landmark: 'უახლოესი ღირსშესანიშნაობები',
    },
    heading: (nearest, origin) =>
      `${nearest} ჩვენს რუკაზე (${origin ? `სწორი ხაზით; ათვლის წერტილი: ${origin}` : 'თქვენგან სწორი ხაზით'}):`,
    noneClose: 'ახლომახლო არცერთი ვიცი. შეიძლება ჩვენს რუკაზე არ იყოს, ამიტომ ადგილობრივებს ჰკითხეთ.',
    longerByRoad: 'გზა შეიძლება რამდენჯერმე გრძელი იყოს, ამიტომ სხვაგან შესაძლოა უფრო სწრაფად მიხვიდეთ.',
    hoursUnknown: 'საათები უცნობია',
    checkHours: 'სამუშაო საათები იცვლება, ამიტომ შორს წასვლამდე გადაამოწმეთ.',
    emergency: 'გადაუდებელ შემთხვევაში დარეკეთ 112-ზე.',
    helpPoints: 'დახმარების უახლოესი პუნქტები',
    categories:
      'შემიძლია ვიპოვო მხოლოდ პოლიცია, საავადმყოფო, აფთიაქი, ბანკომატი, ტუალეტი, მეტრო და ღირსშესანიშნაობა.',
    distance: (name, distance, origin) =>
      `${origin ? `${origin} — ${name}:` : `${name}: თქვენგან`} სწორი ხაზით ${distance}. გზა უფრო გრძელია.`,
    onMap: (name) =>
      `${name} ჩვენს რუკაზეა. მანძილს ვერ გეტყვით, რადგან საქართველოში თქვენი მდებარეობა არ ვიცი.`,
    refusals: {
      towardsOccupied:
        'სწორი ხაზი ოკუპირებულ ტერიტორიას კვეთს. იარეთ მხოლოდ მთავარი გზებით, რომლებიც მას გვერდს უვლის.',
      acrossBarrier: 'სწორი ხაზი სახელმწიფო საზღვარს, ზღვას ან ტბას კვეთს, ამიტომ მხოლოდ გზით იარეთ.',
    },
    noMetro: 'მეტრო მხოლოდ თბილისშია.',
  },
  ru: {
    nearest: {
      police: 'Ближайшие отделения полиции',
      hospital: 'Ближайшие больницы и клиники',
      pharmacy: 'Ближайшие аптеки',
      atm: 'Ближайшие банкоматы',
      toilet: 'Ближайшие туалеты',
      metro: 'Ближайшие станции метро',
      landmark: 'Ближайшие достопримечательности',
    },
    heading: (nearest, origin) =>
      `${nearest} на нашей карте (${origin ? `по прямой; точка отсчёта: ${origin}` : 'по прямой от вас'}):`,
    noneClose: 'Поблизости я ничего такого не знаю. На нашей карте есть не всё, поэтому спросите у местных.',
    longerByRoad:
      'По дороге может выйти в несколько раз дальше, и до другого места вы, возможно, доберётесь быстрее.',
    hoursUnknown: 'часы работы неизвестны',
    checkHours: 'Часы работы меняются, поэтому уточните их, прежде чем идти далеко.',
    emergency: 'В экстренном случае звоните 112.',
    helpPoints: 'Ближайшие пункты помощи',
    categories:
      'Я могу найти только полицию, больницу, аптеку, банкомат, туалет, метро и достопримечательности.',
    distance: (name, distance, origin) =>
      `${origin ? `${origin} — ${name}: ${distance}` : `${name}: ${distance} от вас`} по прямой. По дороге выйдет больше.`,
    onMap: (name) =>
      `${name} есть на нашей карте. Расстояние назвать не могу: не знаю вашего положения в Грузии.`,
    refusals: {
      towardsOccupied:
        'Прямая пересекает оккупированную территорию. Езжайте только по главным дорогам в объезд.',
      acrossBarrier:
        'Прямая пересекает государственную границу, море или озеро, поэтому добирайтесь только по дороге.',
    },
    noMetro: 'Метро есть только в Тбилиси.',
  },
});
