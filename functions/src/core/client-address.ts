import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

function getIpv6Prefix(address: string): string {
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  const groups = [...head, ...zeros, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT);
  return `${groups.map((group) => parseInt(group, 16).toString(16)).join(':')}::/64`;
}

/**
 * The key for per-address limits. Google's front end appends the real address to `forwardedFor`,
 * and the client controls every entry before it. An IPv6 client owns a whole /64 prefix.
 */
export function getClientAddress(forwardedFor = ''): string {
  const address = forwardedFor.split(',').at(-1)?.trim() ?? '';
  const embedsIpv4 = address.includes('.');
  return isIPv6(address) && !embedsIpv4 ? getIpv6Prefix(address) : address;
}
