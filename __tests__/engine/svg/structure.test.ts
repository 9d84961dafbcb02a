import fc from 'fast-check';
import { toPoints } from '../../../src/engine/geometry/polygon';
import {
  createSvg,
  measureEngravedArea,
  resolveSvg,
} from '../../support/artwork';

/** Two 1 mm marks that pin the ink to the page, so that positions can be read in page coordinates. */
const PINS = '<path d="M0 0h1v1H0zM99 99h1v1h-1z"/>';
const PIN_AREA = 2;
const SQUARE = 'x="20" y="20" width="10" height="10"';

const resolvePage = content => resolveSvg(createSvg(PINS + content));
const measurePage = async content =>
  measureEngravedArea((await resolvePage(content)).layers) - PIN_AREA;

it('is not mirrored: an F has its stem at the least X and its bar at the greatest Y', async () => {
  const { layers } = await resolveSvg(
    createSvg('<path d="M10 10h30v5H15v10h15v5H15v20h-5z"/>'),
  );

  const vertices = toPoints(layers[0].rings[0]);
  const findExtent = isAtHeight =>
    Math.max(...vertices.filter(({ y }) => isAtHeight(y)).map(({ x }) => x));
  expect(findExtent(y => y > 39)).toBeCloseTo(30);
  expect(findExtent(y => y < 1)).toBeCloseTo(5);
});

describe('transforms', () => {
  it('rotate about a point inside scaled groups', async () => {
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: -180, max: 180 }), async degrees => {
        const { layers } = await resolvePage(
          `<g transform="translate(20,5) scale(2)"><g transform="scale(1 .5)"><path transform="rotate(${degrees} 10 20)" d="M14 23h1v1z"/></g></g>`,
        );

        const radians = (degrees * Math.PI) / 180;
        const x = 20 + 2 * (10 + 4 * Math.cos(radians) - 3 * Math.sin(radians));
        const y = 5 + (20 + 4 * Math.sin(radians) + 3 * Math.cos(radians));
        const distances = layers
          .flatMap(layer => layer.rings.flatMap(toPoints))
          .map(vertex => Math.hypot(vertex.x - x, 100 - vertex.y - y));
        expect(Math.min(...distances)).toBeLessThan(0.01);
      }),
      { seed: 13, numRuns: 20 },
    );
  });

  it('stretch the width of a stroke', async () => {
    expect(
      await measurePage(
        '<path d="M10 5h20" stroke="#000" stroke-width="2" transform="scale(1 4)"/>',
      ),
    ).toBeCloseTo(160);
  });

  it('leave a non-scaling stroke at its width in pixels', async () => {
    const line =
      '<path d="M1 1h2" stroke="#000" stroke-width="9.6" vector-effect="non-scaling-stroke" transform="scale(10)"/>';

    expect(await measurePage(line)).toBeCloseTo(20 * 2.54);
  });
});

describe('use', () => {
  it.each(['href', 'xlink:href'])(
    'draws a clone through %s',
    async attribute => {
      const { isEngravedAt } = await resolvePage(
        `<rect id="a" ${SQUARE}/><use ${attribute}="#a" x="40"/>`,
      );

      expect([25, 45, 65].map(x => isEngravedAt(x, 25))).toEqual([
        true,
        false,
        true,
      ]);
    },
  );

  it('scales a symbol to its size and clips it there', async () => {
    const symbol =
      '<symbol id="s" viewBox="0 0 2 2"><rect width="9" height="1"/></symbol>';

    expect(
      await measurePage(
        `${symbol}<use href="#s" x="10" y="10" width="20" height="20"/>`,
      ),
    ).toBeCloseTo(200);
  });

  it('passes its paint to the clone', async () => {
    const { colors } = await resolveSvg(
      createSvg(
        `<defs><rect id="a" ${SQUARE}/></defs><use href="#a" fill="red"/>`,
      ),
    );

    expect(colors.map(color => color.hex)).toEqual(['#ff0000']);
  });
});

