import fc from 'fast-check';
import { createLineSplitter, parseLine } from '../../src/laser/lineParser';

describe('status reports', () => {
  it('reads every field that the app uses', () => {
    expect(
      parseLine(
        '<Run|MPos:14.750,10.000,0.000|FS:3000,500|WCO:-100.000,-2.5,0.000|Ov:120,100,100|A:C|SD:86.57,/sd/SQ.NC>',
      ),
    ).toEqual({
      kind: 'status',
      report: {
        state: 'Run',
        subState: null,
        machinePosition: { x: 14.75, y: 10 },
        workPosition: null,
        workOffset: { x: -100, y: -2.5 },
        feedOverridePercent: 120,
        sdJob: { percent: 86.57, fileName: 'SQ.NC' },
      },
    });
  });

  it.each([
    ['<Hold:1|MPos:1,2,0>', { state: 'Hold', subState: 1 }],
    ['<Alarm:11|MPos:0,0,0>', { state: 'Alarm', subState: 11 }],
    [
      '<Idle|WPos:-1.5,2.000,0,0,0,0|Bf:15,128>',
      { machinePosition: null, workPosition: { x: -1.5, y: 2 } },
    ],
    [
      '<Idle|MPos:1,2,3||Temp:41.5,x|Pn:P>',
      { machinePosition: { x: 1, y: 2 } },
    ],
    ['<Idle|MPos:nan,2,3>', { machinePosition: null }],
    ['<Idle|MPos:,,>', { machinePosition: null }],
    [
      '<Idle|MPos:0,0,0|SD:42.17,/JOB1.NC>',
      { sdJob: { percent: 42.17, fileName: 'JOB1.NC' } },
    ],
    [
      '<Run|MPos:0,0,0|SD:42.2,JOB1.NC>',
      { sdJob: { percent: 42.2, fileName: 'JOB1.NC' } },
    ],
    ['<Idle|MPos:0,0,0|SD:Pending>', { sdJob: { fileName: null } }],
    ['<Idle|MPos:0,0,0|SD:1>', { sdJob: null }],
    ['<Run|MPos:0,0,0|SD: /sd/JOB1.NC: Sent>', { sdJob: null }],
  ])('reads %s', (line, expected) => {
    expect(parseLine(line).report).toMatchObject(expected);
  });
});

it.each([
  ['ok', { kind: 'ok' }],
  ['error:9', { kind: 'error', number: 9 }],
  ['error 120', { kind: 'error', number: 120 }],
  ['error: Expected command letter', { kind: 'error', number: null }],
  ['error:20 in SD file at line 12', { kind: 'fileError', number: 20 }],
  [
    '[MSG:ERR: 2 (Bad GCode number format) in /sd/JOB1.NC at line 7]',
    { kind: 'fileError', number: 2 },
  ],
  ['ALARM:3', { kind: 'alarm', number: 3 }],
  ["Grbl 1.1 ['$' for help]", { kind: 'banner' }],
  ["Grbl 1.3a ['$' for help]", { kind: 'banner' }],
  ["Grbl 4.1 [FluidNC v4.1.1 (wifi) '$' for help]", { kind: 'banner' }],
  ["GrblHAL 1.1f ['$' or '$HELP' for help]", { kind: 'banner' }],
])('classifies %s', (line, expected) => {
  expect(parseLine(line)).toEqual(expected);
});

it.each([
  'Alarm',
  'SD Print Finish!',
  '[MSG:Pgm End]',
  '[MSG:ERR: Heap low]',
  '$32=1',
  '<html>',
  '<Idle|MPos:0,0',
  'okay',
])('passes %s on as text', text => {
  expect(parseLine(text)).toEqual({ kind: 'text', text });
});

it('gives the same lines however the stream is cut into packets', () => {
  const lineArbitrary = fc.constantFrom(
    'ok',
    '<Idle|MPos:1.000,2.000,0.000>',
    'error:9',
    '[MSG:Pgm End]',
    '',
  );
  fc.assert(
    fc.property(
      fc.array(lineArbitrary),
      fc.constantFrom('\n', '\r\n'),
      fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 }),
      (lines, lineEnd, packetSizes) => {
        const splitLines = createLineSplitter();
        const received = [];
        let stream = lines.map(line => line + lineEnd).join('');
        for (let index = 0; stream !== ''; index++) {
          const size = packetSizes[index % packetSizes.length];
          received.push(...splitLines(stream.slice(0, size)));
          stream = stream.slice(size);
        }

        expect(received).toEqual(lines.filter(line => line !== ''));
      },
    ),
    { seed: 1 },
  );
});

it('never reads a coordinate that is not a finite number', () => {
  const valueArbitrary = fc.oneof(
    fc.string({ unit: fc.constantFrom(...'0123456789.-+eEx ,') }),
    fc.constantFrom('Infinity', 'NaN'),
  );
  fc.assert(
    fc.property(valueArbitrary, valueArbitrary, (x, y) => {
      const { machinePosition } = parseLine(`<Idle|MPos:${x},${y}>`).report;

      expect(Object.values(machinePosition ?? {}).every(Number.isFinite)).toBe(
        true,
      );
    }),
    { seed: 2, numRuns: 500 },
  );
});

it('bounds an endless line', () => {
  const splitLines = createLineSplitter();
  splitLines('x'.repeat(100000));

  expect(splitLines('\nok\n').map(line => line.length)).toEqual([4096, 2]);
});
