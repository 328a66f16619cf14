import { getDistance } from 'geolib';
import type { Place } from '../../content/place';
import type { FareRule, RoutePrice } from '../../content/transport';
import type { LatLng } from '../../geo/coordinates';
import { selectFareRule } from '../../guides/fare-rule';
import type { LocalizedText } from '../../language';
import { estimateTripDistance, isMountainTrip, type TripDistance } from '../../wayfinding/road-distance';
import type { NamedLocation } from '../locations/named-locations';
import { tokenizeText } from '../matching/tokenize';
import { readFigures } from './figures';
import type { Inquiry } from './inquiry';
import { sortByDistance } from './nearest-findings';

export interface Trip {
  rule: FareRule;
  /** The known ends of the trip: none, one or both. */
  ends: LatLng[];
  /** The sourced road distance, for a trip between an airport and its city centre. */
  typicalKm: number | null;
  /** The road distance on the map data, where it has one. */
  mappedKm: number | null;
  /** Whether `mappedKm` must not flag a quote. */
  isMountainTrip: boolean;
  airportName: LocalizedText | undefined;
  reportedPrices: RoutePrice[];
}

/** Two positions within this distance are the same end of a trip. */
const SAME_END_DISTANCE_M = 3000;
const CITY_RADIUS_M = 12_000;

function isSameEnd(first: LatLng, second: LatLng): boolean {
  return getDistance(first, second) <= SAME_END_DISTANCE_M;
}

export function isAirport(location: NamedLocation): boolean {
  return location.kind === 'place' && location.place.terminal === 'airport';
}

/** An airport with no name is the one that she is at, the one nearest to the trip, or else the first in the content. */
export function findAirport({ locations, subjects, position, content }: Inquiry): Place | undefined {
  const named = locations.find(isAirport);
  if (named?.kind === 'place') return named.place;

  const airports = content.places.filter(({ terminal }) => terminal === 'airport');
  const reference = locations[0]?.position ?? position;
  const current = position && airports.find((airport) => isSameEnd(airport, position));
  if (current && locations.length < 2) return current;
  if (!subjects.has('airport')) return undefined;
  return (reference ? sortByDistance(airports, reference) : airports)[0];
}

function findCityCentre({ content }: Inquiry, airport: LatLng): LatLng {
  const centres = content.fareRules.flatMap(({ area, typicalKm }) => (area && !typicalKm ? [area] : []));
  return sortByDistance(centres, airport)[0] ?? airport;
}

function listEnds(inquiry: Inquiry, airport: LatLng | undefined): LatLng[] {
  const { locations, position } = inquiry;
  const others = locations.filter((location) => !isAirport(location));
  const [first, second] = others.length > 2 ? others.filter(({ kind }) => kind !== 'city') : others;
  if (airport && inquiry.hasUnknownPlace) return [airport];
  if (airport) return [airport, first?.position ?? findCityCentre(inquiry, airport)];
  if (!first) return position ? [position] : [];
  if (second) return [first.position, second.position];
  const isCurrentCity =
    first.kind === 'city' && position && getDistance(position, first.position) < CITY_RADIUS_M;
  const isLocalTrip = isCurrentCity || inquiry.subjects.has('withinCity');
  return position && !isLocalTrip ? [position, first.position] : [first.position];
}

const locationsByRoutePrice = new WeakMap<RoutePrice, Inquiry['locations']>();

function findRouteLocations({ findLocations }: Inquiry, routePrice: RoutePrice): Inquiry['locations'] {
  const locations = locationsByRoutePrice.get(routePrice) ?? findLocations(tokenizeText(routePrice.name.en));
  locationsByRoutePrice.set(routePrice, locations);
  return locations;
}

function listReportedPrices(inquiry: Inquiry, ends: LatLng[]): RoutePrice[] {
  return inquiry.content.routePrices.filter((routePrice) => {
    const locations = findRouteLocations(inquiry, routePrice);
    const routeEnds = listEnds(
      { ...inquiry, locations, position: null, hasUnknownPlace: false },
      locations.find(isAirport)?.position,
    );
    return (
      routeEnds.length === ends.length &&
      routeEnds.every((routeEnd) => ends.some((end) => isSameEnd(end, routeEnd)))
    );
  });
}

function measureTrip({ atlas, locations }: Inquiry, [origin, destination]: LatLng[]): TripDistance | null {
  if (!origin || !destination || locations.some(({ kind }) => kind === 'region')) return null;
  // On a short trip to an area, her address in it decides the distance.
  if (isSameEnd(origin, destination) && locations.some(({ kind }) => kind !== 'place')) return null;
  return estimateTripDistance(atlas, origin, destination);
}

export function resolveTrip(inquiry: Inquiry): Trip {
  const airport = findAirport(inquiry);
  const ends = listEnds(inquiry, airport);
  const [origin = null, destination] = ends;
  const { fareRules } = inquiry.content;
  const isIntercity =
    !airport && origin && destination && getDistance(origin, destination) > 2 * CITY_RADIUS_M;
  const rule = selectFareRule(isIntercity ? fareRules.filter(({ area }) => !area) : fareRules, origin);
  const isTypical = airport && destination && isSameEnd(destination, findCityCentre(inquiry, airport));
  const reportedPrices = listReportedPrices(inquiry, ends);
  const reportedKm = readFigures(reportedPrices[0]?.name.en ?? '').km;
  const typicalKm = isTypical ? (rule.typicalKm ?? reportedKm) : null;
  const distance = (inquiry.figures.km ?? typicalKm) ? null : measureTrip(inquiry, ends);
  return {
    rule,
    ends,
    typicalKm,
    mappedKm: distance?.kind === 'road' ? distance.km : null,
    isMountainTrip: isMountainTrip(distance),
    airportName: airport?.name,
    reportedPrices,
  };
}
