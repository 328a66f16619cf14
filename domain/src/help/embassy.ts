import type { Embassy, Mission, PhoneLine } from '../content/embassy';
import { defineMessages, type Lang } from '../language';

const EU_COUNTRY_CODES = 'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK';

const embassyMessages = defineMessages({
  en: {
    missions: {
      embassy: 'Embassy',
      'embassy-office': 'Embassy office',
      consulate: 'Consulate',
      'honorary-consulate': 'Honorary consulate',
      'interests-section': 'Interests section',
    },
    lines: {
      main: 'Main line',
      consular: 'Consular section',
      emergency: 'Emergency line',
      ministry: 'Foreign ministry',
    },
  },
  ka: {
    missions: {
      embassy: 'საელჩო',
      'embassy-office': 'საელჩოს ოფისი',
      consulate: 'საკონსულო',
      'honorary-consulate': 'საპატიო საკონსულო',
      'interests-section': 'ინტერესების სექცია',
    },
    lines: {
      main: 'ძირითადი ნომერი',
      consular: 'საკონსულო განყოფილება',
      emergency: 'ცხელი ხაზი',
      ministry: 'საგარეო საქმეთა სამინისტრო',
    },
  },
  ru: {
    missions: {
      embassy: 'Посольство',
      'embassy-office': 'Офис посольства',
      consulate: 'Консульство',
      'honorary-consulate': 'Почётное консульство',
      'interests-section': 'Секция интересов',
    },
    lines: {
      main: 'Основной номер',
      consular: 'Консульский отдел',
      emergency: 'Экстренная линия',
      ministry: 'Министерство иностранных дел',
    },
  },
});

export function findEmbassy(embassies: readonly Embassy[], countryCode: string | null): Embassy | undefined {
  return embassies.find((embassy) => embassy.countryCode === countryCode);
}

/** Returns the kind and location, such as `Embassy · Ankara, Türkiye`. */
export function formatMissionName(mission: Mission, lang: Lang): string {
  return `${embassyMessages[lang].missions[mission.kind]} · ${mission.location[lang]}`;
}

export function formatLineName(line: PhoneLine, lang: Lang): string {
  const name = embassyMessages[lang].lines[line.kind];
  return line.is24h ? `${name} · 24/7` : name;
}

/** Returns a mission in Georgia that has career staff and a known address. */
export function findStaffedMission(embassy: Embassy): Mission | undefined {
  return embassy.missions.find(
    ({ isInGeorgia, kind, address }) => isInGeorgia && kind !== 'honorary-consulate' && address !== undefined,
  );
}

/** Lists the EU embassies in Georgia for an EU citizen with no staffed mission there; otherwise nothing. */
export function listEuAlternatives(embassies: readonly Embassy[], countryCode: string): Embassy[] {
  const euCodes = EU_COUNTRY_CODES.split(' ');
  const staffed = embassies.filter(
    (embassy) => euCodes.includes(embassy.countryCode) && findStaffedMission(embassy),
  );
  return euCodes.includes(countryCode) && !findEmbassy(staffed, countryCode) ? staffed : [];
}
