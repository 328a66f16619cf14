import type { LocalizedText } from '../../../language';

/** Objects and surroundings. */
export const THING_CLASSES: Record<string, LocalizedText> = {
  VEHICLE: {
    en: `car taxi cab van minibus marshrutka bus bolt yandex uber truck jeep vehicle suv motorbike
      motorcycle scooter bike minivan lorry moped quad atv snowmobile prius sedan mercedes bmw pickup`,
    ka: `მანქან* ტაქსი ტაქსით ტაქსიში ტაქსში ტაქსიდან ტაქსის ტაქსიმ ტაქსმა მარშრუტკ* მარშუტკ* ავტობუს*
      მიკროავტობუს* ბოლტ* ფურგონ* ჯიპ* სატვირთო* მოტო* სკუტერ* ავტომობილ* ველოსიპედ* კვადროციკლ* თოვლმავალ*
      პრიუს* მერსედეს* ტრაილერ*`,
    ru: `машин* такси тачк* маршрутк* автобус* микроавтобус* болт* фургон* джип* грузовик* мотоцикл*
      самокат* скутер* авто автомобил* велосипед* попутк* мопед* квадроцикл* квадрик* снегоход* приус* фура
      фуру фуры камаз* мерседес* иномарк* легковушк* внедорожник* минивэн*`,
  },
  ROOM: {
    en: `room apartment flat house hotel hostel guesthouse airbnb dorm bedroom bathroom toilet building
      basement cellar tent kitchen corridor hallway hall stairwell stairs garage cabin compartment balcony
      floor`,
    ka: `ოთახ* ბინა ბინაში ბინის ბინიდან სახლ* სასტუმრო* ჰოსტელ* ნომერში ნომრის აბაზან* სააბაზანო* ტუალეტ*
      შენობ* სარდაფ* კარავ* კარვ* სამზარეულო* დერეფ* სადარბაზო* კორპუს* აივან* აივნ* სართულ* კუპე*`,
    ru: `комнат* квартир* дом дома доме отел* гостиниц* хостел* гестхаус* номер номере номера ванн* туалет*
      здани* подвал* палатк* кухн* коридор* подъезд* лестниц* гараж* балкон* этаж* купе`,
  },
  DOOR: {
    en: 'door doors window windows lock handle doorknob balcony gate keyhole latch shutter* skylight',
    ka: 'კარი კარს კარზე კარის კართან კარებ* კარში ფანჯ* საკეტ* სახელურ* აივან* აივნ* ურდულ* ჭიშკ* სარკმ*',
    ru: `двер* окно окна окне окном замок замке ручку ручка балкон* форточк* замком скважин* задвижк*
      щеколд* калитк*`,
  },
  OUTDOORS: {
    en: `forest woods mountain mountains trail path track hike hiking trek trekking ridge glacier gorge
      canyon ravine cliff slope pass fog snow blizzard wilderness nowhere cave ledge valley whiteout piste`,
    ka: `ტყე ტყეში ტყის* ტყისკენ მთა მთაში მთაზე მთებ* მთის ბილიკ* ლაშქრობ* ქედზე მყინვარ* ხეობ* ხევში
      კანიონ* კლდ* ფერდობ* უღელტეხილ* ნისლ* თოვლ* ქარბუქ* გამოქვაბულ* მღვიმ* ხრამ*`,
    ru: `лес лесу леса горах горы горе гору троп* поход* хреб* ледник* ущел* каньон* скал* склон* перевал*
      туман* снег* метел* пург* пещер* обрыв* овраг* уступ* глуш* холмах`,
  },
  WEAPON: {
    en: `knife knives gun guns pistol rifle weapon weapons blade machete axe bat crowbar shotgun syringe
      dagger revolver handgun taser cleaver switchblade hatchet shank shiv`,
    ka: `დანა დანით დანას დანებ* დანის იარაღ* პისტოლეტ* თოფ* ნაჯახ* ხელკეტ* ცულით ხანჯ* რევოლვერ* კასტეტ*
      ავტომატით ავტომატებ*`,
    ru: `нож ножа ножом ножи ножами ножик* пистолет* оружи* ружье* ствол* топор* битой биты заточк*
      автоматами автоматом кинжал* револьвер* кастет* шокер* электрошокер* тесак* обрез мачете винтовк*
      травмат`,
  },
  VALUABLE: {
    en: `bag handbag purse wallet phone backpack money cash passport camera everything cards card necklace
      belongings stuff documents iphone`,
    ka: `ჩანთ* საფულ* ტელეფონ* ზურგჩანთ* ფული ფულს პასპორტ* ყველაფერი ბარათ* ნივთებ* საბუთ* კამერა ძეწკვ*
      ყელსაბამ*`,
    ru: `сумк* сумочк* кошел* телефон* рюкзак* деньги денег паспорт* карты карту вещи документ* камеру
      цепочк* бумажник*`,
  },
  DRINK: {
    en: 'drink drinks wine beer cocktail glass tea coffee water juice chacha shot shots food sip sips',
    ka: 'სასმელ* სასმლ* ღვინ* ლუდ* კოქტეილ* ჭიქ* ჩაი ჩაიში ჩაის ყავა* წვენ* ჭაჭ* საჭმელ* ყლუპ*',
    ru: `напит* вино вина вине пиво пива коктейл* бокал* стакан* чай чая кофе сок чач* рюмк* еду глотк*
      вином`,
  },
  /** An object that can serve as a weapon. */
  TOOL: {
    en: 'screwdriver hammer wrench scissors razor brick pipe rod chain belt stick shovel shard cutter petrol',
    ka: `სახრახნის* ჩაქუჩ* მაკრატ* სამართებ* აგურ* არმატურ* ჯაჭვ* ქამარ* ქამრ* ჯოხ* ნიჩაბ* ნიჩბ* რკინა
      რკინით ბოთლით`,
    ru: `отвертк* молот* монтировк* ножниц* бритв* кирпич* трубой арматур* цепью ремень ремнем палк* лопат*
      лом ломом шило розочк* бутылкой канистр*`,
  },
  CLOTHES: {
    en: `clothes dress skirt shirt blouse bra jeans trousers pants knickers panties underwear tights
      leggings shorts towel buttons zip fly`,
    ka: `ტანსაცმ* კაბა კაბას კაბის ქვედაბოლო* პერანგ* მაისურ* ლიფი ლიფს ჯინს* შარვალ* შარვლ* საცვ* ტრუს*
      კოლგოტ* პირსახოც* ღილებ* ლიფში`,
    ru: `одежд* платье юбк* рубашк* блузк* кофт* футболк* лифчик* джинс* штан* брюк* трус* белье колготк*
      шорты полотенце пуговиц* ширинк*`,
  },
  ENCLOSURE: {
    en: 'lift elevator sauna cubicle freezer container cellar basement shed gondola chairlift hatch',
    ka: 'ლიფტ* საუნ* კაბინ* კონტეინერ* სარდაფ* ფარდულ* საბაგირო*',
    ru: `лифт* саун* парилк* парной кабин* контейнер* подвал* погреб* сарае сарай кладовк* канатк*
      подъемник*`,
  },
  HEIGHT: {
    en: `balcony roof rooftop ladder stairs staircase cliff ledge railing bridge wall rocks scaffolding
      storey storeys floors height`,
    ka: 'აივნ* აივან* სახურავ* კიბ* კლდ* მოაჯირ* ხიდ* კედლიდან სართულ* სიმაღლ* ხიდან',
    ru: 'балкон* крыш* лестниц* стремянк* скал* обрыв* перил* мост* стены этажа высот* дерева',
  },
  GROUND: {
    en: 'ground floor concrete tarmac asphalt pavement sidewalk roadside tracks ditch',
    ka: 'ძირს მიწაზე იატაკ* ბეტონ* ასფალტ* ტროტუარ* ლიანდაგ* თხრილ*',
    ru: 'земле землю полу пол бетон* асфальт* тротуар* обочин* рельс* канав* кювет*',
  },
  OPEN_WATER: {
    en: 'sea river lake reservoir waves buoy* shore rapids offshore pool',
    ka: 'ზღვა* ზღვის მდინარ* ტბა* ტალღ* ტივტივ* ნაპირ* მტკვარ* აუზ*',
    ru: 'море моря реке реку река реки озер* волн* буйк* буй берег* пороги водохранилищ* бассейн*',
  },
  ADRIFT: {
    en: `drift* swept blown blowing dragged sucked disappeared vanished struggling flailing bottom submerged
      underwater`,
    ka: 'გაიტაც* შეიტაც* მიაქვს გააქვს შეაქვს მიათრევ* გაუჩინარ* გაქრა ჩაყვინთ* ჩაიყვინთ* ფართხალებ* ფსკერ*',
    ru: 'относит отнесло уносит унесло сносит затянуло пропал* исчез* скрыл* барахта* нырнул* дне дно',
  },
  HEATER: {
    en: 'heater boiler stove generator fumes',
    ka: 'გამათბობ* ღუმელ* კალონკ* ქვაბი გენერატორ*',
    ru: 'обогревател* колонк* печк* котел котла генератор*',
  },
  STRUCTURE: {
    en: `hillside slope mountainside building ceiling roof wall walls plaster bridge dam tunnel lamps
      chandelier`,
    ka: 'ფერდობ* მთა შენობა კორპუსი ჭერი სახურავი კედელი კედლები ბათქაშ* ხიდი კაშხალ* გვირაბ* ჭაღ*',
    ru: 'склон гора здание потолок крыша стена стены штукатурк* мост дамб* плотин* тоннел* туннел* люстр*',
  },
  UNSTABLE: {
    en: `moved moving slid sliding swinging swaying shaking shook cracking crumbling crumbled collapsing
      collapsed caving caved buckling rocking`,
    ka: `დაიძრა დაცურდა ჩამოცურდა ქანაობ* ირყევ* ზანზარ* იბზარებ* დაიბზარ* ცვივა ინგრევ* *ინგრა *იშალა
      ჩამოიქცა ირხევ*`,
    ru: `поехал пополз* сполз* качает* качают* раскачива* шатает* трясет* трясут* треска* трещит сыплет*
      сыпет* осыпа* рушит* рухнул* обвалил* прорвал*`,
  },
  BLADE: {
    en: 'blade blades razor razors noose',
    ka: 'სამართებ* ყულფ* მარყუჟ*',
    ru: 'лезви* петлю петля удавк*',
  },
};
