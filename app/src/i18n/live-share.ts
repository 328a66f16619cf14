import { defineMessages } from '@travel-safety/domain/language';

export const liveShareMessages = defineMessages({
  en: {
    statuses: {
      starting: { title: 'Starting the live link…', body: 'It updates only while this app is open.' },
      unregistered: {
        title: 'The live link is not working yet',
        body: 'We cannot reach our server. Keep the app open: we keep trying.',
      },
      live: { title: 'Live link is on', body: 'It updates only while this app is open.' },
      interrupted: {
        title: 'The live link is not updating',
        body: 'We cannot reach our server. Keep the app open: we keep trying.',
      },
      stopping: { title: 'Stopping the live link…', body: 'No new position is being shared.' },
      'stop-failed': {
        title: 'The live link is not closed yet',
        body: 'It may show your last position until we reach our server.',
      },
    },
    endsAt: (time: string) => `It ends at ${time}.`,
    whileOpen: 'Updates only while this app is open',
    stop: 'Stop',
    stopSharing: 'Stop the live link',
  },
  ka: {
    statuses: {
      starting: { title: 'ცოცხალი ბმული ირთვება…', body: 'ახლდება მხოლოდ მაშინ, როცა აპი ღიაა.' },
      unregistered: {
        title: 'ცოცხალი ბმული ჯერ არ მუშაობს',
        body: 'სერვერს ვერ ვუკავშირდებით. აპი ღია დატოვეთ.',
      },
      live: { title: 'ცოცხალი ბმული ჩართულია', body: 'ახლდება მხოლოდ მაშინ, როცა აპი ღიაა.' },
      interrupted: { title: 'ცოცხალი ბმული არ ახლდება', body: 'სერვერს ვერ ვუკავშირდებით. აპი ღია დატოვეთ.' },
      stopping: { title: 'ცოცხალი ბმული ითიშება…', body: 'ახალი მდებარეობა აღარ იგზავნება.' },
      'stop-failed': {
        title: 'ცოცხალი ბმული ჯერ არ დახურულა',
        body: 'სერვერთან დაკავშირებამდე შეიძლება ბოლო მდებარეობა ჩანდეს.',
      },
    },
    endsAt: (time) => `დასრულდება: ${time}.`,
    whileOpen: 'ახლდება, სანამ აპი ღიაა',
    stop: 'გათიშვა',
    stopSharing: 'ბმულის გათიშვა',
  },
  ru: {
    statuses: {
      starting: { title: 'Включаем трансляцию…', body: 'Обновляется, только пока приложение открыто.' },
      unregistered: {
        title: 'Трансляция пока не работает',
        body: 'Нет связи с сервером. Не закрывайте приложение.',
      },
      live: { title: 'Трансляция геопозиции идёт', body: 'Обновляется, только пока приложение открыто.' },
      interrupted: {
        title: 'Трансляция не обновляется',
        body: 'Нет связи с сервером. Не закрывайте приложение.',
      },
      stopping: { title: 'Выключаем трансляцию…', body: 'Новая геопозиция не отправляется.' },
      'stop-failed': {
        title: 'Трансляция ещё не закрыта',
        body: 'Пока нет связи с сервером, по ссылке может быть видно последнее место.',
      },
    },
    endsAt: (time) => `Закончится в ${time}.`,
    whileOpen: 'Только пока приложение открыто',
    stop: 'Стоп',
    stopSharing: 'Остановить трансляцию',
  },
});
