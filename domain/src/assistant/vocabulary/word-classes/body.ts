import type { LocalizedText } from '../../../language';

/** Parts and states of the body. */
export const BODY_CLASSES: Record<string, LocalizedText> = {
  BODY: {
    en: `head leg legs arm arms ankle knee wrist hand hands foot feet back neck hip rib ribs shoulder face
      nose eye eyes finger fingers toes spine skull throat chest stomach belly thigh jaw collarbone forehead
      hair mouth skin lips lip tongue ear ears temple scalp cheek elbow shin calf pelvis abdomen groin lung
      lungs kidney* artery vein thumb toe ankles wrists knees ponytail palm heel windpipe tummy`,
    ka: `თავი თავში თავზე თავიდან ფეხი ფეხს ფეხზე ფეხში ფეხებ* ფეხიდან ხელი ხელს ხელზე ხელში ხელებ* ხელიდან
      კოჭ* მუხლ* მაჯა* ზურგ* კისერ* ნეკნ* მხარი სახე სახეში ცხვირ* თვალი თითი თითებ* ხერხემ* ყელი ყელში
      მკერდ* მუცელ* ტერფ* მკლავი წელი თეძო* თავით კანი ტუჩ* ენა ყური ყურიდან ყურებ* საფეთქ* კეფა* შუბლ* ლოყ*
      ყბა იდაყვ* წვივ* მენჯ* მუცლ* ფილტვ* თირკმ* არტერი* ბარძაყ* ყელს ყელზე სახეზე თვალებ* თვალში ლავიწ*
      მკლავ* მხარში სახეს მუცელი გულზე კისრ* ხელისგულ*`,
    ru: `голов* нога ноги ногу ногой ноге ног рука руки руку рукой руке рук лодыжк* колен* запяст* спин* шея
      шею шее бедр* ребр* плеч* лицо лицу нос глаз глаза палец пальц* позвоноч* горло груд* живот животе
      стоп* голен* щиколот* челюст* ключиц* волосы кожа кожу коже губа губы губу язык ухо уха ушей висок
      виск* затыл* лоб лбу лба щек* локот* локт* таз пах легкие почк* артери* лицом лице горле ногами носа
      кисть копчик* поясниц* ладон* икру икра живота лица пятк* бок боку`,
  },
  PILLS: {
    en: 'pills tablets meds medication painkillers paracetamol sleepers antidepressants xanax',
    ka: 'აბი აბებ* წამალ* წამლებ* ტაბლეტ* საძილე* დამამშვიდებ* ანტიდეპრესანტ* პარაცეტამოლ*',
    ru: 'таблет* снотворн* лекарств* антидепрессант* парацетамол* успокоительн* транквилизатор*',
  },
  VITAL_PART: {
    en: 'chest throat heart airway windpipe lungs tongue',
    ka: 'მკერდ* გულმკერდ* ყელი ყელში ხორხ* სასულე* ფილტვ* გულთან გულში',
    ru: 'груди грудь грудин* горло горле гортан* сердце легкие легких',
  },
  CONSTRICTED: {
    en: `narrow* tight* closing closed swell* swollen squeez* crush* pressure pressing heavy weight elephant
      vice vise constrict* skipping fluttering stabbing tearing shutting`,
    ka: `*ვიწროვ* მიჭერს უჭერს მეკეტებ* ეკეტებ* მეკვრ* სივდებ* *მისივ* მაწვებ* აწვებ* ლოდი სიმძიმ* მადევს
      მეხუთ* მეკუმშ* მჩხვლეტ* მიჩერდებ* ამოვარდ*`,
    ru: `сужа* сузил* сжима* сжал* сдавл* сдавил* стягива* перекры* перехват* закрыва* отека* давит плита
      камень тиски тисках тяжест* распира* печет жжет замира* перебои`,
  },
  COMPLEXION: {
    en: 'lips skin face complexion fingertips spots blotches rash',
    ka: 'ტუჩებ* კანი სახე სახეზე ფერი ლაქებ* გამონაყარ*',
    ru: 'губы кожа лицо пятн* сыпь',
  },
  DISCOLORED: {
    en: 'blue bluish purple grey gray ashen waxy mottled',
    ka: 'ლურჯ* მოლურჯო* იისფერ* ნაცრისფერ* მიწისფერ* გაშავდა გაუშავდა',
    ru: 'синие синее синяя синюшн* фиолетов* лилов* багров* серое серая серые посерел* землист*',
  },
  DEFORMED: {
    en: `lopsided crooked droop* sagging twisted backwards sideways dangling hanging deformed misshapen
      ballooning ballooned gaping protruding peeling blistering charred ripped torn crunch*`,
    ka: `უკუღმა შებრუნებ* მოღრეცილ* დაღრეცილ* მოქცეულ* მოღუნულ* გამრუდ* ჩამოკიდებ* ჩამოშვებ* *ძვრება
      გადასძვრა გადამძვრა ასძვრა სივდება გასივდა გაიბერა გამოშვერილ* გამოჩრილ* გახლეჩ* გაიტკაცუნ* გაიჭახუნ*`,
    ru: `крив* перекош* вывернут* вывернул* выгнут* неестествен* болтает* свисает обвис* опустил* раздува*
      раздул* слезает слезла облезает волдыр* торчит хруст* разорван* обуглен*`,
  },
  /** The effects of a sedative or of lack of oxygen. */
  IMPAIRED: {
    en: `dizzy woozy groggy drowsy spinning swaying tilting blurry blurred foggy hazy wobbly slurring
      disorient* floaty paralysed paralyzed numb`,
    ka: `თავბრუ* ბრუის ქანაობ* ირწევა ტრიალებს მიტრიალებს ბუნდოვ* გაორებ* მიორდებ* ორად ვბარბაცებ ბარბაცებ*
      გაბრუებ* მებლანდებ* მეხუჭებ* მეკეცებ* ბურანში აზრზე`,
    ru: `кружит* качает* шатает* плывет плывут двоит* мутит мутно тумане ватн* заплета* подкашива* слипают*
      немеет ведет повело развезло накрывает дурно соображаю`,
  },
  ALLERGEN: {
    en: `nut nuts walnut* peanut* hazelnut* almond* sesame shellfish shrimp* prawn* seafood sting stung
      penicillin antibiotic*`,
    ka: 'ნიგოზ* ნიგვზ* თხილ* მიწისთხილ* არაქის* ნუში სეზამ* კრევეტ* ნესტარ* პენიცილინ* ანტიბიოტიკ*',
    ru: 'орех* орешк* арахис* фундук* миндал* кунжут* креветк* морепродукт* ужалил* пенициллин* антибиотик*',
  },
  POISON: {
    en: `bleach antifreeze methanol poison pesticide* detergent petrol gasoline kerosene acid solvent
      mushrooms berries moonshine heroin cocaine fentanyl mdma ecstasy ketamine paraffin thinner cleaner
      fluid`,
    ka: `მათეთრებ* ანტიფრიზ* მეთანოლ* შხამ* საწამლავ* ბენზინ* ნავთ* მჟავა* გამხსნელ* სოკო* კენკრ* ჰეროინ*
      კოკაინ* ექსტაზ*`,
    ru: `отбеливат* белизн* антифриз* метанол* яд отрав* бензин* керосин* кислот* растворител* гриб* ягод*
      пален* героин* кокаин* экстази мефедрон*`,
  },
  INGEST: {
    en: 'swallow* drank drunk ate eaten gulped sipped inhaled snorted injected took',
    ka: `გადაყლაპ* გადავყლაპ* დალია დავლიე* შეჭამა შევჭამე* მოსვა მოვსვი ჩაისუნთქ* ჩავისუნთქ* მიიღო მივიღე
      გაიკეთა`,
    ru: 'проглотил* выпил* съел* глотнул* хлебнул* наглотал* надышал* вдохнул* нюхнул* принял* вколол* поели',
  },
};
