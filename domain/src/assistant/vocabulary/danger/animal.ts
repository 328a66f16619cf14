import type { Signs } from '../strength';

export const ANIMAL_SIGNS: Signs = {
  strong: {
    en: `ANIMAL|something .. bit|bitten|biting|attacked|attacking|mauled|mauling|charging|charged|chasing|
      chased|surrounding|surrounded|circling|cornered|stung|gored|lunging|growling|snarling,
      bitten|bit|mauled|attacked|stung|chased|surrounded|cornered .. by .. ANIMAL, SELF|got|been .. bitten,
      bear|bears|wolf|wolves + tent|front|outside|near|close|coming|staring|camp + ME|MY|theres, snakebite,
      snake|dog|viper bite + my|swelling|bleeding|have|got|deep,
      ANIMAL + lunging|growling|snarling|snapping|teeth|blocking + ME|MY|CANT,
      ANIMAL .. coming|running .. ME, ANIMAL + have|has|got me|us + wall|tree|corner|against,
      fang*|puncture marks|holes, ANIMAL + foaming|rabid, ANIMAL .. tore|ripped|savaged|latched .. my|me,
      snake|snakes|viper|vipers + just bit me|her|him`,
    ka: `ANIMAL|რაღაცამ + მიკბინ*|უკბინ*|დამკბინ*|დაკბინ*|დამგესლ*|დაგესლ*|მკბენ*|დამესხ*|მესხმ*|მომდევ*|
      მომსდევ*|შემომეხვი*|შემომერტყ*|მიღრენ*|მიტევ*|გამომეკიდ*|დამგლიჯ*|მომვარდ*|მეცა|მეხვევ*|შემომიტი*|
      იღრინებ*|გარს, მიკბინა|დამკბინა|დამკბინეს|დამგესლა, დათვ*|მგელ*|მგლებ* + კარავ*|კარვ*|წინ|ახლოს|
      ვხედავ|მოდის|შემხვდა|დგას, ANIMAL + WONT მიშვებ*|მატარებ*, ANIMAL + ჩემკენ|ჩემსკენ|მკბენ*|მგლეჯ*,
      ANIMAL + ეცა|დაგლიჯ*|გლეჯს|მესევ*|დამესი*|დაგვესხ*, ANIMAL + მიმიყენ*|მიმამწყვდ*,
      რაღაც* + მიჩხვლიტ*|დამნესტრ* + სივდებ*|გამისივდ*, ცოფიან*, ANIMAL + HARM + BODY,
      ANIMAL + დამესიენ|დამესივნენ|დაგვესივნენ`,
    ru: `ANIMAL|кто + укусил*|покусал*|искусал*|цапнул*|тяпнул*|ужалил*|напал*|окружил*|окружа*|бросает*|
      бросают*|бросил*|кидает*|кидают*|гонит*|гонят*|рычит|рычат|вцепил*|набросил*|прокусил*|загнал*,
      укусил*|покусал* + ME|COMPANION|BODY, медвед*|волк* + палатк*|передо|рядом|вижу|идет|вышел|близко|
      стоит, ANIMAL + не дают|дает|пуска*|подпуска*, ANIMAL + бежит|бегут|несет*|несут* + меня|мне|нас,
      ANIMAL + рвет|рвут|грызет|грызут|порвал*, тяпнул*|цапнул*|ужалил* + BODY|раздува*|опуха*,
      ANIMAL + прижал* + меня|нас, ANIMAL + бешен*|пена, ANIMAL + HARM + BODY`,
  },
  medium: {
    en: 'bear, wolves|wolf, snake|viper, bitten, pack of, snake|dog bite',
    ka: 'დათვი*, მგლები, გველი|გველმა|გველის, ნაკბენ*, ხროვა',
    ru: 'медведь, волки, змея|гадюка, укус, стая|свора',
  },
  weak: {
    en: 'dog|dogs|sheepdog*, barking, teeth, stung, growl*|snarl*, fangs|claws|horns, swarm|hornet*|wasps',
    ka: 'ძაღლ*|ნაგაზ*, ყეფ*|მიყეფ*, იღრინებ*|სისინ*, ეშვებ*, კრაზან*',
    ru: 'собак*|овчарк*, лают|лает, рычат|скалит*|скалят*, клык*|когт*, шершн*',
  },
};
