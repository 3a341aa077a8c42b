import ipaddr from 'ipaddr.js';

// A subscriber is commonly assigned a whole /56, and can send from any address in it.
const IPV6_PREFIX_BYTE_COUNT = 7;

/**
 * Identifies the caller from an X-Forwarded-For header: its IPv4 address or its IPv6 /56 prefix.
 *
 * Only the last entry is used: Google's front end writes it, while the caller may have written
 * any earlier one. Requests without an address, as in the emulator, count as one client.
 */
export function getClientNetwork(forwardedFor = '') {
  const lastEntry = forwardedFor.split(',').at(-1).trim();
  if (!ipaddr.isValid(lastEntry)) {
    return 'unknown';
  }
  const address = ipaddr.process(lastEntry);
  if (address.kind() === 'ipv4') {
    return address.toString();
  }
  const prefix = address.toByteArray().fill(0, IPV6_PREFIX_BYTE_COUNT);
  return `${ipaddr.fromByteArray(prefix).toRFC5952String()}/${IPV6_PREFIX_BYTE_COUNT * 8}`;
}
