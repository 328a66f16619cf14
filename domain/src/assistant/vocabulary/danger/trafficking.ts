import type { Signs } from '../strength';

export const TRAFFICKING_SIGNS: Signs = {
  strong: {
    en: `took|taken|confiscated|keeping|holding|keeps|kept|has|have|holds|seized .. my|our passport|
      passports|documents|papers + PERSON|agency|leave|work,
      WONT .. give|return|giving|returning .. passport|passports|documents,
      forced|forcing|force|forces|making|make|makes ME .. work|clients|prostitution|sleep|marry,
      forced to|into work|prostitution|marry|sleep, being|been|was|im trafficked|sold,
      sell|selling|sold me|us $, work|pay off .. debt, sleep|sex with clients|customers|men,
      PERSON .. take|keep .. my passport, came|brought .. job|work + locked|passport|guard*|clients|leave,
      owe|debt + customers|clients|men + have|must|until|make|making,
      hold|holding|keep our papers|passports|documents|phones,
      job|work + isnt|not|wasnt .. promised|advertised + leave|passport|men|scared`,
    ka: `პასპორტ*|საბუთ*|დოკუმენტ* + წამართ*|ჩამომართ*|წაგვართ*|ჩამოგვართ*|გამომართ*|დამიმალ*,
      პასპორტ*|საბუთ* + WONT მიბრუნებ*|მაძლევ*|გვიბრუნებ*|დამიბრუნ*,
      მაიძულებ*|გვაიძულებ*|ძალით|იძულებით + მუშაობ*|ვიმუშაო*|მამუშავებ*|კლიენტ*|პროსტიტუ*|გათხოვ*|დავწვე,
      გამყიდეს|მყიდიან|გამყიდიან, ჩემს|ჩემი გაყიდვა*, ტრეფიკინგ* + მსხვერპლ*,
      კლიენტ* + გმართებს|მმართებს|ვალი|ვალს|მიიღოო|მივიღო|მოვემსახურო,
      საბუთებ*|პასპორტ* + მათ|მას|უფროსს აქვთ|აქვს`,
    ru: `паспорт*|документ* + забрал*|отобрал*|отнял*|удержива*|изъял*,
      паспорт*|документ* + не отда*|возвраща*|вернет|вернут,
      заставля*|принужда*|вынужда* + работат*|клиент*|проституц*|обслужива*|замуж|спать,
      отрабатыва*|отработа* + долг*, меня|нас + продали|продадут|продать, в рабств*,
      клиент* + долг|долга|принимать|обслужива*, документы|паспорт* + у них|него|хозя*|начальник*`,
  },
  medium: {
    en: 'traffick*, slave*, brothel, prostitut*, forcing|forced me|us',
    ka: 'ტრეფიკინგ*, მონობ*, ბორდელ*, პროსტიტუ*, მაიძულებ*|მაიძულა|გვაიძულებ*|მაძალებ*',
    ru: 'рабств*, бордел*, проституц*, торговл* людьми, принужда*, заставля* + ME',
  },
  weak: {
    en: `debt|owe, escape, agency|recruiter|employer, clients|customers, papers|passports, unpaid|wages,
      promised`,
    ka: 'ვალი|ვალს, გაქცევ*, სააგენტო*, კლიენტ*, საბუთ*, ხელფას*, დამპირდ*|დაგვპირდ*, გმართებს|მმართებს',
    ru: 'долг|должна, сбежат*, агентств*|вербов*, клиент*, документы|паспорта, зарплат*, обещали',
  },
};
