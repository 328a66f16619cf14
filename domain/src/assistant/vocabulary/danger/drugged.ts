import type { Signs } from '../strength';

export const DRUGGED_SIGNS: Signs = {
  strong: {
    en: `SELF|been|got|was|COMPANION|DRINK .. drugged|spiked|roofied|poisoned|laced|injected,
      drugged|spiked|roofied|poisoned|injected|jabbed|pricked ME|my,
      something|pill|powder|drug|drugs|smth|sth .. in|into my|her|the|our DRINK,
      put|slipped|added|dropped|mixed|poured something|smth, DRINK|drank|drinking + dizzy|woozy|blurry|
      spinning|numb|drowsy|groggy|fuzzy|disoriented|blurred|jelly,
      DRINK|drank + feel|feeling|feels .. weird|strange|wrong|funny|off|heavy|sleepy|faint|odd,
      DRINK|drank + CANT .. stand|walk|see|move|think|focus|awake|remember,
      gave me .. pill|something|DRINK + sleepy|weird|strange|sick|dizzy|now, CANT keep .. eyes open,
      woke + dont|cant|no .. remember|memory|idea|know, blacking out, needle + felt|stuck|club,
      DRINK + legs|arms|body .. WONT .. work|working|move|moving,
      DRINK + CANT .. hold|keep|lift .. head|eyes, one|half|only|single .. DRINK + wasted|hammered,
      bought|gave|poured|handed me .. DRINK + cant|cnt|slow|heavy,
      powder|residue|fizzing|bitter|salty + my DRINK + PERSON|bottom|feel, DRINK + tampered,
      out of it + DRINK, cant feel + after .. DRINK, PERSON .. carrying|taking|leading her out|away|off +
      CANT|drunk, sips|sip + going|gone dark|black, slipped .. COMPANION something,
      made|forced me .. swallow|take|drink + pill|pills|something|tablet|powder`,
    ka: `ჩამიყარ*|ჩაუყარ*|ჩამირი*|გამირი*|შემირი*|ჩამიგდ*|ჩამისხ*|ჩამიმატ*|ჩაყარ*|ერია|ჩამიდ* + DRINK|
      რაღაც*|წამალ*|ნარკოტ*, მომწამლ*|გამაბრუ*|დამაძინ*|მოწამლეს,
      რაღაც* + დამალევინ*|გამიკეთ*|მიჩხვლიტ*|შემასუნთქ*|ჩამაყლაპ*, DRINK|დავლიე + თავბრუ*|მებინდებ*|
      გაბრუებ*|ვითიშებ*|უცნაურად|ტრიალებს|მიბუჟდებ*|ბუნდოვნად|მეკვეთებ*|მერევა,
      გავიღვიძე|გამეღვიძა|გამოვფხიზლდი + WONT|არაფერი მახსოვს|ვიცი, ვითიშები,
      სხეულ*|ფეხებ* + WONT მემორჩილებ*, გაურიეს|გაურია|შეურიეს|ჩაუგდეს|ჩაუგდო|ჩაუსხა|ჩააწვეთ*|ჩამიწვეთ* +
      რაღაც*, DRINK + თავს CANT იჭერს|ვიჭერ|სწევს, ერთი|ნახევარი DRINK + ფეხები|ვეღარ,
      სასმელი|კოქტეილი + მიყიდა|დამისხა|მომცა|მომიტანა + ვერ|ვეღარ|ცუდად, ფხვნილ* + DRINK,
      რაღაც* + დაალევინ*|გაუკეთეს|ჩააყლაპ*|მოაწევინ*|მომაწევინ*, COMPANION + ითიშება,
      ღვინოში|სასმელში|ჭიქაში|კოქტეილში|ლუდში|ჩაიში + რაღაც იყო|ერია|ეყარა,
      ჭიქის|სასმლის|კოქტეილის მერე + ვერ|ვეღარ, COMPANION + ვერ დგას + გაჰყავთ|მიჰყავთ|მიჰყავს,
      ყლუპი|ჭიქა + მიბნელდება, დამაბანგ*|გამაბანგ*|დააბანგ*|დამაბოლ*|დამათვრეს|გამთიშეს,
      ნემსი|შპრიცი + მიჩხვლიტ*|ჩამარჭ*|მატაკ*, DRINK + მწარე|უცნაური გემო + CANT, მაიძულა|ძალით + PILLS,
      გადამაყლაპ*`,
    ru: `подсыпал*|подмешал*|подлил*|опоил*|накачал*|одурманил*|вколол*|подсыпан*,
      подкинул*|добавил*|бросил*|подбросил*|было + что то + DRINK, меня|нас|ее + отравил*|укололи, DRINK|
      выпила|выпил + кружит*|плывет|ватные|отключа*|вырубает|мутнеет|немеет|немеют|двоится|шатает|клонит,
      DRINK|выпила + мне|себя .. странно|плохо|нехорошо|дурно, проснул*|очнул* + не помню|знаю|понимаю,
      отключаюсь|вырубаюсь|вырубает, ноги|тело + не слуша*|держат, все плывет,
      капнул*|насыпал*|всыпал*|сыпанул* + что то + DRINK, в отключке, DRINK|выпил* + голову не держит|держу,
      ноги|тело|руки + не мои|мое, купил|налил|угостил|принес|дал + выпить|DRINK + не CANT,
      порошок|порошк* + DRINK, после .. DRINK + не чувству*|стою|вижу,
      не стоит на ногах + выносят|уводят|увозят|уводит, глотка|глоток|бокала + темнеет,
      чем то укололи|уколол|кольнули, DRINK + горьк*|горчил*|привкус* + не чувству*|могу,
      заставил* + проглотит*|выпить|принять|понюхат* + PILLS|что|порош*`,
  },
  medium: {
    en: `drugged, spiked, spiking, roofie*, ghb, poisoned, room .. spinning, dont|cant remember anything,
      blacked out, feel|feeling .. weird|strange`,
    ka: 'ნარკოტიკ*, გაბრუებ*, არაფერი .. მახსოვს, უცნაურად + ვგრძნობ|ვარ',
    ru: 'наркотик*, клофелин*, ничего не помню, странно + чувствую',
  },
  weak: {
    en: `sleepy|drowsy, weird|strange, blurry|blurred, tasted, fuzzy, memory|remember, powder,
      CANT type|think`,
    ka: 'მეძინება, უცნაურ*, ბუნდოვ*, მახსოვს, ფხვნილ*',
    ru: 'сонлив*|сон, странн*, мутно, не помню, порош*, выпить|выпил*|налил*',
  },
};
