import { FIRMWARE_FAMILY_IDS } from '../../schemas/laserFirmware';
import { FIRMWARE_FAMILIES } from '../../src/laser/families';
import {
  describeFirmwareCode,
  getNextStep,
} from '../../src/laser/firmwareCodes';
import { describeFailure } from '../../src/localization/describeError';

function describeCode(kind, number, familyId) {
  return describeFailure(
    describeFirmwareCode(kind, number, FIRMWARE_FAMILIES[familyId]),
  );
}

it.each(FIRMWARE_FAMILY_IDS)(
  'shows every error and alarm of %s with its number',
  familyId => {
    for (let number = 1; number < 256; number++) {
      expect(describeCode('error', number, familyId)).toMatch(
        new RegExp(`^Error ${number}: \\w`),
      );
      expect(describeCode('alarm', number, familyId)).toMatch(
        new RegExp(`^Alarm ${number}: \\w`),
      );
    }
  },
);

it.each([
  ['error', 66, 'mks', /couldn't open the file/],
  ['error', 66, 'grblHal', /couldn't write/],
  ['error', 66, 'unknown', /Look up this number/],
  ['error', 70, 'fluidNc4', /couldn't write/],
  ['alarm', 17, 'fluidNc3', /line of the job/],
  ['alarm', 17, 'grblHal', /motor/],
  ['alarm', 3, 'unknown', /stopped while moving/],
  ['error', null, 'mks', /without giving an error number/],
])(
  'describes %s %s on %s by that family',
  (kind, number, familyId, expected) => {
    expect(describeCode(kind, number, familyId)).toMatch(expected);
  },
);

it.each([
  ['alarm', 1, true, 'home'],
  ['alarm', 1, false, 'unlock'],
  ['alarm', 9, true, 'unlock'],
  ['error', 9, false, 'unlock'],
  ['error', 60, true, 'retry'],
])('follows %s %i with canHome=%s by %s', (kind, number, canHome, expected) => {
  expect(
    getNextStep(
      describeFirmwareCode(kind, number, FIRMWARE_FAMILIES.mks),
      canHome,
    ),
  ).toBe(expected);
});
