import { defineMessages } from '@travel-safety/domain/language';

export const aboutMessages = defineMessages({
  en: {
    title: 'About this app',
    entryTitle: 'Limits, data and credits',
    limitsTitle: 'Know its limits',
    limits: {
      dispatch: {
        title: 'It sends no rescuers',
        detail: 'Only your contacts get alerts. In danger, call 112.',
      },
      scores: {
        title: 'Scores are estimates',
        detail: 'An AI model made them from public sources. They are not crime figures.',
      },
      signal: {
        title: 'Some things need a signal',
        detail: 'Calls and SMS need a mobile network. Check-ins, the live link and Guardian need internet.',
      },
      age: {
        title: 'Details go out of date',
        detail: 'Numbers, prices and places may have changed since the date of their source.',
      },
      translation: {
        title: 'Translations are by an AI model',
        detail: 'A native speaker has not yet checked the Georgian or the Russian.',
      },
    },
    dataTitle: 'Data on this phone',
    version: (version: number) => `Data version ${version}`,
    sourcesNote: 'Guides, numbers and scores name their own sources.',
    artwork: 'Typeface: Google Sans (OFL). Icons: Lucide (ISC).',
  },
  ka: {
    title: 'აპის შესახებ',
    entryTitle: 'შეზღუდვები, მონაცემები და წყაროები',
    limitsTitle: 'რა უნდა იცოდეთ',
    limits: {
      dispatch: {
        title: 'აპი მაშველებს არ აგზავნის',
        detail: 'შეტყობინებას მხოლოდ თქვენი კონტაქტები იღებენ. საფრთხის დროს დარეკეთ 112-ზე.',
      },
      scores: {
        title: 'შეფასებები მიახლოებითია',
        detail: 'ისინი ხელოვნურმა ინტელექტმა ღია წყაროებით შეადგინა. ეს დანაშაულის სტატისტიკა არ არის.',
      },
      signal: {
        title: 'ზოგ ფუნქციას კავშირი სჭირდება',
        detail:
          'ზარს და SMS-ს მობილური ქსელი სჭირდება. უსაფრთხოების ტაიმერს, ცოცხალ ბმულს და მცველს — ინტერნეტი.',
      },
      age: {
        title: 'ინფორმაცია ძველდება',
        detail: 'ნომრები, ფასები და ადგილები წყაროს თარიღის შემდეგ შეიძლება შეიცვალა.',
      },
      translation: {
        title: 'თარგმანი ხელოვნური ინტელექტისაა',
        detail: 'ქართული და რუსული ტექსტი ჯერ არ შეუმოწმებია ადამიანს, ვისთვისაც ეს ენა მშობლიურია.',
      },
    },
    dataTitle: 'მონაცემები ამ ტელეფონში',
    version: (version) => `მონაცემების ვერსია ${version}`,
    sourcesNote: 'რჩევებს, ნომრებს და შეფასებებს წყაროები თან ახლავს.',
    artwork: 'შრიფტი: Google Sans (OFL). ხატულები: Lucide (ISC).',
  },
  ru: {
    title: 'О приложении',
    entryTitle: 'Ограничения, данные и источники',
    limitsTitle: 'Что важно знать',
    limits: {
      dispatch: {
        title: 'Приложение не вызывает спасателей',
        detail: 'Оповещения получают только ваши контакты. В опасности звоните 112.',
      },
      scores: {
        title: 'Оценки приблизительны',
        detail: 'Их составила модель ИИ по открытым источникам. Это не статистика преступлений.',
      },
      signal: {
        title: 'Не всё работает без связи',
        detail:
          'Звонкам и SMS нужна мобильная сеть. Таймеру безопасности, трансляции геопозиции и Хранителю — интернет.',
      },
      age: {
        title: 'Сведения устаревают',
        detail: 'Номера, цены и места могли измениться после даты источника.',
      },
      translation: {
        title: 'Перевод сделан моделью ИИ',
        detail: 'Носители языка ещё не проверяли грузинский и русский текст.',
      },
    },
    dataTitle: 'Данные на этом телефоне',
    version: (version) => `Версия данных ${version}`,
    sourcesNote: 'У советов, номеров и оценок указаны свои источники.',
    artwork: 'Шрифт: Google Sans (OFL). Значки: Lucide (ISC).',
  },
});
