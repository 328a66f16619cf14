import { findEmbassy, formatLineName, formatMissionName } from '../../help/embassy';
import { formatPhone } from '../../help/format-phone';
import { foldText } from '../../text/normalize';
import { createDialAction, createScreenAction } from './actions';
import { createFindings, type Findings, formatList, type Inquiry } from './inquiry';
import { guideMessages } from './messages/guides';
import { findBestMatch } from './relevance';

/** Word beginnings for the adjectives and short names that do not start with the country's own name. */
// prettier-ignore
const COUNTRY_WORDS: Record<string, string> = {
  US: 'us embassy,us consul,u s ,usa ,american,сша,американ,აშშ,ამერიკ', GB: 'uk ,british,британ,англи,ბრიტან,ინგლის',
  DE: 'немецк', FR: 'french,француз', NL: 'dutch,голланд', PL: 'polish,польск', ES: 'spanish', CH: 'swiss',
  TR: 'turk,турецк', CN: 'chinese', GR: 'greek,греческ', SE: 'swedish,шведск', IE: 'irish', DK: 'danish',
  FI: 'finnish', NO: 'norwegian', RU: 'russia', KZ: 'kazakh', CZ: 'czech,чешск',
};
const MIN_STEM_LENGTH = 4;
const MAX_LINE_COUNT = 3;

function findNamedCountryCode({ text, content }: Inquiry): string | undefined {
  const words = ` ${foldText(text).replace(/\P{L}+/gu, ' ')} `;
  const foreignCountries = content.countries.filter(({ code }) => code !== 'GE');
  return findBestMatch(foreignCountries, ({ code, searchNames }) => {
    const stems = searchNames
      .map((name) => name.replace(/(ия|[aeyаяьйია])$/, ''))
      .filter((stem) => stem.length >= MIN_STEM_LENGTH);
    const matches = [...stems, ...(COUNTRY_WORDS[code]?.split(',') ?? [])].filter((stem) =>
      words.includes(` ${stem}`),
    );
    return Math.max(0, ...matches.map((stem) => stem.length));
  })?.code;
}

export function findEmbassyFacts(inquiry: Inquiry): Findings {
  const { content, lang } = inquiry;
  const t = guideMessages[lang];
  const countryCode = findNamedCountryCode(inquiry) ?? inquiry.nationality;
  const embassy = findEmbassy(content.embassies, countryCode);
  const screenAction = countryCode === inquiry.nationality && createScreenAction('embassy', lang);
  if (!embassy) return createFindings([countryCode ? t.noEmbassy : t.noNationality], [screenAction]);

  const [mission] = embassy.missions;
  const lines = [...(mission?.lines ?? []), ...embassy.emergencyLines].slice(0, MAX_LINE_COUNT);
  const heading = [embassy.countryName[lang], mission && formatMissionName(mission, lang)].filter(Boolean);
  const details = [
    mission?.address?.[lang] ?? mission?.website ?? [],
    lines.map((line) => `${formatLineName(line, lang)}: ${formatPhone(line.phone)}`),
  ];
  return createFindings(
    [formatList(heading.join(' · '), details.flat()), embassy.note?.[lang]],
    [...lines.map(({ phone }) => createDialAction(phone)), screenAction],
  );
}
