import type { Signs } from '../strength';

export const CRASH_SIGNS: Signs = {
  strong: {
    en: `VEHICLE|we|i|driver .. crashed|overturned|flipped|rolled|collided|skidded, VEHICLE|road|traffic
      crash|accident|collision|wreck, had|in|been|theres|saw|witnessed .. accident|crash|collision,
      hit|struck|knocked .. by .. VEHICLE, VEHICLE .. hit|struck|rammed|knocked .. ME|COMPANION|pedestrian|
      cyclist|tree|wall, run|ran .. over + VEHICLE|got|been|was, VEHICLE|we .. went|fell|drove|slid|gone
      off|over|into .. road|cliff|ravine|river|ditch|edge, upside down + VEHICLE`,
    ka: `ავარია*|ავარიის|ავტოავარი*|ავტოსაგზაო* + მოვყევ*|მოხდა|მოგვივიდა|მომივიდა|მოყვ*|მოჰყვ*|მოვხვდი*|
      გვქონდა|ვარ|ვართ, ავარიაა, დამეჯახ*|დაგვეჯახ*|დაეჯახ*|დავეჯახ*|შევეჯახ*|შეეჯახ*|შეგვეჯახ*|შევასკდ*|
      შეასკდ*|დაგვეტაკ*, VEHICLE + გადაბრუნდ*|ამოტრიალდ*|გადატრიალდ*|ამობრუნდ*|გადავარდ*|ჩავარდ*|გადაიჩეხ*|
      დამარტყ*|დაარტყ*|გაიტანა|გამიტანა|მოცურდა|გადაუარა|აყირავდ*, გადავბრუნდით|ამოვტრიალდით|გადავვარდით`,
    ru: `авари*|дтп + попал*|произош*|случил*|нас|тут|здесь|страшн*|серьезн*, сбил|сбила|сбили|переехал*|
      наехал*|задавил* + VEHICLE|ME|COMPANION|пешеход*, врезались|врезалась|врезался|перевернулись|
      разбились, VEHICLE + перевернул*|столкнул*|улетел*|слетел*|вылетел*|сорвал*|упал*|разбил*|кювет*|
      пропасть|въехал*, лобовое столкновени*`,
  },
  medium: {
    en: 'crash, crashed, accident, collision',
    ka: 'ავტოავარი*, შეჯახებ*, ავარია*|ავარიის',
    ru: 'авари*, дтп, столкновени*',
  },
  weak: {
    en: 'ditch, airbag*, broke|broken down',
    ka: 'თხრილ*, გაფუჭდა|გაგვიფუჭდა',
    ru: 'кювет*, заглох*',
  },
};
