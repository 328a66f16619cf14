import { defineMessages } from '@travel-safety/domain/language';

/** What a change of contacts means for a running check-in. */
export const checkInContactMessages = defineMessages({
  en: {
    updated: 'Your running check-in was updated too.',
    unconfirmed:
      'Not saved. A check-in is running, and our server has not confirmed the change. Try again with internet.',
    rateLimited: 'Not saved. Your running check-in cannot take this number now: a daily limit is reached.',
    deleteLast: 'This is your only contact, so your running check-in will be cancelled.',
    deleteAfterAlert: 'The link in their alert will stop working, and they will get no all-clear.',
  },
  ka: {
    updated: 'ჩართული ტაიმერიც განახლდა.',
    unconfirmed:
      'არ შენახულა. ტაიმერი ჩართულია, სერვერს კი ცვლილება არ დაუდასტურებია. სცადეთ, როცა ინტერნეტი გექნებათ.',
    rateLimited: 'არ შენახულა. ჩართულ ტაიმერს ეს ნომერი ახლა ვერ დაემატება: დღიური ლიმიტი ამოიწურა.',
    deleteLast: 'ეს ერთადერთი კონტაქტია, ამიტომ ჩართული ტაიმერი გაუქმდება.',
    deleteAfterAlert: 'მისი განგაშის ბმული აღარ იმუშავებს და განგაშის გაუქმებასაც ვერ მიიღებს.',
  },
  ru: {
    updated: 'Запущенный таймер тоже обновлён.',
    unconfirmed:
      'Не сохранено. Таймер идёт, а сервер не подтвердил изменение. Повторите, когда будет интернет.',
    rateLimited: 'Не сохранено. Сейчас этот номер нельзя добавить в таймер: исчерпан дневной лимит.',
    deleteLast: 'Это ваш единственный контакт, поэтому запущенный таймер будет отменён.',
    deleteAfterAlert: 'Ссылка в его тревожном SMS перестанет работать, и отбой ему не придёт.',
  },
});
