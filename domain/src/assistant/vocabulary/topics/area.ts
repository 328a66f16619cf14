import type { Signs } from '../strength';

export const AREA_SIGNS: Signs = {
  strong: {
    en: `where am i, where i am, my location, area|areas|neighbourhood*|neighborhood*|district|districts|
      zone|quarter|suburb, part|parts of town|city|tbilisi|batumi, safety score|rating, how safe,
      around here + safe|ok|dangerous|sketchy, abkhazia|ossetia|tskhinvali|sukhumi|pankisi,
      which|what street|town .. i|this`,
    ka: `სად ვარ|ვიმყოფები, უბან*|უბნ*|რაიონ*|ზონა*|ტერიტორი*|მიდამო*|დასახლებ*,
      უსაფრთხოების ქულ*|რეიტინგ*|შეფასებ*|დონე, რამდენად უსაფრთხო*|საშიშ*,
      აფხაზეთ*|ოსეთ*|ცხინვალ*|სოხუმ*|პანკის*, აქაურობა*, ქალაქის .. ნაწილ*,
      რომელ|რა ქუჩაზე|ადგილას|მხარეში + ვარ`,
    ru: `где я, где .. нахожусь, район*|квартал*|зона|зоне|окрестност*|микрорайон*|местност*, рейтинг*|
      оценк*|уровень|индекс + безопасност*, насколько .. безопас*|опас*,
      абхази*|осети*|цхинвал*|сухум*|панкис*, части|часть города, какой улице`,
  },
  medium: {
    en: `safe|safer|safest|safety|unsafe|dangerous|sketchy|dodgy|risky|rough|crime, ok|okay|fine|good|
      alright for .. woman|women|solo|female|girl, place to stay, whats|what .. .. like $,
      whats|what .. .. like ?, streets .. avoid, TOWN + like|vibe|atmosphere|reputation|quiet|ok|okay|
      alright|decent|stay|staying|live|vs|rent|airbnb|hostel, about|hows TOWN, how is TOWN,
      thoughts|opinion on, vibe|reputation, well lit, where .. stay, mugging*|muggings|harassment|
      catcalling|theft + common|here|often, around here, old town + ok|okay|like|fine,
      TOWN + calm|peaceful|friendly`,
    ka: `უსაფრთხო*|საშიშ*|სახიფათო*|კრიმინალ*|დანაშაულ*|მშვიდი*|წყნარი*, როგორი ადგილ*, TOWN + როგორი*|
      ცხოვრებ*|ქირაობ*|ბინა|ბინის|დარჩენა|გაჩერება|ატმოსფერო*|სიტუაცია*|მომიყევი|მეტყვი|იტყვი|ნორმალური*,
      როგორი ქალაქ*|სიტუაცი*|გარემო*, ძარცვ*|ქურდობ*|შევიწრო* + ხშირ*, განათებ*,
      სად .. გავჩერდე|დავრჩე|ვიცხოვრო|ვიქირაო, რეპუტაცი*`,
    ru: `безопас*|опасн*|опасен|небезопас*|криминал*|преступн*|спокойн*|стремн*, что за место,
      как .. обстановк*, где .. жить|остановит*|поселит*, TOWN + атмосфер*|жить|жилье|снять|квартир*|
      расскажи*|скажешь|норм|нормальн*|тихо|репутаци*|обстановк*, как там|тут|здесь,
      что за город|улица|TOWN, грабят|воруют|кражи|пристают + часто, освещ*, благополучн*|неблагополучн*,
      TOWN + тихий|тихое|тихая|городок`,
  },
  weak: {
    en: 'here, street, stay|staying, solo|alone, woman|women, ok|okay, avoid, around, TOWN',
    ka: 'აქ, ქუჩა*, ადგილ*, მარტო*, ქალის*|გოგოს*, როგორია, დარჩენა|გაჩერება|ცხოვრება, TOWN',
    ru: 'здесь|тут, улиц*, место, одной, девушк*|женщин*, жилье|жить, нормально, TOWN',
  },
};
