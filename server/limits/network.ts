import ipaddr from 'ipaddr.js';

/** One subscriber holds a whole IPv6 /64, so that counts as one address. */
export const getNetwork = (ip: string): string => {
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
};
