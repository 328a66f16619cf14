import { defineMessages } from '@travel-safety/domain/language';

// The traveller's name is always a nominative subject, and no sentence depends on the traveller's gender.
export const alertPageMessages = defineMessages({
  en: {
    missed: {
      badge: 'Missed check-in',
      title: (name: string) => `${name} hasn't checked in`,
      summary: (time: string) =>
        `You are a trusted contact for this trip to Georgia. A safety timer ran out at ${time}. It may only be a flat battery or no signal, but please call now.`,
    },
    duress: {
      badge: 'Silent alarm',
      title: (name: string) => `${name} may be in danger`,
      summary: (time: string) =>
        `At ${time}, a secret PIN was entered that means "I am being forced". Do not call or text the traveller. Call the police.`,
    },
    safe: {
      badge: 'All clear',
      title: (name: string) => `${name} has checked in`,
      summary: '"I\'m safe" was pressed on the phone. The alert is over and the location has been erased.',
      advice:
        'If you called the police or an embassy, let them know. If you are still unsure, call and talk.',
    },
    unresolved: {
      title: 'Another alert is still active',
      summary:
        'This timer was stopped on the phone, but another alert to your number has not ended. Open its link.',
    },
    inactive: {
      badge: 'Check-in alert',
      title: 'This link is not active',
      summary:
        'A link stops working after the traveller checks in or removes you as a contact, or after 7 days.',
    },
    inactiveAdvice:
      'Check that you opened the whole link, look for a newer text from us, or contact the traveller.',
    noteTitle: "The traveller's note",
    askAroundStep: {
      title: 'No answer? Ask people nearby',
      detail: 'Call the hotel, host, guide or travel companions, if you know them.',
    },
    doNotCallStep: {
      title: 'Do not call or text the traveller',
      detail: 'Someone else may be holding the phone and would learn about the alarm.',
    },
    policeNowTitle: 'Call the police now',
    embassyTitle: 'Call the embassy',
    embassyDetail: (country: string) =>
      `Nationality: ${country}. Consular staff can contact the Georgian police.`,
    noEmbassy:
      "We have no number to show. Look up the emergency line of the traveller's foreign ministry or of its embassy in Georgia.",
    source: (source: string) => `Source: ${source}`,
    detailsStep: {
      title: 'Tell them what you know',
      detail:
        'Give the full name, the phone number and the details on this page. We have not contacted any emergency service.',
    },
    optOut: {
      stop: {
        title: 'Not meant for you?',
        detail:
          'You can stop all alerts and all-clears to your number. The traveller will see this in the app.',
        button: 'Stop messages to my number',
      },
      resume: {
        title: 'Messages are stopped',
        detail:
          'We will send no alerts or all-clears to your number. You can undo this while this link works.',
        button: 'Receive messages again',
      },
    },
  },
  ka: {
    missed: {
      badge: 'ტაიმერი ამოიწურა',
      title: (name) => `${name} დროულად არ გამოგვეხმაურა`,
      summary: (time) =>
        `თქვენ მისი სანდო კონტაქტი ხართ. უსაფრთხოების ტაიმერი ამოიწურა: ${time}. შესაძლოა, ტელეფონი დაჯდა ან კავშირი არ არის, მაგრამ გთხოვთ, ახლავე დაურეკოთ.`,
    },
    duress: {
      badge: 'ფარული განგაში',
      title: (name) => `${name} შესაძლოა საფრთხეში იყოს`,
      summary: (time) =>
        `შეყვანილია საიდუმლო PIN-კოდი, რომელიც ნიშნავს: „მაიძულებენ“ (${time}). მას ნუ დაურეკავთ და ნუ მისწერთ. დარეკეთ პოლიციაში.`,
    },
    safe: {
      badge: 'განგაში გაუქმებულია',
      title: (name) => `${name} გამოგვეხმაურა`,
      summary: 'ტელეფონიდან მივიღეთ დასტური „უსაფრთხოდ ვარ“. განგაში დასრულდა და მდებარეობა წაშლილია.',
      advice: 'თუ პოლიციას ან საელჩოს მიმართეთ, შეატყობინეთ მათ. თუ ეჭვი გრჩებათ, დაურეკეთ და დაელაპარაკეთ.',
    },
    unresolved: {
      title: 'სხვა განგაში კვლავ ძალაშია',
      summary:
        'ეს ტაიმერი ტელეფონიდან გამოირთო, მაგრამ თქვენს ნომერზე გამოგზავნილი სხვა განგაში არ გაუქმებულა. გახსენით მისი ბმული.',
    },
    inactive: {
      badge: 'უსაფრთხოების ტაიმერი',
      title: 'ეს ბმული არ მოქმედებს',
      summary: 'ბმული უქმდება, როცა მოგზაური გამოგვეხმაურება, კონტაქტებიდან წაგშლით ან 7 დღე გავა.',
    },
    inactiveAdvice:
      'შეამოწმეთ, სრულად გახსენით თუ არა ბმული, მოძებნეთ ჩვენი ახალი შეტყობინება ან დაუკავშირდით მოგზაურს.',
    noteTitle: 'მოგზაურის შენიშვნა',
    askAroundStep: {
      title: 'არ გპასუხობთ? ჰკითხეთ ახლომყოფებს',
      detail: 'დაურეკეთ სასტუმროს, მასპინძელს, გიდს ან თანამგზავრებს, თუ მათ იცნობთ.',
    },
    doNotCallStep: {
      title: 'მოგზაურს ნუ დაურეკავთ და ნუ მისწერთ',
      detail: 'ტელეფონი შეიძლება სხვას ეჭიროს და განგაშის შესახებ შეიტყოს.',
    },
    policeNowTitle: 'ახლავე დარეკეთ პოლიციაში',
    embassyTitle: 'დარეკეთ საელჩოში',
    embassyDetail: (country) =>
      `მოქალაქეობა: ${country}. საკონსულოს შეუძლია საქართველოს პოლიციას დაუკავშირდეს.`,
    noEmbassy:
      'ნომერი არ გვაქვს. მოძებნეთ მოგზაურის ქვეყნის საგარეო საქმეთა სამინისტროს ან საელჩოს ცხელი ხაზი.',
    source: (source) => `წყარო: ${source}`,
    detailsStep: {
      title: 'უთხარით, რაც იცით',
      detail:
        'გადაეცით სახელი და გვარი, ტელეფონის ნომერი და ამ გვერდის მონაცემები. საგანგებო სამსახურებს ჩვენ არ დავკავშირებივართ.',
    },
    optOut: {
      stop: {
        title: 'შეცდომით მიიღეთ?',
        detail:
          'შეგიძლიათ უარი თქვათ განგაშისა და მისი გაუქმების ყველა შეტყობინებაზე. მოგზაური ამას აპში ნახავს.',
        button: 'შეტყობინებების შეწყვეტა',
      },
      resume: {
        title: 'შეტყობინებები შეწყვეტილია',
        detail:
          'განგაშისა და მისი გაუქმების შესახებ აღარ მოგწერთ. აღდგენა შეგიძლიათ, სანამ ეს ბმული მოქმედებს.',
        button: 'შეტყობინებების აღდგენა',
      },
    },
  },
  ru: {
    missed: {
      badge: 'Таймер истёк',
      title: (name) => `${name} не выходит на связь`,
      summary: (time) =>
        `Вы — доверенный контакт в этой поездке по Грузии. Таймер безопасности истёк: ${time}. Возможно, просто сел телефон или нет сети, но, пожалуйста, позвоните сейчас.`,
    },
    duress: {
      badge: 'Скрытая тревога',
      title: (name) => `${name} может быть в опасности`,
      summary: (time) =>
        `Введён секретный PIN-код, который означает «меня заставляют» (${time}). Не звоните и не пишите на этот телефон. Звоните в полицию.`,
    },
    safe: {
      badge: 'Отбой тревоги',
      title: (name) => `${name} снова на связи`,
      summary: 'На телефоне нажата кнопка «Я в безопасности». Тревога отменена, местоположение удалено.',
      advice:
        'Если вы обращались в полицию или посольство, сообщите им. Если сомнения остались, позвоните и поговорите.',
    },
    unresolved: {
      title: 'Другая тревога остаётся в силе',
      summary:
        'Этот таймер остановлен с телефона, но другая тревога, о которой мы вам писали, не отменена. Откройте её ссылку.',
    },
    inactive: {
      badge: 'Таймер безопасности',
      title: 'Эта ссылка не действует',
      summary:
        'Ссылка перестаёт работать, когда человек выходит на связь или удаляет вас из контактов, либо через 7 дней.',
    },
    inactiveAdvice:
      'Проверьте, целиком ли открыта ссылка, поищите более новое SMS от нас или свяжитесь с человеком напрямую.',
    noteTitle: 'Оставленная заметка',
    askAroundStep: {
      title: 'Нет ответа? Спросите тех, кто рядом',
      detail: 'Позвоните в гостиницу, хозяевам жилья, гиду или попутчикам, если вы их знаете.',
    },
    doNotCallStep: {
      title: 'Не звоните и не пишите этому человеку',
      detail: 'Телефон может быть в чужих руках, и тогда о тревоге узнают.',
    },
    policeNowTitle: 'Сразу звоните в полицию',
    embassyTitle: 'Позвоните в посольство',
    embassyDetail: (country) => `Гражданство: ${country}. Консульство может связаться с полицией Грузии.`,
    noEmbassy: 'У нас нет номера. Найдите экстренную линию МИД или посольства страны этого человека.',
    source: (source) => `Источник: ${source}`,
    detailsStep: {
      title: 'Расскажите, что знаете',
      detail:
        'Назовите имя и фамилию, номер телефона и данные с этой страницы. Мы в экстренные службы не обращались.',
    },
    optOut: {
      stop: {
        title: 'Сообщение пришло по ошибке?',
        detail: 'Можно отказаться от всех сообщений о тревоге и её отмене. Человек увидит это в приложении.',
        button: 'Не присылать мне сообщения',
      },
      resume: {
        title: 'Сообщения отключены',
        detail: 'Мы не будем писать вам о тревоге и её отмене. Передумать можно, пока действует эта ссылка.',
        button: 'Снова получать сообщения',
      },
    },
  },
});
