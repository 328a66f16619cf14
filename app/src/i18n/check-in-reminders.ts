import { defineMessages } from '@travel-safety/domain/language';

export const reminderMessages = defineMessages({
  en: {
    dueTitle: 'Are you safe?',
    dueBody: (time: string) => `Open the app and press “I'm safe” before ${time}, or we alert your contacts.`,
    unsentBody: (time: string) => `Open the app with internet before ${time}, or we alert your contacts.`,
    missedTitle: (time: string) => `Your check-in was due at ${time}`,
    missedBody: "If you are safe, open the app and press “I'm safe” to call off the alert.",
    localBody: 'This is only your reminder. It has told nobody.',
    deniedTitle: 'You will get no reminders',
    deniedBody: 'Notifications are off. The alert still goes out on time, so watch the clock.',
    allow: 'Allow notifications',
    inexactTitle: 'Reminders may come late',
    inexactBody: 'Unless “Alarms & reminders” is allowed for this app. The alert itself is not delayed.',
    offerLocal: 'Set a reminder only',
    localTitle: (time: string) => `Reminder set for ${time}`,
    localWarning: 'A reminder only rings on this phone. Nobody will be told.',
    cancelLocal: 'Cancel the reminder',
    localFailed: 'No reminder was set: notifications are off.',
  },
  ka: {
    dueTitle: 'უსაფრთხოდ ხართ?',
    dueBody: (time) =>
      `გახსენით აპი და დააჭირეთ „უსაფრთხოდ ვარ“, თორემ კონტაქტებს განგაშს გავუგზავნით. ვადა: ${time}.`,
    unsentBody: (time) =>
      `გახსენით აპი იქ, სადაც ინტერნეტია, თორემ კონტაქტებს განგაშს გავუგზავნით. ვადა: ${time}.`,
    missedTitle: (time) => `ტაიმერის ვადა ამოიწურა: ${time}`,
    missedBody: 'თუ კარგად ხართ, განგაშის გასაუქმებლად გახსენით აპი და დააჭირეთ „უსაფრთხოდ ვარ“.',
    localBody: 'ეს მხოლოდ შეხსენებაა. ის არავის არაფერს ატყობინებს.',
    deniedTitle: 'შეხსენებებს ვერ მიიღებთ',
    deniedBody: 'შეტყობინებები გამორთულია. განგაში მაინც დროულად გაიგზავნება, ამიტომ დროს თვალი ადევნეთ.',
    allow: 'შეტყობინებების დაშვება',
    inexactTitle: 'შეხსენებამ შეიძლება დაიგვიანოს',
    inexactBody: 'თუ აპს „მაღვიძარები და შეხსენებები“ არ აქვს დაშვებული. თავად განგაში არ დაიგვიანებს.',
    offerLocal: 'მხოლოდ შეხსენება',
    localTitle: (time) => `შეხსენება: ${time}`,
    localWarning: 'შეხსენება მხოლოდ ამ ტელეფონზე დარეკავს. არავის ეცნობება.',
    cancelLocal: 'შეხსენების გაუქმება',
    localFailed: 'შეხსენება არ დაყენდა: შეტყობინებები გამორთულია.',
  },
  ru: {
    dueTitle: 'Вы в безопасности?',
    dueBody: (time) =>
      `Откройте приложение и нажмите «Я в безопасности» до ${time}, иначе мы оповестим контакты.`,
    unsentBody: (time) =>
      `Откройте приложение там, где есть интернет, до ${time}, иначе мы оповестим контакты.`,
    missedTitle: (time) => `Срок таймера истёк в ${time}`,
    missedBody:
      'Если всё в порядке, откройте приложение и нажмите «Я в безопасности», чтобы отменить тревогу.',
    localBody: 'Это только напоминание. Оно никого не оповещает.',
    deniedTitle: 'Напоминаний не будет',
    deniedBody: 'Уведомления выключены. Тревога всё равно уйдёт вовремя, поэтому следите за часами.',
    allow: 'Разрешить уведомления',
    inexactTitle: 'Напоминания могут опоздать',
    inexactBody: 'Если приложению не разрешены «Будильники и напоминания». Сама тревога не задержится.',
    offerLocal: 'Только напомнить',
    localTitle: (time) => `Напоминание в ${time}`,
    localWarning: 'Напоминание сработает только на этом телефоне. Никто не будет оповещён.',
    cancelLocal: 'Отменить напоминание',
    localFailed: 'Напоминание не задано: уведомления выключены.',
  },
});
