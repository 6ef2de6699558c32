import { expect, test } from 'vitest';
import { serverAddress } from './serverAddress';

test.each([
  [' Study.Example.org ', 'https://study.example.org'],
  ['HTTPS://study.example.org/', 'https://study.example.org'],
  ['Http://192.168.1.20:3000//', 'http://192.168.1.20:3000'],
  ['example.org/Study/', 'https://example.org/Study'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
])('"%s" is read as %s', (typed, address) => {
  expect(serverAddress.parse(typed)).toBe(address);
});

test.each(['', 'https://', 'ftp://example.org', 'my school', 'sam@example.org', 'example.org?a=1'])(
  '"%s" is refused with an example',
  (typed) => {
    expect(serverAddress.safeParse(typed).error?.issues[0]?.message).toContain('study.example.org');
  },
);
