import type { Signs } from '../strength';

export const AREA_SIGNS: Signs = {
  strong: {
    en: `where am i, where i am, my location, area|areas|neighbourhood*|neighborhood*|district|districts|
      zone|quarter|suburb, part|parts of town|city|tbilisi|batumi, safety score|rating, how safe,
      around here + safe|ok|dangerous|sketchy, abkhazia|ossetia|tskhinvali|sukhumi|pankisi`,
    ka: `სად ვარ|ვიმყოფები, უბან*|უბნ*|რაიონ*|ზონა*|ტერიტორი*|მიდამო*|დასახლებ*,
      უსაფრთხოების ქულ*|რეიტინგ*|შეფასებ*|დონე, რამდენად უსაფრთხო*|საშიშ*,
      აფხაზეთ*|ოსეთ*|ცხინვალ*|სოხუმ*|პანკის*`,
    ru: `где я, где .. нахожусь, район*|квартал*|зона|зоне|окрестност*|микрорайон*|местност*, рейтинг*|
      оценк*|уровень|индекс + безопасност*, насколько .. безопас*|опас*,
      абхази*|осети*|цхинвал*|сухум*|панкис*`,
  },
  medium: {
    en: `safe|safer|safest|safety|unsafe|dangerous|sketchy|dodgy|risky|rough|crime, ok|okay|fine|good|
      alright for .. woman|women|solo|female|girl, place to stay, whats|what .. .. like $,
      whats|what .. .. like ?, streets .. avoid`,
    ka: 'უსაფრთხო*|საშიშ*|სახიფათო*|კრიმინალ*|დანაშაულ*|მშვიდი*|წყნარი*, როგორი ადგილ*',
    ru: `безопас*|опасн*|опасен|небезопас*|криминал*|преступн*|спокойн*|стремн*, что за место,
      как .. обстановк*, где .. жить|остановит*|поселит*`,
  },
  weak: {
    en: 'here, street, stay|staying, solo|alone, woman|women, ok|okay, avoid, around',
    ka: 'აქ, ქუჩა*, ადგილ*, მარტო*, ქალის*|გოგოს*, როგორია, დარჩენა|გაჩერება|ცხოვრება',
    ru: 'здесь|тут, улиц*, место, одной, девушк*|женщин*, жилье|жить, нормально',
  },
};
