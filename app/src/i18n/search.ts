import { defineMessages } from '@travel-safety/domain/language';

export const searchMessages = defineMessages({
  en: {
    title: 'Search',
    field: 'Street, town or place',
    hint: 'Type in Latin, Georgian or Cyrillic letters. It works without internet.',
    noMatchTitle: 'Nothing found',
    noMatchBody:
      'Try fewer words. Hotels and house numbers are not on this map, so search for the street or a sight near it.',
    kinds: {
      city: 'City',
      town: 'Town',
      village: 'Village',
      district: 'District',
      street: 'Street',
      zone: 'Rated zone',
    },
    nearTown: (town: string) => `near ${town}`,
  },
  ka: {
    title: 'ძებნა',
    field: 'ქუჩა, ქალაქი ან ადგილი',
    hint: 'აკრიფეთ ქართულად, ლათინურად ან რუსულად. ძებნა ინტერნეტის გარეშეც მუშაობს.',
    noMatchTitle: 'ვერაფერი მოიძებნა',
    noMatchBody:
      'სცადეთ ნაკლები სიტყვით. სასტუმროები და სახლის ნომრები ამ რუკაზე არ არის, ამიტომ მოძებნეთ ქუჩა ან ახლო ღირსშესანიშნაობა.',
    kinds: {
      city: 'ქალაქი',
      town: 'დასახლება',
      village: 'სოფელი',
      district: 'უბანი',
      street: 'ქუჩა',
      zone: 'შეფასებული ზონა',
    },
    nearTown: (town) => `ახლოსაა ${town}`,
  },
  ru: {
    title: 'Поиск',
    field: 'Улица, город или место',
    hint: 'Пишите кириллицей, латиницей или по-грузински. Поиск работает без интернета.',
    noMatchTitle: 'Ничего не найдено',
    noMatchBody:
      'Попробуйте меньше слов. Отелей и номеров домов на этой карте нет: ищите улицу или достопримечательность рядом.',
    kinds: {
      city: 'Город',
      town: 'Город или посёлок',
      village: 'Село',
      district: 'Район',
      street: 'Улица',
      zone: 'Зона с оценкой',
    },
    nearTown: (town) => `рядом ${town}`,
  },
});
