import Config from 'react-native-config';
import { readNativeConfig } from '../../src/native/config';

jest.mock('react-native-config', () => ({ __esModule: true, default: {} }));

it('drops the trailing slash of API_BASE_URL', () => {
  Config.API_BASE_URL = 'https://api.example.com/v1/';

  expect(readNativeConfig().apiBaseUrl).toBe('https://api.example.com/v1');
});

it.each([
  undefined,
  '',
  'http://api.example.com',
  'api.example.com',
  'https://',
])('refuses API_BASE_URL=%j', value => {
  Config.API_BASE_URL = value;

  expect(readNativeConfig).toThrow('is not an https URL');
});
