import type { Signs } from '../strength';

export const ILLNESS_SIGNS: Signs = {
  strong: {
    en: `CANT .. breathe|breath|breathing|breth|swallow, isnt|stopped|stops|trouble|difficulty|struggling|
      hard|difficult|doesnt|no .. breathing|breathe|breath, short|shortness of breath,
      gasping|suffocating|wheezing, SELF|COMPANION .. choking, CANT get .. air, unconscious|unresponsive|
      convulsing|convulsions|seizure|seizures|seizing|anaphyla*|overdosed|overdosing|fainted,
      COMPANION|SELF .. collapsed, passed|passing|pass out, going|about|gonna .. faint|collapse,
      lost|losing consciousness, WONT|CANT .. wake|waking .. up|her|him, COMPANION .. WONT .. responding|
      moving|respond|move|wake|waking|reacting|conscious, no pulse, heart|asthma attack, cardiac arrest,
      having|had|has .. stroke|fit|miscarriage, chest + pain|pains|hurts|tight|tightness|pressure|crushing|
      squeezing, throat|tongue|lips|face + swelling|swollen|closing|swelled|tight|puffing, lips|face|
      turning|going|turned|gone .. blue|purple|grey, face|mouth + droop*, slurring|slurred,
      side .. numb|paralysed|paralyzed, arm .. numb, allergic reaction, allergic|allergy + ate|eaten|stung|
      swelling|epipen|hives, asthma|diabetic|diabetes|epileptic + no|without|out|lost|empty|confused|
      shaking|working, inhaler|insulin|epipen + empty|isnt|not|no, sugar .. low|dropping|crashed|crashing|
      dropped, severe|unbearable|excruciating|terrible|worst|extreme|intense|horrible|sharp|stabbing|awful|
      agonizing .. pain|cramps, worst headache, CANT|WONT stop vomiting|throwing|puking, vomiting|throwing|
      puking + hours|nonstop|faint|weak|confused, fever|temperature|temp + 40|41|104|105|confused|stiff|
      delirious|limp, pregnant + bleeding|pain|blood|cramps|contractions,
      water|waters .. broke|broken + my|her, in labour|labor, giving birth, foaming|frothing,
      SELF|COMPANION .. dying, going|gonna|about .. die, heatstroke|sunstroke, heat stroke, COMPANION ..
      lying .. ground|street|road|floor|pavement, suddenly CANT see|speak, COMPANION .. limp|lifeless,
      COMPANION is|looks dead, dead body, COMPANION .. floppy|twitching|jerking|incoherent|gurgling,
      eyes .. rolled|rolling, COMPANION .. WONT making sense, COMPANION .. went|dropped|fell down|over,
      feel|think .. .. dying, speech .. slurred|weird|garbled|gone, stuck in .. throat, doubled over,
      pain .. unbearable|excruciating, pain|hurts + CANT .. stand|walk|move|straighten, ate|eaten|swallowed|
      drank + mushrooms|berries|bleach|battery|poison|methanol|chemical* + sick|vomiting|CHILD|accident*|
      dizzy, vision .. gone|going|black|fading, altitude|camp|summit + confused|vomiting|coughing, no air,
      shes|hes blue|purple|cold|stiff|grey, stopped sweating, COMPANION .. confused + sweating|hot|heat|
      water|vomiting|head|shaking|cold|stumbling, heart .. stopped|stopping,
      CANT keep .. water|anything|fluids down, bleeding|blood + weeks|pregnan*,
      stung + allergic|swelling|throat|dizzy, stiff neck + fever|rash, burning up + CHILD|COMPANION, sugar
      + # + shaking|confused|sweating|diabet*, COMPANION .. shaking|thrashing + floor|ground|eyes, stomach|
      belly|abdomen|side + CANT + pain|hurts, clutching .. chest, CANT lift|raise .. arm, CHILD ..
      swallowed|ate|drank|got|took .. .. pills|tablets|meds|medicine|medication|battery|magnet*|bleach|
      detergent|coin, swallowed|drank .. bleach|antifreeze|poison|battery|methanol|acid,
      too much|many insulin|pills|tablets, stung + wasps|bees|hornets|swarm, collapsing|blacking, talking|
      speaking nonsense|gibberish + COMPANION, one|left|right side + face|mouth|body`,
    ka: `CANT|WONT ვსუნთქავ*|სუნთქავ*|ამოვისუნთქ*|ვყლაპავ, სუნთქვ* + მიჭირს|უჭირს|მეკვრ*|ეკვრ*|გაუჩერდ*|
      შემეკრა|გამიჭირდ*|შემიძლია|შეუწყდ*, ჰაერი + WONT მყოფნის|ყოფნის|ჰყოფნის, ვიგუდები|იგუდება|ვიხუთები,
      სული + მეხუთება|ეხუთება, გონება*|გონი|გრძნობა*|ცნობიერება* + დაკარგ*|ვკარგავ|კარგავ*|დავკარგ*|
      მეკარგებ*, უგონო*, გონზე|გონს + WONT|CANT, გული + წაუვიდა|მიმდის|წამივიდა|მისდის|წამივა|გაუჩერდა|
      მიჩერდება|შეუწუხდა|შემიწუხდა, გაითიშა|გათიშულ* + COMPANION, WONT|CANT იღვიძებს|ვაღვიძებ*|ფხიზლდებ*|
      რეაგირებს|ვაფხიზლებ*|ინძრევა, პულს* + WONT|CANT, გულის|ასთმის|ეპილეფსი* შეტევ*, შეტევა* + მაქვს|აქვს|
      დამეწყო|დაეწყო|დაემართა, ინფარქტ*|ინსულტ*|კრუნჩხვ*|იკრუნჩხ*|ანაფილაქ*|ზედოზ*, მკერდ*|გულმკერდ*|გულში|
      გულის + მტკივა|ტკივილ*|მიჭერს|მაწვება|სტკივა|მჩხვლეტ*|მეწვის, გული .. მტკივა|სტკივა|მიჭერს, ყელი|ენა|
      ტუჩებ*|სახე + მისივდებ*|უსივდებ*|*მისივდ*|*უსივდ*|მეკეტებ*|*შუპ*|მეკვრ*,
      გალურჯდ*|გაულურჯდ*|ლურჯდება|ულურჯდებ*, სახე|პირი + მოექცა|დაეღრიცა|მოეღრიცა|ჩამოუვარდა|დაებრიცა|
      მომექცა, ენა + ებმის|ებმება|მებმის|მებმება, ალერგიულ* რეაქცი*,
      ალერგი* + ძლიერ*|შევჭამე|დამეწყო|მიკბინა, ინსულინ*|ინჰალატორ* + WONT|გამითავდ*|გარეშე,
      შაქარი + დამივარდ*|დაუვარდ*|დამეცა|დაეცა, აუტან*|საშინელ*|საშინლად|ძლიერი|გაუსაძლის*|მწვავე + ტკივილ*|
      მტკივა|სტკივა, სიცხე*|ტემპერატურ* + 40|41|ორმოც*|ბოდავ*, ღებინებ*|ვაღებინებ|აღებინებ* + ჩერდებ*|საათ*|
      შეუჩერებ*|გაუჩერებ*|მთელი, ორსულ*|ფეხმძიმ* + სისხლ*|ტკივილ*|მტკივა,
      წყლები + დავღვარე|დაღვარა|დამეღვარა, ვმშობიარობ|მშობიარობს, მშობიარობა + დამეწყო|დაეწყო,
      პირიდან + ქაფ*|დუჟ*, ვკვდები*|კვდება, ცუდად + ძალიან|გახდა|გავხდი|COMPANION + ვარ|არის|გახდა|გავხდი|
      ძალიან|უცებ, ცუდადაა|ცუდადა, გადასცდა|გადამცდა, მზის|სითბური დაკვრ*|დარტყმ*, COMPANION + ძირს|ქუჩაში|
      მიწაზე|იატაკზე + წევს|გდია|აგდია, გვამი|მკვდარია, ჰაერი + აღარ|არ არის, სულს + CANT ვითქვამ|ითქვამს,
      თვალები + გადაუტრიალდ*|ატრიალებს|გადაატრიალა, ყელში + გაეჩხირ*|გამეჩხირ*|გაეჭედ*|გამეჭედ*,
      სოკო* + ცუდად|ღებინებ*|მოვიწამლ*, CHILD + გადაყლაპა, ჩაიკეცა|ხროტინებს|ხრიალებს, მხარე|ხელი +
      დამიბუჟდ*|წამერთვა|წაერთვა|დაუბუჟდ*|მიბუჟდებ*, ტკივილ* + CANT,
      ხმას WONT იღებს|მცემს + COMPANION|წევს, გულზე + ხელს იჭერს|იკიდებს, ვიხრჩვები, სუნთქვა + არ|აღარ,
      იკლაკნება|ფართხალებს|ცახცახებს + COMPANION|ძირს, შაქარი + დაბალი|2|3 + მაკანკალებს|დიაბეტ*|ცუდად,
      მუცელი + მომეშალა|მეშლება, გულწასულ*|გულყრა*, აზრზე + WONT|CANT მოდის, გონს კარგავს|ვკარგავ,
      გადაყლაპ*|გადავყლაპ*|გადაეყლაპ* + წამლ*|წამალ*|აბებ*|აბი|ელემენტ*|მონეტ*|მაგნიტ*, CHILD + შეჭამა|
      დალია + წამლებ*|აბებ*|სოკო*|სითხ*, დალია|დავლიე + მათეთრებ*|შხამ*|საწამლავ*|ძმარმჟავ*|ანტიფრიზ*|
      ქლორ*, უაზროდ|არეულად ლაპარაკობს`,
    ru: `не CANT .. дышат*|вдохнут*|вздохнут*|глотат*|продохнут*, дышат* + трудно|тяжело|нечем|больно|
      перестал*|не, не|еле|едва дышит|дышу, задыха*|удушье|подавился|подавилась|хрипит,
      не хватает + воздух*, без сознания|чувств, потерял*|теряю|теряет|потеряю + сознани*, обморок*,
      не приходит в себя|сознание, отключил*|вырубил* + COMPANION,
      не просыпает*|реагирует|шевелится|очнет*, COMPANION + не двигает*, не CANT .. разбудит*|добудит*,
      пульс* + нет|не|слаб*, сердечн* приступ*, приступ* + астм*|эпилеп*|ME|COMPANION, инфаркт*|инсульт*|
      судорог*|конвульси*|припад*|анафила*|квинке|передоз*, груд*|сердце|сердцем + болит|боль|боли|давит|
      жжет|сжима*|колет|плохо|сдавил*|прихватил*|остановил*|схватил*, горло|язык|губы|лицо|горла + отек*|
      опух*|распух*|сжима*|раздул*, посинел*|синеет|синеют, губы + синие, перекосил*,
      речь + невнятн*|пропал*|наруш*|путает*, онемел*|немеет|отнялась + рука|лицо|половин*|сторон*,
      аллергическ* реакци*, аллерги* + сильн*|съел*|начал*|ужалил*, инсулин*|ингалятор* + нет|кончил*|
      закончил*|без|не, сахар + упал|падает|низкий, невыносим*|адск*|дикая|дико|резкая|острая|сильная|
      сильные|ужасная|жутк*|нестерпим* + боль|боли|болит, температур* + 40|41|сорок|бредит|сбивается, рвет|
      рвота + часов|час*|остановки|прекраща*|останавлива*|сильн*|непрерывн*,
      беременн* + кров*|боль|боли|болит|схватк*, воды + отошли, рожаю|рожает, пена + рта,
      умираю|умирает|помираю|умру, очень|совсем|стало|резко плохо + ME|COMPANION|ей|ему, человеку|подруге|
      женщине|мужчине|ребенку|девушке|маме|другу|ей|ему .. плохо, теплов*|солнечн* удар*, COMPANION + лежит
      + земле|улице|полу|дороге|асфальте, труп, глаза + закат*, в горле + застрял*,
      гриб* + плохо|рвет|отравил*, CHILD + проглотил*, обмяк*|рухнул|рухнула + COMPANION,
      от боли + не CANT|кричу|кричит|теряю, не CANT разогнут*, заплетает* + язык|речь,
      ничего не вижу + резко|вдруг|чач*|после, давлени* + 200|190|180|220, сейчас .. упаду|отключусь|
      вырублюсь|задохнусь, не подает признаков, перестал* потеть, сознание + путает*|спутан*|мутит*,
      за сердце + держит*|схватил*, бьется|трясется|дергается + полу|земле|упал*, выкидыш, гипогликеми*|
      диабетическ* + меня|COMPANION|кома, в коме, не CANT .. поднять руку, COMPANION + упал|упала + не
      встает|отвечает|говорит, CHILD + съел*|выпил*|наел* + таблет*|лекарств*|ягод*|средств*|батарейк*,
      выпил*|глотнул*|проглотил* + отбеливат*|уксус*|яд|антифриз*|метанол*|батарейк*,
      отключусь|вырублюсь|задохнусь, свистит в груди, вся|весь опух*|отек*, несет бред + COMPANION, рука|
      нога + не поднима*|двига*|слуша*|работает, рот|лицо + съехал*|скривил*|повело`,
  },
  medium: {
    en: `dying, dizzy, faint|fainting, stroke, overdose, choking, collapsed, vomiting|puking, throwing up,
      poisoning, appendi*, heart .. racing|pounding|irregular, very|really|so sick|ill|unwell|weak,
      paraly*, delirious|hallucinating, panic attack, dehydrated, altitude sickness, CANT see|speak $,
      getting worse, epipen, numb`,
    ka: `თავბრუ*, ცუდად + ვარ|არის|ვხდები|გავხდი|ვგრძნობ, მოვიწამლ*|მოიწამლ*|მოწამვლ*,
      ღებინებ*|ვაღებინებ|აღებინებ*, აპენდიციტ*|ბრმანაწლავ*, პანიკური შეტევ*, მიბნელდებ*|დამიბნელდ*,
      მოვკვდები, *მიბუჟდ*, გული + მიფრიალებს|ამიჩქარდ*, ბოდავს, უარესად, წნევა + მაღალი|ამიწია|დამივარდა|200`,
    ru: `кружится, мне .. плохо, отравил*|отравлени*, рвет|рвота, аппендицит*, паническ* атак*,
      темнеет + глазах, сердце + колотится|выскакива*|бешено, бредит, парализ*, обезвожив*, горная болезнь,
      горняшк*, все|становится хуже, приступ*, онемел*|немеет|немеют`,
  },
  weak: {
    en: `fever, sick|unwell, weak, pale, sweating|sweat|clammy, confused, nause*, pregnant, diabet*,
      asthma*, allerg*, rash|hives, heart, breathing, pills`,
    ka: `სიცხე*, სისუსტ*, ფერმკრთალ*|გაფითრ*, ოფლ*, მერევა, ორსულ*, დიაბეტ*, ასთმ*, ალერგი*, გამონაყარ*,
      გული, სუნთქ*, წევს, ცუდად`,
    ru: `температур*, слабост*, бледн*|побледн*, пот, тошнит, беременн*, диабет*, астм*, аллерги*, сыпь,
      сердце, дыхани*|дышит, лежит|лежу, плохо, давлени*`,
  },
};
