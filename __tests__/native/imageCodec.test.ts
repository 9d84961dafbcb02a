import { Platform } from 'react-native';
import sharp from 'sharp';
import { createNativeImageCodec } from '../../src/native/imageCodec';
import { convertFromNative } from '../../src/native/pixelFormats';
import {
  createOrientedFile,
  createRgbaImage,
  describeLayout,
  encodeImage,
  EXIF_ORIENTATIONS,
  getPixel,
  UPRIGHT_LAYOUT,
  WHITE,
} from '../support/images';
import { waitUntil } from '../support/waitUntil';
import { fileSystem, resetFileSystem } from './support/fakeFileSystem';
import { nitroRecords } from './support/fakeNitroImage';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fakeFileSystem'),
);
jest.mock('react-native-nitro-image', () =>
  require('./support/fakeNitroImage'),
);

const TRANSLUCENT_ORANGE = [255, 100, 0, 51];
const codec = createNativeImageCodec();

function decodeBytes(bytes, maxSidePx = 2048) {
  fileSystem.files.set('/documents/imports/file', Buffer.from(bytes));
  return codec.decodeFile('imports/file', maxSidePx);
}

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => {
    Platform.OS = platform;
    resetFileSystem();
    nitroRecords.resizeFactors.length = 0;
    nitroRecords.liveImages.clear();
  });

  it.each(EXIF_ORIENTATIONS)(
    'decodes a JPEG with EXIF orientation %i upright',
    async orientation => {
      const image = await decodeBytes(await createOrientedFile(orientation));

      expect(describeLayout(image)).toEqual(UPRIGHT_LAYOUT);
    },
  );

  it.each(['png', 'webp'])('decodes a rotated %s upright', async format => {
    const image = await decodeBytes(await createOrientedFile(6, format));

    expect(describeLayout(image)).toEqual(UPRIGHT_LAYOUT);
  });

  it('returns RGBA with straight alpha', async () => {
    const bytes = await encodeImage(
      createRgbaImage(2, 2, () => TRANSLUCENT_ORANGE),
    );

    expect(getPixel(await decodeBytes(bytes), 0, 0)).toEqual(
      TRANSLUCENT_ORANGE,
    );
  });

  it('reduces to maxSidePx by a factor of at most 2 at a time', async () => {
    const bytes = await encodeImage(createRgbaImage(301, 150, () => WHITE));

    const image = await decodeBytes(bytes, 32);

    expect(image).toMatchObject({ width: 32, height: 16 });
    expect(Math.max(...nitroRecords.resizeFactors)).toBeLessThanOrEqual(2);
  });

  it('disposes of every native image after decoding', async () => {
    await decodeBytes(await createOrientedFile(5), 8);

    expect(nitroRecords.liveImages.size).toBe(0);
  });

  it('keeps the color of a translucent pixel in a PNG', async () => {
    await codec.encodeFile(
      createRgbaImage(2, 2, () => TRANSLUCENT_ORANGE),
      'media/a.png',
    );

    const pixels = await sharp(fileSystem.files.get('/documents/media/a.png'))
      .raw()
      .toBuffer();
    expect([...pixels.subarray(0, 4)]).toEqual(TRANSLUCENT_ORANGE);
  });

  it('writes JPEG for a .jpg path', async () => {
    await codec.encodeFile(
      createRgbaImage(2, 2, () => WHITE),
      'media/a.jpg',
    );

    const { format } = await sharp(
      fileSystem.files.get('/documents/media/a.jpg'),
    ).metadata();
    expect(format).toBe('jpeg');
  });

  it("leaves the caller's pixels unchanged when encoding", async () => {
    const image = createRgbaImage(1, 1, () => TRANSLUCENT_ORANGE);

    await codec.encodeFile(image, 'media/a.png');

    expect(getPixel(image, 0, 0)).toEqual(TRANSLUCENT_ORANGE);
  });

  it("removes a display image's file on release", async () => {
    const { uri, release } = await codec.createDisplayImage(
      createRgbaImage(1, 1, () => WHITE),
    );
    expect([...fileSystem.files.keys()]).toEqual([uri.replace('file://', '')]);

    release();

    await waitUntil(() => fileSystem.files.size === 0);
  });
});

it.each([
  ['RGBA', [10, 20, 30, 255]],
  ['BGRA', [30, 20, 10, 255]],
  ['ARGB', [255, 10, 20, 30]],
  ['ABGR', [255, 30, 20, 10]],
])('converts pixelFormat %s to RGBA', async (pixelFormat, bytes) => {
  const { buffer } = Uint8Array.from(bytes);

  const image = await convertFromNative({
    buffer,
    width: 1,
    height: 1,
    pixelFormat,
  });

  expect(getPixel(image, 0, 0)).toEqual([10, 20, 30, 255]);
});

it('rejects an unknown pixelFormat', async () => {
  const data = {
    buffer: new ArrayBuffer(4),
    width: 1,
    height: 1,
    pixelFormat: 'unknown',
  };

  await expect(convertFromNative(data)).rejects.toThrow('pixelFormat=unknown');
});
