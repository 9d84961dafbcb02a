import { rasterizeBurn } from '../../../dev/simulator/burnPicture';
import { VirtualLaser } from '../../../dev/simulator/VirtualLaser';

const SQUARE =
  'G21\nG90\nM4\nG0X10Y10\nG1X30S500F600\nY30\nX10\nY10\nM5\nG0 X0 Y0\n';

/** `send` resolves with the lines that arrive within `durationMs`. */
async function connectLaser(options = {}) {
  const laser = new VirtualLaser(options);
  laser.card.writeFile('A.NC', SQUARE);
  let received = '';
  const listeners = {
    onData: chunk => (received += chunk),
    onClose: jest.fn(),
  };
  const socket = await laser.openSocket(
    listeners,
    new AbortController().signal,
  );
  async function send(text, durationMs = 1) {
    received = '';
    socket.write(Buffer.from(text, 'latin1'));
    await jest.advanceTimersByTimeAsync(durationMs);
    return received.split('\r\n').filter(Boolean);
  }
  await send('');
  return { laser, socket, send };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('G-code', () => {
  it.each([
    ['G1X1', 'error:22'],
    ['G0X1X2', 'error:25'],
    ['G0G1X1F100', 'error:24'],
    ['G0X1,5', 'error:1'],
    ['G0X1e-7', 'error:20'],
    ['G0XNaN', 'error:2'],
    ['S-1', 'error:4'],
    ['g91 g1x.1y-.1f100.s1.5', 'ok'],
  ])('answers %s with %s', async (line, expectedReply) => {
    const { send } = await connectLaser();

    expect(await send(`${line}\n`)).toEqual([expectedReply]);
  });

  it('takes the time of a trapezoidal speed profile', () => {
    const laser = new VirtualLaser();

    laser.startJobFromPanel('A.NC', 'G1X100F3000\n');
    laser.finishMotion();

    expect(laser.records.jobs[0].motionSeconds).toBeCloseTo(
      100 / 50 + 50 / 500,
    );
  });

  it('follows an arc', async () => {
    const { laser, send } = await connectLaser();

    await send('G0X10Y20\nM4S100\nG2X10Y20I10J0F3000\n', 5000);

    const radii = laser.records.burnSegments.map(({ to }) =>
      Math.hypot(to.x - 20, to.y - 20).toFixed(3),
    );
    expect([new Set(radii), radii.length > 100]).toEqual([
      new Set(['10.000']),
      true,
    ]);
  });

  it('burns a jog while M4 is active', async () => {
    const { laser, send } = await connectLaser();

    await send('M4S500\n$J=G91X10F3000\n', 1000);

    expect(laser.records.burnSegments).toMatchObject([
      { source: 'jog', powerPercent: 50, to: { x: 10, y: 0 } },
    ]);
  });

  it.each([true, false])(
    'keeps the beam off in a hold only in laser mode: isLaserModeOn=%s',
    async isLaserModeOn => {
      const { laser, send } = await connectLaser({ isLaserModeOn });
      await send('$SD/Run=/A.NC\n', 1000);

      await send('!', 500);

      expect([laser.state, laser.isBeamOn]).toEqual(['Hold:0', !isLaserModeOn]);
    },
  );

  it('homes to the rear right with negative machine coordinates', async () => {
    const { laser, send } = await connectLaser({ homingCorner: 'rearRight' });

    await send('$H\n', 5000);
    await send('G92X100Y100\nG0X0Y0\n', 5000);

    expect(laser.headPosition).toEqual({ x: 0, y: 0 });
    expect((await send('?'))[0]).toContain('MPos:-100.000,-100.000');
  });

  it('counts a move beyond the bed as a collision', async () => {
    const { laser, send } = await connectLaser({ isXReversed: true });

    await send('G0X10\n', 1000);

    expect(laser.records.collisionCount).toBe(1);
  });
});

describe('SD jobs', () => {
  it.each([
    ['mks', '$SD/Run=/A.NC', /SD:[\d.]+,\/A\.NC>/],
    ['fluidNc4', '$SD/Run=/A.NC', /SD:[\d.]+,\/sd\/A\.NC>/],
    ['grblHal', '$F=/A.NC', /SD:[\d.]+,A\.NC>/],
  ])(
    'reports progress as %s does',
    async (family, runCommand, expectedField) => {
      const { send } = await connectLaser({ family });

      await send(`${runCommand}\n`, 1000);

      expect((await send('?'))[0]).toMatch(expectedField);
    },
  );

  it('finishes the same picture after a hold and a resume', async () => {
    const { laser, send } = await connectLaser();
    await send('$SD/Run=/A.NC\n', 1000);

    await send('!', 500);
    await send('~', 20000);

    expect(laser.records.burnSegments.map(({ to }) => [to.x, to.y])).toEqual([
      [30, 10],
      [30, 30],
      [10, 30],
      [10, 10],
    ]);
    expect(laser.records.jobs[0].outcome).toBe('completed');
  });

  it('ignores a resume during Hold:1', async () => {
    const { laser, send } = await connectLaser({ holdDelayMs: 300 });
    await send('$SD/Run=/A.NC\n', 1000);

    await send('!', 100);
    await send('~', 1000);

    expect(laser.state).toBe('Hold:0');
  });

  it.each([
    ['', 'Alarm'],
    ['!', 'Idle'],
  ])('after %j and a reset is in %s', async (prefix, expectedState) => {
    const { laser, send } = await connectLaser({ family: 'grblEsp32' });
    await send('$SD/Run=/A.NC\n', 1000);

    await send(prefix, 500);
    await send('\x18');

    expect(laser.state).toBe(expectedState);
  });

  it.each(['badLine', 'cardError', 'alarm', 'powerCycle'] as const)(
    'records a job with a %s as incomplete',
    async fault => {
      const { laser, send } = await connectLaser();
      laser.failNextJob(fault);

      await send('$SD/Run=/A.NC\n', 20000);

      expect(laser.records.jobs[0].outcome).toBe('incomplete');
    },
  );

  it.each([
    [false, 'incomplete'],
    [true, 'completed'],
  ])(
    'on grblHAL, with hasSentHttpCommand=%s, a dropped socket leaves the job %s',
    async (hasSentHttpCommand, expectedOutcome) => {
      const { laser, socket, send } = await connectLaser({ family: 'grblHal' });
      if (hasSentHttpCommand) {
        const { signal } = new AbortController();
        await laser.handleHttpRequest({
          method: 'GET',
          url: '/command?plain=x',
          headers: {},
          body: [],
          signal,
        });
      }
      await send('$F=/A.NC\n', 1000);

      socket.close();
      laser.finishMotion();

      expect(laser.records.jobs[0].outcome).toBe(expectedOutcome);
    },
  );

  it('delivers the replies of a silent period when it ends', async () => {
    const { laser, send } = await connectLaser();
    laser.goSilent(5000);

    expect(await send('M5\n', 4000)).toEqual([]);
    expect(await send('', 2000)).toEqual(['ok']);
  });

  it('draws the rear of the bed at the top of the picture', () => {
    const laser = new VirtualLaser();
    laser.startJobFromPanel('A.NC', 'M4\nG0X10Y90.5\nG1X11S1000F600\nM5\n');
    laser.finishMotion();

    const { pixels, widthPx } = rasterizeBurn(laser, 1);

    expect(pixels.indexOf(0)).toBe(9 * widthPx + 10);
  });
});
