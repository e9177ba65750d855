import ipaddr from 'ipaddr.js';

/** What an address is counted under. One IPv6 subscriber has a whole /64 of them to choose from. */
export function subscriberAt(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}
