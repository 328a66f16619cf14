import type { Signs } from '../strength';

export const CRASH_SIGNS: Signs = {
  strong: {
    en: `VEHICLE|we|i|driver .. crashed|overturned|flipped|rolled|collided|skidded,
      VEHICLE|road|traffic crash|accident|collision|wreck, had|in|been|theres|saw|witnessed .. accident|
      crash|collision, hit|struck|knocked .. by .. VEHICLE, VEHICLE .. hit|struck|rammed|knocked .. ME|
      COMPANION|pedestrian|cyclist|tree|wall, run|ran .. over + VEHICLE|got|been|was,
      VEHICLE|we .. went|fell|drove|slid|gone off|over|into .. road|cliff|ravine|river|ditch|edge,
      upside down + VEHICLE, VEHICLE|we|driver .. smashed|slammed|ploughed|plowed|ran|went|drove|swerved|
      spun into .. VEHICLE|tree|wall|pole|barrier|cow|rock|ditch,
      VEHICLE .. hit .. VEHICLE|cow|pole|barrier, VEHICLE .. on its side|roof,
      VEHICLE .. tipped|turned over, head on + VEHICLE, paraglider|paragliding + crashed|fell,
      VEHICLE .. clipped|sideswiped|rammed|mowed|reversed .. me|us|my|our,
      VEHICLE .. in the|a ditch|ravine|gorge, through the windscreen|windshield,
      airbag|airbags .. off|deployed|out, pile up + VEHICLE|cars, derailed, t boned, rear ended`,
    ka: `ავარია*|ავარიის|ავტოავარი*|ავტოსაგზაო* + მოვყევ*|მოხდა|მოგვივიდა|მომივიდა|მოყვ*|მოჰყვ*|მოვხვდი*|
      გვქონდა|ვარ|ვართ, ავარიაა, დამეჯახ*|დაგვეჯახ*|დაეჯახ*|დავეჯახ*|შევეჯახ*|შეეჯახ*|შეგვეჯახ*|შევასკდ*|
      შეასკდ*|დაგვეტაკ*, VEHICLE + გადაბრუნდ*|ამოტრიალდ*|გადატრიალდ*|ამობრუნდ*|გადავარდ*|ჩავარდ*|გადაიჩეხ*|
      დამარტყ*|დაარტყ*|გაიტანა|გამიტანა|მოცურდა|გადაუარა|აყირავდ*, გადავბრუნდით|ამოვტრიალდით|გადავვარდით,
      VEHICLE + კიდია|ჰკიდია|გადაკიდებულ*, პარაპლან* + ჩამოვარდ*|ჩამოვვარდ*,
      ბოძს|ხეს|კედელს + შეეჯახ*|შეასკდ*|დაეტაკ*|შევეტაკ*, *ცვივდით|*ცვივდნენ|*ჩეხეთ|*ვარდით|*გორდით|*ეშვით|
      გადავედით + ხრამ*|ხევ*|კლდ*|მდინარე*|გზიდან, VEHICLE + გადამიბრუნდ*|გადაგვიბრუნდ*|ამომიტრიალდ*|
      ამოგვიტრიალდ*|მოგვიცურდ*|გადამიარა, VEHICLE + გამკრა|გამომდო|წამომედო|თხრილშია|ხევშია|ხრამშია,
      აირბაგ*, VEHICLE + ხევში|ხრამში|უფსკრულში, შემოგვასკდ*|შემოგვეჯახ*`,
    ru: `авари*|дтп + попал*|произош*|случил*|нас|тут|здесь|страшн*|серьезн*,
      сбил|сбила|сбили|переехал*|наехал*|задавил* + VEHICLE|ME|COMPANION|пешеход*,
      врезались|врезалась|врезался|перевернулись|разбились, VEHICLE + перевернул*|столкнул*|улетел*|слетел*|
      вылетел*|сорвал*|упал*|разбил*|кювет*|пропасть|въехал*, лобовое столкновени*,
      VEHICLE + висит|повис*|завис* + обрыв*|пропаст*|краю, VEHICLE + влетел*|протаранил*|опрокинул*|
      занесло|боку, влетели|въехали + столб|дерево|VEHICLE|фуру, параплан* + упал*|разбил*,
      VEHICLE + зацепил*|снес|снесла|протащил* + меня|нас|COMPANION, VEHICLE + в канаве|кювете|овраге|обрыв,
      через лобовое, подушки + сработал*, сошел с рельс*, кувыркнул*|кувырка* + VEHICLE|раза|ремне,
      под откос, въехал*|влетел* + нам|нас + бок|зад|лоб, VEHICLE + врезал*`,
  },
  medium: {
    en: 'crash, crashed, accident, collision',
    ka: 'ავტოავარი*, შეჯახებ*, ავარია*|ავარიის',
    ru: 'авари*, дтп, столкновени*',
  },
  weak: {
    en: `ditch, airbag*, broke|broken down, wheel|windscreen|windshield|seatbelt|dashboard, brakes, skid*,
      wreck*, drove off`,
    ka: 'თხრილ*, გაფუჭდა|გაგვიფუჭდა, საჭე*|საქარე*|ღვედ*, მოცურდა, დაჭეჭყ*',
    ru: 'кювет*, заглох*, руле|руль|лобов*, тормоза, занесло, всмятку|покореж*|смял*',
  },
};
