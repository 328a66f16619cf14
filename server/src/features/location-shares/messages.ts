import { defineMessages } from '@travel-safety/domain/language';

export const sharePageMessages = defineMessages({
  en: {
    badge: 'Live location',
    title: (name: string) => `${name} is asking for help`,
    untitled: 'The sender of this link is asking for help',
    summary: (time: string) =>
      `The location updates only while the app is open on the phone. Sharing ends at ${time}.`,
    stale: 'The phone is not sending new locations. The app may be closed, or there may be no signal.',
    unknown: {
      title: 'No location here yet',
      summary:
        'The phone has not connected yet, or this link is old or incomplete. Use the map link in the text message.',
    },
    ended: {
      title: 'Location sharing has ended',
      summary:
        'It was stopped on the phone, or an hour has passed. This does not tell you whether all is well.',
    },
  },
  ka: {
    badge: 'მიმდინარე მდებარეობა',
    title: (name) => `${name} დახმარებას ითხოვს`,
    untitled: 'ამ ბმულის გამომგზავნი დახმარებას ითხოვს',
    summary: (time) =>
      `მდებარეობა ახლდება მხოლოდ მაშინ, როცა ტელეფონზე აპი გახსნილია. გაზიარება დასრულდება: ${time}.`,
    stale: 'ტელეფონი ახალ მდებარეობას არ აგზავნის. შესაძლოა, აპი დახურულია ან კავშირი არ არის.',
    unknown: {
      title: 'მდებარეობა ჯერ არ ჩანს',
      summary:
        'ტელეფონი ჯერ არ დაკავშირებულა, ან ბმული ძველი ან არასრულია. გამოიყენეთ შეტყობინებაში მოცემული რუკის ბმული.',
    },
    ended: {
      title: 'მდებარეობის გაზიარება დასრულდა',
      summary: 'ის ტელეფონიდან შეწყდა, ან ერთი საათი გავიდა. ეს არ ნიშნავს, რომ ყველაფერი რიგზეა.',
    },
  },
  ru: {
    badge: 'Трансляция местоположения',
    title: (name) => `${name} просит о помощи`,
    untitled: 'Отправитель этой ссылки просит о помощи',
    summary: (time) =>
      `Местоположение обновляется, только пока приложение открыто на телефоне. Конец трансляции: ${time}.`,
    stale: 'Телефон не передаёт новое местоположение. Возможно, приложение закрыто или нет сети.',
    unknown: {
      title: 'Местоположения пока нет',
      summary:
        'Телефон ещё не вышел на связь, либо ссылка устарела или неполная. Откройте ссылку на карту из SMS.',
    },
    ended: {
      title: 'Трансляция закончилась',
      summary: 'Её остановили на телефоне, или прошёл час. Это не означает, что всё в порядке.',
    },
  },
});
