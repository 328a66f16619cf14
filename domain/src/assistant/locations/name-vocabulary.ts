/** Further names, comma-separated, keyed by the English name of a zone, town, region or occupied area. */
export const LOCATION_ALIASES: Record<string, string> = {
  Abkhazia: `Sukhumi, Sokhumi, Sukhum, Сухум, სოხუმი, Gagra, Гагра, გაგრა, Pitsunda, Пицунда, ბიჭვინთა, Gali,
    გალი, Gudauta, Гудаута, Ochamchire, Очамчира, ოჩამჩირე, New Athos, Новый Афон, ახალი ათონი, Ritsa, Рица,
    Рицу, Рице, რიწა, Kodori, Tkvarcheli, Gulripshi, Гульрипш, გულრიფში`,
  'South Ossetia': `Ossetia, Осетия, ოსეთი, Tskhinvali, Цхинвал, ცხინვალი, Akhalgori, ახალგორი, სამაჩაბლო,
    Leningor, Java, ჯავა, Kvaisa, Znauri`,
  Tbilisi: 'Tiflis, Tblisi',
  Kakheti: 'Кахетия',
  Imereti: 'Имеретия',
  Adjara: 'Achara',
  'Samegrelo-Zemo Svaneti': 'Samegrelo, სამეგრელო, Мегрелия',
  'Racha-Lechkhumi and Kvemo Svaneti': 'Racha, რაჭა, Раче, Рачу',
  Mestia: 'Svaneti, სვანეთი, Сванетия',
  'Stepantsminda (Kazbegi)': 'Kazbek, Казбек',
  Sighnaghi: 'Сигнаги',
  Vera: 'Вере, Веру',
  'Old Town (Kala)': `Old Tbilisi, Old City, Старый Тбилиси, ძველი ქალაქი, Shardeni, Chardin, შარდენი, Meidan,
    Kote Abkhazi,  Котэ Абхази, улица Абхази, კოტე აფხაზი, Leselidze, Леселидзе`,
  'Old Batumi': 'Batumi old town, старый город Батуми, ბათუმის ძველი ქალაქი',
  'Freedom Square': 'Liberty Square, თავისუფლების მოედნის',
  'Station Square': 'სადგურის მოედნის',
  'Aghmashenebeli pedestrian street': 'აღმაშენებელი',
  'Dighomi Massif': 'დიღომი, Дигоми',
};

/** Words that people omit from a name: "Rustaveli" for "Rustaveli Ave". */
export const OPTIONAL_NAME_WORDS = `ave street pedestrian district gorge plateau massif shore of the
  проспект пешеходная часть район ущелье плато берег გამზირი ქუჩა საფეხმავლო ხეობა პლატო სანაპირო`;

/** Words that occur in names or resemble one, but do not name a place on their own. */
export const COMMON_WORDS = `port trails ali nino africa moscow kala elia poka boulevard fabric sarpa mestnie
  они пока порт тропы али нино африка московский кала ванне ванна петра бульвар
  პორტი ბილიკები ალი ნინო აფრიკა მოსკოვის კალა`;
