import { CODE_LIFETIME_MINUTES } from '@travel-safety/domain/input/sign-in';
import { defineMessages } from '@travel-safety/domain/language';

export const deletionPageMessages = defineMessages({
  en: {
    title: 'Delete your account',
    summary: 'This erases your places, reviews, photos and check-ins from our server. It cannot be undone.',
    addressLabel: 'E-mail address or phone number',
    sendCode: 'Send me a code',
    codeSent: (address: string) =>
      `We sent a code to ${address}. It works for ${CODE_LIFETIME_MINUTES} minutes.`,
    codeLabel: 'Code',
    confirm: 'Delete my account',
    notes: [
      'A monthly subscription is not cancelled here. Cancel it in the App Store or Google Play.',
      'We keep only what is no longer linked to you: store transactions, usage counters, and contacts’ requests to stop our messages.',
      'If you never signed in, delete your data in the app, under Profile.',
    ],
    deletedTitle: 'Your account is deleted',
    deletedSummary: 'Contacts and settings on your phone stay there until you delete them or remove the app.',
    errors: {
      invalid_address: 'Enter an e-mail address, or a phone number with its country code, such as +995.',
      address_unreachable: 'This number cannot receive our SMS. Check the number.',
      rate_limited: 'Too many codes were requested. Try again later.',
      unavailable: 'We could not send the code. Try again later.',
      code_incorrect: 'This code is not right. Check the newest message.',
      code_expired: 'This code no longer works. Ask for a new one.',
      not_found:
        'No account uses this address, so nothing was deleted. Try another one that you may have used.',
      check_in_running:
        'Nothing was deleted, because a check-in is running on one of your phones. End it there, or come back when it has ended: at the latest 7 days after its alert.',
    },
  },
  ka: {
    title: 'ანგარიშის წაშლა',
    summary:
      'სერვერიდან წაიშლება თქვენი ადგილები, შეფასებები, ფოტოები და უსაფრთხოების ტაიმერები. აღდგენა შეუძლებელია.',
    addressLabel: 'ელფოსტა ან ტელეფონის ნომერი',
    sendCode: 'კოდის მიღება',
    codeSent: (address) => `კოდი გაიგზავნა: ${address}. ის ${CODE_LIFETIME_MINUTES} წუთი მოქმედებს.`,
    codeLabel: 'კოდი',
    confirm: 'ჩემი ანგარიშის წაშლა',
    notes: [
      'ყოველთვიური გამოწერა აქ არ უქმდება. გააუქმეთ ის App Store-ში ან Google Play-ში.',
      'ვინახავთ მხოლოდ იმას, რაც თქვენთან აღარ არის დაკავშირებული: მაღაზიის გადახდებს, გამოყენების მრიცხველებს და კონტაქტების უარს შეტყობინებებზე.',
      'თუ ანგარიში არ შეგიქმნიათ, მონაცემები აპში, პროფილიდან წაშალეთ.',
    ],
    deletedTitle: 'თქვენი ანგარიში წაიშალა',
    deletedSummary: 'კონტაქტები და პარამეტრები ტელეფონში დარჩება, სანამ მათ ან აპს არ წაშლით.',
    errors: {
      invalid_address: 'შეიყვანეთ ელფოსტა ან ტელეფონის ნომერი ქვეყნის კოდით, მაგალითად +995.',
      address_unreachable: 'ეს ნომერი ჩვენს SMS-ს ვერ იღებს. შეამოწმეთ ნომერი.',
      rate_limited: 'მოთხოვნილია ძალიან ბევრი კოდი. სცადეთ მოგვიანებით.',
      unavailable: 'კოდი ვერ გაიგზავნა. სცადეთ მოგვიანებით.',
      code_incorrect: 'კოდი არასწორია. შეამოწმეთ ბოლო შეტყობინება.',
      code_expired: 'ეს კოდი აღარ მოქმედებს. მოითხოვეთ ახალი.',
      not_found: 'ამ მისამართით ანგარიში არ არსებობს, ამიტომ არაფერი წაშლილა. სცადეთ სხვა მისამართი.',
      check_in_running:
        'არაფერი წაშლილა, რადგან თქვენს ტელეფონზე უსაფრთხოების ტაიმერი ჩართულია. დაასრულეთ ის ან დაბრუნდით, როცა დასრულდება: განგაშიდან არაუგვიანეს 7 დღისა.',
    },
  },
  ru: {
    title: 'Удаление аккаунта',
    summary:
      'С сервера будут стёрты ваши места, отзывы, фотографии и таймеры безопасности. Отменить это нельзя.',
    addressLabel: 'Эл. почта или номер телефона',
    sendCode: 'Получить код',
    codeSent: (address) => `Мы отправили код на ${address}. Он действует ${CODE_LIFETIME_MINUTES} минут.`,
    codeLabel: 'Код',
    confirm: 'Удалить мой аккаунт',
    notes: [
      'Ежемесячная подписка здесь не отменяется. Отмените её в App Store или Google Play.',
      'Мы храним только то, что больше не связано с вами: платежи в магазине, счётчики использования и отказы контактов от сообщений.',
      'Если вы не входили в аккаунт, удалите данные в приложении, в разделе «Профиль».',
    ],
    deletedTitle: 'Ваш аккаунт удалён',
    deletedSummary: 'Контакты и настройки останутся в телефоне, пока вы не удалите их или приложение.',
    errors: {
      invalid_address: 'Введите адрес эл. почты или номер телефона с кодом страны, например +995.',
      address_unreachable: 'На этот номер не доходят наши SMS. Проверьте номер.',
      rate_limited: 'Запрошено слишком много кодов. Попробуйте позже.',
      unavailable: 'Не удалось отправить код. Попробуйте позже.',
      code_incorrect: 'Код неверный. Проверьте последнее сообщение.',
      code_expired: 'Этот код больше не действует. Запросите новый.',
      not_found: 'Аккаунта с этим адресом нет, поэтому ничего не удалено. Попробуйте другой адрес.',
      check_in_running:
        'Ничего не удалено: на одном из ваших телефонов работает таймер безопасности. Завершите его или вернитесь, когда он закончится: не позднее чем через 7 дней после тревоги.',
    },
  },
});
