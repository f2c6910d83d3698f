import type { FastifyRequest } from 'fastify';

const HEADER = 'x-forwarded-for';

const BRACKETED_IPV6 = /^\[(.+)\](?::\d+)?$/;
const IPV4_WITH_PORT = /^([\d.]+):\d+$/;

/**
 * Some proxies forward `ip:port`. Fastify would take each port for another client, and would not
 * recognise a trusted proxy that is named that way.
 */
export async function dropForwardedPorts({ raw: { headers } }: FastifyRequest): Promise<void> {
  const hops = headers[HEADER];
  if (typeof hops === 'string') headers[HEADER] = hops.split(',').map(withoutPort).join(',');
}

function withoutPort(hop: string): string {
  return hop.trim().replace(BRACKETED_IPV6, '$1').replace(IPV4_WITH_PORT, '$1');
}
