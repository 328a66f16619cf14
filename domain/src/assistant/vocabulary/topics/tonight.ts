import type { Signs } from '../strength';

export const TONIGHT_SIGNS: Signs = {
  strong: {
    en: `tonight|tonite, this evening, NIGHT + walk|walking|go|going|out|home|back|metro|return|stroll|run|
      jog|get|getting, nightlife|clubbing, night out, after dark|midnight|sunset, too late to,
      get|gets dark, go|going out + alone|now|safe|drinks, 1|2|3|4 am + walk|walking|go|going|out|home|
      back, walk|walking|get|getting|coming|going|heading .. home|back + later|dinner|club|concert|show|
      party|bar|10|11|12|3am|4am, going|heading out, watch|look out + later|today, last metro|bus|train,
      protest*|rally + today|later, out|staying late, till|until late|midnight,
      until|till what time + out|walk|safe, how late`,
    ka: `ამაღამ*, ამ საღამოს|ღამით|ღამეს, დღეს საღამო*|ღამ*|გვიან, NIGHT + *სეირნ*|გასვლ*|გავიდე|ფეხით|
      სიარულ*|დაბრუნებ*|დავბრუნდ*|წავიდე|წასვლა|მეტრო*|გავიარო|ვიარო|მივიდე|გარეთ|გავლა, ღამის ცხოვრებ*,
      დაბნელებ*|ბნელდება|დაბნელდება|შებინდებ*, თორმეტ*|თერთმეტ*|11|12|კონცერტ*|სპექტაკლ*|კლუბიდან|ვახშმ*|
      ბარიდან + დაბრუნებ*|დავბრუნდ*|მისვლა|მთავრდებ*|ფეხით|სახლ*, აქცია*|მიტინგ* + დღეს, NIGHT + გავდივარ|
      მივდივარ|ვბრუნდები|ვაპირებ|კლუბ*|ბარში, გვიანობამდე|შემაგვიანდება|დამაგვიანდება, რომელ საათამდე +
      გარეთ|*სეირნ*|სიარულ*|უსაფრთხო*`,
    ru: `сегодня + вечер*|ноч*|поздно, этим вечером, этой ночью, на вечер, NIGHT + *гулят*|прогул*|выйти|
      выходит*|идти|пойти|пешком|возвращ*|вернут*|сходить|метро|дойти|добрат*|пройти*|ходить|домой,
      ночная жизнь, после заката|полуночи|темноты, темнеет|стемнеет, 11|12|23|одиннадцат*|концерт*|
      спектакл*|клуба|ужина|бара + возвращ*|вернут*|домой|обратно|заканчива*|пешком,
      протест*|митинг* + сегодня, NIGHT + иду|выхожу|собираюсь|вернусь|клуб*|бар,
      последн* метро|автобус|поезд, до|в|после часу|часа|двух|трех|полуночи + пешком|обратно|домой|гостях,
      задержусь|допоздна, до скольки|скольких|какого + гулят*|безопасн*|ходить|улице`,
  },
  medium: {
    en: 'NIGHT, club|clubs|bars|party, sunset, later, bassiani|khidi',
    ka: 'NIGHT, კლუბ*|ბარებ*, ბასიან*',
    ru: 'NIGHT, клуб*|бары|тусов*|потусит*, закат*, бассиани',
  },
  weak: {
    en: 'safe, alone, bar, now',
    ka: 'უსაფრთხო*, მარტო*, ბარში, ახლა',
    ru: 'безопасн*, одной, бар, сейчас',
  },
};
