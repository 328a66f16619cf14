import type { Signs } from '../strength';

export const AREA_SIGNS: Signs = {
  strong: {
    en: `where am i, where i am, my location, area|areas|neighbourhood*|neighborhood*|district|districts|
      zone|quarter|suburb, part|parts of town|city|tbilisi|batumi, safety score|rating, how safe,
      around here + safe|ok|dangerous|sketchy, abkhazia|ossetia|tskhinvali|sukhumi|pankisi,
      which|what street|town .. i|this, no go, zones, part|side|end of the town|city,
      bad|good name|reputation|rep, crime rate|level, where is this $`,
    ka: `სად ვარ|ვიმყოფები, უბან*|უბნ*|რაიონ*|ზონა*|ტერიტორი*|მიდამო*|დასახლებ*,
      უსაფრთხოების ქულ*|რეიტინგ*|შეფასებ*|დონე, რამდენად უსაფრთხო*|საშიშ*,
      აფხაზეთ*|ოსეთ*|ცხინვალ*|სოხუმ*|პანკის*, აქაურობა*, ქალაქის .. ნაწილ*,
      რომელ|რა ქუჩაზე|ადგილას|მხარეში + ვარ, სად არ + შევიდე|წავიდე|გავიარო, ცუდი|კარგი სახელი + აქვს`,
    ru: `где я, где .. нахожусь, район*|квартал*|зона|зоне|окрестност*|микрорайон*|местност*,
      рейтинг*|оценк*|уровень|индекс + безопасност*, насколько .. безопас*|опас*,
      абхази*|осети*|цхинвал*|сухум*|панкис*, части|часть города, какой улице,
      куда + не заходить|ходить|соваться|лезть, дурная|плохая слава|репутаци*, какая это часть`,
  },
  medium: {
    en: `safe|safer|safest|safety|unsafe|dangerous|sketchy|dodgy|risky|rough|crime,
      ok|okay|fine|good|alright for .. woman|women|solo|female|girl, place to stay, whats|what .. .. like $,
      whats|what .. .. like ?, streets .. avoid, TOWN + like|vibe|atmosphere|reputation|quiet|ok|okay|
      alright|decent|stay|staying|live|vs|rent|airbnb|hostel, about|hows TOWN, how is TOWN,
      thoughts|opinion on, vibe|reputation, well lit, where .. stay,
      mugging*|muggings|harassment|catcalling|theft + common|here|often, around here,
      old town + ok|okay|like|fine, TOWN + calm|peaceful|friendly,
      what|which kind|sort|type of crowd|people|place, know about|around .. TOWN|streets|HUB, TOWN|HUB +
      woman|women|girl|female|solo|alone|own + ok|okay|fine|chill|good|alright|suitable|comfortable,
      TOWN|HUB + seedy|shady|edgy|grim|chill|lively|residential|walkable|avoid|worry|worried|concerns,
      this street|place|spot|park|block + ok|okay|fine|alright|like|good|bad, base myself, TOWN .. any good,
      how are things|is in TOWN, behind|around|near .. stadium|HUB + alright|ok|okay|fine,
      robbed|mugged|harassed|pickpocketed + people|tourists|women + TOWN|here, hows|how + old town + for,
      ok|okay|fine|alright for jogging|running|walking, TOWN|HUB + pickpocket*|theft|thieves|drunks|addicts|
      gangs|strays|lighting|trouble|hassle*|harass*, TOWN + families|tourists|foreigners|expats|lgbt|gay +
      ok|okay|fine|good|friendly`,
    ka: `უსაფრთხო*|საშიშ*|სახიფათო*|კრიმინალ*|დანაშაულ*|მშვიდი*|წყნარი*, როგორი ადგილ*, TOWN + როგორი*|
      ცხოვრებ*|ქირაობ*|ბინა|ბინის|დარჩენა|გაჩერება|ატმოსფერო*|სიტუაცია*|მომიყევი|მეტყვი|იტყვი|ნორმალური*,
      როგორი ქალაქ*|სიტუაცი*|გარემო*, ძარცვ*|ქურდობ*|შევიწრო* + ხშირ*, განათებ*,
      სად .. გავჩერდე|დავრჩე|ვიცხოვრო|ვიქირაო, რეპუტაცი*, როგორი ხალხი|პუბლიკა|კონტინგენტ*,
      TOWN|HUB + ვიცოდე|გარშემო|შემოგარენ*, TOWN + *ცხოვრ*|ვიქირაო|დავრჩე|გავჩერდე|დავბინავდე|ქალისთვის|
      გოგოსთვის|როგორაა|მოვერიდო|წესიერ*, ეს ქუჩა|ადგილი|პარკი + როგორი*|ნორმალურ*|კარგი*,
      ქუჩებს|ადგილებს + მოვერიდო|ავარიდო, ნორმალური|კარგი ადგილია, TOWN + სიმშვიდ*|სიწყნარ*,
      ნორმალურია + სირბილი|სეირნობა|გავლა, TOWN + ქურდობ*|ქურდებ*|იპარავენ|ძარცვ*|ნარკომან*|ლოთებ*|ხულიგ*|
      აწუხებენ|ჩხუბებ*`,
    ru: `безопас*|опасн*|опасен|небезопас*|криминал*|преступн*|спокойн*|стремн*, что за место,
      как .. обстановк*, где .. жить|остановит*|поселит*, TOWN + атмосфер*|жить|жилье|снять|квартир*|
      расскажи*|скажешь|норм|нормальн*|тихо|репутаци*|обстановк*, как там|тут|здесь,
      что за город|улица|TOWN, грабят|воруют|кражи|пристают + часто, освещ*, благополучн*|неблагополучн*,
      TOWN + тихий|тихое|тихая|городок, что|какая|какой .. публика|контингент|народ,
      TOWN|HUB + знать + про|о|об, TOWN + посел*|селит*|остановит*|девушк*|одной|женщин*|приличн*|гетто|
      злачн*|отзыв*|мнение, эта|это|этот улица|место|парк + как|норм*|хорош*,
      улиц*|мест* + избегат*|обходить|соваться, как тебе TOWN, нормальное|хорошее место ?, как .. относятся,
      TOWN + на месяц|неделю|зиму + пойдет|подойдет|норм*, TOWN + нападени*|ограблени*|краж*|грабеж* +
      бывают|часто|много, нормально + бегать|гулять|проезжать,
      TOWN + воруют|грабят|гопник*|наркоман*|алкаш*|шпана|пристают|хулиган*|тише|неспокойн*`,
  },
  weak: {
    en: `here, street, stay|staying, solo|alone, woman|women, ok|okay, avoid, around, TOWN, streets, crowd,
      spot`,
    ka: 'აქ, ქუჩა*, ადგილ*, მარტო*, ქალის*|გოგოს*, როგორია, დარჩენა|გაჩერება|ცხოვრება, TOWN, ქუჩებ*',
    ru: 'здесь|тут, улиц*, место, одной, девушк*|женщин*, жилье|жить, нормально, TOWN, публик*',
  },
};
