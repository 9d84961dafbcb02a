import sharp from 'sharp';
import { MAX_SVG_BYTE_COUNT } from '../../src/engine/svg/limits';
import { describeError } from '../../src/localization/describeError';
import {
  describeSvgColor,
  describeSvgNotices,
} from '../../src/localization/describeSvg';
import { addObjects, updateDraft } from '../../src/store/editor/draftThunks';
import {
  calculateImportBounds,
  placeImportedObjects,
  proposeImportScale,
} from '../../src/store/svgImport/importLayout';
import {
  changeSvgOperations,
  importFile,
  selectImportSpace,
} from '../../src/store/svgImport/importThunks';
import { createSvg } from '../support/artwork';
import { createEditorStore } from '../support/createEditorStore';

const PICKED_PATH = 'imports/picked';
const RECTANGLE = '<rect x="10" y="10" width="40" height="20"/>';

async function createImportStore() {
  const context = await createEditorStore();
  const { dispatch, getState, services } = context;

  async function pickFile(content, name = 'art.svg', fields = {}) {
    const bytes = new Uint8Array(Buffer.from(content));
    await services.files.writeBytes(PICKED_PATH, bytes);
    return dispatch(
      importFile({
        path: PICKED_PATH,
        name,
        byteCount: bytes.length,
        ...fields,
      }),
    );
  }

  /** Returns the objects as the sheet first offers them, on a bed of 100 by 100 mm. */
  async function offerFile(content) {
    const svgImport = await pickFile(content);
    const space = selectImportSpace(getState());
    return placeImportedObjects(
      svgImport.objects,
      proposeImportScale(svgImport, space),
      space,
    );
  }

  const listFiles = async () => [
    ...(await services.files.listDirectory('media')),
    ...(await services.files.listDirectory('imports')),
  ];
  return { ...context, pickFile, offerFile, listFiles };
}

function createPng() {
  return sharp({
    create: { width: 8, height: 4, channels: 3, background: 'black' },
  })
    .png()
    .toBuffer();
}

async function embedPng(attributes) {
  return `<image ${attributes} href="data:image/png;base64,\n${(
    await createPng()
  ).toString('base64')}"/>`;
}

describe('a refused file', () => {
  it('over 5 MB is not read', async () => {
    const { pickFile, services } = await createImportStore();
    const readBytes = jest.spyOn(services.files, 'readBytes');

    await expect(
      pickFile('', 'big.SVG', { byteCount: MAX_SVG_BYTE_COUNT + 1 }),
    ).rejects.toMatchObject({ code: 'svgTooLarge' });

    expect(readBytes).not.toHaveBeenCalled();
  });

  it.each([
    ['truncated', createSvg(RECTANGLE).slice(0, -4)],
    ['empty', ''],
    ['a ZIP archive', 'PK\x03\x04 archive'],
  ])('that is %s cannot be read', async (_, content) => {
    const { pickFile } = await createImportStore();

    expect(await pickFile(content).catch(describeError)).toBe(
      "Couldn't read this SVG",
    );
  });

  it('with nothing visible says so', async () => {
    const { pickFile } = await createImportStore();

    expect(
      await pickFile(createSvg(`<defs>${RECTANGLE}</defs>`)).catch(
        describeError,
      ),
    ).toMatch(/nothing visible/);
  });

  it('leaves the design and the storage as they were', async () => {
    const { pickFile, getDraft, listFiles } = await createImportStore();
    const draft = getDraft();

    await expect(
      pickFile(createSvg('<use id="a" href="#a"/>')),
    ).rejects.toThrow();

    expect(getDraft()).toBe(draft);
    expect(await listFiles()).toEqual([]);
  });
});

describe('the kind of a file is decided by its content', () => {
  it('for a PNG named .svg', async () => {
    const { pickFile, getDraft } = await createImportStore();

    await pickFile(await createPng(), 'logo.svg');

    expect(getDraft().objects).toMatchObject([{ kind: 'image' }]);
  });

  it('for an SVG named .png', async () => {
    const { pickFile } = await createImportStore();

    expect(
      (await pickFile(createSvg(RECTANGLE), 'logo.png')).objects,
    ).toMatchObject([{ kind: 'svg', requiresPro: false }]);
  });
});

