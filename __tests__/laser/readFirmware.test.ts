import { createLaserProfile } from '../../src/catalog/laserModels';
import { getHomePosition } from '../../src/laser/Origin';
import { readFirmware } from '../../src/laser/readFirmware';

function readReplies(repliesByCommand) {
  return readFirmware(async command => repliesByCommand[command] ?? []);
}

it('reads a shipped MKS board', async () => {
  const firmware = await readReplies({
    $I: [
      '[PRODUCER: MKS DLC32]',
      '[VER:1.1h.2022102001:]',
      '[OPT:VMPH,63,512]',
    ],
    $$: [
      '$13=0',
      '$22=1',
      '$23=3',
      '$27=1.000',
      '$30=1000.000',
      '$32=1',
      '$110=6000.000',
      '$111=5000.000',
      '$120=500.000',
      '$121=400.000',
      '$130=300.000',
      '$131=450.000',
    ],
  });

  expect(firmware).toEqual({
    familyId: 'mks',
    version: '1.1h.2022102001',
    laserMode: 'on',
    maxS: 1000,
    maxFeedMmPerMin: { x: 6000, y: 5000 },
    accelerationMmPerS2: { x: 500, y: 400 },
    travelMm: { x: 300, y: 450 },
    plannerBlockCount: 63,
    reportsInches: false,
    canHome: true,
    homingDirectionMask: 3,
    homingPullOffMm: 1,
  });
});

it('reads the configuration paths of a FluidNC without numbered settings', async () => {
  const firmware = await readReplies({
    $I: ['[VER:3.7 FluidNC v3.7.0:]'],
    '$/axes/x/max_rate_mm_per_min': ['$/axes/x/max_rate_mm_per_min=5000.000'],
    '$/axes/y/max_rate_mm_per_min': ['$/axes/y/max_rate_mm_per_min=4000.000'],
    '$/Laser/speed_map': ['$/Laser/speed_map=0=0.000% 255=100.000%'],
  });

  expect(firmware).toMatchObject({
    familyId: 'fluidNc3',
    laserMode: 'unknown',
    maxS: 255,
    maxFeedMmPerMin: { x: 5000, y: 4000 },
    travelMm: null,
  });
});

it('recognizes a grblHAL compatibility build by its extended reply', async () => {
  const firmware = await readReplies({
    $I: ['[VER:1.1f.20261229:]'],
    '$I+': ['[FIRMWARE:grblHAL]'],
  });

  expect(firmware).toMatchObject({
    familyId: 'grblHal',
    plannerBlockCount: 100,
  });
});

it.each([
  ['$32=2', { laserMode: 'off' }],
  ['$32=1 (laser mode, bool)', { laserMode: 'on' }],
  ['$22=6', { canHome: false }],
  ['$22=7', { canHome: true }],
  ['$30=0', { maxS: null }],
])('reads %s', async (line, expected) => {
  expect(await readReplies({ $$: [line] })).toMatchObject(expected);
});

it.each([
  ['LASER', { laserMode: 'on', maxS: 1000 }],
  ['PWM', { laserMode: 'unknown', maxS: 255 }],
])('reads a Grbl_ESP32 whose spindle type is %s', async (type, expected) => {
  const firmware = await readReplies({
    $I: ['[VER:1.3a.20211103:]'],
    $$: ['$30=255.000', '$32=1'],
    '$Laser/FullPower': ['$Laser/FullPower=1000'],
    '$Spindle/Type': [`$Spindle/Type=${type}`],
  });

  expect(firmware).toMatchObject(expected);
});

describe('getHomePosition', () => {
  const profile = createLaserProfile('A4_400', {
    host: 'localhost',
    port: 1,
    tcpPort: 1,
  });

  it.each([
    [
      "the profile's corner when the laser reports none",
      [],
      { homingCorner: 'rearLeft' },
      { x: 0, y: 400 },
    ],
    [
      "the laser's direction over the profile's corner",
      ['$23=0'],
      { homingCorner: 'frontLeft' },
      { x: 400, y: 400 },
    ],
    [
      'the other side on a reversed axis',
      ['$23=0'],
      { isXReversed: true },
      { x: 0, y: 400 },
    ],
    [
      'the pull-off out of a bed that takes the whole travel',
      ['$23=0', '$27=2', '$130=400', '$131=410'],
      {},
      { x: 398, y: 400 },
    ],
  ])('takes %s', async (_description, settings, profileChanges, expected) => {
    expect(
      getHomePosition(
        { ...profile, ...profileChanges },
        await readReplies({ $$: settings }),
      ),
    ).toEqual(expected);
  });
});
