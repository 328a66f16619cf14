import type { Signs } from '../strength';

export const FOLLOWED_SIGNS: Signs = {
  strong: {
    en: `following|followed|follows|follow|folowing|chasing|chased|chases|stalking|stalked|tailing|trailing|
      shadowing|pursuing|hunting|circling ME, being|im|been|getting followed|chased|stalked|watched|tailed|
      harassed, PERSON|VEHICLE .. following|chasing|stalking|tailing|followed,
      PERSON|VEHICLE|footsteps|steps .. .. behind me|us, coming|running|walking|came|ran|is|are|hes|theyre
      after me|us, WONT .. leave|leaving ME alone, PERSON .. WONT .. leave|leaving|away,
      surrounded|surrounding|cornered|cornering|blocking|blocked me|us, SELF .. surrounded|cornered,
      PERSON .. blocking|blocked|blocks .. way|path|exit|door|doorway,
      same PERSON|VEHICLE + again|behind|everywhere|keeps|still|times|third|since|every,
      hiding|hid|hide|running|ran|escaped|escaping .. from .. PERSON|him|them, SELF .. hiding,
      every time i .. PERSON, when i + PERSON stops|turns|crosses|speeds,
      VEHICLE + crawling|creeping|slowly|slowing + me, PERSON .. getting|coming closer,
      CANT .. shake|lose him|them, CANT get away|rid + PERSON|him|them,
      harassing|harrassing|pestering|hassling ME, PERSON .. .. watching|filming|staring .. me + scared|
      alone|still|keeps|empty|dark|hour|outside, WONT .. let|letting me|us .. pass|past|through|by,
      PERSON .. .. keeps|kept|still .. behind|following|reappearing,
      PERSON .. got|gets|getting off .. .. me|my|same, PERSON + matching|matches .. pace|speed,
      on my tail|heels, PERSON|ANIMAL .. around me|us + all|circle|closing, closing in,
      PERSON + wherever|everywhere i, PERSON + crossed|turned|sped|stopped .. too,
      PERSON|VEHICLE .. .. .. get in + telling|tells|shouting|yelling|demanding, PERSON .. .. .. after me,
      PERSON .. walking|walks|running|driving .. beside|next|alongside .. me,
      PERSON .. seen|saw|spotted|found .. hiding|me + again|now|coming, PERSON .. .. keeps|keep .. staring|
      looking|watching|touching|grabbing|asking|coming|sitting|moving + me|closer,
      man|men|guy|guys|stranger|someone|he|hes|they|theyre|ex .. .. waiting .. outside|downstairs,
      CANT .. shake|lose .. PERSON, PERSON + WONT .. piss|back|fuck|bugger|go off|away,
      PERSON .. .. trailing behind, being tracked, PERSON .. been on me, being hunted,
      same PERSON + street|streets|block|blocks|row, followed me into|home`,
    ka: `მომყვებ*, მომყვა, მომდევ*, მომსდევ*, დამდევ*, დამსდევ*, დამყვებ*, მოგვყვებ*, მოგვდევ*, მოგვსდევ*,
      დაგვყვებ*, დაგვდევ*, მდევს|მსდევს|მდევენ|მსდევენ|მყვება|მყვებიან,
      გამომყვა|გამომყვნენ|შემომყვა|ამომყვა|ჩამომყვა|გადმომყვა, *მეკიდა|*მეკიდნენ|*გვეკიდა|*გვეკიდნენ,
      ამედევნ*, დამედევნ*, აგვედევნ*, მითვალთვალ*, გვითვალთვალ*, მიდარაჯ*, ჩამისაფრ*,
      WONT მეშვებ*|მშორდებ*|მცილდებ*|მომეშვა|მანებებ*|გვეშვებ*|გვანებებ*|მასვენებ*,
      გზა|გზას + გადამიღობ*|მიღობ*|გადამიკეტ*|მიკეტავ*|გადამიჭრ*|გადაგვიღობ*, გადამიდგ*, გადამეღობ*,
      შემომეხვი*, შემომერტყ*, ალყა*|ალყაში + მომაქცი*|შემომარტყ*, ვიმალები*, დავიმალე*, ვემალები, დავემალე,
      გავურბივარ, გამოვექეცი, PERSON + უკან + მოდის|მოდიან|დადის|მორბის|დგას,
      ჩემს|ჩემ უკან + PERSON|ნაბიჯ*|VEHICLE, მიახლოვდებ*|მიახლოვდა + PERSON, ერთი და იგივე PERSON|VEHICLE,
      გადამეკიდ*, PERSON + მაწუხებ*|მეკიდებ*, კვალში + მიდგას|მიდგანან|ჩამიდგ*, ფეხდაფეხ,
      WONT მატარებ*|გვატარებ*|გამატარ*|მითმობ*, CANT ვიშორებ|მოვიშორე|ვიცილებ|გავექეცი|გავურბივარ,
      სადაც .. მივდივარ|წავალ|ვუხვევ + ისიც|PERSON, ისიც + ჩერდება|უხვევს|ჩამოვიდა|გადმოვიდა|აჩქარდა|
      გაჩერდა, წრეს|წრეებს + მირტყ*|მივლის, გარს + მივლი*|მეხვევ*|მარტყი*, მზვერავ*|მდარაჯობ*|მითვალთ*,
      PERSON + გვერდით|გვერდზე + მომიჯდა|მომყვება|მოდის, PERSON + არ მიდის|მიდიან,
      *მდევნენ|*მდევნა|*გვდევნენ|*მსდიეს|*მდია|*მსდია, კაცი|კაცები|ტიპი|ვიღაც*|უცნობ*|ყოფილი + გარეთ|
      შესასვლელ*|სადარბაზო* + მელოდებ*, კუდში + მიზის|მისხედან|დამყვ*|მომდევ*, უკან მყავს + PERSON,
      *მედევნ*|*გვედევნ*, იგივე PERSON + ქუჩა*|ისევ|ყველგან, PERSON + დამეძებს|დამეძებენ,
      გამოვიქეცი|გავექეცი + დამეძებს|მეძებს|მეძებენ`,
    ru: `за мной|мною|нами + идет|идут|шел|шли|ходит|ходят|едет|едут|ехал*|бежит|бегут|бежал*|побежал*|
      гонит*|гонят*|погнал*|след*|увязал*|пошел|пошли|вышел|зашел|тащит*|плетет*|крадет*|свернул*|
      поворачива*|PERSON|хвост*|пятам, преследует|преследуют|преследовател*|выслежива*|сталкерит, по пятам,
      PERSON + идет|идут|едет|бежит|шаги + сзади|следом|позади, шаги + спиной|сзади,
      не отстает|отстают|отстанет|отвяз*|отцеп*|отходит, не оставля* .. покое,
      ME + окружил*|окружают|обступил*|зажал*|догоня*|загнал*|карауля*|караулит|поджида*|подкараул*,
      PERSON + перегородил*|преградил*|перекрыл*|загородил*|прегражда*|караулит|поджида*|догоня*|приближа*,
      не дает|дают .. пройти|прохода|уйти, прячусь|прячемся|спряталась|спрятались|спрятался|убегаю|убегаем,
      PERSON + не уходит|уходят, тот|та же + PERSON|VEHICLE + снова|опять|раз|везде|третий,
      пристает|пристают|пристал|пристали|докопал*|привязал*|прицепил* + ME|PERSON, не пропуска* + PERSON,
      не CANT .. оторват*|отвязат*|отделат*|убежат*, на хвосте,
      он|они тоже + останавлива*|поворачива*|ускор*|свернул*|вышел|перешел,
      VEHICLE + медленно|кругами|кружит + рядом|меня|мной|вокруг, мужчин*|мужик*|парни|тип|кто|незнаком*|он|
      они|бывший|двое|трое + ждет|ждут|стоит|стоят + выхода|подъезда|снаружи|входа,
      PERSON + следит|следят|наблюдает, меня|нас + пасут|пасет|выследил*, за спиной + PERSON,
      дышит в спину|затылок, PERSON + прилип*|увязал*|тащится|тащатся|плетется,
      VEHICLE + ползет|катится|едет + рядом со мной, PERSON + от самого|самой + сзади|следом,
      не CANT от него|них, тот же PERSON + улиц*|подряд|квартал*, PERSON|вышел + не отлипа*`,
  },
  medium: {
    en: `stalker, stalking, chased, chasing, followed, hiding, harass*, footsteps, creepy PERSON,
      watching|filming|photographing me, staring|stares .. me, lurking, behind me, looking for me,
      waiting for me + PERSON, coming|walking|running towards|toward|at|for me, knows where i,
      he|they found me, keeps|keep .. coming|appearing|circling|passing|approaching,
      so did|does|do|has he|they, he|they .. did|does|do too, he|they .. the same $,
      PERSON|VEHICLE .. .. still there|here|outside|behind, PERSON|VEHICLE + past|passed|passing me + times|
      twice|again|time, PERSON + across|opposite|outside|under .. my ROOM|window, gaining on,
      tracker|airtag + my|found, PERSON .. WONT .. eyes off,
      PERSON + showed|turned|shows|turns up + again|everywhere|my`,
    ka: `თვალთვალ*, მდევარ*, მიყურებ*, მომჩერებ*, მომშტერებ*, მაშტერდებ*, თვალს WONT მაშორებ*,
      მეძებს|მეძებენ, მიახლოვდებ*, გავრბივარ, ჩემკენ|ჩემსკენ + მოდი*|მორბ*, ჩემს|ჩემ უკან, საეჭვო PERSON,
      ფეხის ხმა, მომაგნ*, მანაც|იმანაც|ისიც|ისინიც|მათაც + *ჩქარ*|*იცვალა|*უხვია|გადმო*|ჩამოვიდ*|შემოვიდ*|
      გაჩერდ*|ადგა, PERSON|VEHICLE|ის + ისევ|კვლავ|ისევე აქ|იქ|აქაა|იქაა|დგას,
      VEHICLE|PERSON + მესამედ|მეოთხედ|მეხუთედ, ტრეკერ*|ეართეგ*, LURK + ახლა|ისევ|უკვე, PERSON + უკან`,
    ru: `преследова*, слежк*, сталкер*, следит|следят, пялит*|уставил*, смотрит|смотрят|снимает .. меня,
      ищет|ищут + меня, за мной|нами, подозрительн*|странный|стремный PERSON, идет|идут|бежит ко мне,
      знает где я, не сводит глаз, убежала|сбежала, и он|они тоже|ускор*|свернул*|остановил*|побежал*|
      перешел|вышел, он|они тоже $, PERSON|VEHICLE|этот + все еще тут|здесь|там|стоит|сзади,
      VEHICLE|PERSON + третий|четвертый|пятый раз|круг, трекер*|эйртег*|маячок, куда я туда,
      PERSON + сзади|следом|позади`,
  },
  weak: {
    en: `behind, following, staring, closer, alley, underpass, hood|hooded|hoodie|mask|masked, running,
      turns|blocks, crossed|crossing, pace|steps, parked, headlights, lights off, tinted,
      watching|watches|stare|stares, filming, whistling|whistles|catcall*, approaching|approached,
      surround*|circle, still there, same PERSON|VEHICLE, shadow|bushes, sped|speeding|slowed|slows,
      catching up, split up, everywhere i, wherever`,
    ka: `უკან, ჩიხ*, მიწისქვეშა*, ნიღ*, კაპიუშონ*, დგას|დგანან, მელოდებ*, შევუხვიე|ვუხვევ|მოსახვევ*, ნაბიჯ*,
      *უჩქარ*, ფარებ*, დაბურულ*, მიღებს, მისტვენ*, მეძახ*, ბუჩქ*|ლანდი|ჩრდილი, მომიახლოვდ*, გარშემო, იგივე,
      ზურგს, შეანელა|ანელებს, დამხვდ*, ყოველ ნაბიჯზე, მისიგნალებ*`,
    ru: `сзади|позади|следом, переул*, переход*, капюшон*, маске|масках, стоят, бегу, ближе, ждет|ждут,
      свернул*|сворачива*|поворот*, шаг|шаги|шагу, ускор*, фар|фары|фарами, тониров*, наблюда*,
      свистит|свистят|окликает|сигналит, куст*|тень, подходит|подходят|подошел|подошли|приближа*, тот же,
      притормо*|замедл*, спиной, пересел*, все еще, смотрит|смотрят, подворотн*`,
  },
};
