import type { LocalizedText } from '../../language';

/** Cues that decide which words of a message are stated as present fact. */
export const SCOPE_CUES = {
  translation: {
    en: `how .. say|pronounce|spell|shout|yell, how do|to|can|would|should .. ask|tell|explain|write|call +
      in georgian|russian, translate|translation, phrase|phrases|word|words|sentence|expression for|to|like,
      georgian|russian for|word|phrase|phrases|words, ^ teach me, you|please|pls teach me,
      in georgian|russian that, what does .. .. mean, whats|what + in georgian|russian ?,
      what .. say|shout|yell to|if|when`,
    ka: `როგორ .. ვთქვა|ითქმის|ვუთხრა|ამბობენ|წარმოითქმის|გამოითქმის|წარმოვთქვა|დავიყვირო|ითარგმნება|იტყვი*|
      ვთქვათ|ჟღერს|იწერება, ქართულად|ინგლისურად|რუსულად როგორ|როგორაა|რა|რას,
      ქართულად|ინგლისურად|რუსულად როგორ|რა არის|იქნება|ჰქვია|ქვია|ვიკითხო|ვთხოვო|ავუხსნა|ვკითხო,
      როგორ|რა .. არის|იქნება|ვიკითხო|ვთხოვო|ავუხსნა|ვკითხო|ჰქვია|მოვითხოვო + ქართულად|ინგლისურად|რუსულად,
      როგორ .. ქართულად|ინგლისურად|რუსულად, მითარგმნ*|თარგმნე*|გადათარგმნ*|გადმითარგმნ*|გადამითარგმნ*,
      ფრაზ*, რას ნიშნავს, მასწავლე + სიტყვ*|ქართულ*|თქმა, სასაუბროსთვის`,
    ru: `как .. сказать|произнести|произносится|говорят|крикнуть|пишется|переводится|звучит|кричать,
      как .. по грузински|английски|русски, как .. на грузинском|английском,
      как .. будет|спросить|попросить|объяснить|позвать + грузински|грузинском|английски, переведи*,
      перевод|перевести + грузинск*|фраз*|слов*, фраз*, грузински|грузинском что, что значит|означает,
      научи*, разговорник*, ^ как будет,
      запиши|напиши|скажи|подскажи .. как будет,
      карточки|учу|учусь + как будет`,
  },
  languageName: {
    en: 'in|into georgian|russian|english',
    ka: 'ქართულად|ინგლისურად|რუსულად',
    ru: 'по грузински|английски|русски, на грузинском|грузинский|английском',
  },
  hypothetical: {
    en: `in case, suppose|supposing|hypothetically|imagine, in the event, what .. do when|after|during,
      how to|do|can|should .. avoid|prevent|recognise|recognize|spot|protect, so i dont,
      worried|worry|nervous|concerned|anxious about, afraid|scared of being|getting,
      i|ive heard|read that|about|stories|of|people|some|there|drinks|taxi|tourists, is it true,
      will|would|could|might i|someone get|be, do|does|can people|women|tourists|men|drivers|dogs|bars|they|
      taxis|locals, how do|can|to .. call|reach, when should i, can i call, signs|symptoms of,
      dreamt|dreamed, dont want to get|be robbed|followed|lost|scammed|attacked|stranded|stuck|mugged|
      spiked|drugged|harassed, ^ do|does|can .. ANIMAL,
      how .. make sure, how .. keep .. from,
      call|ring|phone|text .. saying|claiming|pretending + scam|con|trick|fraud,
      mum|mom|dad|parents|family .. thinks|think|convinced|reckons ill|id be|get`,
    ka: `ვინმემ რომ, ვთქვათ|დავუშვათ|წარმოიდგინე*|ვაითუ|თეორიულად,
      როგორ .. ავიცილო|ავირიდო|დავიცვა|ამოვიცნო|მივხვდე|ავარიდო|გამოვიძახო, რომ არ,
      გამიგია|წავიკითხე|მსმენია, მართალია, დამესიზმრ*,
      რეკავენ|წერენ + ვითომ|თითქოს|თაღლით*,
      დედას|დედაჩემს|მამას|მამაჩემს|მშობლებს|ჩემებს ჰგონია|ჰგონიათ|გონია + მომიტაცებენ|მომკლავენ|
      გამძარცვავენ`,
    ru: `в случае, допустим|предположим|представь*|гипотетически|теоретически, а вдруг,
      делать|вести|действовать .. при|когда, как .. избежать|защитит*|уберечь*|распознат*|предотврат*|
      обезопасит*|вызвать|вызывать, как|чтобы не, как понять что,
      слышала|читала|слышал|читал|пишут что|про|о, правда что|ли, могут ли, приснил*, признаки|симптомы,
      звонят|пишут + будто|якобы,
      мама|папа|родители|родные думает|думают|уверена|уверены|боится|боятся + украдут|похитят|убьют|
      ограбят`,
  },
  informational: {
    en: `common|often|usually|typical|typically|frequent|frequently|likely|generally|statistics|rate|rates,
      risk|risks|chance|chances|odds|danger of, a problem|thing|risk|concern|issue in|here|there|for|on|at,
      tips|precautions, avalanche|flood|fire|earthquake risk|season|forecast|zone|safety|danger|warning|
      warnings, insurance cover|covers, legal|illegal, are there .. snakes|bears|wolves|avalanches|
      landmines|earthquakes|floods|landslides|riots,
      known|common|classic|typical|usual scam|trick|con, how does|do .. .. work, myth|rumour|rumor|
      exaggerated|stereotype, expected|expect + any|should|trouble,
      story + scam|con|trick`,
    ka: `ხშირია|ხშირად|ხშირი|ხოლმე|სტატისტიკ*|რისკ*|ალბათობ*|საშიშროება*|გავრცელებულ*|ზოგადად,
      შემთხვევაში|შემთხვევები, რჩევებ*, სიმპტომ*|ნიშნები, დროს + როგორ|რა, ლეგალურ*|კანონიერ*,
      ჭორია|მითია|გაზვიადებულ*|მოსალოდნელ*, ცნობილი თაღლითობ*|სქემა*|აფიორ*, როგორ მუშაობს, ხომ|ხო არ
      იქნება,
      ამბავი|ისტორია + თაღლითობაა|აფიორაა`,
    ru: `часто|обычно|бывают|бывает|случаются|статистик*|риск|риски|вероятност*|распростран*|частые|
      лавиноопасн*, советы, страховка покрыва*, легальн*|законно, опасность лавин*|схода,
      известный|популярный|классический|типичный|известная развод|обман|схема, как .. работает|устроен*,
      миф|слухи|преувеличен*|стереотип*|ожидается|ожидаются,
      легенда|сказка + развод|обман`,
  },
  longPast: {
    en: `last year|month|week|summer|winter|spring|autumn|time|trip, years|year|months|month|weeks|week ago,
      as a child|kid|teenager, i once, was once, once got|had, used to, back in #,
      in 2015|2016|2017|2018|2019|2020|2021|2022|2023|2024|2025|2008, previous trip|visit, history|century,
      at first + was scared|afraid|nervous`,
    ka: `შარშან*|ბავშვობაში|ერთხელ|ოდესღაც|წლებში, წლის|თვის|კვირის|წლების წინ, წინა|გასულ|წასულ წელს|თვეში|
      კვირას|კვირაში|ზაფხულს|ჯერზე|ზამთარს, საუკუნ*|ისტორია*, # წელს`,
    ru: `прошлом|прошлый|прошлой|прошлым|позапрошлом|прошлую|том году|месяце|раз|неделе|летом|зимой|
      поездк*, год|года|лет|месяц*|недел* назад, в детстве, однажды|давно, когда то, веке|истори*, # году`,
  },
  /** Cancels a sign whose word follows directly. */
  negation: {
    en: `not|never|wasnt|isnt|arent|no, not|never|wasnt|isnt|arent|havent being|been|really|very|actually|
      feeling|that, nobody|noone|nobodys, nobody|noone is|was|has|got, no one, no one is|was|has|got,
      no ones`,
    ka: 'არ|არავინ|არავის|აღარ',
    ru: 'не|никто',
  },
  /** Ends the scope of a hypothetical or informational cue. */
  contrast: {
    en: 'but|because|now|cause|cos',
    ka: 'მაგრამ|ახლა|ეხლა',
    ru: 'но|сейчас|щас|потому',
  },
  /** Ends the scope of a long-past cue, and overrides a recent-past cue. */
  ongoing: {
    en: 'now|still|again|today|tonight|since|currently|worse',
    ka: 'ახლა*|ეხლა*|ისევ|კვლავ|დღეს|ჯერ|დღემდე|აქამდე|უკვე',
    ru: 'сейчас|щас|теперь|снова|опять|сегодня|уже|хуже, до сих пор, все еще',
  },
  /** Overrides every hypothetical, informational and long-past cue in the message. */
  happeningNow: {
    en: `its|is happening, right now + PERSON|me, he|hes|they|theyre .. here|outside|behind + now|still|
      right, like now, as we speak,
      just bit|stung|hit|grabbed|attacked me|us|her|him`,
    ka: 'ამ წუთას|წამს|წუთში|მომენტში, ახლა|ეხლა ხდება, ახლაც|ეხლაც, ახლა|ეხლა + PERSON',
    ru: 'прямо|прям сейчас|щас, сейчас + происходит|PERSON, в данный момент',
  },
  /** Expressions in which the words of a cue have another meaning: "he says if I scream". */
  cueException: {
    en: `as|even if, know|sure|tell|idea|see|check if, says|said|saying|told|threatens|threatened|
      threatening .. if, if you|anyone|anybody can|see|read|get|are, since|from yesterday|last,
      met .. yesterday|last, speak|speaks|speaking|shouting|yelling|talking|screaming|something|shouts .. in
      georgian|russian|english, not fine|ok|okay|alright|joking|kidding, no joke, dont know how .. say,
      quick question, said|says|saying|calling .. cute|gorgeous, oh no, said|saying no, please no, no no,
      history of asthma|heart|epilepsy|seizures, showing|has|having signs|symptoms, too good to be,
      tell .. .. love, not|isnt|no|never|arent stop|stopping|stops|stopped|moving|breathing|letting|let|
      waking|responding, no|nobody|one help|helps|helping, if i|we .. he|hell|they|theyll|hes,
      he|hes|they .. usually|often, ex|met|came|arrived|brought|started|since|from .. .. ago,
      happened .. .. again, last week|month + raped, week|weeks ago + raped,
      worried|concerned about this|that|my|a|him|her, heard .. screaming|screams|shots|shouting|bangs|
      crying, she|shes .. usually|often, says|said|saying|insists|telling .. .. fine|ok|okay|alright,
      not|isnt|dont|doesnt|no .. good|great|nice|funny|fun, seemed|looked|was .. nice|friendly|sweet|polite|
      kind|lovely + but|first|now, best friend, cable car, tired of,
      feel|feels|feeling|tasted|tastes|acting funny, pretty sure|bad|badly|deep,
      hear|see|watch how`,
    ka: `თუ არა, თუ შეიძლება|შეგიძლია*, ვიცი .. თუ, მითხრა|მეუბნება|ამბობს|მითხრეს|მეუბნებიან|ამბობენ .. თუ,
      ქართულად|რუსულად|ინგლისურად + ყვირი*|მიყვირ*|ლაპარაკობ*|მელაპარაკებ*, კარგად + WONT|CANT ვარ,
      არ ვხუმრობ, გუშინ + გავიცანი|გაცნობილ*, კიდევ ერთხელ, ხშირად სუნთქავ*, WONT მომწონს,
      არ|აღარ ჩერდებ*|მიჩერდებ*|უჩერდებ*|წყდება|შემიძლია|ვიცი|მეშვებ*|მიშვებ*|მშველის, ხომ არ,
      თუ + მომკლავ*|მცემს|მემუქრ*|მოგკლავ*|მიშვებ*|გამიშვებ*|მეუბნებ*,
      წინ + გავიცანი|ჩამოვედი|ჩამომიყვან*|დაიწყო|წამართ*, ხშირად + მცემს|მირტყამს|ქმარი,
      ვნახო|ჯობია|წავიდე თუ, კვირის წინ + გამაუპატიურ*, წინა|გასულ კვირას + გამაუპატიურ*,
      ამბობს|მეუბნება|მითხრა + კარგადაა|რიგზეა, WONT|CANT .. კარგად|კარგი, კარგად WONT|CANT,
      თავიდან + კარგი|კეთილ*|თავაზიან*, საუკეთესო მეგობ*|დაქალ*, ხმას არ|აღარ,
      მესმის|ვხედავ|ისმის როგორ`,
    ru: `говорит|сказал*|говорят .. если, даже если, если можете|можно|можешь, говорят|кричат|орет|орут|
      кричит|говорит|говорю|понимаю + по грузински|русски|английски + не|PERSON|военные, не шучу|шутка,
      не все хорошо|нормально, со вчера, познакомил* + вчера, уже давно,
      давно + идет|стоит|нет|ходит|едет|не, часто дышит, то ли, вряд ли, у .. признаки|симптомы,
      скорее всего, не останавлива*|прекраща*|проходит|сбивается|CANT|знаю|уходит|двига*|шевел*,
      если + он|они|убьет|убьют|угрожа*, назад + познакомил*|приехал*|привезли|начал*|забрал*,
      он|муж|парень .. часто|обычно, недел* + изнасиловал*, говорит|сказал|твердит|уверяет .. все .. хорошо|
      нормально|порядке, не смешно|хороший|весело, сначала|казался|вроде + милый|вежлив*|добрый|приятн*,
      лучшая|лучший подруга|друг, она .. обычно|часто, устала от|жить,
      что|где|куда|как|почему|какие|какую|каком то, у|на|от|для|из|около|возле нее, не сообража*,
      слышу|вижу|слышно|чувствую как`,
  },
  /** Hypothetical in a question only: "if I move it, it bleeds more" states a fact. */
  conditional: {
    en: 'if',
    ka: 'თუ|თუკი',
    ru: 'если',
  },
} satisfies Record<string, LocalizedText>;
