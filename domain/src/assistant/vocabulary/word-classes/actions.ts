import type { LocalizedText } from '../../../language';

/** What is done, or cannot be done. */
export const ACTION_CLASSES: Record<string, LocalizedText> = {
  /** Russian phrases put не before this class. */
  CANT: {
    en: 'cant cannot cnt couldnt unable not barely hardly',
    ka: 'ვერ ვეღარ ძლივს ვერსად ვერაფერს ვერაფრით',
    ru: 'могу можем может могут получается удается смогу смогла',
  },
  WONT: {
    en: 'wont doesnt isnt not wouldnt refuses refusing refused refuse didnt dont arent hasnt aint never no',
    ka: 'არ აღარ არსად',
    ru: 'не',
  },
  HARM: {
    en: `split cracked smashed crushed gashed slashed sliced severed punctured impaled mangled shattered
      kicked struck scalded stabbed pierced trampled bashed gored tore`,
    ka: `*ხეთქ* *ჩეჩქვ* *ჭყლიტ* *ჭყლეტ* *მტვრი* *გლიჯ* *ჩეხა *ჩეხეს *მისკდ* *უსკდ* *მერჭ* *ერჭო *მესო
      *მიტეხ* *უტეხ* *მიტყდ* *უტყდ* *მიჭრა *მიჭრეს *მეჭრა *ფლით* *სერა *მწყდა *მოხვდა მომხვდა`,
    ru: `проломил* проломлен* размозж* раздавил* раскроил* расшиб* разодрал* разорвал* разрезал* прострел*
      пропорол* проткнул* воткнул* лягнул* перебил* перебит* прищемил* придавил* оторвал* вывернул*
      вывернут* прилетело раскроен* рассечен* рассадил*`,
  },
  /** Physical force against a person. */
  FORCE: {
    en: `slam* yank* stomp* stamping shove* shoving smack* whack* thump* batter battered battering bash*
      throttl* smother* suffocated strangl* wrestl* tackl* restrain* overpower* manhandl* haul* drag drags
      dragged dragging grab grabs grabbed grabbing grip grips gripped gripping pins pinned pinning punch*
      kick kicks kicked kicking slap slaps slapped slapping headbutt* kneed elbowed bottled glassed knifed
      slashed tasered whipped whipping gagged twisting smashed smashing spat spitting lunged pounced
      ambushed cornered hits hitting beats beating flung hurled clawing clawed headlock chokehold ganged`,
    ka: `*ნარცხ* *მახეთქ* *მაჯახ* *მარტყმევ* *მირტყ* *მარტყ* *მათრ* *მითრ* *მათრევ* გამაწნ* მაწნავს შემომცხ*
      მომცხ* მითაქ* მიმაგდ* შემაგდ* დამაგდ* ჩამაგდ* გადმომაგდ* მიმაწვ* დამაწვ* მაწვება დამახტ* შემახტ*
      მომახტ* *მაფარა მაფარებს მომქაჩ* მქაჩავ* დამქაჩ* მაჯანჯღარ* შემანჯღრ* მანჯღრევ* მიგრეხ* *მიგრიხ*
      მიბიძგ* მომაფურთხ* შემაფურთხ* მიმაყუდ* მიმიყენ* ჩამაფრინდ* მეჭიდავ* დამერივნ* დაერივნ* დამესივნ*
      გამთოკ* გამკოჭ* მთელავ* თელავენ ჩაქოლ* მქოლავ* მიტევ* შემომიტ* მეჯაჯგურ* მისროლა მომისროლ* დაესივნ*
      დამაგორ* დამაჯდ* მაზის მიკაწრავ* დამიკაწრ* წამავლო`,
    ru: `приложил* впечатал* огрел* влепил* вмазал* въехал заехал треснул двинул отвесил* месят месит мутуз*
      лупит лупят отлупил* дубас* колотит колотят отпинал* запинал* пнул* пинает пинают швырнул* отшвырнул*
      повалил* завалил завалили заволок* поволок* уволок* потащил* втащил* втолкнул* толкнул* столкнул
      впихнул* дернул дергает выдернул* заломил* выкрутил* скрутил* сдавил* стиснул* придушил* зажал зажали
      зажимает заткнул* прижал* придавил навалил* вцепил* схватил* набросил* накинул* налетел* хлещет
      стегает топчут плюнул* ударил* бьет бьют отброси* метелят метелит спихнул* выдрал* пихнул* шарахнул*
      долбанул* стукнул отмудох* отметел* отдубас* измордов* захват`,
  },
  UNDRESS: {
    en: `unzip* unbutton* undress* undoing undid unhook* unbuckl* stripping stripped lifting lifted ripping
      ripped tearing tore tugging`,
    ka: `მიხსნის გამიხსნა შემიხსნა მხდის გამხადა იხდის გაიხადა ჩაიხადა იხსნის მომაძრო მაძრობს გამაძრო
      ჩამხადა ამიწია მიწევს მახევს შემომახია ჩამომახია`,
    ru: `расстегива* расстегнул* стягива* стянул* стаскива* стащил сдернул* сдирает содрал* задирает задрал*
      срывает сорвал раздева* раздел разделся рвет порвал`,
  },
  TAMPER: {
    en: `fiddl* tamper* jiggl* rattl* prying prising pried scratching scraping picking forcing shaking
      tugging wiggl* unscrew* sawing shouldering`,
    ka: 'აჩხაკუნ* აწვალებ* ჩიჩქნ* ფხაჭნ* ეჯაჯგურ* აჯანჯღარ* არყევ* ანჯღრევ* ხერხავ* ეწვალებ* ჩხირკედ* არგებს',
    ru: `возится возятся ковыря* скребет* скребут* царапа* трясет трясут шатает поддева* отжима* пилит пилят
      подбира* крутит шурует отмычк* откручива*`,
  },
  JAMMED: {
    en: 'jammed jam stuck wedged bolted padlocked chained barred sealed nailed welded',
    ka: 'გაიჭედა გაჭედილ* გაიჩხირა გაჩხერილ* ჩაიკეტა დაიბლოკა აჭედილ* გაიხერგა ჩახერგ*',
    ru: `заклинил* заело заел захлопнул* заблокировал* застрял застряла завис повис заколочен* подперт*
      подпер*`,
  },
  FALL: {
    en: 'fell fallen falling plunged plummeted tumbled toppled slid',
    ka: '*ვარდა *ვარდი *ვარდით *ვარდნენ *ენარცხ* *გორდა *გორდი გადაიჩეხ* გადავიჩეხ* მოწყდა მოვწყდი',
    ru: `упал упала упали выпал выпала сорвал* свалил* рухнул* грохнул* навернул* скатил* слетел* полетел*
      шлепнул*`,
  },
  /** A person who has gone down or lies still. */
  COLLAPSE: {
    en: 'keeled slumped crumpled sprawled motionless lifeless limp floppy unmoving',
    ka: `გადაყირავდა ჩაიკეცა ჩაიკეცე* ჩავიკეცე მოცელილ* მოიცელა დაემხო დამხობილ* გაშხლართ* გაიშხლართ* მოეშვა
      მოდუნდა მოწყვეტით უძრავად გაუნძრევლად გაშეშდა გახევდა მიესვენა`,
    ru: `сполз сползла осел осела обмяк* завалился завалилась повалился повалилась неподвижн* ничком
      навзничь бездыхан* закатыва*`,
  },
  RESPOND: {
    en: `respond* react* wake wakes waking rouse stir stirring blink* recognise* recognize* conscious
      coherent`,
    ka: `რეაგირებ* რეაქცია* იღვიძებ* გაიღვიძა ფხიზლდებ* ახელს გაახილა მცნობს ცნობს ინძრევა მოძრაობს
      აზროვნებს`,
    ru: 'реагиру* отзыва* отклика* просыпа* проснет* очухива* шевелит* моргает узнает соображает',
  },
  /** What a healthy body can do. */
  FUNCTION: {
    en: 'speak swallow stand walk move feel focus straighten inhale exhale upright awake',
    ka: `ვლაპარაკობ ლაპარაკობს მეტყველებ* ვყლაპავ ყლაპავს ვდგები დგება ვდგავარ დავდივარ ვმოძრაობ ვგრძნობ
      გრძნობს ვაზროვნებ ვიმართები ვხედავ ხედავს ვახელ`,
    ru: `говорить глотать стоять встать подняться ходить идти двигат* пошевел* шевел* соображать разогнут*
      сфокусир* выговорит*`,
  },
  LURK: {
    en: `lurk* loiter* lingering hovering prowl* creeping sneaking circling circled pacing tailing shadowing
      peering peeking eyeing leering`,
    ka: `ატუზულ* აიტუზ* აყუდებულ* ჩასაფრებ* დაძრწ* მოიპარებ* მეპარებ* მოძვრებ* იჭყიტებ* იყურებ* მათვალიერებ*
      მიტრიალებ* ჩამიარა ჩამივლის ამიარა მომაშტერ*`,
    ru: `торчит торчат ошива* отира* околачива* трется крутится крутятся кружит кружат маячит крадет*
      подкрадыва* высматрива* выглядыва* подглядыва* разглядыва* таращ* дежурит пасет стережет`,
  },
};
