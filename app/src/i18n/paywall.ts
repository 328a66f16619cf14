import { defineMessages } from '@travel-safety/domain/language';

export const paywallMessages = defineMessages({
  en: {
    subtitle: 'Know more, wherever you go in Georgia.',
    benefits: {
      guardian: { title: 'Guardian without limits', detail: 'Ask about areas, fares and plans when online.' },
      details: { title: 'Details of places', detail: 'Visiting notes, reviews and photos on the map.' },
      contributions: { title: 'A map of your own', detail: 'Add your places, reviews and photos.' },
    },
    choosePlan: 'Choose a plan',
    passSummary: 'One payment. Does not renew.',
    monthlySummary: 'Renews every month until you cancel.',
    buyPass: (price: string) => `Buy for ${price}`,
    buyMonthly: (price: string) => `Buy for ${price} a month`,
    continue: 'Continue',
    loadingPrices: 'Getting prices from the store',
    noPricesTitle: 'Prices did not load',
    noPricesBody: 'Check your connection and that you are signed in to your app store.',
    alwaysFreeTitle: 'Safety is always free',
    alwaysFreeBody:
      'SOS, 112, check-ins, safety zones, landmarks, pharmacies, ATMs, hospitals, police, embassies, scam warnings and taxi prices.',
    passTerms:
      'A pass runs for 5 or 10 full days from the moment you buy it. If you already have Premium, its days are added to the end.',
    monthlyTerms:
      'The monthly plan is charged to your store account now and every month after. To stop it, cancel at least 24 hours before it renews: Profile, then Manage subscription. Deleting the app does not cancel it.',
    terms: 'Terms of use',
    privacy: 'Privacy policy',
    linkFailed: 'The page did not open. Try again.',
  },
  ka: {
    subtitle: 'იცოდეთ მეტი, სადაც არ უნდა იყოთ საქართველოში.',
    benefits: {
      guardian: {
        title: 'მცველი შეუზღუდავად',
        detail: 'ჰკითხეთ ონლაინ უბნებზე, ტაქსის ფასებსა და გეგმებზე.',
      },
      details: { title: 'ადგილების დეტალები', detail: 'რჩევები, შეფასებები და ფოტოები რუკაზე.' },
      contributions: { title: 'თქვენი საკუთარი რუკა', detail: 'დაამატეთ ადგილები, შეფასებები და ფოტოები.' },
    },
    choosePlan: 'აირჩიეთ პაკეტი',
    passSummary: 'ერთჯერადი გადახდა. არ განახლდება.',
    monthlySummary: 'ახლდება ყოველთვიურად, სანამ არ გააუქმებთ.',
    buyPass: (price) => `ყიდვა: ${price}`,
    buyMonthly: (price) => `ყიდვა: ${price} თვეში`,
    continue: 'გაგრძელება',
    loadingPrices: 'ფასები იტვირთება მაღაზიიდან',
    noPricesTitle: 'ფასები ვერ ჩაიტვირთა',
    noPricesBody: 'შეამოწმეთ კავშირი და დარწმუნდით, რომ აპების მაღაზიაში შესული ხართ.',
    alwaysFreeTitle: 'უსაფრთხოება ყოველთვის უფასოა',
    alwaysFreeBody:
      'SOS, 112, უსაფრთხოების ტაიმერი და ზონები, ღირსშესანიშნაობები, აფთიაქები, ბანკომატები, საავადმყოფოები, პოლიცია, საელჩოები, გაფრთხილებები თაღლითობაზე და ტაქსის ფასები.',
    passTerms:
      'პაკეტი მოქმედებს ყიდვის მომენტიდან 5 ან 10 სრული დღე-ღამე. თუ Premium უკვე გაქვთ, დღეები მის ვადას დაემატება.',
    monthlyTerms:
      'თვიური გამოწერის თანხა მაღაზიის ანგარიშიდან ჩამოგეჭრებათ ახლა და შემდეგ ყოველთვიურად. შესაწყვეტად გააუქმეთ განახლებამდე მინიმუმ 24 საათით ადრე: პროფილი, შემდეგ „გამოწერის მართვა“. აპის წაშლა გამოწერას არ აუქმებს.',
    terms: 'გამოყენების პირობები',
    privacy: 'კონფიდენციალურობის პოლიტიკა',
    linkFailed: 'გვერდი ვერ გაიხსნა. სცადეთ ხელახლა.',
  },
  ru: {
    subtitle: 'Знайте больше в любой точке Грузии.',
    benefits: {
      guardian: {
        title: 'Хранитель без ограничений',
        detail: 'Спрашивайте онлайн о районах, такси и планах.',
      },
      details: { title: 'Подробности о местах', detail: 'Советы, отзывы и фото на карте.' },
      contributions: { title: 'Ваша собственная карта', detail: 'Добавляйте свои места, отзывы и фото.' },
    },
    choosePlan: 'Выберите тариф',
    passSummary: 'Разовый платёж. Без продления.',
    monthlySummary: 'Продлевается каждый месяц, пока вы не отмените.',
    buyPass: (price) => `Купить за ${price}`,
    buyMonthly: (price) => `Купить за ${price} в месяц`,
    continue: 'Продолжить',
    loadingPrices: 'Загружаем цены из магазина',
    noPricesTitle: 'Цены не загрузились',
    noPricesBody: 'Проверьте связь и убедитесь, что вы вошли в магазин приложений.',
    alwaysFreeTitle: 'Безопасность всегда бесплатна',
    alwaysFreeBody:
      'SOS, 112, таймер и зоны безопасности, достопримечательности, аптеки, банкоматы, больницы, полиция, посольства, предупреждения о мошенниках и цены на такси.',
    passTerms:
      'Пакет действует 5 или 10 полных суток с момента покупки. Если Premium уже есть, дни добавятся к его сроку.',
    monthlyTerms:
      'Плата за подписку списывается с вашего аккаунта в магазине сейчас и затем каждый месяц. Чтобы её остановить, отмените подписку не позднее чем за 24 часа до продления: «Профиль», затем «Управлять подпиской». Удаление приложения подписку не отменяет.',
    terms: 'Условия использования',
    privacy: 'Политика конфиденциальности',
    linkFailed: 'Страница не открылась. Попробуйте ещё раз.',
  },
});
