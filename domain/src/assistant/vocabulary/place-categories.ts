import type { LocalizedText } from '../../language';
import type { PlaceCategory } from '../../content/place-category';

export const PLACE_CATEGORY_WORDS: Record<PlaceCategory, LocalizedText> = {
  pharmacy: {
    en: `pharmac*, chemist|chemists, drugstore*, drug store, medicine*|medication*|meds|painkiller*|
      ibuprofen|paracetamol|aspirin|antihistamine*|antibiotics|plaster|plasters|bandage*|tampons|pads|
      prescription|contracepti*|pill|pills, pregnancy test`,
    ka: `აფთიაქ*, წამალ*|წამლ*|მედიკამენტ*|ტკივილგამაყუჩ*|გამაყუჩებ*|პლასტირ*|ტამპონ*|საფენ*|პარაცეტამოლ*|
      იბუპროფენ*|ავერსი`,
    ru: `аптек*, лекарств*|таблетк*|обезбол*|пластыр*|бинт*|прокладк*|тампон*|парацетамол*|ибупрофен*|
      антибиотик*|контрацеп*`,
  },
  atm: {
    en: 'atm|atms|cashpoint*|bankomat|cash|withdraw*|bank, take|get out money',
    ka: 'ბანკომატ*|ნაღდ*|ბანკი|გავანაღდ*, ფული|ფულის|თანხა|თანხის + გამოვიტან*|გამოტან*|მოვხსნა|მოხსნა',
    ru: 'банкомат*|наличн*|наличк*|банк, снять + деньги|денег|лари',
  },
  hospital: {
    en: 'hospital|hospitals|er, emergency room|department, a e, x ray, stitches',
    ka: 'საავადმყოფო*|ჰოსპიტ*|ტრავმპუნქტ*|რენტგენ*',
    ru: 'больниц*|госпитал*|травмпункт*|рентген*, приемн* покой|отделени*',
  },
  clinic24: {
    en: 'clinic|clinics|doctor|doctors|dentist|gp, urgent care, medical centre|center',
    ka: 'კლინიკ*|პოლიკლინიკ*|ექიმ*|სტომატოლოგ*, სამედიცინო',
    ru: 'клиник*|поликлиник*|врач*|доктор*|стоматолог*|медпункт*|медцентр*',
  },
  police: {
    en: 'police|cops|policeman',
    ka: 'პოლიცი*|პატრულ*',
    ru: 'полици*|полицейск*|милици*|участок',
  },
  toilet: {
    en: 'toilet*|restroom*|bathroom*|washroom*|wc|loo|lavatory|pee',
    ka: 'ტუალეტ*|საპირფარეშო*',
    ru: 'туалет*|уборн*|санузел',
  },
  landmark: {
    en: `landmark*|sight|sights|attraction*|museum*|church*|cathedral*|monaster*|fortress*|monument*|
      viewpoint*`,
    ka: 'ღირსშესანიშნა*|სანახაობ*|მუზეუმ*|ეკლესი*|ტაძ*|მონასტ*|ციხე*|ძეგლ*',
    ru: 'достопримечательн*|музе*|церк*|храм*|собор*|монастыр*|крепост*|памятник*|смотров*',
  },
  metro: {
    en: 'metro|subway|underground',
    ka: 'მეტრო*',
    ru: 'метро',
  },
};
