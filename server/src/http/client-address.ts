import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Returns the subject of per-address limits. One IPv6 subscriber controls a whole /64, so it counts as one. */
export function getClientAddress(request: FastifyRequest): string {
  if (!ipaddr.isValid(request.ip)) return 'unknown';
  const address = ipaddr.process(request.ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Widens an IPv6 `clientAddress` to its /48, the most that a subscriber usually gets. IPv4 is unchanged. */
export function getClientNetwork(clientAddress: string): string {
  return clientAddress.split(':').slice(0, 3).join(':');
}