it.each([
  [
    'display: none from a class',
    `<style>.off{display:none}</style><g class="off"><rect ${SQUARE}/></g>`,
  ],
  ['visibility', `<g visibility="hidden"><rect ${SQUARE}/></g>`],
  ['defs', `<defs><rect ${SQUARE}/></defs>`],
  ['an unused symbol', `<symbol><rect ${SQUARE}/></symbol>`],
  ['opacity', `<g opacity="0"><rect ${SQUARE}/></g>`],
  ['a transparent fill', `<rect fill="transparent" ${SQUARE}/>`],
  ['a scale of 0', `<rect transform="scale(0)" stroke="red" ${SQUARE}/>`],
  [
    'an empty clip path',
    `<clipPath id="c"/><rect clip-path="url(#c)" ${SQUARE}/>`,
  ],
  ['a later branch of a switch', `<switch><g/><rect ${SQUARE}/></switch>`],
  ['another namespace', `<x:g xmlns:x="urn:editor"><rect ${SQUARE}/></x:g>`],
])('burns nothing hidden by %s', async (_, content) => {
  expect(await measurePage(content)).toBeCloseTo(0);
});

it('shows a visible child of a hidden group', async () => {
  expect(
    await measurePage(
      `<g visibility="hidden"><rect visibility="visible" ${SQUARE}/></g>`,
    ),
  ).toBeCloseTo(100);
});

describe('CSS', () => {
  it.each([
    ['a rule over an attribute', 'rect{fill:red}', 'fill="blue"'],
    [
      'a class over a later type',
      '.a{fill:red} rect{fill:blue}',
      'class="b a"',
    ],
    ['an id over a class', '#i{fill:red} .a{fill:blue}', 'id="i" class="a"'],
    [
      'the later of equal rules',
      '.a{fill:blue} .c,.b{fill:red}',
      'class="b a"',
    ],
    [
      'an inline style over a rule',
      '#i{fill:blue}',
      'id="i" style="fill: #F00"',
    ],
    [
      'an important rule over an inline style',
      'rect{fill:red !important}',
      'style="fill:blue"',
    ],
    ['a combinator', 'svg > rect{fill:red} g rect{fill:blue}', ''],
    [
      'a custom property',
      'svg{--ink:rgb(100%,0%,0%)} rect{fill:var(--ink)}',
      '',
    ],
    ['currentColor', 'svg{color:hsl(0,100%,50%)}', 'fill="currentColor"'],
    [
      'the light scheme',
      'rect{fill:red} @media (prefers-color-scheme:dark){rect{fill:#fff}}',
      '',
    ],
    [
      'the rules after an unknown selector',
      'rect::bogus{fill:blue} rect{fill:red}',
      '',
    ],
  ])('applies %s', async (_, css, attributes) => {
    const { colors } = await resolveSvg(
      createSvg(
        `<style><![CDATA[${css}]]></style><rect ${attributes} ${SQUARE}/>`,
      ),
    );

    expect(colors.map(color => color.hex)).toEqual(['#ff0000']);
  });
});

describe('clipping', () => {
  it('burns a 40 mm square only inside its 20 mm circle', async () => {
    const { object, layers } = await resolveSvg(
      createSvg(
        '<clipPath id="c"><circle cx="30" cy="30" r="10"/></clipPath><rect x="10" y="10" width="40" height="40" clip-path="url(#c)"/>',
      ),
    );

    expect(object.w_mm).toBeCloseTo(20);
    expect(measureEngravedArea(layers)).toBeCloseTo(Math.PI * 100, 0);
  });

  it.each([
    ['inside the clip', 'M0 0H99L50 99H0z', 400],
    ['in a hole of the clip', 'M0 0H99V99H0zM5 5V50H50V5z', 0],
    ['round a hole of the clip', 'M0 0H99V99H0zM12 12V14H14V12z', 396],
  ])('measures a shape %s', async (_, pathData, expectedArea) => {
    const { layers } = await resolvePage(
      `<clipPath id="c"><path d="${pathData}"/></clipPath><rect x="10" y="10" width="20" height="20" clip-path="url(#c)"/>`,
    );

    expect(measureEngravedArea(layers)).toBeCloseTo(expectedArea + PIN_AREA, 1);
  });

  it('applies the clips of all ancestors', async () => {
    const clips =
      '<clipPath id="a"><rect width="25" height="99"/></clipPath><clipPath id="b"><rect width="99" height="24"/></clipPath>';

    expect(
      await measurePage(
        `${clips}<g clip-path="url(#a)"><rect clip-path="url(#b)" ${SQUARE}/></g>`,
      ),
    ).toBeCloseTo(20);
  });

  it('measures a clip against the bounding box', async () => {
    const clip =
      '<clipPath id="c" clipPathUnits="objectBoundingBox"><rect width=".5" height=".2"/></clipPath>';

    expect(
      await measurePage(`${clip}<rect clip-path="url(#c)" ${SQUARE}/>`),
    ).toBeCloseTo(10);
  });

  it('treats the dark part of a mask as a hole', async () => {
    const mask =
      '<mask id="m"><rect width="99" height="99" fill="#fff"/><rect width="24" height="99"/></mask>';

    expect(
      await measurePage(`${mask}<rect mask="url(#m)" ${SQUARE}/>`),
    ).toBeCloseTo(60);
  });

  it('leaves out what lies beyond the page', async () => {
    expect(
      await measurePage('<rect x="90" y="20" width="500" height="10"/>'),
    ).toBeCloseTo(100);
  });
});

