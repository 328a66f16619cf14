import type { Signs } from '../strength';

export const BREAK_IN_SIGNS: Signs = {
  strong: {
    en: `breaking|broke|broken|break|breaks in|into + PERSON|ROOM|trying,
      PERSON .. trying|tries|tried|attempting to .. in|into|inside|enter|open|unlock|force + ROOM|DOOR,
      trying to get|come in|inside, banging|pounding|kicking|hammering|rattling|forcing|smashing|breaking|
      picking|jiggling|bashing|slamming|ramming .. DOOR, PERSON .. trying|tries|turning|shaking|testing|
      opening|opened|unlocked|unlocking .. DOOR, someone|somebody|someones|stranger|intruder .. in|inside
      the ROOM, PERSON .. .. outside|at|behind|under my|our DOOR|ROOM,
      climbing|climbed|looking|peering|coming .. through|in|onto .. window|balcony,
      handle|doorknob .. moving|turning, intruder*|burglar|burglars,
      knocking + night|am|3am|2am|scared|drunk|alone|stop|keeps,
      locked|barricaded myself|ourselves in|inside, barricaded, someone|somebody|someones|stranger|man|men|
      guy|he|hes|they|theyre|host|landlord|owner|person .. in|inside|into|entered my|our ROOM,
      PERSON .. around|outside my|our tent, PERSON .. let himself|themselves in,
      PERSON .. .. standing .. over|by|next .. bed, PERSON .. on my balcony, PERSON .. under my|the bed,
      DOOR .. forced|smashed|kicked, ransacked, hear|heard .. PERSON|footsteps .. inside|downstairs|ROOM,
      key .. turning, someone|somebody|someones|man .. wardrobe|closet,
      thieves|thief|robbers|robber + ROOM + in|inside, SELF .. in|under the wardrobe|closet|cupboard,
      SELF .. under the bed, broke|broken|smashed|forced|cut|cutting|slashing|unzipping .. lock|DOOR|tent +
      PERSON, someones|somebodys inside, hand|arm|face .. .. through|at the|my window|door,
      feet|shadow|someone|man + under|behind the|my curtain*, alone + footsteps|torch|flashlight|voices|
      someone|somebody + kitchen|hall|hallway|downstairs|upstairs|inside,
      someone|somebody|someones .. .. downstairs|upstairs + moving|walking|creeping,
      PERSON .. climbing|climbed .. .. balcony|window|fence|drainpipe, handle .. going up|down,
      pushed|wedged|shoved|put .. chair|table|wardrobe|bed|desk against|under .. DOOR + PERSON|still`,
    ka: `DOOR + *მტვრევ*|*ამტვრი*|*ტეხავ*|ტეხს|აბრახუნ*|მიბრახუნ*|ეჯაჯგურ*|აჯანჯღარ*|აწვებ*|ანგრევ*|
      შემოანგრ*|ურტყამ*|აწვალებ*|ატრიალებ*|ეჯახებ*|ქაჩავ*, შემოჭრ*|შემომეჭრ*|შემოიჭრ*|შემომივარდ*|შემოძვრ*|
      შემოიპარ*|შემომეპარ*|მიბრახუნ*, შემოსვლ*|გაღებ*|შემოღწევ*|შემომტვრ*|შემოძრომ* + ცდილობ*|ლამობ*|უნდათ|
      PERSON, ვიღაც*|უცნობ*|უცხო + ოთახში*|ბინაში*|სახლში*|ნომერში*|აივანზე*|კართან|კარებთან|ფანჯ*|კარავ*,
      აკაკუნებ*|მიკაკუნებ* + ღამ*|PERSON|მეშინია, ჩავიკეტე*, ქურდი* + ROOM,
      PERSON + საწოლთან|თავზე + დგას|მადგას|დამადგა, ნაბიჯებ* + ROOM|მესმის,
      DOOR + გატეხილი*|შემტვრეული*|შემოტეხ*, ქურდ*|მძარცველ*|ყაჩაღებ* + სახლში*|ბინაში*|ოთახში*|შემოვიდ*,
      კარადაში + ვზივარ|ვარ, საწოლის ქვეშ + ვარ|ვწევარ, DOOR + გატეხეს|გატეხა|ჩაამსხვრი* + შემოდი*|PERSON|
      შემოვიდ*, ფანჯრიდან|კარიდან|სარკმლიდან + შემოყო|შემოძვრ*|გადმოძვრ*, ფარდის უკან,
      მარტო + ფანრ*|ნაბიჯ*|ხმები|ვიღაც* + სამზარეულო*|დერეფ*|ბინაში|სახლში, DOOR + მიწვალებ*,
      PERSON + ფანჯარასთან, PERSON + აივანზე|ფანჯარაში|ღობეზე + ამოძვრ*|გადმოძვრ*|მოძვრებ*|ძვრება,
      ვიღაც* + საკეტს|კარს + ხსნის|აღებს, სახელური + მოძრაობს|ტრიალებს|იწევა,
      საცაა|სადაცაა + შემოანგრ*|შემოამტვრ*,
      მივადგი*|ავაფარე*|მივაყუდე* + DOOR|სკამი|მაგიდა|კარადა + მაინც|აღებს|შემოდის|აწვებ*|PERSON`,
    ru: `ломится|ломятся|вломил*|ворвал*|врывает*|вламыва*, DOOR + ломает|ломают|выбива*|вылам*|выломат*|
      взлам*|взломат*|вскрыва*|вскрыт*|дергает|дергают|дергается|колотит|колотят|долбит*|долбят*|барабан*|
      ковыря*|пинает|выбить, пытает*|пытают* .. войти|зайти|открыть|попасть|проникнуть|залезть|влезть|
      вломит*, лезет|лезут|залез*|влез*|проник*|заглядыва*|пробрал* + DOOR|ROOM,
      кто то + в .. номере|квартире|комнате|доме, чужие|посторонн*|незнакомец|незнакомый|незнакомые|вор|
      воры|грабител* + номере|квартире|комнате|доме, PERSON + под|за|у .. дверью|двери|окном|окнами,
      стучит*|стучат* + ноч*|PERSON|страшно|боюсь, заперлась|закрылась|заперлись|забаррикад* + ROOM|я,
      PERSON + своим ключом, PERSON + открыва* + DOOR, шаги + ROOM|слышу, PERSON + над|у кроват*,
      сижу|я в шкафу, лежу|я под кроватью, режет|режут|расстегива*|открыва* + палатк*,
      просунул*|просовыва*|лицо|силуэт + окн*|форточк*, штор*|занавеск* + ноги|кто|чьи|силуэт,
      одна + фонарик*|шаги|голоса|ходит + кухн*|коридор*|квартир*|доме|прихож*,
      кто то + ходит|бродит + по дому|квартире, PERSON + у моего окна,
      PERSON + карабка*|забира*|перелез* + балкон*|окно|забор, чужой PERSON + номере|квартире|комнате|доме,
      номере|квартире|комнате|доме + чужой $, ручка + ходит|поворачивает*|двигает*|опускает*|крутит*,
      подперл*|придвинул*|забаррикад* + двер* + PERSON|равно|открыва*|давит`,
  },
  medium: {
    en: 'break in, burglary, banging|pounding, knocking, PERSON .. a|the|my key',
    ka: 'აკაკუნებ*|მიკაკუნებ*|აბრახუნ*|ბრახუნ*, PERSON + შემოვიდ*|შემოდი*',
    ru: 'взлом*, стучит*|стучат*, PERSON + вошел|зашел|вошли',
  },
  weak: {
    en: 'noise|noises, torch|flashlight, voices|whisper*, creak*|rustl*, knock|knocks, hear|hearing',
    ka: 'ხმაური, ხმები, ფანრ*|ფანარ*, ჩურჩულ*, ჭრიალ*|ფაჩუნ*|ჩხაკუნ*, მესმის, კაკუნ*',
    ru: 'шорох*|шум, фонарик*, голоса|шепот*|шепч*, скрип*|шурш*, слышу|слышно, стук*',
  },
};
