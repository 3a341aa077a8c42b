import { getClientNetwork } from './getClientNetwork.js';

test('identifies an IPv4 client by its address', () => {
  expect(getClientNetwork('203.0.113.7')).toBe('203.0.113.7');
});

test.each(['198.51.100.1, 203.0.113.7', '198.51.100.1,198.51.100.2,203.0.113.7', 'x,,203.0.113.7'])(
  'ignores the entries that the caller wrote in "%s"',
  (header) => {
    expect(getClientNetwork(header)).toBe('203.0.113.7');
  },
);

test('treats an IPv4-mapped address as IPv4', () => {
  expect(getClientNetwork('::ffff:203.0.113.7')).toBe('203.0.113.7');
});

test.each(['2001:db8:0:1200::1', '2001:DB8:0000:12ff:ffff:ffff:ffff:ffff'])(
  'identifies the IPv6 client %s by its /56 prefix',
  (header) => {
    expect(getClientNetwork(header)).toBe('2001:db8:0:1200::/56');
  },
);

test('distinguishes adjacent IPv6 prefixes', () => {
  expect(getClientNetwork('2001:db8:0:12ff::1')).not.toBe(getClientNetwork('2001:db8:0:1300::1'));
});

test.each([undefined, '', '203.0.113.7, not-an-address'])(
  'groups the header %p with every other unknown client',
  (header) => {
    expect(getClientNetwork(header)).toBe('unknown');
  },
);
