import { spawnSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { generateJobFile } from '../../dev/tools/gcodeTool/generateJobFile';
import { createCommand } from '../../dev/tools/gcodeTool/options';
import { createBuiltInPreset } from '../../src/catalog/materials';
import { createShapeObject } from '../../src/engine/design/shapeObject';
import { createDesign } from '../../src/store/editor/draftThunks';
import {
  interpretGcode,
  listMarks,
  measureBounds,
  measureLength,
} from '../support/gcodeInterpreter';

let directory: string;
const getPath = (name: string) => path.join(directory, name);

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'generate-gcode-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function writeInput(name, content) {
  writeFileSync(getPath(name), content);
  return getPath(name);
}

function writeSvg(body, size = 'width="60mm" height="60mm"') {
  return writeInput(
    'input.svg',
    `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 60 60">${body}</svg>`,
  );
}

async function writeDarkDiscPhoto() {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="120" height="80"><rect width="120" height="80" fill="#9c9"/><circle cx="60" cy="40" r="25" fill="#311"/></svg>';
  return writeInput(
    'photo.png',
    await sharp(Buffer.from(svg)).png().toBuffer(),
  );
}

async function runTool(...toolArguments: string[]) {
  const command = createCommand()
    .exitOverride()
    .configureOutput({ writeErr: () => {} })
    .parse([...toolArguments, '--output-file', getPath('job.nc')], {
      from: 'user',
    });
  const report = await generateJobFile(command.args[0], command.opts());
  const marks = listMarks(
    interpretGcode(readFileSync(getPath('job.nc'), 'ascii')),
  );
  return { ...report, marks, bounds: measureBounds(marks) };
}

function spawnTool(...toolArguments: string[]) {
  const npmArguments = [
    '--prefix',
    process.cwd(),
    'run',
    '-s',
    'generate-gcode',
    '--',
  ];
  return spawnSync(
    'npm',
    [...npmArguments, ...toolArguments, '--output-file', 'job.nc'],
    { cwd: directory, encoding: 'utf8' },
  );
}

