import type { Signs } from '../strength';

export const TONIGHT_SIGNS: Signs = {
  strong: {
    en: `tonight|tonite, this evening, NIGHT + walk|walking|go|going|out|home|back|metro|return|stroll|run|
      jog|get|getting, nightlife|clubbing, night out, after dark|midnight|sunset, too late to,
      get|gets dark, go|going out + alone|now|safe|drinks, 1|2|3|4 am + walk|walking|go|going|out|home|back,
      walk|walking|get|getting|coming|going|heading .. home|back + later|dinner|club|concert|show|party|bar|
      10|11|12|3am|4am, going|heading out, watch|look out + later|today, last metro|bus|train,
      protest*|rally + today|later, out|staying late, till|until late|midnight,
      until|till what time + out|walk|safe, how late, heading|going|out|leaving|back|walk* + around|at|
      after|by|till 10|11|12|eleven|ten|midnight + safe|know|ok|okay|watch|careful|alone,
      after .. opera|concert|show|gig|dinner|match|party|club|bars + streets|walk*|safe|home|back|metro,
      streets + empty|busy|lit + will|later|NIGHT, NIGHT + watch|careful|mind|precautions|aware|expect,
      small|early hours, pub|bar crawl|hopping, 10|11 pm + walk*|safe|ok|back|home, sun goes|sets|is down,
      bar|drinks|dinner|party|club + at 8|9|10|11|nine|ten + careful|watch|know|safe,
      out|outside now + safe|ok|okay, at this hour|time + safe|ok|okay|walk,
      at 1|2|3|4|11|12 am|pm + fine|ok|okay|safe|alright, gets|get|arrive|arrives|arriving|land|lands|
      landing + 1|2|3|4 am + tips|safe|safely|reach*|advice,
      bus|train|flight + arrives|lands|gets + 1|2|3|4 am, till|until 1|2|3|4|5|late|dawn + back|home|return,
      going dancing|drinking|partying, night bus|buses|walk, late shift|dinner|show + back|home,
      out till|until #, metro + shuts|closes|stops + home|back,
      tn|2nite|2night|tnite, safest way home|back, house party, gig|concert|show|party|shift ends|finishes,
      curfew, when|time .. leave .. bar|club|party,
      get home|back safe|safely, out out`,
    ka: `ამაღამ*, ამ საღამოს|ღამით|ღამეს, დღეს საღამო*|ღამ*|გვიან, NIGHT + *სეირნ*|გასვლ*|გავიდე|ფეხით|
      სიარულ*|დაბრუნებ*|დავბრუნდ*|წავიდე|წასვლა|მეტრო*|გავიარო|ვიარო|მივიდე|გარეთ|გავლა, ღამის ცხოვრებ*,
      დაბნელებ*|ბნელდება|დაბნელდება|შებინდებ*, თორმეტ*|თერთმეტ*|11|12|კონცერტ*|სპექტაკლ*|კლუბიდან|ვახშმ*|
      ბარიდან + დაბრუნებ*|დავბრუნდ*|მისვლა|მთავრდებ*|ფეხით|სახლ*, აქცია*|მიტინგ* + დღეს,
      NIGHT + გავდივარ|მივდივარ|ვბრუნდები|ვაპირებ|კლუბ*|ბარში, გვიანობამდე|შემაგვიანდება|დამაგვიანდება,
      რომელ საათამდე + გარეთ|*სეირნ*|სიარულ*|უსაფრთხო*, ათისკენ|თერთმეტისკენ|თორმეტისკენ|თერთმეტზე|თორმეტზე|
      პირველზე + მივდივარ|გავდივარ|ვბრუნდები|გამოვალ, ოპერის|კონცერტის|სპექტაკლის|ვახშმის|წვეულების|კლუბის|
      მატჩის მერე|შემდეგ, NIGHT + ვუფრთხილდე|მოვერიდო|გავითვალისწინო|ყურადღება|ვიცოდე|ველოდო,
      მზის ჩასვლის მერე|შემდეგ, ბარში|კლუბში + მივდივარ + ვუფრთხილდე|ვიცოდე|მოვერიდო,
      ახლა|ეხლა + გარეთ + გასვლა|გავიდე, ღამის + ორზე|სამზე|პირველზე|ოთხზე|თორმეტზე|#,
      მოგვიანებით + მივდივარ|გავდივარ, პირველამდე|ორამდე|სამამდე|ოთხამდე|თორმეტამდე|გათენებამდე + ვრჩები|
      წამოვიდე|დავბრუნდე|ვიქნები, საცეკვაოდ|საქეიფოდ + მივდივარ,
      მეტრო + დაიკეტება|დაკეტვის + სახლ*|დავბრუნდე,
      ორამდე|სამამდე|პირველამდე|თორმეტამდე|გათენებამდე + გარეთ, საათამდე* + გარეთ|მარტო,
      კლუბიდან|ბარიდან + როდის|როგორ,
      ტუსოვკ*|რეივ*|წვეულებაზე + გავდივარ|მივდივარ*`,
    ru: `сегодня + вечер*|ноч*|поздно, этим вечером, этой ночью, на вечер, NIGHT + *гулят*|прогул*|выйти|
      выходит*|идти|пойти|пешком|возвращ*|вернут*|сходить|метро|дойти|добрат*|пройти*|ходить|домой,
      ночная жизнь, после заката|полуночи|темноты, темнеет|стемнеет, 11|12|23|одиннадцат*|концерт*|
      спектакл*|клуба|ужина|бара + возвращ*|вернут*|домой|обратно|заканчива*|пешком,
      протест*|митинг* + сегодня, NIGHT + иду|выхожу|собираюсь|вернусь|клуб*|бар,
      последн* метро|автобус|поезд, до|в|после часу|часа|двух|трех|полуночи + пешком|обратно|домой|гостях,
      задержусь|допоздна, до скольки|скольких|какого + гулят*|безопасн*|ходить|улице,
      к|после|около десяти|одиннадцати|двенадцати + иду|выхожу|пойду|вернусь|возвращ*|гулят*, после оперы|
      концерта|спектакля|ужина|вечеринки|клуба|матча + улиц*|безопасн*|идти|дойти|метро|добрат*,
      NIGHT + остерегат*|опасат*|учесть|внимани*|осторожн*|ожидат*|дойду, по барам, солнце сядет|зайдет,
      иду|идем|собираюсь + бар|клуб + остерегат*|учесть|опасат*,
      сегодня + бар|барах|бары|клуб*|потусит*|потанцеват*, сейчас + выходить|выйти|гулять + безопасно|
      опасно|норм*, в час|два|три|четыре|# ночи, попозже|позже + иду|выхожу|пойду,
      до двух|трех|четырех|утра + танц*|тусить|гуля*|останусь|вернут*, иду танцевать|тусить,
      метро + закроется|закрытия + домой|вернут*,
      вписк*, в 2|3|4|5 утра + вернут*|возвращ*|домой|добрат*, иду|собираюсь|идем в клуб,
      уходить|уезжать|добират*|возвращ* + бара|клуба|вечеринки, в 22|23 + возвращ*,
      рейв*`,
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
