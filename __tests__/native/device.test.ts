import { AppState } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import { createNativeDevice } from '../../src/native/device';

jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('../../src/native/specs/NativeDevice', () => ({}));

it.each([
  { isLowRam: false, totalGigabytes: 1.8, expected: false },
  { isLowRam: false, totalGigabytes: 0.95, expected: true },
  { isLowRam: true, totalGigabytes: 2.8, expected: true },
])(
  'reports low memory as $expected for isLowRam=$isLowRam and $totalGigabytes GB',
  async ({ isLowRam, totalGigabytes, expected }) => {
    DeviceInfo.isLowRamDevice = () => isLowRam;
    DeviceInfo.getTotalMemory = async () => totalGigabytes * 1024 ** 3;

    expect(await createNativeDevice().isLowMemoryDevice()).toBe(expected);
  },
);

it.each([
  { states: ['inactive', 'active'], expected: [] },
  {
    states: ['inactive', 'background', 'inactive', 'active'],
    expected: [false, true],
  },
])('reports $expected for the app states $states', ({ states, expected }) => {
  const reports = [];
  createNativeDevice().subscribeToForeground(isInForeground =>
    reports.push(isInForeground),
  );

  states.forEach(state => AppState.addEventListener.mock.lastCall[1](state));

  expect(reports).toEqual(expected);
});
