import { defineMessages } from '@travel-safety/domain/language';
import { pluralizeEn } from '@travel-safety/domain/text/plural';

export const accountMessages = defineMessages({
  en: {
    title: 'Account',
    signedIn: 'Signed in',
    signInDetail: 'Only for your own places and reviews',
    signOut: 'Sign out',
    signOutTitle: 'Sign out of this phone?',
    signOutBody:
      'Your places, reviews and Premium leave this phone and stay in your account. Your trusted contacts and Guardian chat stay here.',
    signOutLosesChanges: 'Your drafts and the changes that have not been uploaded will be lost.',
    endCheckInFirst: 'You can sign out once your check-in has ended.',
    signOutOthers: 'Sign out my other phones',
    otherSessions: (count: number) =>
      `Also signed in on ${pluralizeEn(count, 'other phone', 'other phones')}`,
    signOutOthersBody:
      'They lose access now, and erase your places when they next connect. A check-in on them keeps running.',
    deleteAccount: 'Delete my account',
    deleteData: 'Delete my data',
    deleteTitle: 'Delete everything?',
    deleteBody:
      'This erases your trusted contacts, check-ins, chat, places, reviews and photos from this phone and our server. It cannot be undone.',
    deleteStopsCheckIn: 'Your running check-in will stop, and nobody will be alerted.',
    deleteAfterAlert:
      'Your contacts will get no all-clear, and their link will stop working. Press “I’m safe” first.',
    deleteKeepsSubscription: 'Your monthly subscription keeps renewing until you cancel it in the store.',
    deleteKeepsPurchases: 'You can get Premium back by restoring your purchases.',
    otherCheckInRunning:
      'Nothing was deleted: a check-in is running on another of your phones. End it, or sign that phone out.',
    unconfirmed: 'The server did not confirm this. Check your connection and try again.',
    done: {
      signOut: 'You are signed out.',
      signOutOthers: 'Your other phones are signed out.',
      deleteAccount: 'Your data is deleted.',
    },
  },
  ka: {
    title: 'ანგარიში',
    signedIn: 'შესული ხართ',
    signInDetail: 'მხოლოდ თქვენი ადგილებისა და შეფასებებისთვის',
    signOut: 'გასვლა',
    signOutTitle: 'გახვალთ ანგარიშიდან?',
    signOutBody:
      'თქვენი ადგილები, შეფასებები და Premium ამ ტელეფონიდან წაიშლება და ანგარიშში დარჩება. სანდო კონტაქტები და მცველთან მიმოწერა აქ დარჩება.',
    signOutLosesChanges: 'დაიკარგება მონახაზები და ცვლილებები, რომლებიც ჯერ არ ატვირთულა.',
    endCheckInFirst: 'გასვლას უსაფრთხოების ტაიმერის დასრულების შემდეგ შეძლებთ.',
    signOutOthers: 'სხვა ტელეფონებიდან გასვლა',
    otherSessions: (count) => `შესული ხართ კიდევ ${count} ტელეფონით`,
    signOutOthersBody:
      'ისინი წვდომას ახლავე დაკარგავენ და თქვენს ადგილებს ინტერნეტთან დაკავშირებისას წაშლიან. მათზე ჩართული ტაიმერი მუშაობას გააგრძელებს.',
    deleteAccount: 'ანგარიშის წაშლა',
    deleteData: 'ჩემი მონაცემების წაშლა',
    deleteTitle: 'წაიშალოს ყველაფერი?',
    deleteBody:
      'ამ ტელეფონიდან და სერვერიდან წაიშლება თქვენი სანდო კონტაქტები, ტაიმერები, მიმოწერა, ადგილები, შეფასებები და ფოტოები. აღდგენა შეუძლებელია.',
    deleteStopsCheckIn: 'ჩართული ტაიმერი გაჩერდება და განგაში არავის გაეგზავნება.',
    deleteAfterAlert:
      'კონტაქტები ვერ გაიგებენ, რომ კარგად ხართ, და მათი ბმული გაუქმდება. ჯერ დააჭირეთ ღილაკს „უსაფრთხოდ ვარ“.',
    deleteKeepsSubscription: 'ყოველთვიური გამოწერა განახლდება, სანამ მას მაღაზიაში არ გააუქმებთ.',
    deleteKeepsPurchases: 'Premium-ს შენაძენების აღდგენით დაიბრუნებთ.',
    otherCheckInRunning:
      'არაფერი წაშლილა: თქვენს სხვა ტელეფონზე ტაიმერია ჩართული. დაასრულეთ ის ან აირჩიეთ სხვა ტელეფონებიდან გასვლა.',
    unconfirmed: 'სერვერმა ეს არ დაადასტურა. შეამოწმეთ კავშირი და ხელახლა სცადეთ.',
    done: {
      signOut: 'ანგარიშიდან გახვედით.',
      signOutOthers: 'სხვა ტელეფონებიდან გახვედით.',
      deleteAccount: 'თქვენი მონაცემები წაიშალა.',
    },
  },
  ru: {
    title: 'Аккаунт',
    signedIn: 'Вход выполнен',
    signInDetail: 'Только для своих мест и отзывов',
    signOut: 'Выйти',
    signOutTitle: 'Выйти на этом телефоне?',
    signOutBody:
      'Ваши места, отзывы и Premium исчезнут с этого телефона и останутся в аккаунте. Доверенные контакты и чат с Хранителем останутся здесь.',
    signOutLosesChanges: 'Черновики и ещё не отправленные изменения будут потеряны.',
    endCheckInFirst: 'Выйти можно после завершения таймера безопасности.',
    signOutOthers: 'Выйти на других телефонах',
    otherSessions: (count) => `Других телефонов в аккаунте: ${count}`,
    signOutOthersBody:
      'Они сразу потеряют доступ и сотрут ваши места при следующем подключении. Запущенный на них таймер продолжит работать.',
    deleteAccount: 'Удалить аккаунт',
    deleteData: 'Удалить мои данные',
    deleteTitle: 'Удалить всё?',
    deleteBody:
      'С этого телефона и с сервера будут стёрты ваши доверенные контакты, таймеры, чат, места, отзывы и фотографии. Отменить это нельзя.',
    deleteStopsCheckIn: 'Запущенный таймер остановится, и никто не получит тревогу.',
    deleteAfterAlert:
      'Контакты не получат отбой тревоги, а их ссылка перестанет работать. Сначала нажмите «Я в безопасности».',
    deleteKeepsSubscription: 'Ежемесячная подписка будет продлеваться, пока вы не отмените её в магазине.',
    deleteKeepsPurchases: 'Premium можно вернуть, восстановив покупки.',
    otherCheckInRunning:
      'Ничего не удалено: на другом вашем телефоне работает таймер. Завершите его или выйдите на других телефонах.',
    unconfirmed: 'Сервер не подтвердил действие. Проверьте подключение и повторите.',
    done: {
      signOut: 'Вы вышли из аккаунта.',
      signOutOthers: 'Вы вышли на других телефонах.',
      deleteAccount: 'Ваши данные удалены.',
    },
  },
});
