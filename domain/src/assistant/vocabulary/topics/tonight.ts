import type { Signs } from '../strength';

export const TONIGHT_SIGNS: Signs = {
  strong: {
    en: `tonight|tonite, this evening, NIGHT + walk|walking|go|going|out|home|back|metro|return|stroll|run|
      jog|get|getting, nightlife|clubbing, night out, after dark|midnight|sunset, too late to,
      get|gets dark, go|going out + alone|now|safe|drinks, 1|2|3|4 am + walk|walking|go|going|out|home|back`,
    ka: `ამაღამ*, ამ საღამოს|ღამით|ღამეს, დღეს საღამო*|ღამ*|გვიან, NIGHT + *სეირნ*|გასვლ*|გავიდე|ფეხით|
      სიარულ*|დაბრუნებ*|დავბრუნდ*|წავიდე|წასვლა|მეტრო*|გავიარო|ვიარო|მივიდე|გარეთ|გავლა, ღამის ცხოვრებ*,
      დაბნელებ*|ბნელდება|დაბნელდება|შებინდებ*`,
    ru: `сегодня + вечер*|ноч*|поздно, этим вечером, этой ночью, на вечер, NIGHT + *гулят*|прогул*|выйти|
      выходит*|идти|пойти|пешком|возвращ*|вернут*|сходить|метро|дойти|добрат*|пройти*|ходить|домой,
      ночная жизнь, после заката|полуночи|темноты, темнеет|стемнеет`,
  },
  medium: {
    en: 'NIGHT, club|clubs|bars|party, sunset',
    ka: 'NIGHT, კლუბ*|ბარებ*',
    ru: 'NIGHT, клуб*|бары|тусов*|потусит*, закат*',
  },
  weak: {
    en: 'safe, alone, bar, now',
    ka: 'უსაფრთხო*, მარტო*, ბარში, ახლა',
    ru: 'безопасн*, одной, бар, сейчас',
  },
};
