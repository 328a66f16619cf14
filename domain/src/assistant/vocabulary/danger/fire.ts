import type { Signs } from '../strength';

export const FIRE_SIGNS: Signs = {
  strong: {
    en: `ROOM|VEHICLE|something|place|everything|forest|stove .. on fire,
      ROOM|VEHICLE|something|forest .. burning|ablaze, fire|flames + ROOM|spreading|downstairs|trapped|exit|
      upstairs|coming, theres|is a fire, caught|catching fire,
      smoke + ROOM|DOOR|everywhere|thick|filling|full|coming|black,
      smell|smells|smelling|stinks|reeks .. gas|smoke|burning, gas .. leak|leaking|smell|hissing,
      carbon monoxide, co alarm|detector, heater|boiler|stove + dizzy|headache|sleepy|nauseous|sick,
      exploded, explosion|blast + heard|just|near|was|huge|big|loud,
      hair|clothes|curtain*|mattress|heater|socket|wires + fire|burning|flames|smoking,
      stove|heater|boiler|fumes + WONT|CANT + wake|stand|up, CANT see|breathe + smoke,
      DOOR .. hot + corridor|hall*|black|smoke|touch, HEATER + headaches|headache|nause*|vomiting|confused,
      pan|oil|curtain*|stove|engine + went up, flames|fire + reached|reaching|spread`,
    ka: `ხანძარია|ცეცხლია, ხანძარ*|ცეცხლ* + ROOM|გაჩნდა|გაუჩნდა|წაეკიდა|ეკიდება|უკიდია|მოედო|ვრცელდებ*|
      VEHICLE, იწვის|ვიწვით|იწვიან|აალდა, კვამლ*|ბოლი|ბოლით + ROOM|DOOR|სავსე*|ყველგან|შემოდის|გაივსო|ბევრი|
      დგას, გაზის|გაზი|აირის|დამწვრის + სუნ*|ჟონ*|გაჟონ*|გადის|მოვიწამლ*, მხუთავ*|ნახშირჟანგ*,
      გამათბობ*|ღუმელ* + თავბრუ*|მერევა|მტკივა, აფეთქდ*|აფეთქებ*,
      გამათბობ*|ღუმელ*|კალონკ* + ცუდად|მეძინება|გვტკივა|ვიგუდებ*, კარი|სახელური + გახურებ*|გავარვარ*|ცხელია,
      HEATER + თავი + მისკდებ*|გვისკდებ*, ალი + აუვარდ*|ავარდ*|მოედო,
      ბოლში|კვამლში|ალში + გაეხვი*|გახვეული*`,
    ru: `пожар|пожаре + ROOM|нас|тут|здесь|начал*, горит|горят|загорел*|полыхает|вспыхнул*|дымит* + ROOM|
      VEHICLE|лес|проводк*|все|розетк*|плита, горим, огонь|пламя|огне + ROOM|везде|выход*|вокруг|приближ*,
      дым|дыма|дыму|дымом + ROOM|DOOR|везде|много|валит|полно|все|идет|густой, задымлен*,
      пахнет|запах*|воняет|утечк* + газ|газа|газом|гари|гарью|дымом|горелым, угарн*|угорел*,
      обогревател*|колонк*|печк* + кружит*|тошнит, взорвал*|взрыв|взрывы|рвануло,
      обогревател*|колонк*|печк* + плохо|слабост*|голов*|рвет|сон, дверь|ручка + горячая|раскал*,
      вспыхнул* + сковород*|масло|штор*|двигател*|перекинул*`,
  },
  medium: {
    en: `fire, flames, smoke, wildfire, explosion*, bomb|bombs|bombing, burning, sparking|sparks, caught +
      stove|carpet|curtain*|candle|heater, ablaze|alight`,
    ka: 'ხანძ*, ცეცხლ*, კვამლ*, ბომბ*, სახანძრო*, აალდა|აბრიალდა|ბოლავს, ალი',
    ru: `пожар|пожара|пожаре|пожарные|пожарных, огонь|пламя, дым|дыма|дыму, бомба|бомбу|бомбы|бомбой|бомбе, горит, искрит,
      загорелся|загорелась|загорелось|загорелись|полыхает|дымится|пылает`,
  },
  weak: {
    en: `alarm, gas, coughing, exit, fumes|soot|ash, hissing, melting, sirens|siren, glowing, extinguisher,
      evacuat*`,
    ka: `სიგნალიზაცი*, გაზი|გაზის, ვახველებ, გასასვლელ*, ჭვარტლ*|ფერფლ*, შიშინ*, დნება, სირენ*, ნაპერწკ*,
      ცეცხლმაქრ*, ევაკუაცი*`,
    ru: `сигнализаци*|сирен*, газ|газа, кашля*, выход, копот*|сажа|пепел|гарь, шипит, плавит*, зарево,
      искры, огнетушител*, эвакуа*`,
  },
};
