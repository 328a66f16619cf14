import type { TransportApp } from '../content/transport';

export type TransportStatus = 'works' | 'unavailable' | 'unknown';

export function getTransportStatus({ works, cityIds }: TransportApp, cityId: string): TransportStatus {
  if (works === false) return 'unavailable';
  return works && cityIds.includes(cityId) ? 'works' : 'unknown';
}