describe('live text', () => {
  const createText = (attributes, text = 'Hello') =>
    createSvg(
      `<text x="50" y="50" font-size="10" ${attributes}>${text}</text>`,
    );

  it.each([
    ['Arial', 'DM Sans'],
    ["'Times New Roman', serif", 'Lora'],
    ['Courier New', 'Courier Prime'],
    ['Brush Script MT', 'Great Vibes'],
  ])('in %s is set in %s, and says so', async (family, replacement) => {
    const { notices } = await resolveSvg(createText(`font-family="${family}"`));

    expect(notices).toMatchObject([
      { kind: 'fontReplaced', details: { replacement } },
    ]);
  });

  it('in a bundled font needs no notice', async () => {
    expect(
      (await resolveSvg(createText('font-family="GreatVibes-Regular"')))
        .notices,
    ).toEqual([]);
  });

  it('is centred on its anchor', async () => {
    const { isEngravedAt } = await resolvePage(
      '<text x="50" y="50" font-size="40" font-family="Arial" text-anchor="middle">I</text>',
    );

    expect(isEngravedAt(50, 40)).toBe(true);
  });

  it('starts a line at each positioned tspan', async () => {
    const oneLine = await resolveSvg(createText('', 'H'));

    const twoLines = await resolveSvg(
      createText('', '<tspan>H</tspan> <tspan x="50" dy="1.5em">H</tspan>'),
    );

    expect(twoLines.object.h_mm - oneLine.object.h_mm).toBeCloseTo(15);
  });

  it('keeps the letters that a wider font pushes off the page', async () => {
    const { object } = await resolveSvg(createText('', 'WWWWWWWWWW'));

    expect(object.w_mm).toBeGreaterThan(80);
  });
});

it.each([
  [
    'gradient',
    `<linearGradient id="p"><stop/><stop offset="1" stop-color="red"/></linearGradient><rect fill="url(#p)" ${SQUARE}/>`,
  ],
  ['pattern', `<pattern id="p"/><rect fill="url(#p)" ${SQUARE}/>`],
  ['mask', `<mask id="m"/><rect mask="url(#m)" ${SQUARE}/>`],
  ['filter', `<rect filter="url(#f)" ${SQUARE}/>`],
  ['marker', '<path d="M5 5h9" stroke="red" marker-end="url(#m)"/>'],
  ['curvedText', '<text><textPath href="#p">Hello</textPath></text>'],
  ['foreignContent', '<flowRoot/>'],
  ['charactersMissing', '<text y="20" font-family="Montserrat">🐶</text>'],
  ['outsidePage', '<rect x="200" width="5" height="5"/>'],
  ['externalReference', '<use href="other.svg#a"/>'],
  ['externalReference', '<image href="photo.png" width="5" height="5"/>'],
  ['externalReference', '<style>@import "theme.css";</style>'],
])('gives the %s notice for %s', async (kind, content) => {
  expect((await resolvePage(content)).noticeKinds).toEqual([kind]);
});
