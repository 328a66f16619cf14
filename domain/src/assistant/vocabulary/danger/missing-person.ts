import type { Signs } from '../strength';

export const MISSING_PERSON_SIGNS: Signs = {
  strong: {
    en: `COMPANION|CHILD .. missing|disappeared|vanished, CHILD .. taken|wandered|nowhere,
      CHILD .. is|are|was gone, CHILD .. gone $, CHILD is|got lost, CANT find|see my|our .. CHILD|COMPANION,
      lost my|our .. CHILD|sister|brother|friend, lost sight of, COMPANION|CHILD + hasnt|never|didnt|not|
      isnt .. back|returned|return + hours|night|since|OUTDOORS|phone|yesterday|dark|ago,
      PERSON .. took|grabbed|taken|snatched .. my CHILD|friend, find my son|daughter|child|kid|baby|toddler,
      COMPANION .. left|went .. with .. PERSON + not|hasnt|phone|drunk|barely, turned around + gone,
      snatched|grabbed .. my .. CHILD, COMPANION|CHILD .. went|left + hours|hour ago + phone|bag|still|
      nothing, no sign of .. her|him|COMPANION|CHILD, stroller|pram|cot|buggy .. empty`,
    ka: `CHILD|COMPANION + დაიკარგა|დამეკარგა|გაქრა|გაუჩინარდა|დაგვეკარგა|დაკარგულია, CHILD + დავკარგე*,
      CHILD|მეგობარს|დაქალს + CANT ვპოულობ*|ვიპოვე*|ვხედავ|ვნახულობ|ვნახე,
      CHILD|COMPANION + არსად|აღარ|აღარსად ჩანს|არის, COMPANION + WONT დაბრუნებულა|დაბრუნდა|ბრუნდება|მოსულა|
      გამოჩენილა, COMPANION + წაიყვან*|წაათრი* + PERSON|ძალით, CHILD + გამომტაც*|მომტაც*|წამართ*,
      საათის წინ + გავიდა|წავიდა + გამორთული*|ჩანთა|აღარ, ეტლი + ცარიელ*,
      CHILD|ბიჭი|გოგო + გვერდით|აქ + აღარაა`,
    ru: `CHILD|COMPANION + пропал|пропала|пропали|исчез|исчезла|потерялся|потерялась, потерял* .. CHILD,
      не CANT найти + CHILD|подругу|сестру|маму|мужа|друга, CHILD|COMPANION + нигде нет,
      COMPANION + не вернул* + час*|ноч*|OUTDOORS|телефон*|вчера|утра|сих,
      увел|увели|забрал*|увез*|унес* + CHILD|подругу, без вести, найти + ребенка|сына|дочь|дочку + помоги*,
      ушла|ушел|вышла|вышел + часа|часов|час назад + выключен|недоступен|сумка|нет|пор, коляска + пуст*,
      CHILD + был|была + его|ее нет`,
  },
  medium: {
    en: 'missing person, looked|searched everywhere, CANT find her|him',
    ka: 'ყველგან + ვეძებ*|მოვძებნე',
    ru: 'не выходит на связь, везде + искал*|обыскал*',
  },
  weak: {
    en: 'missing, not answering, CHILD, phone .. off, voicemail, last seen, searching|searched',
    ka: 'WONT პასუხობს|მპასუხობს, CHILD, გამორთული*|მიუწვდომ*',
    ru: 'не отвечает, CHILD, выключен|недоступ*, обыскал*',
  },
};
