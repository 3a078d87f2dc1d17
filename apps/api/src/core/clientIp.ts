import ipaddr from 'ipaddr.js';

/** One subscriber usually holds a whole /56, so its addresses share a rate limit. */
const IPV6_PREFIX_LENGTH = 56;

/** Maps `request.ip` to the subject of a per-IP rate limit. */
export function getIpGroup(ip: string | undefined): string {
  if (!ip || !ipaddr.isValid(ip)) return 'unknown';

  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/${IPV6_PREFIX_LENGTH}`).toString();
}
