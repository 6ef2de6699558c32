import { expect, test } from 'vitest';
import { isLocalAddress } from './localAddress';

test.each([
  'http://192.168.1.20:3000/health',
  'http://10.0.2.2',
  'http://172.31.0.1',
  'http://Study.LOCAL:3000',
  'https://study.home.arpa',
])('%s is on the local network', (url) => {
  expect(isLocalAddress(url)).toBe(true);
});

test.each([
  'https://study.example.com/a.local',
  'https://10.0.0.1.example.com',
  'https://local.example.com',
  'https://203.0.113.10',
])('%s is not on the local network', (url) => {
  expect(isLocalAddress(url)).toBe(false);
});
