import { defineMessages } from '../../../language';

export const guideMessages = defineMessages({
  en: {
    knownScam: (title: string, body: string) => `A known scam to watch for: “${title}”. ${body}`,
    scamSteps: 'If it happens:',
    scamList: 'These are scams that I have reports of. There may be others:',
    exchange:
      'Change money only at a bank or a licensed booth, and ask for the final sum before you hand anything over.',
    phrase: (meaning: string, georgian: string, sound: string) =>
      `“${meaning}” in Georgian:\n${georgian}\nSay it like this: ${sound}`,
    showPhrase: 'You can also open the card and show it on your screen.',
    otherPhrases: 'These phrases may help. I cannot translate anything outside my safety phrasebook:',
    numbers: 'Call 112 for police, ambulance, fire and rescue, at any hour. Other lines:',
    apps: { ride: 'Ride apps that work in Georgia:', scooter: 'Scooter apps that work in Georgia:' },
    taxiSafety:
      'A ride booked in an app is the safer choice, above all at night. Refuse drivers who approach you.',
    otherTowns: 'I do not know whether they work in other towns.',
    noNationality:
      'Name the country in your question, or choose your nationality in Profile, and I will give you the embassy’s address and number.',
    noEmbassy: 'I have no confirmed embassy contact for that country. Check its foreign ministry’s website.',
    noLiveNews: 'I have no live news, so I cannot tell you what is happening today.',
    noVenues: 'I have no list of bars or clubs to recommend.',
    callWithoutSim:
      'I do not know whether 112 connects without a SIM card. Try it, and if it fails, ask anyone nearby to call.',
    simAtAirport: 'I only know how to get a SIM card at the airport.',
    noAirportDetails:
      'I do not know the airport’s hours or facilities, or its rules on sleeping there. Ask its staff.',
    time: (time: string) => `It is ${time}.`,
    checkIn:
      'Start a check-in from Help and choose how long you will be out. If you do not press “I’m safe” in time, we text your trusted contacts your last known location. Starting and confirming need a connection.',
    fakeCall:
      'Open Fake call in Help, then choose a caller name and a delay. Your phone rings as if someone were calling, which gives you a reason to leave.',
    shareLocation:
      'Press SOS, then Share location. A text with a map link opens, addressed to your trusted contact. You still need to press Send.',
  },
  ka: {
    knownScam: (title, body) => `ცნობილი თაღლითობა: „${title}“. ${body}`,
    scamSteps: 'თუ ასე მოხდა:',
    scamList: 'ამ თაღლითობების შესახებ ცნობები მაქვს. შეიძლება სხვებიც იყოს:',
    exchange: 'ფული მხოლოდ ბანკში ან ლიცენზირებულ ჯიხურში გადაცვალეთ და საბოლოო თანხა წინასწარ იკითხეთ.',
    phrase: (_meaning, georgian) => `თქვით ასე: „${georgian}“`,
    showPhrase: 'შეგიძლიათ ბარათი გახსნათ და ეკრანზე აჩვენოთ.',
    otherPhrases: 'მხოლოდ უსაფრთხოების ფრაზები მაქვს და სხვას ვერაფერს ვთარგმნი. რამდენიმე სასარგებლო ფრაზა:',
    numbers:
      'პოლიციის, სასწრაფოს, სახანძროსა და მაშველების გამოსაძახებლად ნებისმიერ დროს დარეკეთ 112-ზე. სხვა ნომრები:',
    apps: {
      ride: 'ტაქსის აპები, რომლებიც საქართველოში მუშაობს:',
      scooter: 'სკუტერის აპები, რომლებიც საქართველოში მუშაობს:',
    },
    taxiSafety:
      'აპით გამოძახებული ტაქსი უფრო უსაფრთხოა, განსაკუთრებით ღამით. უარი უთხარით მძღოლებს, რომლებიც თავად მოგმართავენ.',
    otherTowns: 'სხვა ქალაქებში მუშაობს თუ არა, არ ვიცი.',
    noNationality:
      'კითხვაში ქვეყანა დაასახელეთ ან პროფილში აირჩიეთ მოქალაქეობა და საელჩოს მისამართსა და ნომერს გეტყვით.',
    noEmbassy:
      'ამ ქვეყნის საელჩოს დადასტურებული კონტაქტი არ მაქვს. ნახეთ მისი საგარეო საქმეთა სამინისტროს საიტი.',
    noLiveNews: 'მიმდინარე ამბები არ მაქვს, ამიტომ ვერ გეტყვით, დღეს რა ხდება.',
    noVenues: 'ბარებისა და კლუბების სია არ მაქვს, რომ რომელიმე გირჩიოთ.',
    callWithoutSim:
      'არ ვიცი, SIM-ბარათის გარეშე 112-ზე ზარი გავა თუ არა. სცადეთ, და თუ არ გამოვა, ახლოს მყოფს სთხოვეთ, დარეკოს.',
    simAtAirport: 'მხოლოდ ის ვიცი, როგორ იშოვოთ SIM-ბარათი აეროპორტში.',
    noAirportDetails:
      'აეროპორტის სამუშაო საათები, მომსახურება და იქ დაძინების წესები არ ვიცი. ჰკითხეთ აეროპორტის თანამშრომლებს.',
    time: (time) => `ახლა არის ${time}.`,
    checkIn:
      'დახმარების გვერდზე ჩართეთ უსაფრთხოების ტაიმერი და აირჩიეთ დრო. თუ დროულად არ დააჭერთ ღილაკს „უსაფრთხოდ ვარ“, სანდო კონტაქტებს SMS-ით თქვენს ბოლო მდებარეობას გავუგზავნით. ჩართვასა და დადასტურებას ინტერნეტი სჭირდება.',
    fakeCall:
      'დახმარების გვერდზე გახსენით ცრუ ზარი, აირჩიეთ სახელი და დაყოვნება. ტელეფონი დარეკავს და წასვლის მიზეზი გექნებათ.',
    shareLocation:
      'დააჭირეთ SOS-ს, შემდეგ მდებარეობის გაზიარებას. გაიხსნება სანდო კონტაქტისთვის მომზადებული SMS რუკის ბმულით. გაგზავნას თავად უნდა დააჭიროთ.',
  },
  ru: {
    knownScam: (title, body) => `Известная схема обмана: «${title}». ${body}`,
    scamSteps: 'Если это случилось:',
    scamList: 'Вот схемы, о которых у меня есть сведения. Могут быть и другие:',
    exchange:
      'Меняйте деньги только в банке или лицензированном обменнике и заранее спрашивайте итоговую сумму.',
    phrase: (meaning, georgian, sound) =>
      `«${meaning}» по-грузински:\n${georgian}\nПроизносится так: ${sound}`,
    showPhrase: 'Можно также открыть карточку и показать её на экране.',
    otherPhrases:
      'У меня есть только разговорник для безопасности, остальное я перевести не могу. Несколько полезных фраз:',
    numbers: 'Полиция, скорая, пожарные и спасатели — 112, круглосуточно. Другие линии:',
    apps: {
      ride: 'Приложения такси, которые работают в Грузии:',
      scooter: 'Приложения самокатов, которые работают в Грузии:',
    },
    taxiSafety:
      'Безопаснее заказывать такси в приложении, особенно ночью. Отказывайте водителям, которые подходят сами.',
    otherTowns: 'Работают ли они в других городах, я не знаю.',
    noNationality:
      'Назовите в вопросе страну или выберите гражданство в профиле, и я дам адрес и номер посольства.',
    noEmbassy:
      'Подтверждённых контактов посольства этой страны у меня нет. Посмотрите сайт её министерства иностранных дел.',
    noLiveNews: 'Свежих новостей у меня нет, поэтому я не знаю, что происходит сегодня.',
    noVenues: 'Списка баров и клубов, которые можно посоветовать, у меня нет.',
    callWithoutSim:
      'Я не знаю, пройдёт ли звонок на 112 без SIM-карты. Попробуйте, а если не получится, попросите позвонить любого человека рядом.',
    simAtAirport: 'Я знаю только, как получить SIM-карту в аэропорту.',
    noAirportDetails:
      'Я не знаю, когда аэропорт открыт, какие в нём услуги и разрешено ли там спать. Спросите у его сотрудников.',
    time: (time) => `Сейчас ${time}.`,
    checkIn:
      'Включите таймер безопасности в разделе «Помощь» и выберите время. Если вы вовремя не нажмёте «Я в безопасности», мы отправим доверенным контактам SMS с вашим последним местоположением. Для запуска и подтверждения нужен интернет.',
    fakeCall:
      'Откройте ложный звонок в разделе «Помощь», выберите имя и задержку. Телефон зазвонит, и у вас будет повод уйти.',
    shareLocation:
      'Нажмите SOS, затем «Отправить геопозицию». Откроется SMS доверенному контакту со ссылкой на карту. Отправить его нужно самостоятельно.',
  },
});
