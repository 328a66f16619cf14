import { defineMessages } from '@travel-safety/domain/language';

export const checkInSetupMessages = defineMessages({
  en: {
    title: 'Check-in timer',
    question: 'I will be back in',
    promise: (time: string) =>
      `If you have not confirmed by ${time}, we text your contacts, even with your phone off.`,
    needsInternet: 'Confirming needs internet. On a hike, allow time to get back into signal.',
    duration: 'Duration',
    shorter: 'Less time',
    longer: 'More time',
    note: 'Note (optional)',
    noteHint: 'Where you are going, with whom, a number plate. Seen only after an alert.',
    start: 'Start check-in',
    noContactTitle: 'Add someone to alert',
    noContactBody: 'A check-in needs at least one trusted contact. They need no app.',
    optedOutTitle: (name: string) => `${name} has stopped our messages`,
    optedOutBody: 'They will get no alert. Talk to them, or add another contact.',
    offlineTitle: 'A check-in cannot start without internet',
    unconfirmedTitle: 'Your check-in may not have started',
    unconfirmedBody:
      'Do not rely on it. We keep asking the server. If it did start, it will appear here, and you must end it to avoid an alert.',
    alreadyRunning: 'An earlier check-in is still running. No new one was started.',
    notStarted: 'The check-in did not start',
    errors: {
      contacts_opted_out: 'All your contacts have stopped our messages. Add another contact.',
      rate_limited: 'The limit on check-ins for this phone or these contacts is reached. Try again later.',
      other: 'Our server cannot take it now. Try again, or tell a contact your plan yourself.',
    },
    preview: 'Preview the alert',
    previewDetail: 'See the SMS, and tell your contacts to expect it',
    previewIntro:
      'This is only a preview. The real SMS comes from a number they do not know, so tell them about it first.',
    previewPage:
      'Its last link opens a page with your last position, battery level and note, and what to do, step by step.',
    introduce: (name: string) => `Tell ${name} to expect it`,
  },
  ka: {
    title: 'უსაფრთხოების ტაიმერი',
    question: 'დაბრუნებამდე მჭირდება',
    promise: (time) =>
      `ვადა: ${time}. თუ არ დაადასტურებთ, კონტაქტებს მივწერთ, ტელეფონი გამორთულიც რომ გქონდეთ.`,
    needsInternet:
      'დადასტურებას ინტერნეტი სჭირდება. ლაშქრობისას კავშირის ზონაში დაბრუნების დროც გაითვალისწინეთ.',
    duration: 'ხანგრძლივობა',
    shorter: 'ნაკლები დრო',
    longer: 'მეტი დრო',
    note: 'შენიშვნა (არასავალდებულო)',
    noteHint: 'სად მიდიხართ, ვისთან ერთად, მანქანის ნომერი. გამოჩნდება მხოლოდ განგაშის შემდეგ.',
    start: 'ტაიმერის ჩართვა',
    noContactTitle: 'დაამატეთ, ვის შევატყობინოთ',
    noContactBody: 'ტაიმერს ერთი სანდო კონტაქტი მაინც სჭირდება. მას აპი არ დასჭირდება.',
    optedOutTitle: (name) => `${name} ჩვენს შეტყობინებებზე უარს ამბობს`,
    optedOutBody: 'ის განგაშს ვერ მიიღებს. დაელაპარაკეთ, ან სხვა კონტაქტი დაამატეთ.',
    offlineTitle: 'ინტერნეტის გარეშე ტაიმერი ვერ ჩაირთვება',
    unconfirmedTitle: 'ტაიმერი შესაძლოა არ ჩართულა',
    unconfirmedBody:
      'ნუ დაეყრდნობით. სერვერთან შემოწმებას ვაგრძელებთ. თუ ჩაირთო, აქ გამოჩნდება და უნდა დაასრულოთ, რომ განგაში არ გაიგზავნოს.',
    alreadyRunning: 'წინა ტაიმერი ჯერ კიდევ ჩართულია. ახალი არ ჩართულა.',
    notStarted: 'ტაიმერი არ ჩაირთო',
    errors: {
      contacts_opted_out: 'ყველა კონტაქტმა ჩვენი შეტყობინებები გათიშა. დაამატეთ სხვა კონტაქტი.',
      rate_limited: 'ამ ტელეფონის ან კონტაქტების ლიმიტი ამოიწურა. სცადეთ მოგვიანებით.',
      other: 'სერვერი ახლა ვერ იღებს მოთხოვნას. სცადეთ ხელახლა, ან გეგმა კონტაქტს თავად გააგებინეთ.',
    },
    preview: 'განგაშის ნიმუში',
    previewDetail: 'ნახეთ SMS და გააფრთხილეთ კონტაქტები',
    previewIntro: 'ეს მხოლოდ ნიმუშია. ნამდვილი SMS უცნობი ნომრიდან მიუვათ, ამიტომ წინასწარ გააფრთხილეთ.',
    previewPage:
      'ბოლო ბმული ხსნის გვერდს, სადაც ჩანს თქვენი ბოლო მდებარეობა, ბატარეის მუხტი, შენიშვნა და როგორ მოიქცნენ.',
    introduce: (name) => `გაფრთხილება: ${name}`,
  },
  ru: {
    title: 'Таймер безопасности',
    question: 'Я вернусь через',
    promise: (time) => `Если вы не отметитесь до ${time}, мы напишем контактам, даже если телефон выключен.`,
    needsInternet: 'Чтобы отметиться, нужен интернет. В походе учтите время на дорогу туда, где есть связь.',
    duration: 'Длительность',
    shorter: 'Меньше времени',
    longer: 'Больше времени',
    note: 'Заметка (необязательно)',
    noteHint: 'Куда и с кем вы идёте, номер машины. Её увидят только после тревоги.',
    start: 'Запустить таймер',
    noContactTitle: 'Добавьте, кого оповестить',
    noContactBody: 'Для таймера нужен хотя бы один доверенный контакт. Приложение ему не нужно.',
    optedOutTitle: (name) => `${name} отказывается от наших SMS`,
    optedOutBody: 'Этот человек не получит тревогу. Поговорите с ним или добавьте другой контакт.',
    offlineTitle: 'Без интернета таймер не запустить',
    unconfirmedTitle: 'Таймер мог не запуститься',
    unconfirmedBody:
      'Не полагайтесь на него. Мы продолжаем проверять. Если он запущен, то появится здесь, и его нужно остановить, чтобы не ушла тревога.',
    alreadyRunning: 'Прежний таймер ещё идёт. Новый не запущен.',
    notStarted: 'Таймер не запущен',
    errors: {
      contacts_opted_out: 'Все ваши контакты отключили наши SMS. Добавьте другой контакт.',
      rate_limited: 'Лимит таймеров для этого телефона или этих контактов исчерпан. Попробуйте позже.',
      other: 'Сервер сейчас не может его принять. Повторите или сами сообщите контакту о своих планах.',
    },
    preview: 'Образец тревоги',
    previewDetail: 'Посмотрите SMS и предупредите контакты',
    previewIntro:
      'Это только образец. Настоящее SMS придёт с незнакомого номера, поэтому предупредите о нём заранее.',
    previewPage:
      'Последняя ссылка ведёт на страницу с вашей геопозицией, зарядом батареи, заметкой и порядком действий.',
    introduce: (name) => `Предупредить: ${name}`,
  },
});
