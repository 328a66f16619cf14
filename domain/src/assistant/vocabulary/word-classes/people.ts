import type { LocalizedText } from '../../../language';

/** Who acts and who is affected. */
export const PEOPLE_CLASSES: Record<string, LocalizedText> = {
  PERSON: {
    en: `man men mans guy guys someone someones somebody somebodys smn some1 stranger strangers he hes they
      theyre dude dudes bloke blokes lads boys host landlord owner boyfriend bf husband ex partner date
      driver guide boss employer group gang drunk drunks creep person people neighbour neighbor roommate
      bouncer bouncers guard guards teenagers male attacker masseur attendant instructor waiter bartender
      barman therapist manager receptionist passenger policeman officer soldier kidnapper thugs thug psycho
      maniac madman lunatic weirdo him fella chap youths teens girls stepdad stepfather uncle fiance cabbie
      conductor trucker shepherd coach client customer doorman security intruder figure sum1 sm1 sumone`,
    ka: `კაცი კაცმა კაცს კაცებ* კაცია მამაკაც* ბიჭი ბიჭმა ბიჭებ* ტიპი ტიპმა ტიპს ტიპებ* ვიღაც* უცნობ* უცხო
      მთვრალ* მასპინძ* მეპატრონ* პატრონ* ქმარ* შეყვარებულ* ყოფილი ყოფილმა მძღოლ* ტაქსისტ* გიდი გიდმა მეზობ*
      უფროს* დამსაქმებ* ისინი ჯგუფი ბანდა მანიაკ* პარტნიორ* დაცვა დაცვამ ადამიანი მან მექისე* მასაჟისტ*
      ინსტრუქტორ* მიმტან* ბარმენ* მენეჯერ* მგზავრი მამინაცვ* მეუღლე* მამამთილ* გიჟი გიჟმა ნარკომან* ნასვამი
      ორნი სამნი ოთხნი იმან იმანაც მანაც ისიც ორმა სამმა ბიჭს მამაკაცმა ახალგაზრდები მოზარდ* გამცილებ*
      მწყემს* მწვრთნელ* ბიძა საქმრო* ადმინისტრატორ* დარაჯ* ლოთ*`,
    ru: `мужчин* мужик* парень парни парня парней парнем тип типы типов кто незнаком* он они чувак* человек
      люди хозяин* хозяев* владелец муж бывший водител* таксист* гид сосед* начальник* работодател* компания
      группа банда пьяный пьяные пьяных маньяк* охранник* охрана двое трое четверо подростк* партнер*
      сожител* массажист* неизвестн* банщик* инструктор* официант* бармен* менеджер* администратор* пассажир
      попутчик отчим проводник дед отморозк* гопник* псих сумасшедш* наркоман* бомж* урод* алкаш* девки
      пацан* ребята молодчик* дядька хмырь жених дальнобой* пастух* тренер клиент вышибал* сторож* силуэт*
      некто`,
  },
  COMPANION: {
    en: `friend friends she shes he hes sister brother mum mom mother dad father husband wife partner
      boyfriend girlfriend son daughter child kid baby toddler girl boy woman man someone somebody companion
      roommate person lady tourist passenger grandma mate buddy bestie gf bf hubby dads mums moms grandpa
      granny gran grandad grandmother grandfather aunt uncle cousin colleague flatmate guest neighbour
      neighbor hiker climber cyclist pedestrian teenager infant newborn guy`,
    ka: `მეგობ* დაქალ* დედა* მამა მამაჩემ* ძმა ძმას დას ქმარ* ცოლ* შვილ* ბავშვ* გოგო* ბიჭ* ქალი ქალს კაცი
      კაცს ადამიან* ვიღაც* ბებია* ტურისტი მამას ბაბუა* დეიდა* მამიდა* ბიძა* მეუღლე* ჩვილ* მოხუც* მეზობელ*
      თანამგზავრ* მგზავრს სტუმარ* მოლაშქრე*`,
    ru: `подруг* друг друга другу она он сестр* брат брата брату мама маме маму папа папе муж мужа мужу жена
      жене сын* доч* ребен* малыш* девушк* девочк* мальчик* женщин* мужчин* человек* парень парню бабушк*
      попутчи* напарни* соседк* подружк* папы папу мамы отец отца отцу мать матери дедушк* тетя тете дядя
      грудничок младен* старик* старушк* пожилой пожилая сосед соседу пассажир* турист туристк* прохож* ей
      ему него`,
  },
  CHILD: {
    en: `child children kid kids son daughter baby toddler boy girl niece nephew yo old infant newborn
      grandson granddaughter`,
    ka: 'ბავშვ* შვილ* გოგონა* ბიჭუნა* ქალიშვილ* ვაჟ* დისშვილ* ძმისშვილ* პატარამ პატარას ჩვილ*',
    ru: `ребен* дети детей сын* дочь дочк* дочер* малыш* девочк* мальчик* племянни* внук* внучк* младш*
      мелкий мелкая грудничок двухлетк* трехлетк* годовал* младен* дошкольн*`,
  },
  SELF: {
    en: 'i im ive iam we weve am',
    ka: 'მე ჩვენ ვარ ვართ',
    ru: 'я мы',
  },
  ME: {
    en: 'me us her',
    ka: 'მე ჩვენ ჩემს ჩემ ჩვენს ჩემთან ჩემკენ ჩემსკენ ჩემზე',
    ru: 'меня нас мне нам ее мной мною нами',
  },
  MY: {
    en: 'my our her his',
    ka: 'ჩემი ჩემს ჩემ ჩემმა ჩვენი ჩვენს',
    ru: 'мой моя мое мои мою моей моем моего моему моим моих наш*',
  },
  DRIVER: {
    en: `driver drivers taxi cab cabbie bolt yandex uber cabbies
      chauffeur chofer taxist taximan`,
    ka: `მძღოლ* ტაქსი* ტაქსშ* ბოლტ* შოფერ* უბერ*
      დელიკა*`,
    ru: `водител* водил* таксист* такси шофер* убер*
      делика`,
  },
  ANIMAL: {
    en: `dog dogs sheepdog sheepdogs stray strays bear bears wolf wolves snake viper adder scorpion spider
      bull boar jackal jackals pack cat horse cow bulls hornet* wasp wasps bees swarm mastiff*`,
    ka: `ძაღლ* ნაგაზ* დათვ* მგელ* მგლებ* გველი გველმა გველის გველგესლ* გიურზ* მორიელ* ობობ* ხროვ* ტურებ*
      ტახი კატამ ხარმა ცხენმა კრაზან* ფუტკრ* ფუტკარ* ბზიკ* ქოფაკ*`,
    ru: `собак* собач* пес псы пса псов овчарк* медвед* волк* змея змеи змею гадюк* гюрз* скорпион* паук*
      бык кабан* шакал* стая свора кошка алаба* волкодав* псин* дворняг* шершн* шершен* осы оса пчел*`,
  },
  FORCES: {
    en: 'soldier soldiers military troops militia fsb russians uniform* camo camouflage balaclava* uaz',
    ka: 'ჯარისკაც* სამხედრო* მესაზღვრე* ოკუპანტ* *ფორმიან* კამუფლაჟ* უაზ*',
    ru: 'военные военных солдат* пограничник* погранцы фсб камуфляж* шеврон* балаклав* уазик* автоматчик*',
  },
};
