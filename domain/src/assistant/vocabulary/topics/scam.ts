import type { Signs } from '../strength';

export const SCAM_SIGNS: Signs = {
  strong: {
    en: `scam*, fraud*, con|conned|swindl*|trick|tricks|tricked|scheme|schemes|hustle*,
      legit|legitimate|fishy|suspicious|setup, fake|counterfeit|forged|rigged, skim*|cloned,
      tourist trap|traps, a trap|catch, the catch, invited|invites|inviting|wants|suggested|insists|
      suggests|insisting|asked + bar|club + tinder|girl|girls|PERSON|match|woman|met, tinder|bumble|dating,
      bill + huge|inflated|padded|crazy|insane|enormous|didnt|#, exchange|changer|exchanged + rate|
      commission|less|short|cheat*|honest|trust|safe|safely|hidden|street, shortchang*, too good to be,
      deposit|prepay*|upfront + asks|wants|asking|transfer, spiking, cons|ploy|ruse|racket,
      rip|ripping .. tourists|foreigners|people, avoid|not .. .. cheated|overcharged|ripped|fooled|
      pickpocket*, cheat .. tourists|you|foreigners, money changer|changers, exchange booth*|office*|kiosk*
      + avoid|watch|careful|robbed|which, robbed blind, fleeced|duped|stiffed, taken for a ride,
      meter + rigged|tampered|fast|fixed, add|adding|pad|padding .. .. bill|bills, hidden charges|fees,
      wrong change, ripoffs, rip offs, swap*|switch* .. banknote*|note|notes|bills|money,
      card + safe + atm|atms|copied, phishing|smishing, text|sms|email|link + parcel|prize|bank|won|click`,
    ka: `თაღლით*|აფერისტ*|აფიორ*|სქემ*|ხრიკ*|სკამი|სქამ*, ყალბ*, სკიმ*|სქიმ*, ტურისტულ* ხაფანგ*|მახე*,
      მახეა, ბარში|კლუბში + მეპატიჟებ*|დამპატიჟ*|მპატიჟებ*|მიმიწვი*|მეძახ*|ეპატიჟებ*, ტინდერ*, ანგარიშ* +
      გაბერ*|უზარმაზარ*|დიდი|#|ზედმეტ*, ვალუტ*|გადამცვლელ*|გადახურდავ*|ჯიხურ*|გადაცვლ* + კურს*|საკომისიო*|
      ნაკლებ*|სანდო*|*ტყუ*|დამაკლ*, ატყუებ*|მოტყუებ*|მოვტყუვდე, აფერა*|აფერებ*, რომ არ მომატყუ*|გადამაგდ*,
      აგდებენ, მაქინაცი*|მახინაცი*, გადაგდებ*, ჩეკ*|ანგარიშ* + ზედმეტ*|ამატებ*|დაამატ*|მიაწერ*|უმატებ*,
      წონაში + *ტყუ*|აკლებ*|იპარავ*, ხურდა* + დამაკლ*|აკლებ*, მრიცხველ* + გადაკეთ*|აჩქარ*|*ტყუ*, კუპიურ* +
      ცვლიან|შემიცვალ*|გამომიცვალ*|გიცვლიან|შეცვლა, ფიშინგ*, სმს*|მესიჯ*|ლინკ*|ბმულ* + ამანათ*|მოიგ*|ბანკ*,
      ტრიუკ*|ილეთ*|ეშმაკობ*`,
    ru: `мошенни*|мошеннич*|афер*|лохотрон*|скам*|кидал*|жулик*|схем*|уловк*|подвох*,
      развод*|развест*|развел*|разведут, фальшив*|поддельн*|подделк*, ским*, ловушк* + турист*, бар|клуб +
      зовет|зовут|пригла*|позвал*|заманива*|тащит, тиндер*, счет + огромн*|завыш*|накрут*|#|лишн*|бешен*|
      космическ*, обменник*|обмен*|менял* + курс*|комисси*|меньше|недода*|обман*|честн*|надежн*|улице,
      обсчит*, обманыва*, предоплат*, не .. обманул*|нарват*|попасться, дурят|надувают|кидают|накручива*,
      махинаци*, это ловушк*, накруч*|подкруч*|обвеш*|обвес*|приписыва*|припис*|недолив*, чек|чеке + лишн*,
      сдач* + недода*|обман*, скрыт* комисси*, подмен*|подсовыва*|подсунул*|впарива*|разводят, фишинг*,
      смс*|ссылк* + посылк*|выигр*|банк*, трюк*|фокус|фокусы|хитрост*, нет сдачи`,
  },
  medium: {
    en: `cheat*, ripped|rip|ripping .. off, ripoff, overcharg*, pickpocket*, beggar*|begging, trust,
      watch|look out for, free + offered|offering|offers|gave|bracelet|rose|tour|tasting, stranger|guy|man|
      woman|someone .. offered|offering|offers, spiked, charged .. twice|extra|double, shady`,
    ka: `*მატყუ*|მომატყუ*|ტყუილ*|გადამაგდ*, ჯიბგირ*|ჯიბის, მათხოვ*, ვენდო|სანდოა, საეჭვო*,
      უფასო* + მთავაზობ*|შემომთავაზ*|მაჩუქ*, PERSON + მთავაზობ*|შემომთავაზ*, ორჯერ + ჩამომეჭრ*|ჩამომაჭრ*`,
    ru: `обман*|надул*|кинул*|кинут*|облапош*, карманни*, попрошай*, доверят*|верить, подозрительн*,
      бесплатн* + предлага*|дарят|подарил*|сует, PERSON + предлага*|предложил*, списал* + дважды|лишн*,
      подсыпа*|подмешива*`,
  },
  weak: {
    en: 'exchange, bill, avoid, card, normal, tourists, stranger',
    ka: 'ვალუტ*, ანგარიშ*, ავირიდო|ავიცილო, ბარათ*, ტურისტებს',
    ru: 'обмен*, счет, избежат*, карту, туристов',
  },
};
