import type { Signs } from '../strength';

export const NEAREST_SIGNS: Signs = {
  strong: {
    en: `nearest|closest, SERVICE + near|nearby|close|around|where|wheres|find|need|open|any|here|looking|
      there|directions, where .. buy|get .. medicine|painkillers|plasters|tampons|pads|ibuprofen|
      paracetamol|cash|pill|bandage*|antibiotics, withdraw, take|get out cash|money, police station,
      metro|subway + near|nearby|close|closer|where|wheres|far, cash machine|point, emergency room,
      within walking, walking distance + SERVICE, metro|subway + from here,
      which|what metro|subway station|stop, point|take|direct|guide|lead me to .. SERVICE|metro,
      way|directions|get to .. SERVICE, way|directions to .. metro, something|anything|medicine|cream|drops
      for .. headache|cold|cough|AILMENT|stomach|allerg*|throat|cramps|diarrh*, out of cash,
      need|needs .. cash|plasters|tampons|pads|painkillers|ibuprofen|paracetamol, a wee|pee,
      tooth|rash|ankle|eye|ear|cut + looked|checked|seen + where|somewhere|get,
      report .. theft|stolen|lost + where, fill|refill .. prescription, stitches|vaccine|jab|xray + where,
      somewhere|anywhere .. buy|get .. medicine|painkillers|plasters|tampons|pads|bandage*|cash,
      aversi|psp|gpc|pharmadepot,
      SERVICE + search|searching|seek`,
    ka: `უახლოეს*, ყველაზე ახლო*, SERVICE + ახლო*|სად|სადაა|სადმე|მჭირდება|ღია*|მუშაობს|ვეძებ|მიპოვე|
      მომიძებნე|აქვე|არის|მინდა|სადღეღამისო|მაჩვენე|სიახლოვეს, სად + წამალ*|წამლ*|ტკივილგამაყუჩ*|პლასტირ*,
      ფული|ფულის|ნაღდი|თანხა|თანხის + გამოვიტან*|გამოტან*|მოვხსნა|მოხსნა|გავანაღდ*, პოლიციის განყოფილებ*,
      მეტრო* + ახლო*|სად|სადაა|აქვე, რომელი მეტრო*, SERVICE|მეტრომდე + როგორ მივიდე|მივაგნო, მიმასწავლ*,
      ტკივილზე|გაციებაზე|სურდოზე|ხველაზე|ალერგიაზე + რამე|წამალ*, ნაღდი|ქეში + გამითავდ*|მჭირდება|აღარ,
      სად + გავისინჯო|გავესინჯო|გავიკეთო|ავიღო + კბილ*|ანალიზ*|აცრა|ფული|თვალ*|რენტგენ*,
      სად + განვაცხადო|განცხადება, მეფსია|მოვისაქმო, ნაკერ* + სად, მეტრო*|SERVICE + შორსაა|შორს,
      ავერს*|ფარმადეპო*|პსპ|ჯიპისი*, SERVICE + სად მდებარეობს, უბნის SERVICE`,
    ru: `ближайш*, SERVICE + рядом|поблизости|где|недалеко|близко|нужен|нужна|найти|найди|ищу|открыт*|
      работает|есть|круглосуточн*|возле|около|ближе|неподалеку|дежурн*,
      где + лекарств*|обезбол*|пластыр*|таблетк*|прокладк*|тампон*,
      снять + деньги|наличн*|наличк*|лари|денег, отделени*|участок + полици*|полицейск*,
      метро + рядом|ближе|где|далеко|поблизости|недалеко, шаговой доступности, какая|какое|какой .. метро,
      как .. пройти|дойти + SERVICE|метро, что .. от головы|простуды|кашля|живота|аллергии|горла|
      температуры|поноса|боли, наличк*|наличн*|нал + кончил*|закончил*,
      где + показать|проверить|полечить|сдать|сделать + зуб*|анализ*|рентген*|прививк*|укол*,
      где|куда + заявлени*|заявить, пописать|приспичило, где + швы, аверси|фармадепо`,
  },
  medium: {
    en: 'SERVICE, near me, nearby, close by, need .. pee',
    ka: 'SERVICE, ახლოს|ახლომახლო|სიახლოვეს|მახლობლად',
    ru: 'SERVICE, поблизости|неподалеку, рядом со мной',
  },
  weak: {
    en: 'where|wheres, near, open',
    ka: 'სად|სადაა, ღია*',
    ru: 'где, рядом, открыт*',
  },
};
