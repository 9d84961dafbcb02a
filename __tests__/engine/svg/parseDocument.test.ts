import fc from 'fast-check';
import { parseDocument } from '../../../src/engine/svg/parseDocument';
import {
  MIN_CHUNK_LENGTH,
  splitMarkup,
} from '../../../src/engine/svg/splitMarkup';
import { createTimeSlicer } from '../../../src/engine/task';
import { createSvg } from '../../support/artwork';

/** Ends a chunk, and adds no node. */
const PADDING = `<!--${' '.repeat(MIN_CHUNK_LENGTH)}-->`;

const parseMarkup = markup => parseDocument(markup, createTimeSlicer());

/** Joins neighbouring text, which a comment between them leaves as two nodes. */
function serializeNode(node) {
  return typeof node === 'string'
    ? node
    : `<${node.name} ${JSON.stringify(node.attributes)}>${node.nodes
        .map(serializeNode)
        .join('')}</>`;
}

const { content } = fc.letrec(tie => ({
  content: fc
    .array(
      fc.oneof(
        { maxDepth: 4 },
        fc.constantFrom(
          PADDING,
          'a &amp; b > c',
          '<rect id="a"/>',
          "<use xlink:href='#a' title='a > b/' />",
          '<![CDATA[<g>]]>',
          '<!-- </g> -->',
          '<?note <g> ?>',
        ),
        tie('content').map(inner => `<g\nid="g">${inner}</g >`),
        tie('content').map(inner => `<x:y xmlns:x="urn:x">${inner}</x:y>`),
      ),
      { maxLength: 5 },
    )
    .map(parts => parts.join('')),
}));

it('reads the same tree wherever the file is split', async () => {
  await fc.assert(
    fc.asyncProperty(content, async body => {
      const split = await parseMarkup(createSvg(body));
      const whole = await parseMarkup(createSvg(body.replaceAll(PADDING, '')));

      expect(serializeNode(split.root)).toBe(serializeNode(whole.root));
    }),
    { seed: 7, numRuns: 150 },
  );
});

it('lists the elements of all chunks in document order', async () => {
  const { elements } = await parseMarkup(
    createSvg(`<g><a>${PADDING}<rect/></a>${PADDING}<path/></g><circle/>`),
  );

  expect(elements.map(({ name }) => name).join(' ')).toBe(
    'svg g a rect path circle',
  );
});

it('does not split inside a DOCTYPE that declares markup', async () => {
  const doctype = `<!DOCTYPE svg [${PADDING}<!ENTITY dot "<g><rect/></g>">]>`;

  const { elements } = await parseMarkup(doctype + createSvg('<rect/>'));

  expect(elements).toHaveLength(2);
});

it('splits inside an element whose unquoted value holds a quote', async () => {
  const { elementsById } = await parseMarkup(
    createSvg(`<g id=it's>${PADDING}<rect/></g>`),
  );

  expect([...elementsById.values()][0].children).toHaveLength(1);
});

it.each([
  ['tags mismatched across chunks', createSvg(`<g>${PADDING}</a>`)],
  ['an end missing after a chunk', `<svg><g>${PADDING}</g>`],
  ['an end missing where a chunk ends', `<svg><g>${PADDING}`],
  ['a second root', `<svg>${PADDING}</svg><svg>${PADDING}</svg>`],
])('refuses %s', async (_, markup) => {
  await expect(parseMarkup(markup)).rejects.toThrow();
});

it('repeats a long start tag in proportion to the file', async () => {
  const markup = `<svg class="${'a'.repeat(500_000)}">${PADDING.repeat(
    20,
  )}</svg>`;

  const chunks = await splitMarkup(markup, createTimeSlicer());

  const length = chunks.reduce((sum, chunk) => sum + chunk.markup.length, 0);
  expect(length).toBeLessThan(3 * markup.length);
});
