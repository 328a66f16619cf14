import type { AdviceArticle, ScamArticle, Tip } from './article';
import type { City, Country } from './country';
import type { Embassy } from './embassy';
import type { EmergencyNumber } from './emergency-number';
import type { Phrase } from './phrase';
import type { FareRule, RoutePrice, TransportApp } from './transport';

/** The parts of the content pack behind the Help and Guides tabs. */
export interface GuidePack {
  countries: Country[];
  cities: City[];
  embassies: Embassy[];
  emergencyNumbers: EmergencyNumber[];
  phrases: Phrase[];
  scams: ScamArticle[];
  advice: AdviceArticle[];
  tips: Tip[];
  fareRules: FareRule[];
  routePrices: RoutePrice[];
  transportApps: TransportApp[];
}
