import {
  parseHost,
  parseSsid,
  parseWifiPassword,
} from '../../src/laser/networkSettings';

it('takes the host from an address pasted from a browser', () => {
  expect(parseHost(' http://laser.local/ ')).toBe('laser.local');
});

it.each(['', 'example.com', 'laser.local:80', 'my laser'])(
  'refuses the host "%s"',
  text => expect(parseHost(text)).toBeNull(),
);

it('trims an SSID and keeps its inner spaces', () => {
  expect(parseSsid('Shed laser ')).toBe('Shed laser');
});

it.each([' ', 'x'.repeat(33)])('refuses the SSID "%s"', text =>
  expect(parseSsid(text)).toBeNull(),
);

it.each(['', ' spaced ', 'x'.repeat(63)])(
  'keeps the password "%s" as typed',
  text => expect(parseWifiPassword(text)).toBe(text),
);

it.each(['1234567', 'x'.repeat(64)])('refuses the password "%s"', text =>
  expect(parseWifiPassword(text)).toBeNull(),
);
