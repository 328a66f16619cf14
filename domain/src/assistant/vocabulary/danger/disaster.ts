import type { Signs } from '../strength';

export const DISASTER_SIGNS: Signs = {
  strong: {
    en: `avalanche|landslide|mudslide|rockslide|rockfall|mudflow|flood|flooding|earthquake + hit|caught|
      buried|just|now|trapped|swept|came|coming|blocked|cut|stuck|under, buried .. snow|rubble|under|alive,
      water|river .. rising|rushing|pouring, water .. up to .. waist|knees|chest|neck|windows,
      swept|washed away|off|downstream, ROOM|everything|walls|ground .. shaking|collapsing|collapsed|
      swaying|flooding, roof|ceiling|wall|bridge .. collapsed|collapsing|caved|fell,
      rocks|stones|boulders .. falling|coming, lightning|thunderstorm|storm + ridge|exposed|caught|summit,
      water .. coming|flooding|filling .. ROOM|VEHICLE, snow|mud|rocks|slope|hillside|mountain .. came|
      coming|slid|sliding|gave|collapsed .. down|way|on, COMPANION|SELF .. under .. snow|rubble|rocks|mud|
      debris, tree|wall|balcony|rock .. fell .. ME|COMPANION|VEHICLE|tent, lightning .. striking|hitting,
      roof + water|flood + SELF|were, water|mud|torrent + carrying|sweeping|taking .. cars|trees|houses,
      road|bridge .. gone|washed + water|rocks|hillside|river|mud|slope, snow slab|slide,
      boulders|rocks|trees .. crashing|tumbling|rolling|raining`,
    ka: `ზვავ*|მეწყერ*|მეწყრ*|ღვარცოფ*|ქვათაცვენ* + ჩამოწვ*|ჩამოვიდ*|წამოვიდ*|მოვყევ*|მოყვ*|მოჰყვ*|მოდის|
      დაგვფარ*|დამფარ*|დაიტან*|გადაკეტ*|მოგვიყოლ*|წაიღო|ქვეშ,
      წყალი + მატულობს|იმატებს|ამოდის|შემოდის|შემოვიდა|შემოვარდა|იწევს|წელამდე, ადიდდა|დაიტბორ*|იტბორებ*,
      ROOM|ყველაფერი|კედლებ*|მიწა|ჭერი + ირყევა|ზანზარებს|ინგრევა|ჩამოინგრა|დაინგრა|ჩამოიშალა|იძვრის|იძრა|
      ქანაობს, ქვები + ცვივა|ცვივდება|მოგორავს, თოვლის ქვეშ, დაიმარხ*|დავიმარხ*,
      თოვლმა|მიწამ|ტალახმა + დაფარ*|დამფარ*|დაგვფარ*|წაიღო|ჩაიტან*,
      კლდე|ფერდობი|მთა|გზა|ხიდი + ჩამოიშალა|ჩამოინგრა|ჩამოწვა|ჩაინგრა|ჩაწყდა, სახურავზე + წყალ*,
      წყალი|ტალახი|თოვლი + გვფარავ*|მფარავ*, ნიაღვარ* + მოდის|მოვარდა|მიათრევ*|წაიღო,
      ლოდები|ქვები + გვეცემა|ეცემა|ცვივა|მოდის`,
    ru: `лавин*|оползен*|оползн*|сель|селем|обвал*|камнепад* + сошл*|сошел|накрыл*|попал*|засыпал*|идет|
      перекрыл*|отрезал*|под|снесл*, засыпало|накрыло + снег*|камн*|ME|COMPANION,
      вода + поднима*|прибыва*|хлещет|заливает|пояс|колено, вышла из берегов, затопило|затапливает|заливает,
      ROOM|все|стены|земля|потолок|крыша + трясет*|трясут*|шатает*|рушит*|рухнул*|обрушил*|обвалил*|ходуном,
      камни + падают|летят|сыплют*, гроза|молни* + хреб*|вершин*|перевал*,
      COMPANION|SELF + под снегом|обломками|камнями, склон|гора|стена|скала|балкон|мост + поехал|пополз*|
      рухнул*|обрушил*|обвалил*, крыше + вода, нас|меня|дом топит|заливает|засыпает|засыпало,
      поток* + несет|сносит|смыва*|грязи, снежн* доск*|пласт*, река|вода + на первом|втором этаже,
      глыб*|валун*|камни + валят*|катят*|падают|летят, земля|стены|дом + дрожит|дрожат`,
  },
  medium: {
    en: `avalanche*, landslide*, mudslide*, rockfall, flood*, earthquake*, quake, rubble,
      avalanch*|avalance, earthquak*|earthqake`,
    ka: 'ზვავ*, მეწყერ*|მეწყრ*, ღვარცოფ*, წყალდიდობ*|წყალმოვარდნ*, მიწისძვრ*, ქვათაცვენ*, ნანგრევებში',
    ru: 'лавин*, оползен*|оползн*, обвал*, камнепад*, наводнени*|паводок|потоп, землетрясени*',
  },
  weak: {
    en: `storm|lightning, rising, cut off, mud|debris|boulder*, rumbl*|roar*, cracks, tremor*|aftershock*,
      torrent, coming down, thunder`,
    ka: 'ქარიშხ*|ჭექა*, ტალახ*|ლოდი|ლოდები|ქვები, გუგუნ*|გრუხუნ*, ბზარ*, ბიძგ*, ნიაღვ*, ელავს|ქუხს|მეხი',
    ru: `гроза|шторм*|буря, отрезан*, грязь|грязи|валун*|камни, гул, трещин*, толчки|толчок|тряхнул*,
      поток*, гром|молни*, выбега*`,
  },
};
