import type { LatLng } from './coordinates';

/** Builds a Google Maps URL. The comma is percent-encoded because some messengers end a link at a comma. */
export function mapLink({ lat, lng }: LatLng): string {
  const query = `${Number(lat.toFixed(6))},${Number(lng.toFixed(6))}`;
  return `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(query)}`;
}
