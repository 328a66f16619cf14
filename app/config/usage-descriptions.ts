import { defineMessages } from '@travel-safety/domain/language';

/** The explanations in iOS permission prompts, by Info.plist key. */
export const USAGE_DESCRIPTIONS = defineMessages({
  en: {
    NSLocationWhenInUseUsageDescription:
      'Your position shows you on the safety map and finds help nearby. It is sent when you share it, run a check-in or ask Guardian.',
    NSPhotoLibraryUsageDescription: 'The photos you choose are added to your own places and reviews.',
  },
  ka: {
    NSLocationWhenInUseUsageDescription:
      'მდებარეობა საჭიროა უსაფრთხოების რუკაზე თქვენს საჩვენებლად და ახლომდებარე დახმარების საპოვნელად. ის იგზავნება, როცა აზიარებთ, იყენებთ უსაფრთხოების ტაიმერს ან ეკითხებით მცველს.',
    NSPhotoLibraryUsageDescription: 'არჩეული ფოტოები დაემატება თქვენს ადგილებსა და შეფასებებს.',
  },
  ru: {
    NSLocationWhenInUseUsageDescription:
      'Геопозиция нужна, чтобы показать вас на карте безопасности и найти помощь рядом. Она отправляется, когда вы делитесь ею, пользуетесь таймером безопасности или спрашиваете Хранителя.',
    NSPhotoLibraryUsageDescription: 'Выбранные фотографии добавляются к вашим местам и отзывам.',
  },
});