describe('the offered size', () => {
  it("is the file's own when it fits the bed", async () => {
    const { offerFile } = await createImportStore();

    const [object] = await offerFile(
      createSvg('<rect width="100" height="20"/>'),
    );

    expect(object).toMatchObject({
      x_mm: expect.closeTo(0),
      y_mm: expect.closeTo(40),
      w_mm: expect.closeTo(100),
    });
  });

  it.each([
    ['larger than the bed', 'width="2000mm" viewBox="0 0 100 100"', 90],
    ['of thousands of pixels', 'width="4000" viewBox="0 0 100 100"', 90],
    ['of an icon', 'viewBox="0 0 100 100"', 60],
  ])(
    'fits the bed, in proportion, for a file %s',
    async (_, attributes, expectedWidthMm) => {
      const { offerFile } = await createImportStore();

      const [object] = await offerFile(createSvg(RECTANGLE, attributes));

      expect([object.w_mm, object.h_mm]).toEqual([
        expect.closeTo(expectedWidthMm),
        expect.closeTo(expectedWidthMm / 2),
      ]);
    },
  );

  it('stays on the bed when it is larger than the item in the corner', async () => {
    const { offerFile, dispatch } = await createImportStore();
    const fitTarget = {
      shape: 'rectangle',
      x_mm: 0,
      y_mm: 0,
      w_mm: 20,
      h_mm: 20,
      margin_mm: 2,
    };
    dispatch(updateDraft(draft => ({ ...draft, fitTarget })));

    expect(
      calculateImportBounds(await offerFile(createSvg(RECTANGLE))).minX,
    ).toBeCloseTo(0);
  });
});

describe('an embedded bitmap', () => {
  const FRAME =
    '<rect width="100" height="100" fill="none" stroke="red" stroke-width=".1"/>';

  it('becomes a photo where the file draws it', async () => {
    const { offerFile } = await createImportStore();

    const [photo] = await offerFile(
      createSvg(
        FRAME + (await embedPng('x="10" y="10" width="40" height="40"')),
      ),
    );

    expect(photo).toMatchObject({
      kind: 'image',
      requiresPro: true,
      flipY: false,
      x_mm: expect.closeTo(10),
      y_mm: expect.closeTo(60),
      w_mm: expect.closeTo(40),
      h_mm: expect.closeTo(20),
    });
  });

  it('keeps its clockwise rotation', async () => {
    const { offerFile } = await createImportStore();

    const [photo] = await offerFile(
      createSvg(await embedPng('width="40" transform="rotate(30)"')),
    );

    expect(photo.rotation_deg).toBeCloseTo(-30);
  });

  it('is cropped where the file slices it', async () => {
    const { offerFile } = await createImportStore();

    const [photo] = await offerFile(
      createSvg(
        await embedPng(
          'width="40" height="40" preserveAspectRatio="xMaxYMid slice"',
        ),
      ),
    );

    expect(photo.payload.crop).toMatchObject({
      left: 0.5,
      top: 0,
      width: 0.5,
      height: 1,
    });
  });

  it('is named when it is damaged', async () => {
    const { pickFile } = await createImportStore();

    const { notices } = await pickFile(
      createSvg(`${RECTANGLE}<image href="data:image/png;base64,AAAA"/>`),
    );

    expect(describeSvgNotices(notices)).toEqual([
      "An embedded picture couldn't be used and was left out.",
    ]);
  });
});

it('changes the operation of a colour in the draft', async () => {
  const { offerFile, dispatch, getDraft } = await createImportStore();
  const [object] = await offerFile(createSvg(RECTANGLE));
  dispatch(addObjects([object]));

  await dispatch(changeSvgOperations(object, { '#000000': 'score' }));

  expect(getDraft().objects[0].payload.operationsByColor).toEqual({
    '#000000': 'score',
  });
});

it.each([
  ['#1a1a1a', false, 'Black areas'],
  ['#ff0000', true, 'Red thin lines'],
  ['#8b4513', false, 'Brown areas'],
  ['#808080', false, 'Grey areas'],
])('names the colour %s', (hex, isHairline, expectedName) => {
  expect(describeSvgColor({ hex, isHairline })).toBe(expectedName);
});
