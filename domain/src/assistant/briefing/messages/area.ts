import { defineMessages } from '../../../language';

export const areaMessages = defineMessages({
  en: {
    periods: { day: 'by day', night: 'at night' },
    score: (period: string, score: number, word: string) => `${score} of 5 ${period} (${word})`,
    estimate: (name: string, scores: string) => `${name}: our estimate is ${scores}.`,
    bothPeriods: 'by day and at night',
    estimateHere: (scores: string) => `Our estimate is ${scores}.`,
    surroundingZone: (name: string) =>
      `${name} has no score of its own. At least part of it lies in the area below. Names repeat, so check that this is the one you mean.`,
    here: (name: string) => `Your location: ${name}.`,
    coordinates: (coordinates: string) => `Your coordinates: ${coordinates}.`,
    approximate: (distance: string) =>
      `This exact spot is not rated. The nearest rated area is ${distance} away.`,
    littleInformation: 'We know little about this area, so do not take the score as a sign that it is safe.',
    unratedHere: 'We have no rating for where you are. That does not mean it is safe, or that it is unsafe.',
    unrated: (name: string) =>
      `${name}: we have no rating for this place. That does not mean it is safe, or that it is unsafe.`,
    unknownPlace:
      'I do not know the place you named, so I cannot say whether it is safe. I cover the main towns, neighbourhoods and sights of Georgia; try the nearest of those.',
    avoidWalking: 'Avoid walking alone in this area after dark.',
    sunset: (time: string) => `The sun sets at about ${time} today.`,
    daylightOnly: 'Go there in daylight only.',
    noPosition: 'I do not know where you are. Name a town or neighbourhood, or turn on location.',
    abroad: 'You seem to be outside Georgia, and I only know Georgia. Name a town or neighbourhood there.',
    range: (name: string, day: string, night: string) =>
      `${name}: it depends on the area. Our estimates out of 5 are ${day} by day and ${night} at night.`,
    highest: (period: string, score: number, names: string) =>
      `Among the best rated ${period} (${score} of 5): ${names}.`,
    lowest: (period: string, names: string) => `Take most care ${period} here: ${names}.`,
    darkness: {
      alreadyDark: 'It is already dark, so go by the night score.',
      stillDark: 'It is still dark, so go by the night score.',
    },
    occupied: (name: string) => `${name} is occupied territory, so I give no rating, route or fare for it.`,
    insideOccupied:
      'Your position appears to be in occupied territory, where we have no ratings and know of no help points. Contact your embassy, and do not try to cross the line on your own.',
    nearOccupied:
      'Occupied territory is within 5 km. The line is often unmarked, with a risk of detention and mines. Keep away from it, except on the E60 highway.',
    nearRussia: 'The border with Russia is within 5 km. Canada advises against all travel in this strip.',
    tonight: 'After dark:',
    nightRules: [
      'Keep to lit, busy streets and avoid empty parks and hill paths.',
      'Buy and watch your own drink, and choose the bar yourself.',
      'Book your ride in an app and match the number plate.',
    ],
  },
  ka: {
    periods: { day: 'დღისით', night: 'ღამით' },
    score: (period, score, word) => `${period} 5-დან ${score} (${word})`,
    estimate: (name, scores) => `${name}: ჩვენი შეფასებით, ${scores}.`,
    bothPeriods: 'დღისითაც და ღამითაც',
    estimateHere: (scores) => `ჩვენი შეფასებით, ${scores}.`,
    surroundingZone: (name) =>
      `${name}: ცალკე შეფასება არ აქვს. მისი ნაწილი მაინც ქვემოთ აღწერილ უბანშია. სახელები მეორდება, ამიტომ გადაამოწმეთ, ამას გულისხმობთ თუ არა.`,
    here: (name) => `თქვენი მდებარეობა: ${name}.`,
    coordinates: (coordinates) => `თქვენი კოორდინატები: ${coordinates}.`,
    approximate: (distance) =>
      `ზუსტად ეს ადგილი შეფასებული არ არის. მანძილი უახლოეს შეფასებულ უბნამდე: ${distance}.`,
    littleInformation: 'ამ ადგილის შესახებ ცოტა ვიცით, ამიტომ ქულას უსაფრთხოების ნიშნად ნუ მიიჩნევთ.',
    unratedHere:
      'ადგილი, სადაც ხართ, არ შეგვიფასებია. ეს არც იმას ნიშნავს, რომ უსაფრთხოა, და არც იმას, რომ სახიფათოა.',
    unrated: (name) =>
      `${name}: ეს ადგილი არ შეგვიფასებია. ეს არც იმას ნიშნავს, რომ უსაფრთხოა, და არც იმას, რომ სახიფათოა.`,
    unknownPlace:
      'ამ ადგილს არ ვიცნობ, ამიტომ ვერ გეტყვით, უსაფრთხოა თუ არა. ვიცნობ საქართველოს მთავარ ქალაქებს, უბნებსა და ღირსშესანიშნაობებს; დაასახელეთ მათგან უახლოესი.',
    avoidWalking: 'დაბნელების შემდეგ ამ უბანში მარტო ფეხით სიარულს მოერიდეთ.',
    sunset: (time) => `მზის ჩასვლა დღეს: დაახლოებით ${time}.`,
    daylightOnly: 'იქ მხოლოდ დღის სინათლეზე წადით.',
    noPosition: 'არ ვიცი, სად ხართ. დაასახელეთ ქალაქი ან უბანი, ან ჩართეთ მდებარეობა.',
    abroad:
      'როგორც ჩანს, საქართველოს გარეთ ხართ, მე კი მხოლოდ საქართველოს ვიცნობ. დაასახელეთ ქალაქი ან უბანი.',
    range: (name, day, night) =>
      `${name}: გააჩნია ადგილს. ჩვენი შეფასება ხუთქულიანი სკალით: დღისით ${day}, ღამით ${night}.`,
    highest: (period, score, names) =>
      `${period} ერთ-ერთი საუკეთესო შეფასება (5-დან ${score}) აქვს ამ ადგილებს: ${names}.`,
    lowest: (period, names) => `${period} განსაკუთრებით ფრთხილად იყავით აქ: ${names}.`,
    darkness: {
      alreadyDark: 'უკვე ბნელა, ამიტომ ღამის ქულით იხელმძღვანელეთ.',
      stillDark: 'ჯერ კიდევ ბნელა, ამიტომ ღამის ქულით იხელმძღვანელეთ.',
    },
    occupied: (name) => `${name} ოკუპირებული ტერიტორიაა, ამიტომ შეფასებას, მარშრუტსა და ფასს ვერ მოგცემთ.`,
    insideOccupied:
      'როგორც ჩანს, ოკუპირებულ ტერიტორიაზე ხართ. იქ არც შეფასებები გვაქვს და არც დახმარების პუნქტები ვიცით. დაუკავშირდით საელჩოს და ხაზის დამოუკიდებლად გადაკვეთას ნუ ეცდებით.',
    nearOccupied:
      'ოკუპირებულ ტერიტორიამდე 5 კმ-ზე ნაკლებია. ხაზი ხშირად მონიშნული არ არის; არსებობს დაკავებისა და ნაღმების საფრთხე. ნუ მიუახლოვდებით; გამონაკლისია E60 მაგისტრალი.',
    nearRussia: 'რუსეთის საზღვრამდე 5 კმ-ზე ნაკლებია. კანადა ამ ზოლში მოგზაურობას არ გირჩევთ.',
    tonight: 'დაბნელების შემდეგ:',
    nightRules: [
      'იარეთ განათებული, ხალხმრავალი ქუჩებით; მოერიდეთ ცარიელ პარკებსა და ბილიკებს.',
      'ბარი თავად აირჩიეთ, სასმელი თავად იყიდეთ და თვალი არ მოაშოროთ.',
      'ტაქსი აპით გამოიძახეთ და მანქანის ნომერი შეადარეთ.',
    ],
  },
  ru: {
    periods: { day: 'днём', night: 'ночью' },
    score: (period, score, word) => `${period} ${score} из 5 (${word})`,
    estimate: (name, scores) => `${name}: по нашей оценке, ${scores}.`,
    bothPeriods: 'и днём, и ночью',
    estimateHere: (scores) => `По нашей оценке, ${scores}.`,
    surroundingZone: (name) =>
      `Отдельной оценки для этого места нет: ${name}. Хотя бы частично оно входит в район, описанный ниже. Названия повторяются, поэтому проверьте, то ли это место.`,
    here: (name) => `Ваше местоположение: ${name}.`,
    coordinates: (coordinates) => `Ваши координаты: ${coordinates}.`,
    approximate: (distance) => `У самой этой точки оценки нет. До ближайшего района с оценкой ${distance}.`,
    littleInformation: 'Мы мало знаем об этом месте, поэтому не считайте балл признаком безопасности.',
    unratedHere:
      'Для места, где вы находитесь, у нас нет оценки. Это не значит ни что там безопасно, ни что опасно.',
    unrated: (name) =>
      `${name}: для этого места у нас нет оценки. Это не значит ни что там безопасно, ни что опасно.`,
    unknownPlace:
      'Этого места я не знаю, поэтому не могу сказать, безопасно ли там. Я знаю основные города, районы и достопримечательности Грузии: назовите ближайшие из них.',
    avoidWalking: 'В темноте не ходите по этому району в одиночку.',
    sunset: (time) => `Закат сегодня примерно в ${time}.`,
    daylightOnly: 'Отправляйтесь туда только засветло.',
    noPosition: 'Я не знаю, где вы. Назовите город или район либо включите геолокацию.',
    abroad: 'Похоже, вы не в Грузии, а я знаю только Грузию. Назовите грузинский город или район.',
    range: (name, day, night) =>
      `${name}: зависит от места. Наши оценки по пятибалльной шкале: днём ${day}, ночью ${night}.`,
    highest: (period, score, names) => `Среди лучших по оценке ${period} (${score} из 5): ${names}.`,
    lowest: (period, names) => `Особенно осторожны ${period} будьте здесь: ${names}.`,
    darkness: {
      alreadyDark: 'Уже темно, поэтому ориентируйтесь на ночной балл.',
      stillDark: 'Ещё темно, поэтому ориентируйтесь на ночной балл.',
    },
    occupied: (name) =>
      `${name} — оккупированная территория, поэтому оценок, маршрутов и цен для неё я не даю.`,
    insideOccupied:
      'Похоже, вы на оккупированной территории. Для неё у нас нет ни оценок, ни пунктов помощи. Свяжитесь с посольством и не пытайтесь пересечь линию самостоятельно.',
    nearOccupied:
      'До оккупированной территории меньше 5 км. Линия часто не обозначена, возможны задержания и мины. Не приближайтесь к ней; исключение — трасса E60.',
    nearRussia: 'До границы с Россией меньше 5 км. Канада советует отказаться от любых поездок в эту полосу.',
    tonight: 'После наступления темноты:',
    nightRules: [
      'Держитесь освещённых людных улиц, избегайте пустых парков и троп.',
      'Выбирайте бар сами, сами покупайте напиток и следите за ним.',
      'Заказывайте такси в приложении и сверяйте номер машины.',
    ],
  },
});
