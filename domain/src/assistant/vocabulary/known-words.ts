import type { LocalizedText } from '../../language';

/** Frequent words, and real words one typing error away from a danger sign ("cooking", "choking"). */
export const KNOWN_WORDS: LocalizedText = {
  en: `a about above actually after again all almost already also always an and another any anything
    anywhere are as ask at away back bad be beach because bed been before being best better between big bit
    book booked both bread bring bus but buy by cafe call called came can card centre center change cheap
    check city close clothes come could country day did do does doing done down each early eat else enough
    even ever every far feel feels felt few find fine first food for found from fun get give go goes going
    good got great had has have having he hello here hey hi him home hour how i if in into is it its just
    keep kind know last later learn leave left less let like little live local long look looking looks lot
    love made make many market may maybe me mean meet metro might mine minute minutes more most much must my
    name near need never new next nice no not nothing now of off old on once one only open or other our out
    over own park pay place places quite rain read really restaurant right road said same say see seems she
    shop should show sim since small so some something soon sorry speak square start station still stop
    store such sure take talk tell than thank thanks that thats the their them then there these thing things
    think this those though thought three through ticket time tip to told too town train travel try two
    under until up us use very visa wait walk want wants was watch water way wear weather week well went
    were what when where which while who why wifi will wine with without work would year yes yet you your
    georgia named sake flight blame treat* strike stone spoke bloody scare chase style growing cooking
    spending wanting theat* stake dancer classes sacred insult* spike attach* bitter homeless shared blond
    bearing stinking betting violet smoked spark shorter scored hiring thread spelling parallel rapid grape
    grapes detailed grove stalling poking breeding partly raging raving banking stale forming rubbed insured
    forget supposed dream none agent plane fish lived closed taste program plays desert plant closet wore
    stronger noon phase rocket owned employee driven bounce stall creek tender tricky spill closes races
    lively tripping farms filmed diver checking booking packing parking paying playing staying saying
    walking talking working dining drying dressed pressed crossing shopping stepping trip tipped tripped
    wrapped dropped hungry tired tracked fitting sending memes`,
  ka: `და არ არა კი ხო ჰო დიახ რა რას რომ რო ეს ის ამ იმ აქ იქ მე შენ თქვენ მას მის მისი მათ არის არი არიან
    იყო ვიყავი იქნება ხარ ხართ აქვს უნდა მინდა შემიძლია შეგიძლია ვიცი იცი ძალიან ძაან ცოტა ბევრი კარგი
    კარგად კარგია ცუდი დიდი პატარა ახალი ძველი ძველ ერთი ორი სამი ყველა ყველაზე რამე ვინმე რაღაც მგონი
    მგონია ალბათ ან თან მერე შემდეგ წინ კიდევ მხოლოდ ისე ასე ხომ გამარჯობა მადლობა გმადლობთ ამინდი ქალაქ*
    საქართველო* ქართული მეტრო* სადგურ* პარკ* ბაზარ* მაღაზი* რესტორ* კაფე* ცენტრ* ბილეთ* ვიყიდო ვჭამო წავიდე
    მივდივარ მოვდივარ მოდის მიდის მითხრა მომწონს მიყვარს მჭირდება მოკლე მომიყევი მომცა მომცეს მომეცი მოვედი
    ჩამოვედი დავრჩე დავლიო წყალი შესახებ მდებარე* დაგეხმარ* დაიმახსოვრ* დავით* მიდიან მედია* მედიის დაფა*
    დაფის მოგყვებ* გემუქრ* ყოფილა როგორც რამდენჯერმე დამიჯდეს მოაქვს დამისახელ* გამომიყევი დამირეკ*
    მომიძებნ* მომწერ* დამიწერ* დამჭირდ* მომკლებ* დავიბენი დავიღალე გამაფრთხილ* დასაძინებლად დამიკარგ* მიცემს
    ჩავკეტ* გამიცივდ*`,
  ru: `а без бы был была были было быть в вам вас ваш весь вот все всего всем вы где да даже для до его ее
    ей ему если есть еще же за и из или им их к как какой ко когда кто куда ли лучше меня мне много может
    можно мы на над надо нас не него нее нет ни нибудь них ничего но ну нужно о об один она они оно от очень
    по под пока после потом почему при привет про просто раз с сам сама себе себя со спасибо так такое такой
    там тебя тебе то тоже только ты у уже хорошо хочу чем через что чтобы это этот эта эти этом я кажется
    думаю знаю иду еду буду будет говорит купить поесть погода город* грузи* метро вокзал* парк* рынок рынк*
    магазин* ресторан* кафе центр* билет* минут* дорог* вода воду помочь думать случится сидеть придет
    преступлени* разговор* разговарива* помощью ранее боишься боится принадлеж* душ души душа душе связано
    связан связаны отправ* скучать ногами опусти* новом врага позици* носом спали примет дурака платья
    приступи* мебель врата учили опознать помеша* поток запутал* ссора разве скоро затем столько слава слева
    ничто закон* штука чисто банка пари четверг вера поделиться подпис* паре снов пятый чистые призраки
    напугал бесплатно простите спросите спросить помогает помогут помогли подлива* дрожит рванул колес*`,
};
