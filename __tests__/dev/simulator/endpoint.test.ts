import { isLoopbackHost } from '../../../dev/simulator/endpoint';

it.each([
  ['127.0.0.1', true],
  ['localhost', true],
  ['192.168.4.1', false],
  ['127.0.0.1.invalid', false],
])('isLoopbackHost(%s) is %s', (host, expected) => {
  expect(isLoopbackHost(host)).toBe(expected);
});
