/** WGS 84 degrees. */
export interface LatLng {
  lat: number;
  lng: number;
}

/** One measurement of the device's position. */
export interface Fix extends LatLng {
  /** Radius of uncertainty; `null` when the device does not report one. */
  accuracyM: number | null;
  timestampMs: number;
}

/** Always uses a decimal point, because dispatchers and map apps read a comma as the separator. */
export function formatCoordinates({ lat, lng }: LatLng): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
