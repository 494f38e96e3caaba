import { isIP } from 'node:net';

/** Whether traffic to this host stays on the machine. A URL gives an IPv6 address in brackets. */
export const isLoopback = (host: string): boolean =>
  ['localhost', '::1', '[::1]'].includes(host) || (isIP(host) === 4 && host.startsWith('127.'));
