const WORDS_BY_VALUE: Record<number, string> = {
  2: 'two два две ორი ორ',
  3: 'three три სამი სამ',
  4: 'four четыре ოთხი ოთხ',
  5: 'five пять ხუთი ხუთ',
  6: 'six шесть ექვსი ექვს',
  7: 'seven семь შვიდი შვიდ',
  8: 'eight восемь რვა',
  9: 'nine девять ცხრა',
  10: 'ten десять ათი ათ',
  12: 'twelve двенадцать თორმეტი თორმეტ',
  15: 'fifteen пятнадцать თხუთმეტი თხუთმეტ',
  20: 'twenty двадцать ოცი ოც',
  25: 'ოცდახუთი ოცდახუთ',
  30: 'thirty тридцать ოცდაათი ოცდაათ',
  40: 'forty сорок ორმოცი ორმოც',
  50: 'fifty пятьдесят ორმოცდაათი ორმოცდაათ',
  60: 'sixty шестьдесят სამოცი სამოც',
  70: 'seventy семьдесят სამოცდაათი სამოცდაათ',
  80: 'eighty восемьдесят ოთხმოცი ოთხმოც',
  90: 'ninety девяносто ოთხმოცდაათი ოთხმოცდაათ',
  100: 'hundred сто ასი ას',
  200: 'двести ორასი ორას',
  300: 'триста სამასი სამას',
};

const VALUE_BY_WORD = new Map(
  Object.entries(WORDS_BY_VALUE).flatMap(([value, words]) =>
    words.split(' ').map((word) => [word, Number(value)] as const),
  ),
);
const NUMBER_WORD = `(?:${[...VALUE_BY_WORD.keys()].join('|')})`;
const SPELLED_QUANTITY = new RegExp(
  `(^|\\s)(${NUMBER_WORD}(?:(?: and |[ -])${NUMBER_WORD})*)(?= (?:lar|gel|km|kilom|лар|км|килом|ლარ|კმ|კილომ))`,
  'g',
);

function parseNumberWords(words: string): number {
  return words
    .split(/[ -]/)
    .reduce(
      (total, word) =>
        word === 'hundred' && total > 0 ? total * 100 : total + (VALUE_BY_WORD.get(word) ?? 0),
      0,
    );
}

/** Writes in digits each spelled-out number of lari or kilometres in `foldedText`. */
export function replaceNumberWords(foldedText: string): string {
  return foldedText.replace(
    SPELLED_QUANTITY,
    (_match, space: string, words: string) => space + parseNumberWords(words),
  );
}
