import fc from 'fast-check';
import { listInkPaths } from '../../../src/engine/artwork/layers';
import { importSvg } from '../../../src/engine/svg/importSvg';
import {
  MAX_NESTING_DEPTH,
  MAX_SVG_BYTE_COUNT,
} from '../../../src/engine/svg/limits';
import {
  createSvg,
  createTestResolver,
  resolveSvg,
} from '../../support/artwork';

const RECTANGLE = '<rect width="40" height="20"/>';
const VALID_SOURCE = createSvg(`<title>Zoë</title>${RECTANGLE}`);
const { loadFont } = createTestResolver();

const repeatLevels = (count, createLevel) =>
  Array.from({ length: count }, (_, index) => createLevel(index)).join('');
const declareEncoding = name => `<?xml version="1.0" encoding="${name}"?>`;

it.each([
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${VALID_SOURCE}`)],
  [
    'UTF-16 LE',
    Buffer.from(`\ufeff${declareEncoding('UTF-16')}${VALID_SOURCE}`, 'utf16le'),
  ],
  ['UTF-16 BE', Buffer.from(`\ufeff${VALID_SOURCE}`, 'utf16le').swap16()],
  ['UTF-16 without a byte order mark', Buffer.from(VALID_SOURCE, 'utf16le')],
  [
    'Latin-1',
    Buffer.from(declareEncoding('iso-8859-1') + VALID_SOURCE, 'latin1'),
  ],
  [
    'blank lines before the declaration',
    `\r\n\r\n${declareEncoding('utf-8')}${VALID_SOURCE}`,
  ],
  ['no namespace', VALID_SOURCE.replace(/xmlns\S+/g, '')],
  [
    'a namespace prefix',
    '<s:svg xmlns:s="http://www.w3.org/2000/svg" width="9cm" viewBox="0 0 90 90"><s:rect width="40" height="20"/></s:svg>',
  ],
  [
    "Illustrator's entities",
    `<!DOCTYPE svg PUBLIC "-//W3C//DTD SVG 1.1//EN" "svg11.dtd" [
      <!ENTITY ns_svg "http://www.w3.org/2000/svg">
      <!ENTITY ink "#000"> <!ENTITY st0 "fill:&ink;;">
    ]><svg xmlns="&ns_svg;" width="9cm" viewBox="0 0 90 90" fill="none"><g style="&st0;">${RECTANGLE}</g></svg>`,
  ],
])('reads a file with %s', async (_, source) => {
  expect((await resolveSvg(source)).object.w_mm).toBeCloseTo(40);
});

it('names an external entity and leaves it empty', async () => {
  const doctype = '<!DOCTYPE svg [<!ENTITY notes SYSTEM "notes.txt">]>';

  const { object, noticeKinds } = await resolveSvg(
    doctype + createSvg(`<text y="90">&notes;</text>${RECTANGLE}`),
  );

  expect(object.h_mm).toBeCloseTo(20);
  expect(noticeKinds).toEqual(['externalReference']);
});

it('draws a path up to its first error, as a browser does', async () => {
  expect(
    (await resolveSvg(createSvg('<path d="M0 0h40v20L oops 90 90"/>'))).object
      .w_mm,
  ).toBeCloseTo(40);
});

it.each([
  ['an empty file', '', 'svgUnreadable'],
  ['plain text', 'Dear customer', 'svgUnreadable'],
  ['a web page', `<html><body>${VALID_SOURCE}</body></html>`, 'svgUnreadable'],
  ['mismatched tags', createSvg('<g></a>'), 'svgUnreadable'],
  ['an undefined entity', createSvg('<text>&missing;</text>'), 'svgUnreadable'],
  [
    'an oversized file',
    Buffer.alloc(MAX_SVG_BYTE_COUNT + 1, ' '),
    'svgTooLarge',
  ],
  [
    'a use of itself',
    createSvg('<use id="a" href="#a"/>'),
    'svgReferenceCycle',
  ],
  [
    'a use of its ancestor',
    createSvg('<g id="a"><g><use href="#a"/></g></g>'),
    'svgReferenceCycle',
  ],
  [
    'a clip path clipped by itself',
    createSvg(
      '<style>.c{clip-path:url(#c)}</style><clipPath id="c" class="c"/><g class="c"/>',
    ),
    'svgReferenceCycle',
  ],
  [
    'an entity that contains itself',
    `<!DOCTYPE svg [<!ENTITY a "&a;">]>${createSvg('&a;')}`,
    'svgReferenceCycle',
  ],
  [
    'deep nesting',
    createSvg('<g>'.repeat(50000) + '</g>'.repeat(50000)),
    'svgTooDeep',
  ],
  [
    'a long chain of use',
    createSvg(
      repeatLevels(
        5000,
        index => `<use id="a${index}" href="#a${index + 1}"/>`,
      ),
    ),
    'svgTooDeep',
  ],
  [
    'use that doubles at every level',
    createSvg(
      repeatLevels(
        40,
        index =>
          `<g id="a${index}">${`<use href="#a${index + 1}"/>`.repeat(2)}</g>`,
      ),
    ),
    'svgTooComplex',
  ],
  [
    'entities that double at every level',
    `<!DOCTYPE svg [${repeatLevels(
      40,
      index => `<!ENTITY a${index} "&a${index + 1};&a${index + 1};">`,
    )}<!ENTITY a40 "x">]>${createSvg('&a0;')}`,
    'svgTooComplex',
  ],
  [
    'a billion dashes',
    createSvg('<path d="M0 0h100" stroke="#000" stroke-dasharray="1e-7"/>'),
    'svgTooComplex',
  ],
])('refuses %s', async (_, source, code) => {
  await expect(importSvg(Buffer.from(source), loadFont)).rejects.toMatchObject({
    code,
  });
});

it('accepts nesting up to the limit', async () => {
  const depth = MAX_NESTING_DEPTH - 1;

  expect(
    (
      await resolveSvg(
        createSvg('<g>'.repeat(depth) + RECTANGLE + '</g>'.repeat(depth)),
      )
    ).object.w_mm,
  ).toBeCloseTo(40);
});

it('refuses a file truncated at any byte', async () => {
  const bytes = Buffer.from(createSvg(`<!-- c --><g>${RECTANGLE}</g>`));

  for (let length = 0; length < bytes.length; length++) {
    await expect(
      importSvg(bytes.subarray(0, length), loadFont),
    ).rejects.toMatchObject({ code: 'svgUnreadable' });
  }
});

it('yields finite geometry or a named limit for any attribute values', async () => {
  const value = fc.constantFrom(
    '0',
    '-5',
    '7',
    '33.3',
    '1e-9',
    '1e12',
    '1e999',
    '50%',
    '2em',
    'NaN',
    '',
    'none',
    'inherit',
    'constructor',
  );
  const attribute = fc.oneof(
    fc.tuple(
      fc.constantFrom(
        'x',
        'y',
        'width',
        'height',
        'r',
        'rx',
        'cx',
        'x2',
        'opacity',
        'font-size',
        'letter-spacing',
        'text-anchor',
        'dominant-baseline',
        'stroke-width',
        'stroke-dasharray',
        'stroke-dashoffset',
        'stroke-miterlimit',
        'fill',
      ),
      value,
    ),
    fc.tuple(
      fc.constant('transform'),
      fc
        .tuple(fc.constantFrom('scale', 'rotate', 'skewX', 'translate'), value)
        .map(([name, text]) => `${name}(${text})`),
    ),
    fc.tuple(
      fc.constant('d'),
      fc
        .array(value, { minLength: 7, maxLength: 7 })
        .map(
          texts =>
            `M9 9h9A${texts[0]} ${texts[1]} 0 1 0 ${texts[2]} 5Q${texts
              .slice(3)
              .join(' ')}z`,
        ),
    ),
  );
  const element = fc
    .tuple(
      fc.constantFrom('rect', 'circle', 'line', 'path', 'text', 'svg'),
      fc.array(attribute, { maxLength: 8 }),
    )
    .map(([name, pairs]) => {
      const attributes = {
        width: 30,
        height: 30,
        r: 9,
        y: 20,
        stroke: 'red',
        ...Object.fromEntries(pairs),
      };
      const content = { text: 'a', svg: RECTANGLE }[name] ?? '';
      return `<${name} ${Object.entries(attributes)
        .map(([key, text]) => `${key}="${text}"`)
        .join(' ')}>${content}</${name}>`;
    });

  await fc.assert(
    fc.asyncProperty(fc.array(element, { maxLength: 4 }), async elements => {
      const outcome = await resolveSvg(createSvg(elements.join(''))).then(
        ({ layers }) =>
          listInkPaths(layers).flat().every(Number.isFinite)
            ? 'finite'
            : 'notFinite',
        error => error.code,
      );

      expect(['finite', 'svgTooComplex']).toContain(outcome);
    }),
    { seed: 5, numRuns: 400 },
  );
});

it('stops when it is cancelled', async () => {
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: fraction => fraction > 0 && controller.abort(),
  };

  await expect(
    importSvg(Buffer.from(VALID_SOURCE), loadFont, options),
  ).rejects.toMatchObject({ code: 'cancelled' });
});
