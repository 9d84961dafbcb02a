import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { openCamera, openPicker } from 'react-native-image-crop-picker';
import { createNativePickers } from '../../src/native/pickers';
import { fileSystem, resetFileSystem } from './support/fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  ...require('./support/fakeFileSystem'),
  TemporaryDirectoryPath: '/tmp/',
  ExternalDirectoryPath: '/external/files',
}));
jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const CONTENT = Buffer.from('content');
const pickers = createNativePickers();

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

/** Returns the picker's result: a URI on Android, and a bare path on iOS. */
function createPhoto(path, filename) {
  fileSystem.files.set(path, CONTENT);
  return {
    path: Platform.OS === 'android' ? `file://${path}` : path,
    filename,
  };
}

function offerDocument(document = {}) {
  pick.mockResolvedValue([
    { uri: 'content://1', name: 'Zoë.svg', size: null, ...document },
  ]);
  keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    fileSystem.directories.add('/caches/a b');
    fileSystem.files.set(`/caches/a b/${fileName}`, CONTENT);
    return [
      { status: 'success', localUri: `file:///caches/a%20b/${fileName}` },
    ];
  });
}

function listFiles() {
  return [...fileSystem.files.keys()];
}

beforeEach(() => {
  Platform.OS = 'android';
  resetFileSystem();
  [openCamera, openPicker, pick, keepLocalCopy].forEach(mock =>
    mock.mockReset(),
  );
});

describe('the gallery', () => {
  it.each([
    ['android', '/caches/cat.jpg'],
    ['ios', '/tmp/react-native-image-crop-picker/1.jpg'],
  ])(
    'moves the photo into the data directory on %s',
    async (platform, path) => {
      Platform.OS = platform;
      openPicker.mockResolvedValue(createPhoto(path, 'cat.jpg'));

      const file = await pickers.pickGalleryPhoto();

      expect(file).toMatchObject({
        name: 'cat.jpg',
        byteCount: CONTENT.length,
      });
      expect(listFiles()).toEqual([`/documents/${file.path}`]);
    },
  );

  it("keeps the user's original outside the app's directories", async () => {
    openPicker.mockResolvedValue(
      createPhoto('/sdcard/DCIM/cat.jpg', 'cat.jpg'),
    );

    await pickers.pickGalleryPhoto();

    expect(listFiles()).toContain('/sdcard/DCIM/cat.jpg');
  });

  it('asks for no cropping or compression, which would lose transparency', async () => {
    openPicker.mockResolvedValue(createPhoto('/caches/logo.png', 'logo.png'));

    await pickers.pickGalleryPhoto();

    expect(openPicker).toHaveBeenCalledWith({
      mediaType: 'photo',
      cropping: false,
    });
  });

  it('refuses a WebP that Android has converted to JPEG', async () => {
    openPicker.mockResolvedValue(
      createPhoto('/external/files/Pictures/1.jpg', 'logo.WEBP'),
    );

    await expect(pickers.pickGalleryPhoto()).rejects.toMatchObject({
      code: 'galleryLosesTransparency',
    });
    expect(listFiles()).toEqual([]);
  });

  it('reports a refused permission', async () => {
    openPicker.mockRejectedValue(createNativeError('E_NO_LIBRARY_PERMISSION'));

    await expect(pickers.pickGalleryPhoto()).rejects.toMatchObject({
      code: 'photosDenied',
    });
  });
});

describe('the camera', () => {
  it('removes the full-size shot that Android leaves', async () => {
    createPhoto('/external/files/Pictures/shot.jpg');
    openCamera.mockResolvedValue(
      createPhoto('/external/files/Pictures/1.jpg', 'shot.jpg'),
    );

    const file = await pickers.takePhoto();

    expect(listFiles()).toEqual([`/documents/${file.path}`]);
  });

  it('resolves null when cancelled', async () => {
    openCamera.mockRejectedValue(createNativeError('E_PICKER_CANCELLED'));

    expect(await pickers.takePhoto()).toBeNull();
  });

  it.each([
    ['E_NO_CAMERA_PERMISSION', 'cameraDenied'],
    ['E_CAMERA_IS_NOT_AVAILABLE', 'cameraUnavailable'],
    ['E_NO_IMAGE_DATA_FOUND', 'pickFailed'],
  ])('reports %s as %s', async (nativeCode, code) => {
    openCamera.mockRejectedValue(createNativeError(nativeCode));

    await expect(pickers.takePhoto()).rejects.toMatchObject({ code });
  });
});

describe('Files', () => {
  it.each([
    ['android', ['image/svg+xml', 'image/*']],
    ['ios', ['public.svg-image', 'public.image']],
  ])('uses the type names of %s', async (platform, type) => {
    Platform.OS = platform;
    offerDocument();

    await pickers.pickDocument(['svg', 'image']);

    expect(pick).toHaveBeenCalledWith({ type });
  });

  it('measures a file whose provider reports no size', async () => {
    offerDocument();

    expect(await pickers.pickDocument(['svg'])).toMatchObject({
      name: 'Zoë.svg',
      byteCount: CONTENT.length,
    });
  });

  it("removes the library's copy and its directory", async () => {
    offerDocument();

    const file = await pickers.pickDocument(['svg']);

    expect(listFiles()).toEqual([`/documents/${file.path}`]);
    expect(fileSystem.directories).not.toContain('/caches/a b');
  });

  it('refuses a file over 20 MB without copying it', async () => {
    offerDocument({ size: 21 * 1024 * 1024 });

    await expect(pickers.pickDocument(['image'])).rejects.toMatchObject({
      code: 'pickedFileTooLarge',
    });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('reports a copy that resolves with an error status', async () => {
    offerDocument();
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'offline' },
    ]);

    await expect(pickers.pickDocument(['svg'])).rejects.toMatchObject({
      code: 'pickFailed',
    });
  });

  it('resolves null when cancelled', async () => {
    pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    expect(await pickers.pickDocument(['svg'])).toBeNull();
  });
});
