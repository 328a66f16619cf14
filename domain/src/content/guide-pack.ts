import type { City, Country } from './country';
import type { Embassy } from './embassy';

/** The parts of the content pack behind the Help and Guides tabs. */
export interface GuidePack {
  countries: Country[];
  cities: City[];
  embassies: Embassy[];
}
