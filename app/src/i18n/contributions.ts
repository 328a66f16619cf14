import { MAX_CONTRIBUTION_COUNT } from '@travel-safety/domain/contributions/contribution';
import { defineMessages } from '@travel-safety/domain/language';
import { pluralizeEn, pluralizeRu } from '@travel-safety/domain/text/plural';

export const contributionMessages = defineMessages({
  en: {
    sectionTitle: 'Places and reviews',
    myPlaces: 'My places',
    entryCounts: (placeCount: number, reviewCount: number) =>
      `${pluralizeEn(placeCount, 'place', 'places')} · ${pluralizeEn(reviewCount, 'review', 'reviews')}`,
    unsyncedCount: (count: number) => `Not uploaded yet: ${count}`,
    addPlace: 'Add a place',
    newPlace: 'New place',
    yourPlace: 'Your place',
    yourReview: 'Your review',
    emptyTitle: 'Put your own places on the map',
    emptyBody:
      'Your guesthouse, a café where you felt at ease. With Premium, press and hold the map or use the button below. Your reviews are listed here too.',
    signInForPlaces: 'Sign in to get your saved places',
    draftDetail: 'Draft, not saved yet',
    edit: 'Edit',
    showOnMap: 'Show on map',
    deleteTitle: { place: 'Delete this place?', review: 'Delete this review?' },
    deleteBody:
      'It is removed with its photos from this phone now, and from our server as soon as you are online.',
    visibility: {
      place: 'Other travellers never see your places.',
      review: 'Travellers with Premium see your review and its photos, without your name.',
    },
    photo: 'Photo',
    openPhoto: (number: number) => `Open photo ${number}`,
    photoUnavailable: 'The photo did not load. Check your connection and open it again.',
    syncStates: { pending: 'Waiting to upload', synced: 'Synced', failed: 'Upload failed' },
    pendingBody: 'Saved on this phone. It uploads when the app is open and online.',
    syncInterrupted: 'Not synced with the server just now. Your changes are kept on this phone.',
    getPremium: 'Get Premium',
    failures: {
      premium_required: 'Uploading needs Premium. Your change is kept on this phone.',
      deleted:
        'This was deleted on another phone or by a moderator. Delete it here too, or edit it to save it as new.',
      limit_reached: `An account holds up to ${MAX_CONTRIBUTION_COUNT} places and reviews. Delete one, then try again.`,
      invalid_photo: 'A photo is too large or cannot be read. Choose Edit and replace it.',
      author_banned: 'A moderator has banned this account from posting reviews.',
      invalid_request: 'The server did not accept this. Choose Edit and check what you entered.',
    },
  },
  ka: {
    sectionTitle: 'ადგილები და შეფასებები',
    myPlaces: 'ჩემი ადგილები',
    entryCounts: (placeCount, reviewCount) => `${placeCount} ადგილი · ${reviewCount} შეფასება`,
    unsyncedCount: (count) => `ჯერ არ ატვირთულა: ${count}`,
    addPlace: 'ადგილის დამატება',
    newPlace: 'ახალი ადგილი',
    yourPlace: 'თქვენი ადგილი',
    yourReview: 'თქვენი შეფასება',
    emptyTitle: 'მონიშნეთ თქვენი ადგილები რუკაზე',
    emptyBody:
      'თქვენი სასტუმრო ან კაფე, სადაც თავი მშვიდად იგრძენით. Premium-ით დიდხანს დააჭირეთ რუკას ან გამოიყენეთ ქვედა ღილაკი. აქვე გამოჩნდება თქვენი შეფასებები.',
    signInForPlaces: 'შედით შენახული ადგილების სანახავად',
    draftDetail: 'მონახაზი, ჯერ არ არის შენახული',
    edit: 'შეცვლა',
    showOnMap: 'რუკაზე ნახვა',
    deleteTitle: { place: 'წაიშალოს ეს ადგილი?', review: 'წაიშალოს ეს შეფასება?' },
    deleteBody: 'ის ფოტოებთან ერთად ტელეფონიდან ახლავე წაიშლება, სერვერიდან კი ინტერნეტთან დაკავშირებისას.',
    visibility: {
      place: 'სხვა მოგზაურები თქვენს ადგილებს ვერ ხედავენ.',
      review: 'Premium-ის მქონე მოგზაურები შეფასებასა და ფოტოებს თქვენი სახელის გარეშე ხედავენ.',
    },
    photo: 'ფოტო',
    openPhoto: (number) => `ფოტოს გახსნა: ${number}`,
    photoUnavailable: 'ფოტო ვერ ჩაიტვირთა. შეამოწმეთ კავშირი და ხელახლა გახსენით.',
    syncStates: { pending: 'ელოდება ატვირთვას', synced: 'ატვირთულია', failed: 'ვერ აიტვირთა' },
    pendingBody: 'შენახულია ამ ტელეფონში. აიტვირთება, როცა აპი გახსნილი იქნება და ინტერნეტი გექნებათ.',
    syncInterrupted: 'სერვერთან სინქრონიზაცია ვერ მოხერხდა. ცვლილებები ამ ტელეფონში ინახება.',
    getPremium: 'Premium-ის შეძენა',
    failures: {
      premium_required: 'ატვირთვას Premium სჭირდება. ცვლილება ამ ტელეფონში ინახება.',
      deleted:
        'ეს ჩანაწერი სხვა ტელეფონიდან ან მოდერატორის მიერ წაიშალა. წაშალეთ აქაც ან შეცვალეთ და თავიდან შეინახეთ.',
      limit_reached: `ანგარიშში მაქსიმუმ ${MAX_CONTRIBUTION_COUNT} ადგილი და შეფასება ინახება. წაშალეთ ერთი და ხელახლა სცადეთ.`,
      invalid_photo: 'ფოტო ძალიან დიდია ან არ იკითხება. აირჩიეთ „შეცვლა“ და ჩაანაცვლეთ ის.',
      author_banned: 'ამ ანგარიშიდან შეფასებების გამოქვეყნება აკრძალულია.',
      invalid_request: 'სერვერმა ჩანაწერი არ მიიღო. აირჩიეთ „შეცვლა“ და შეამოწმეთ მონაცემები.',
    },
  },
  ru: {
    sectionTitle: 'Места и отзывы',
    myPlaces: 'Мои места',
    entryCounts: (placeCount, reviewCount) =>
      `${pluralizeRu(placeCount, 'место', 'места', 'мест')} · ${pluralizeRu(reviewCount, 'отзыв', 'отзыва', 'отзывов')}`,
    unsyncedCount: (count) => `Ещё не отправлено: ${count}`,
    addPlace: 'Добавить место',
    newPlace: 'Новое место',
    yourPlace: 'Ваше место',
    yourReview: 'Ваш отзыв',
    emptyTitle: 'Отмечайте свои места на карте',
    emptyBody:
      'Ваш гостевой дом или кафе, где было спокойно. С Premium нажмите на карту и удерживайте или используйте кнопку внизу. Здесь же будут ваши отзывы.',
    signInForPlaces: 'Войти и вернуть сохранённые места',
    draftDetail: 'Черновик, ещё не сохранён',
    edit: 'Изменить',
    showOnMap: 'На карте',
    deleteTitle: { place: 'Удалить это место?', review: 'Удалить этот отзыв?' },
    deleteBody:
      'Запись и её фотографии исчезнут с телефона сразу, а с сервера — как только появится интернет.',
    visibility: {
      place: 'Другие путешественники не видят ваши места.',
      review: 'Путешественники с Premium видят ваш отзыв и фотографии без вашего имени.',
    },
    photo: 'Фото',
    openPhoto: (number) => `Открыть фото ${number}`,
    photoUnavailable: 'Фото не загрузилось. Проверьте подключение и откройте его снова.',
    syncStates: { pending: 'Ждёт отправки', synced: 'Отправлено', failed: 'Ошибка отправки' },
    pendingBody: 'Сохранено в телефоне. Отправится, когда приложение будет открыто и появится интернет.',
    syncInterrupted: 'Сейчас не удалось связаться с сервером. Изменения хранятся в этом телефоне.',
    getPremium: 'Подключить Premium',
    failures: {
      premium_required: 'Для отправки нужен Premium. Изменение хранится в этом телефоне.',
      deleted:
        'Запись удалена на другом телефоне или модератором. Удалите её и здесь или измените, чтобы сохранить как новую.',
      limit_reached: `В аккаунте может быть до ${MAX_CONTRIBUTION_COUNT} мест и отзывов. Удалите что-нибудь и повторите.`,
      invalid_photo: 'Фото слишком большое или не читается. Нажмите «Изменить» и замените его.',
      author_banned: 'Модератор запретил публиковать отзывы с этого аккаунта.',
      invalid_request: 'Сервер не принял запись. Нажмите «Изменить» и проверьте данные.',
    },
  },
});
