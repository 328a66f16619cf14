import type { Signs } from '../strength';

export const UNREST_SIGNS: Signs = {
  strong: {
    en: `tear|pepper gas|gassed|spray|sprayed + police|eyes|crowd|protest|firing|everywhere|us|me|using|
      SELF, teargas|teargassed, water cannon|cannons, rubber bullet|bullets,
      police|cops .. beating|charging|firing|hitting|dragging|attacking|shooting|grabbing|kettling,
      crowd + crushed|crushing|crush|trampled|trampling|stuck|trapped|pushing|squeezed|panicking,
      caught|stuck|trapped .. protest|riot|demonstration|clashes|stampede|rally,
      protest|rally|demonstration .. violent, being crushed|trampled, stampede, shelling,
      mob|thugs|masked + attacking|beating|coming|surround*|outside|throwing|chasing,
      eyes .. burning + gas|protest|police|crowd|spray, kettled, stun grenade*,
      gas + protest|police|crowd|parliament, police|cops + shields|batons|helmets + moving|advancing|
      charging|closed|coming|blocked, police|cops + closed|blocked|sealed both|all`,
    ka: `ცრემლსადენ*, წყლის ჭავლ*, რეზინის ტყვი*, წიწაკის + შემასხ*|მომასხ*|ასხამ*,
      სპეცრაზმ*|პოლიცი* + გვარბევ*|არბევ*|ურტყამ*|სცემ*|გვცემ*|მოგვდევ*|გვესვრ*|გვიტევ*|დაგვერი*,
      აქცია*|აქციის|მიტინგ*|ბრბო* + მოვყევი*|დარბევ*|არბევ*|გაზი|გაზს|ჩხუბ*|CANT|გავიჭედე,
      ჭყლეტ*|მჭყლეტ*|გადამთელ*|მთელავ*|გამჭყლიტ*, გვარბევ*|გვბომბ*,
      *ჭყლიტებ*|მჭყლიტ*|გვჭყლიტ*|გვჭყლეტ*|ვითელები*, ნიღბიან*|ტიტუშკ* + სცემ*|ურტყამ*|მოდიან|დაგვესხ*|
      მოგვდევ*|იჭერენ, გაზი + გაუშვეს|გამოუშვეს|ისროლეს, თვალებ* + მეწვის + გაზ*|სპრეი*|აქცია*,
      პოლიცი*|სპეცრაზმ* + ფარებით|ხელკეტ*|ალყა*, ორივე მხრიდან + პოლიცი*|სპეცრაზმ*`,
    ru: `слезоточив*, водомет*, резинов* пул*, перцов* + брызнул*|глаза|распылил*|залил*,
      полици*|спецназ*|омон*|силовик* + бьет|бьют|избива*|разгоня*|хвата*|стреля*|окружил*|дубинк*|винтят,
      толп* + давит|давят|зажал*|зажат*|задав*|топч*|затопч*|несет|сдавил*,
      митинг*|протест*|акци* + газ|газом|разгон*|бьют|зажал*|драка|давк*, давка|давку|давке,
      обстрел*|бомбят, в масках + бьют|хвата*|бегут|ломят*|напал*|окруж*, газ + пустили|распылили|травят,
      глаза + жжет|горят|режет + газ*|баллон*, брызнул*|плеснул* + лицо|глаза,
      полици*|спецназ* + щитами|теснит|теснят|кольцо, с двух|обеих|всех сторон + полици*|спецназ*`,
  },
  medium: {
    en: 'riot|riots|rioting, tear gas, clashes, batons, molotov',
    ka: 'დარბევ*, სპეცრაზმ*, არეულობ*, შეტაკებ*',
    ru: 'беспорядк*, разгон*, спецназ*|омон*, дубинк*',
  },
  weak: {
    en: 'protest*, shields|barricade*|cordon*, mob',
    ka: 'აქცია*|მიტინგ*, ბრბო*, ბარიკად*|კორდონ*',
    ru: 'митинг*|протест*, толп*, щитами|баррикад*|оцеплени*',
  },
};
