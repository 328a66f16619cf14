import type { Signs } from '../strength';

export const FOLLOWED_SIGNS: Signs = {
  strong: {
    en: `following|followed|follows|follow|folowing|chasing|chased|chases|stalking|stalked|tailing|trailing|
      shadowing|pursuing|hunting|circling ME, being|im|been|getting followed|chased|stalked|watched|tailed|
      harassed, PERSON|VEHICLE .. following|chasing|stalking|tailing|followed, PERSON|VEHICLE|footsteps|
      steps .. .. behind me|us, coming|running|walking|came|ran|is|are|hes|theyre after me|us,
      WONT .. leave|leaving ME alone, PERSON .. WONT .. leave|leaving|away, surrounded|surrounding|cornered|
      cornering|blocking|blocked me|us, SELF .. surrounded|cornered, PERSON .. blocking|blocked|blocks ..
      way|path|exit|door|doorway, same PERSON|VEHICLE + again|behind|everywhere|keeps|still|times|third|
      since|every, hiding|hid|hide|running|ran|escaped|escaping .. from .. PERSON|him|them, SELF .. hiding,
      every time i .. PERSON, when i + PERSON stops|turns|crosses|speeds, VEHICLE + crawling|creeping|
      slowly|slowing + me, PERSON .. .. waiting .. outside|downstairs, PERSON .. getting|coming closer,
      CANT .. shake|lose him|them, CANT get away|rid + PERSON|him|them,
      harassing|harrassing|pestering|hassling ME, PERSON .. .. watching|filming|staring .. me + scared|
      alone|still|keeps|empty|dark|hour|outside, WONT .. let|letting me|us .. pass|past|through|by, PERSON
      .. .. keeps|kept|still .. behind|following|reappearing, PERSON .. got|gets|getting off .. .. me|my|
      same, PERSON + matching|matches .. pace|speed, on my tail|heels, PERSON|ANIMAL .. around me|us + all|
      circle|closing, closing in, PERSON + wherever|everywhere i, PERSON + crossed|turned|sped|stopped ..
      too, PERSON|VEHICLE .. .. .. get in + telling|tells|shouting|yelling|demanding,
      PERSON .. .. .. after me, PERSON .. walking|walks|running|driving .. beside|next|alongside .. me,
      PERSON .. seen|saw|spotted|found .. hiding|me + again|now|coming, PERSON .. .. keeps|keep .. staring|
      looking|watching|touching|grabbing|asking|coming|sitting|moving + me|closer`,
    ka: `მომყვებ*, მომყვა, მომდევ*, მომსდევ*, დამდევ*, დამსდევ*, დამყვებ*, მოგვყვებ*, მოგვდევ*, მოგვსდევ*,
      დაგვყვებ*, დაგვდევ*, მდევს|მსდევს|მდევენ|მსდევენ|მყვება|მყვებიან, გამომყვა|გამომყვნენ|შემომყვა|
      ამომყვა|ჩამომყვა|გადმომყვა, *მეკიდა|*მეკიდნენ|*გვეკიდა|*გვეკიდნენ, ამედევნ*, დამედევნ*, აგვედევნ*,
      მითვალთვალ*, გვითვალთვალ*, მიდარაჯ*, ჩამისაფრ*, WONT მეშვებ*|მშორდებ*|მცილდებ*|მომეშვა|მანებებ*|
      გვეშვებ*|გვანებებ*|მასვენებ*, გზა|გზას + გადამიღობ*|მიღობ*|გადამიკეტ*|მიკეტავ*|გადამიჭრ*|გადაგვიღობ*,
      გადამიდგ*, გადამეღობ*, შემომეხვი*, შემომერტყ*, ალყა*|ალყაში + მომაქცი*|შემომარტყ*, ვიმალები*,
      დავიმალე*, ვემალები, დავემალე, გავურბივარ, გამოვექეცი, PERSON + უკან + მოდის|მოდიან|დადის|მორბის|
      დგას, ჩემს|ჩემ უკან + PERSON|ნაბიჯ*|VEHICLE, მიახლოვდებ*|მიახლოვდა + PERSON,
      ერთი და იგივე PERSON|VEHICLE, PERSON + გარეთ|შესასვლელ*|სადარბაზო* + მელოდებ*, გადამეკიდ*,
      PERSON + მაწუხებ*|მეკიდებ*, კვალში + მიდგას|მიდგანან|ჩამიდგ*, ფეხდაფეხ,
      WONT მატარებ*|გვატარებ*|გამატარ*|მითმობ*, CANT ვიშორებ|მოვიშორე|ვიცილებ|გავექეცი|გავურბივარ, სადაც ..
      მივდივარ|წავალ|ვუხვევ + ისიც|PERSON, ისიც + ჩერდება|უხვევს|ჩამოვიდა|გადმოვიდა|აჩქარდა|გაჩერდა,
      წრეს|წრეებს + მირტყ*|მივლის, გარს + მივლი*|მეხვევ*|მარტყი*, მზვერავ*|მდარაჯობ*|მითვალთ*, PERSON +
      გვერდით|გვერდზე + მომიჯდა|მომყვება|მოდის, PERSON + არ მიდის|მიდიან, *მდევნენ|*მდევნა|*გვდევნენ|
      *მსდიეს|*მდია|*მსდია`,
    ru: `за мной|мною|нами + идет|идут|шел|шли|ходит|ходят|едет|едут|ехал*|бежит|бегут|бежал*|побежал*|
      гонит*|гонят*|погнал*|след*|увязал*|пошел|пошли|вышел|зашел|тащит*|плетет*|крадет*|свернул*|
      поворачива*|PERSON|хвост*|пятам, преследует|преследуют|преследовател*|выслежива*|сталкерит, по пятам,
      PERSON + идет|идут|едет|бежит|шаги + сзади|следом|позади, шаги + спиной|сзади, не отстает|отстают|
      отстанет|отвяз*|отцеп*|отходит, не оставля* .. покое, ME + окружил*|окружают|обступил*|зажал*|догоня*|
      загнал*|карауля*|караулит|поджида*|подкараул*, PERSON + перегородил*|преградил*|перекрыл*|загородил*|
      прегражда*|караулит|поджида*|догоня*|приближа*, не дает|дают .. пройти|прохода|уйти, прячусь|прячемся|
      спряталась|спрятались|спрятался|убегаю|убегаем, PERSON + не уходит|уходят, тот|та же + PERSON|VEHICLE
      + снова|опять|раз|везде|третий, пристает|пристают|пристал|пристали|докопал*|привязал*|прицепил* + ME|
      PERSON, не пропуска* + PERSON, не CANT .. оторват*|отвязат*|отделат*|убежат*, на хвосте, он|они тоже
      + останавлива*|поворачива*|ускор*|свернул*|вышел|перешел, VEHICLE + медленно|кругами|кружит + рядом|
      меня|мной|вокруг, PERSON + ждет|ждут|стоит|стоят + выхода|подъезда|снаружи|входа,
      PERSON + следит|следят|наблюдает, меня|нас + пасут|пасет|выследил*`,
  },
  medium: {
    en: `stalker, stalking, chased, chasing, followed, hiding, harass*, footsteps, creepy PERSON,
      watching|filming|photographing me, staring|stares .. me, lurking, behind me, looking for me,
      waiting for me + PERSON, coming|walking|running towards|toward|at|for me, knows where i,
      he|they found me, keeps|keep .. coming|appearing|circling|passing|approaching`,
    ka: `თვალთვალ*, მდევარ*, მიყურებ*, მომჩერებ*, მომშტერებ*, მაშტერდებ*, თვალს WONT მაშორებ*,
      მეძებს|მეძებენ, მიახლოვდებ*, გავრბივარ, ჩემკენ|ჩემსკენ + მოდი*|მორბ*, ჩემს|ჩემ უკან, საეჭვო PERSON,
      ფეხის ხმა, მომაგნ*`,
    ru: `преследова*, слежк*, сталкер*, следит|следят, пялит*|уставил*, смотрит|смотрят|снимает .. меня,
      ищет|ищут + меня, за мной|нами, подозрительн*|странный|стремный PERSON, идет|идут|бежит ко мне,
      знает где я, не сводит глаз, убежала|сбежала`,
  },
  weak: {
    en: `behind, following, staring, closer, alley, underpass, hood|hooded|hoodie|mask|masked, running,
      outside`,
    ka: 'უკან, ჩიხ*, მიწისქვეშა*, ნიღ*, კაპიუშონ*, გარეთ, დგას|დგანან, მელოდებ*',
    ru: `сзади|позади|следом, переул*, переход*, капюшон*, маске|масках, снаружи, стоят, бегу, ближе,
      ждет|ждут`,
  },
};
