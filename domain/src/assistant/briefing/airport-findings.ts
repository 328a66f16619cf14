import { createPlaceLocation } from '../locations/named-locations';
import { findAreaFacts } from './area-findings';
import { createFindings, type Findings, type Inquiry, mergeFindings } from './inquiry';
import { guideMessages } from './messages/guides';
import { findAirport, isAirport } from './trip';

function countTripSigns({ subjects, locations, figures }: Inquiry): number {
  return [
    subjects.has('airportTrip') || subjects.has('distance') || subjects.has('returnTrip'),
    subjects.has('taxi') || subjects.has('rideApps') || subjects.has('publicTransport'),
    subjects.has('price') || figures.quoteGel !== null || figures.hasForeignCurrency,
    locations.some((location) => location.kind !== 'city' && !isAirport(location)),
  ].filter(Boolean).length;
}

/** True when the question is about an airport as a place, not as one end of a trip. */
export function isAboutAirportItself(inquiry: Inquiry): boolean {
  const { subjects } = inquiry;
  // `terminalStay` outweighs one sign: "Should I sleep in the airport or take a taxi?"
  const maxTripSignCount = subjects.has('terminalStay') ? 1 : 0;
  return subjects.has('airport') && countTripSigns(inquiry) <= maxTripSignCount;
}

/** Gives the rating and notes of the airport's zone. The content has nothing on hours, facilities or rules. */
export function findAirportFacts(inquiry: Inquiry): Findings {
  const { subjects, lang } = inquiry;
  const airport = inquiry.hasUnknownPlace ? undefined : findAirport(inquiry);
  const isOnlyAboutSafety = subjects.has('safety') && !subjects.has('terminalStay');
  return mergeFindings(
    createFindings([!isOnlyAboutSafety && guideMessages[lang].noAirportDetails]),
    findAreaFacts({ ...inquiry, locations: airport ? [createPlaceLocation(airport)] : [] }),
  );
}
