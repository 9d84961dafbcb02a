import fc from 'fast-check';
import { inspectImage } from '../../src/engine/image/inspectImage';
import { AppError } from '../../src/errors/AppError';
import {
  storeImageBytes,
  storeImageFile,
} from '../../src/services/imageImport';
import { createTestServices } from '../support/createTestServices';
import {
  BLACK,
  createGray,
  createOrientedFile,
  createRgbaImage,
  describeLayout,
  encodeImage,
  EXIF_ORIENTATIONS,
  getPixel,
  TRANSPARENT,
  UPRIGHT_LAYOUT,
} from '../support/images';

const PHOTO = createRgbaImage(64, 48, (x, y) => createGray((x * y * 7) % 256));

function createBox(type, ...contents) {
  const box = Buffer.concat([
    Buffer.alloc(4),
    Buffer.from(type),
    ...contents.map(part => Buffer.from(part)),
  ]);
  box.writeUInt32BE(box.length);
  return box;
}

/** Returns the header of a 64 × 48 HEIC, without picture data. */
function createHeicHeader() {
  const size = createBox('ispe', [0, 0, 0, 0, 0, 0, 0, 64, 0, 0, 0, 48]);
  return new Uint8Array([
    ...createBox('ftyp', 'heic', [0, 0, 0, 0], 'mif1'),
    ...createBox(
      'meta',
      [0, 0, 0, 0],
      createBox('iprp', createBox('ipco', size)),
    ),
  ]);
}

let services;
let decodeFile;

beforeEach(() => {
  ({ services } = createTestServices());
  decodeFile = jest.spyOn(services.imageCodec, 'decodeFile');
});

async function importAndDecode(bytes) {
  const { imageUri } = await storeImageBytes(services, bytes);
  return services.imageCodec.decodeFile(imageUri, 4096);
}

it.each([
  ['jpeg', '.jpg'],
  ['png', '.png'],
  ['webp', '.jpg'],
])('stores an opaque %s as %s', async (format, extension) => {
  const stored = await storeImageBytes(
    services,
    await encodeImage(PHOTO, format),
  );

  expect(stored).toMatchObject({
    width: 64,
    height: 48,
    hasTransparency: false,
  });
  expect(stored.imageUri.slice(-4)).toBe(extension);
});

it.each(['png', 'webp'])('keeps the transparency of a %s', async format => {
  const logo = createRgbaImage(16, 16, x => (x < 8 ? TRANSPARENT : BLACK));

  const image = await importAndDecode(await encodeImage(logo, format));

  expect([getPixel(image, 2, 2)[3], getPixel(image, 12, 2)[3]]).toEqual([
    0, 255,
  ]);
});

it.each(EXIF_ORIENTATIONS)(
  'stores EXIF orientation %i upright',
  async orientation => {
    expect(
      describeLayout(
        await importAndDecode(await createOrientedFile(orientation)),
      ),
    ).toEqual(UPRIGHT_LAYOUT);
  },
);

it('reduces the longer side to 2048 px', async () => {
  const panorama = await encodeImage(createRgbaImage(4096, 8, () => BLACK));

  expect(await storeImageBytes(services, panorama)).toMatchObject({
    width: 2048,
    height: 4,
  });
});

it('accepts a JPEG with data after its end, as a motion photo has', async () => {
  const bytes = Uint8Array.of(
    ...(await encodeImage(PHOTO, 'jpeg')),
    0xff,
    0xda,
    1,
    2,
  );

  expect(inspectImage(bytes)).toBe('jpg');
});

it('recognises HEIC by its content', () => {
  expect(inspectImage(createHeicHeader())).toBe('heic');
});

describe('refusals', () => {
  async function expectRefusalBeforeDecoding(bytes, expectedError) {
    await expect(storeImageBytes(services, bytes)).rejects.toMatchObject(
      expectedError,
    );
    expect(decodeFile).not.toHaveBeenCalled();
  }

  it('refuses a file over 20 MB without reading it', async () => {
    const readBytes = jest.spyOn(services.files, 'readBytes');

    const result = storeImageFile(services, {
      path: 'imports/a',
      byteCount: 20 * 1024 * 1024 + 1,
    });

    await expect(result).rejects.toMatchObject({ code: 'imageTooLarge' });
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('refuses a small file that declares 100 megapixels', async () => {
    const bytes = await encodeImage(PHOTO);
    const view = new DataView(bytes.buffer);
    view.setUint32(16, 10000);
    view.setUint32(20, 10000);

    await expectRefusalBeforeDecoding(bytes, {
      code: 'imageTooManyPixels',
      details: { megapixels: 100 },
    });
  });

  it.each(['jpeg', 'png', 'webp'])('refuses a truncated %s', async format => {
    const bytes = await encodeImage(PHOTO, format);

    await expectRefusalBeforeDecoding(bytes.subarray(0, bytes.length - 200), {
      code: 'imageDamaged',
    });
  });

  it('names an unsupported format', async () => {
    await expectRefusalBeforeDecoding(await encodeImage(PHOTO, 'gif'), {
      code: 'imageUnsupported',
      details: { format: 'GIF' },
    });
  });

  it.each([
    ['', 'imageEmpty'],
    ['%PDF-1.7 not a picture', 'imageUnrecognized'],
  ])('refuses the content %j as %s', async (text, code) => {
    await expectRefusalBeforeDecoding(new Uint8Array(Buffer.from(text)), {
      code,
    });
  });

  it('names HEIC when the decoder cannot read one', async () => {
    await expect(
      storeImageBytes(services, createHeicHeader()),
    ).rejects.toMatchObject({
      code: 'imageHeicUnreadable',
    });
  });

  it('reports a full disk', async () => {
    jest
      .spyOn(services.imageCodec, 'encodeFile')
      .mockRejectedValue(new Error('ENOSPC'));

    await expect(
      storeImageBytes(services, await encodeImage(PHOTO)),
    ).rejects.toMatchObject({
      code: 'imageNotStored',
    });
  });

  it('either accepts a mutated header or throws an AppError', async () => {
    const formats = ['jpeg', 'png', 'webp'];
    const files = [
      createHeicHeader(),
      ...(await Promise.all(formats.map(name => encodeImage(PHOTO, name)))),
    ];
    const mutations = fc.array(fc.tuple(fc.nat(60), fc.nat(255)), {
      maxLength: 4,
    });

    fc.assert(
      fc.property(
        fc.constantFrom(...files),
        mutations,
        fc.nat(3000),
        (file, changes, length) => {
          const bytes = file.slice(0, length);
          changes.forEach(([index, value]) => (bytes[index] = value));
          try {
            return ['jpg', 'png', 'webp', 'heic'].includes(inspectImage(bytes));
          } catch (error) {
            return error instanceof AppError;
          }
        },
      ),
      { seed: 4, numRuns: 1000 },
    );
  });
});

it.each([
  ['accepted', 'png'],
  ['refused', 'gif'],
])('removes the picked file once it is %s', async (_outcome, format) => {
  await services.files.writeBytes(
    'imports/a',
    await encodeImage(PHOTO, format),
  );

  await Promise.allSettled([
    storeImageFile(services, { path: 'imports/a', byteCount: 100 }),
  ]);

  expect(await services.files.hasFile('imports/a')).toBe(false);
});
