import { defineMessages } from '@travel-safety/domain/language';

export const fareTripMessages = defineMessages({
  en: {
    origin: 'Where from?',
    destination: 'Where to?',
    myPosition: 'Your position',
    chooseOrigin: 'Your position is not known well enough. Choose the start.',
    chooseDestination: 'Choose a place to fill in the distance',
    byRoad: (km: string) =>
      `About ${km} km by road, rounded up to allow for one-way streets. Change it if the driver must go another way.`,
    straightTitle: 'Enter the distance yourself',
    straightBody: (distance: string) =>
      `We know only the straight line, ${distance}, and the road can be much longer. Ask the driver for the kilometres.`,
  },
  ka: {
    origin: 'საიდან?',
    destination: 'სად მიდიხართ?',
    myPosition: 'თქვენი მდებარეობა',
    chooseOrigin: 'თქვენი ზუსტი მდებარეობა უცნობია. აირჩიეთ საწყისი ადგილი.',
    chooseDestination: 'აირჩიეთ ადგილი და მანძილს ჩვენ ჩავწერთ',
    byRoad: (km) =>
      `გზით დაახლოებით ${km} კმ, ცალმხრივი ქუჩების გათვალისწინებით. თუ სხვა გზით მიდიხართ, მანძილი შეცვალეთ.`,
    straightTitle: 'მანძილი თავად შეიყვანეთ',
    straightBody: (distance) =>
      `ვიცით მხოლოდ პირდაპირი მანძილი: ${distance}. გზა შეიძლება ბევრად გრძელი იყოს. მანძილი მძღოლს ჰკითხეთ.`,
  },
  ru: {
    origin: 'Откуда?',
    destination: 'Куда едете?',
    myPosition: 'Ваше местоположение',
    chooseOrigin: 'Ваше точное местоположение неизвестно. Выберите начало поездки.',
    chooseDestination: 'Выберите место, и мы подставим расстояние',
    byRoad: (km) =>
      `Около ${km} км по дороге, с запасом на улицы с односторонним движением. Если нужен объезд, измените расстояние.`,
    straightTitle: 'Введите расстояние сами',
    straightBody: (distance) =>
      `Мы знаем только расстояние по прямой — ${distance}, а дорога может быть намного длиннее. Спросите километраж у водителя.`,
  },
});
