import type { Signs } from '../strength';

export const DRUGGED_SIGNS: Signs = {
  strong: {
    en: `SELF|been|got|was|COMPANION|DRINK .. drugged|spiked|roofied|poisoned|laced|injected, drugged|
      spiked|roofied|poisoned|injected|jabbed|pricked ME|my, something|pill|powder|drug|drugs|smth|sth ..
      in|into my|her|the|our DRINK, put|slipped|added|dropped|mixed|poured something|smth, DRINK|drank|
      drinking + dizzy|woozy|blurry|spinning|numb|drowsy|groggy|fuzzy|disoriented|blurred|jelly, DRINK|
      drank + feel|feeling|feels .. weird|strange|wrong|funny|off|heavy|sleepy|faint|odd, DRINK|drank +
      CANT .. stand|walk|see|move|think|focus|awake|remember, gave me .. pill|something|DRINK + sleepy|
      weird|strange|sick|dizzy|now, CANT keep .. eyes open, woke + dont|cant|no .. remember|memory|idea|
      know, blacking out, needle + felt|stuck|club`,
    ka: `ჩამიყარ*|ჩაუყარ*|ჩამირი*|გამირი*|შემირი*|ჩამიგდ*|ჩამისხ*|ჩამიმატ*|ჩაყარ*|ერია|ჩამიდ* + DRINK|
      რაღაც*|წამალ*|ნარკოტ*, მომწამლ*|გამაბრუ*|დამაძინ*|მოწამლეს, რაღაც* + დამალევინ*|გამიკეთ*|მიჩხვლიტ*|
      შემასუნთქ*|ჩამაყლაპ*, DRINK|დავლიე + თავბრუ*|მებინდებ*|გაბრუებ*|ვითიშებ*|უცნაურად|ტრიალებს|მიბუჟდებ*|
      ბუნდოვნად|მეკვეთებ*|მერევა, გავიღვიძე|გამეღვიძა|გამოვფხიზლდი + WONT|არაფერი მახსოვს|ვიცი, ვითიშები,
      სხეულ*|ფეხებ* + WONT მემორჩილებ*, გაურიეს|გაურია|შეურიეს|ჩაუგდეს|ჩაუგდო|ჩაუსხა|ჩააწვეთ*|ჩამიწვეთ* +
      რაღაც*`,
    ru: `подсыпал*|подмешал*|подлил*|опоил*|накачал*|одурманил*|вколол*|подсыпан*, подкинул*|добавил*|
      бросил*|подбросил*|было + что то + DRINK, меня|нас|ее + отравил*|укололи, DRINK|выпила|выпил +
      кружит*|плывет|ватные|отключа*|вырубает|мутнеет|немеет|немеют|двоится|шатает|клонит, DRINK|выпила +
      мне|себя .. странно|плохо|нехорошо|дурно, проснул*|очнул* + не помню|знаю|понимаю,
      отключаюсь|вырубаюсь|вырубает, ноги|тело + не слуша*|держат, все плывет, капнул*|насыпал*|всыпал*|
      сыпанул* + что то + DRINK, в отключке`,
  },
  medium: {
    en: `drugged, spiked, spiking, roofie*, ghb, poisoned, room .. spinning, dont|cant remember anything,
      blacked out, feel|feeling .. weird|strange`,
    ka: 'ნარკოტიკ*, გაბრუებ*, არაფერი .. მახსოვს, უცნაურად + ვგრძნობ|ვარ',
    ru: 'наркотик*, клофелин*, ничего не помню, странно + чувствую',
  },
  weak: {
    en: 'sleepy|drowsy, weird|strange, blurry|blurred, tasted',
    ka: 'მეძინება, უცნაურ*, ბუნდოვ*',
    ru: 'сонлив*|сон, странн*, мутно',
  },
};
