import { defineMessages } from '../../../language';

export const mishapMessages = defineMessages({
  en: {
    lostPassport:
      'Report the loss to the police and ask for a written report. Then ask your embassy for an emergency travel document.',
    lostCard:
      'Freeze the card now in your bank’s app, or call your bank. If a cash machine kept it, photograph the machine and contact the bank that owns it. Do not accept a stranger’s help or tell anyone your PIN.',
    leftInTaxi:
      'If you booked in an app, report the item to its support with the time of the ride. Lock a lost phone from another device and freeze any cards. Collect the item in a busy public place.',
    lostLuggage:
      'If an airline lost it, report it to them at once with your baggage tag, and keep the reference number. Keep receipts for what you have to buy, and tell your insurer.',
    lostProperty:
      'Freeze any cards and lock a lost phone from another device. Then report it to the police and ask for a written report for your insurer.',
    lockedOut:
      'Call or message your host, then the booking service. Wait somewhere lit with staff, such as a hotel reception, and do not go home with a stranger. If you feel unsafe, call 112.',
    lowBattery:
      'Send your location to someone you trust now, write down your address and turn on battery saving. Ask to charge at a café or hotel. A running check-in still alerts your contacts if the phone turns off.',
    fareDispute:
      'Street taxis here rarely run a meter, so only the agreed total counts. Carry small notes. If the driver will not name a price, take another car.',
    contraception:
      'Emergency contraception works better the sooner you take it: within 3 or 5 days, depending on the pill. Ask a pharmacist or a doctor today. I do not know whether you will need a prescription.',
    minorIllness:
      'I cannot give medical advice. Ask a pharmacist or a doctor, and call 112 if it is severe or quickly getting worse.',
    staring:
      'You owe nobody a smile or a reply. If it makes you uneasy, move to where there are staff or other women. If someone follows or threatens you, call 112.',
  },
  ka: {
    lostPassport:
      'დაკარგვის შესახებ პოლიციას შეატყობინეთ და წერილობითი ცნობა მოითხოვეთ. შემდეგ საელჩოს დროებითი სამგზავრო დოკუმენტი სთხოვეთ.',
    lostCard:
      'ბარათი ახლავე დაბლოკეთ ბანკის აპში ან ბანკში დარეკეთ. თუ ბანკომატში ჩარჩა, ბანკომატს ფოტო გადაუღეთ და მის მფლობელ ბანკს დაუკავშირდით. უცნობის დახმარებას ნუ მიიღებთ და PIN-კოდს ნურავის ეტყვით.',
    leftInTaxi:
      'თუ ტაქსი აპით გამოიძახეთ, მხარდაჭერის სამსახურს მისწერეთ და მგზავრობის დრო მიუთითეთ. დაკარგული ტელეფონი სხვა მოწყობილობიდან დაბლოკეთ, ბარათებიც დაბლოკეთ. ნივთი ხალხმრავალ ადგილას დაიბრუნეთ.',
    lostLuggage:
      'თუ ბარგი ავიაკომპანიამ დაკარგა, მაშინვე მიმართეთ მას ბარგის ქვითრით და განაცხადის ნომერი შეინახეთ. შეინახეთ იძულებითი ხარჯების ქვითრები და დაზღვევას შეატყობინეთ.',
    lostProperty:
      'დაბლოკეთ ბარათები, დაკარგული ტელეფონი კი სხვა მოწყობილობიდან დაბლოკეთ. შემდეგ პოლიციას მიმართეთ და დაზღვევისთვის წერილობითი ცნობა მოითხოვეთ.',
    lockedOut:
      'დაურეკეთ ან მისწერეთ მასპინძელს, შემდეგ ჯავშნის სერვისს. დაელოდეთ განათებულ ადგილას, სადაც პერსონალია, მაგალითად სასტუმროს მიმღებში, და უცნობს სახლში ნუ გაჰყვებით. თუ საფრთხეს გრძნობთ, დარეკეთ 112-ზე.',
    lowBattery:
      'ახლავე გაუგზავნეთ მდებარეობა სანდო ადამიანს, ჩაიწერეთ მისამართი და ჩართეთ ენერგიის დაზოგვა. დატენვა კაფეში ან სასტუმროში ითხოვეთ. ჩართული უსაფრთხოების ტაიმერი კონტაქტებს ტელეფონის გათიშვის შემდეგაც შეატყობინებს.',
    fareDispute:
      'ქუჩის ტაქსები აქ მრიცხველს იშვიათად რთავენ, ამიტომ მთავარია შეთანხმებული თანხა. თან იქონიეთ წვრილი კუპიურები. თუ მძღოლი ფასს არ ასახელებს, სხვა მანქანით წადით.',
    contraception:
      'გადაუდებელი კონტრაცეფცია მით უკეთ მოქმედებს, რაც უფრო ადრე მიიღებთ: აბის მიხედვით, 3 ან 5 დღის განმავლობაში. დღესვე მიმართეთ ფარმაცევტს ან ექიმს. არ ვიცი, დაგჭირდებათ თუ არა რეცეპტი.',
    minorIllness:
      'სამედიცინო რჩევას ვერ მოგცემთ. მიმართეთ ფარმაცევტს ან ექიმს, ხოლო თუ მდგომარეობა მძიმეა ან სწრაფად უარესდება, დარეკეთ 112-ზე.',
    staring:
      'არავისთვის ხართ ვალდებული, გაუღიმოთ ან უპასუხოთ. თუ ეს გაწუხებთ, გადადით იქ, სადაც პერსონალი ან სხვა ქალები არიან. თუ ვინმე მოგყვებათ ან გემუქრებათ, დარეკეთ 112-ზე.',
  },
  ru: {
    lostPassport:
      'Заявите о пропаже в полицию и попросите справку. Затем обратитесь в посольство за временным проездным документом.',
    lostCard:
      'Сразу заблокируйте карту в приложении банка или по телефону. Если она осталась в банкомате, сфотографируйте его и свяжитесь с банком-владельцем. Не принимайте помощь незнакомцев и никому не называйте ПИН-код.',
    leftInTaxi:
      'Если вы заказывали в приложении, напишите в поддержку и укажите время поездки. Потерянный телефон заблокируйте с другого устройства, карты тоже заблокируйте. Забирайте вещь в людном месте.',
    lostLuggage:
      'Если багаж потеряла авиакомпания, сразу обратитесь к ней с багажной биркой и сохраните номер заявления. Сохраняйте чеки за вынужденные покупки и сообщите страховой.',
    lostProperty:
      'Заблокируйте карты, а потерянный телефон — с другого устройства. Затем заявите в полицию и попросите справку для страховой.',
    lockedOut:
      'Позвоните или напишите хозяину жилья, затем в сервис бронирования. Ждите там, где светло и есть персонал, например на стойке отеля, и не идите домой к незнакомым. Если чувствуете опасность, звоните 112.',
    lowBattery:
      'Сейчас же отправьте близкому геопозицию, запишите свой адрес и включите энергосбережение. Попросите зарядить телефон в кафе или отеле. Включённый таймер безопасности оповестит контакты, даже если телефон выключится.',
    fareDispute:
      'Уличные такси здесь редко включают счётчик, поэтому важна только оговорённая сумма. Держите при себе мелкие купюры. Если водитель не называет цену, возьмите другую машину.',
    contraception:
      'Экстренная контрацепция тем надёжнее, чем раньше её принять: в течение 3 или 5 дней, в зависимости от препарата. Обратитесь к фармацевту или врачу сегодня. Понадобится ли рецепт, я не знаю.',
    minorIllness:
      'Медицинских советов я не даю. Обратитесь к фармацевту или врачу, а если состояние тяжёлое или быстро ухудшается, звоните 112.',
    staring:
      'Вы не обязаны ни улыбаться, ни отвечать. Если вам не по себе, перейдите туда, где есть персонал или другие женщины. Если вас преследуют или вам угрожают, звоните 112.',
  },
});