describe('generate-gcode', () => {
  it('writes the file and prints one JSON line', () => {
    const { status, stdout } = spawnTool(
      '--text',
      'Sam\nLee',
      '--width-mm',
      '30',
    );

    expect(status).toBe(0);
    expect(JSON.parse(stdout)).toEqual({
      widthMm: expect.closeTo(30, 1),
      heightMm: expect.any(Number),
      estimatedSeconds: expect.any(Number),
      byteCount: readFileSync(getPath('job.nc')).length,
      warnings: [],
    });
  });

  it("prints the user's message and writes nothing when it refuses", () => {
    const { status, stdout, stderr } = spawnTool(
      '--text',
      'Sam',
      '--width-mm',
      '500',
    );

    expect([status, stdout, stderr]).toEqual([
      1,
      '',
      'Design exceeds laser bed\n',
    ]);
    expect(existsSync(getPath('job.nc'))).toBe(false);
  });

  it('puts the ink at the given position and width, with the given settings', async () => {
    const svg = writeSvg('<rect x="5" y="5" width="20" height="10"/>');

    const { bounds, marks } = await runTool(
      ...[
        svg,
        '--operation',
        'score',
        '--width-mm',
        '40',
        '--position-mm',
        '7,9',
      ],
      ...['--power-percent', '35', '--feed-mm-per-min', '900'],
    );

    expect(bounds).toEqual({ minX: 7, minY: 9, maxX: 47, maxY: 29 });
    expect(marks[0]).toMatchObject({ power: 350, feed: 900 });
  });

  it.each([0.1, 3])(
    'cuts a square with a %d mm stroke once, along its middle',
    async width => {
      const svg = writeSvg(
        `<rect x="5" y="5" width="50" height="50" fill="none" stroke="#000" stroke-width="${width}"/>`,
      );

      const { marks } = await runTool(svg, '--operation', 'cut');

      expect(measureLength(marks)).toBeCloseTo(200, 1);
    },
  );

  it.each([
    ['text', () => ['--text', 'F', '--font-id', 'dm-sans']],
    ['an SVG', () => [writeSvg('<path d="M5 5h20v4H9v6h12v4H9v16H5z"/>')]],
  ])(
    'burns an F from %s with its bar at the rear and its stem at the left',
    async (_name, getInput) => {
      const { marks, bounds } = await runTool(...getInput());

      const measureRow = y =>
        measureBounds(marks.filter(({ to }) => to.y === y));
      expect(measureRow(bounds.maxY).maxX).toBe(bounds.maxX);
      expect(measureRow(bounds.minY).minX).toBe(bounds.minX);
      expect(measureRow(bounds.minY).maxX).toBeLessThan(
        (bounds.minX + bounds.maxX) / 2,
      );
    },
  );

  it('fits text to a 90 mm square with a 2 mm margin', async () => {
    const { bounds } = await runTool(
      '--text',
      'Sam & Lee',
      '--fit-size-mm',
      '90x90',
    );

    expect(bounds).toMatchObject({
      minX: expect.closeTo(2, 0),
      maxX: expect.closeTo(88, 0),
    });
  });

  it('burns each cell of a grid at its own power and feed', async () => {
    const { marks } = await runTool(
      ...[
        '--grid-size',
        '3',
        '--power-percent',
        '10-30',
        '--feed-mm-per-min',
        '1000-2000',
      ],
      ...['--laser-model', 'T1_7W'],
    );

    const cellRows = marks.filter(
      mark => Math.abs(measureLength([mark]) - 5) < 0.01,
    );
    expect(
      new Set(cellRows.map(({ power, feed }) => `${power} ${feed}`)),
    ).toEqual(
      new Set(
        [100, 200, 300].flatMap(power =>
          [1000, 1500, 2000].map(feed => `${power} ${feed}`),
        ),
      ),
    );
  });

  it('keeps the position and the material of a Design JSON saved as UTF-16', async () => {
    const preset = createBuiltInPreset('slate', { model: 'T1_3W', power_w: 3 });
    const design = createDesign(preset, [
      createShapeObject({ type: 'rectangle' }, { x: 50, y: 60 }, 10),
    ]);
    const file = writeInput(
      'design.json',
      Buffer.from(`\ufeff${JSON.stringify(design)}`, 'utf16le'),
    );

    const { bounds, marks } = await runTool(file);

    expect(bounds).toMatchObject({ minX: 45, maxX: 55 });
    expect(marks[0]).toMatchObject({
      power: preset.engravePower_pct * 10,
      feed: preset.speed_mmmin,
    });
  });

  it('writes a mask that is white on the subject only', async () => {
    await runTool(
      await writeDarkDiscPhoto(),
      '--remove-background',
      '--width-mm',
      '10',
      '--mask-file',
      getPath('mask.png'),
    );

    const mask = await sharp(getPath('mask.png'))
      .extractChannel(0)
      .raw()
      .toBuffer();
    expect([mask.length, mask[40 * 120 + 60], mask[5 * 120 + 5]]).toEqual([
      120 * 80,
      255,
      0,
    ]);
  });

  it('previews a photo on slate as light marks round a dark subject', async () => {
    await runTool(
      await writeDarkDiscPhoto(),
      '--material-id',
      'slate',
      '--width-mm',
      '20',
      '--preview-file',
      getPath('preview.png'),
    );

    const tones = await sharp(getPath('preview.png'))
      .resize(5, 3, { fit: 'fill' })
      .greyscale()
      .raw()
      .toBuffer();
    expect(tones[0]).toBeGreaterThan(tones[7] + 60);
  });

  it('warns of a fire risk', async () => {
    const { warnings } = await runTool(
      '--text',
      'I',
      '--power-percent',
      '100',
      '--feed-mm-per-min',
      '100',
    );

    expect(warnings).toEqual([expect.stringContaining('catch fire')]);
  });

  it.each([
    [[], 'Give one of'],
    [['--text', 'A', '--grid-size', '3'], 'Give one of'],
    [['--text', 'A', '--power-percent', '0'], 'from 1 to 100'],
    [['--text', 'A', '--power-percent', '10-20'], 'one value otherwise'],
    [['--grid-size', '5', '--power-percent', '80-20'], 'above MIN'],
    [
      ['--text', 'A', '--fit-size-mm', '120', '--laser-model', 'T1_3W'],
      'designExceedsBed',
    ],
    [['missing.svg'], "Couldn't read missing.svg"],
  ])('refuses %j', async (toolArguments, expectedMessage) => {
    await expect(runTool(...toolArguments)).rejects.toThrow(expectedMessage);
  });
});
