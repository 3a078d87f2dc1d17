import { expect, it } from 'vitest';

import { getIpGroup } from '../clientIp';

it('groups the addresses of one IPv6 /56', () => {
  expect(getIpGroup('2001:db8:0:ff::1')).toBe(getIpGroup('2001:db8:0:1:abcd::2'));
});

it('separates neighboring IPv6 /56 networks', () => {
  expect(getIpGroup('2001:db8:0:ff::1')).not.toBe(getIpGroup('2001:db8:0:100::1'));
});

it('treats an IPv4-mapped address as its IPv4 address', () => {
  expect(getIpGroup('::ffff:203.0.113.9')).toBe('203.0.113.9');
});

it('accepts an IPv6 address with a zone', () => {
  expect(getIpGroup('fe80::1%eth0')).toBe('fe80::');
});
