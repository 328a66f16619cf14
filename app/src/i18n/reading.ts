import { defineMessages } from '@travel-safety/domain/language';

export const readingMessages = defineMessages({
  en: {
    unrated: 'No rating for this area',
    unratedBody: 'We have not assessed this area. That does not mean it is safe, or that it is unsafe.',
    approximate: 'Approximate',
    approximateBody: (distance: string) =>
      `This point is not rated. The score is that of the nearest zone, ${distance} away.`,
    littleInformationBody:
      'We know little about this area, so do not take the score as a sign that it is safe.',
    darkness: { alreadyDark: 'It is already dark', stillDark: 'It is still dark' },
    useNightScore: (score: number, word: string) => `Go by the night score: ${score} of 5, “${word}”.`,
    showBasis: 'Why this score?',
    hideBasis: 'Back to the reading',
    occupiedTitle: { inside: 'Do not travel here', near: 'Occupied territory within 5 km' },
    occupiedBody: {
      inside: (name: string) =>
        `${name} is occupied and outside the Georgian government’s control. You risk detention and mines, and your embassy may be unable to help. The line on this map is not exact.`,
      near: (name: string) =>
        `${name} is close. The line is often unmarked, people are detained near it, and there may be mines. Keep away from it, except to pass on the E60 highway.`,
    },
    russianBorderTitle: 'Russian border within 5 km',
    russianBorderBody:
      'Canada advises against all travel in this strip. Carry your passport, and never cross the border outside the official checkpoint.',
    distanceFromYou: (distance: string) => `${distance} from you`,
    unconfirmed: 'Unconfirmed',
    unconfirmedBody: 'From a volunteer map. It may have moved or closed.',
    unconfirmedHospitalBody:
      'From a volunteer map. It may have closed, or may not take emergencies. In an emergency call 112.',
    mapDataSource: (date: string) => `Source: OpenStreetMap, ${date}`,
    hours: 'Opening hours',
    call: 'Call',
    alsoHere: 'Also here',
  },
  ka: {
    unrated: 'ამ ადგილის შეფასება არ არის',
    unratedBody: 'ეს ადგილი არ შეგვიფასებია. ეს არც იმას ნიშნავს, რომ უსაფრთხოა, და არც იმას, რომ სახიფათოა.',
    approximate: 'მიახლოებითი',
    approximateBody: (distance) =>
      `ეს წერტილი შეფასებული არ არის. ნაჩვენებია უახლოესი ზონის ქულა; მანძილი: ${distance}.`,
    littleInformationBody: 'ამ ადგილის შესახებ ცოტა ვიცით, ამიტომ ქულას უსაფრთხოების ნიშნად ნუ მიიჩნევთ.',
    darkness: { alreadyDark: 'უკვე ბნელა', stillDark: 'ჯერ კიდევ ბნელა' },
    useNightScore: (score, word) => `იხელმძღვანელეთ ღამის ქულით: 5-დან ${score}, „${word}“.`,
    showBasis: 'რატომ ეს ქულა?',
    hideBasis: 'შეფასებაზე დაბრუნება',
    occupiedTitle: { inside: 'აქ არ გაემგზავროთ', near: 'ოკუპირებულ ტერიტორიამდე 5 კმ-ზე ნაკლებია' },
    occupiedBody: {
      inside: (name) =>
        `${name} ოკუპირებულია და მას საქართველოს მთავრობა ვერ აკონტროლებს. არსებობს დაკავებისა და ნაღმების საფრთხე, საელჩომ კი შეიძლება ვერ შეძლოს დახმარება. ხაზი ამ რუკაზე ზუსტი არ არის.`,
      near: (name) =>
        `${name} ახლოსაა. ხაზი ხშირად მონიშნული არ არის, მის სიახლოვეს ადამიანებს აკავებენ და შესაძლოა ნაღმები იყოს. ნუ მიუახლოვდებით; გამონაკლისია E60 მაგისტრალით გავლა.`,
    },
    russianBorderTitle: 'რუსეთის საზღვრამდე 5\u00a0კმ-\u2060ზე ნაკლებია',
    russianBorderBody:
      'კანადა ამ ზოლში მოგზაურობას არ გირჩევთ. თან იქონიეთ პასპორტი და საზღვარი მხოლოდ ოფიციალურ გამშვებ პუნქტზე გადაკვეთეთ.',
    distanceFromYou: (distance) => `თქვენგან ${distance}`,
    unconfirmed: 'დაუდასტურებელი',
    unconfirmedBody: 'მოხალისეების რუკიდან. შესაძლოა, გადავიდა ან დაიხურა.',
    unconfirmedHospitalBody:
      'მოხალისეების რუკიდან. შესაძლოა, დაიხურა ან გადაუდებელ პაციენტებს არ იღებს. გადაუდებელ შემთხვევაში დარეკეთ 112-ზე.',
    mapDataSource: (date) => `წყარო: OpenStreetMap, ${date}`,
    hours: 'სამუშაო საათები',
    call: 'დარეკვა',
    alsoHere: 'ასევე აქ',
  },
  ru: {
    unrated: 'Для этого места нет оценки',
    unratedBody: 'Мы не оценивали это место. Это не значит ни что здесь безопасно, ни что здесь опасно.',
    approximate: 'Приблизительно',
    approximateBody: (distance) =>
      `У этой точки нет оценки. Показан балл ближайшей зоны, до неё ${distance}.`,
    littleInformationBody: 'Об этом месте мы знаем мало, поэтому не считайте балл признаком безопасности.',
    darkness: { alreadyDark: 'Уже темно', stillDark: 'Ещё темно' },
    useNightScore: (score, word) => `Ориентируйтесь на ночную оценку: ${score} из 5, «${word}».`,
    showBasis: 'Почему такой балл?',
    hideBasis: 'Вернуться к оценке',
    occupiedTitle: { inside: 'Не ездите сюда', near: 'До оккупированной территории меньше 5 км' },
    occupiedBody: {
      inside: (name) =>
        `${name} — оккупированная территория, которую правительство Грузии не контролирует. Есть риск задержания и мин, а посольство может быть не в силах помочь. Линия на этой карте неточная.`,
      near: (name) =>
        `Рядом ${name}. Линия часто не обозначена, возле неё задерживают людей, возможны мины. Не приближайтесь к ней; исключение — проезд по трассе E60.`,
    },
    russianBorderTitle: 'До границы с Россией меньше 5 км',
    russianBorderBody:
      'Канада советует отказаться от любых поездок в эту полосу. Носите с собой паспорт и не пересекайте границу вне официального пункта пропуска.',
    distanceFromYou: (distance) => `${distance} от вас`,
    unconfirmed: 'Не подтверждено',
    unconfirmedBody: 'По данным волонтёрской карты. Место могло переехать или закрыться.',
    unconfirmedHospitalBody:
      'По данным волонтёрской карты. Больница могла закрыться или не принимает экстренных пациентов. В экстренном случае звоните 112.',
    mapDataSource: (date) => `Источник: OpenStreetMap, ${date}`,
    hours: 'Часы работы',
    call: 'Позвонить',
    alsoHere: 'Здесь также',
  },
});
