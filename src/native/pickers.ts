import {
  CachesDirectoryPath,
  copyFile,
  ExternalCachesDirectoryPath,
  ExternalDirectoryPath,
  stat,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  openCamera,
  openPicker,
  type Image,
} from 'react-native-image-crop-picker';
import {
  MAX_IMAGE_FILE_BYTES,
  MAX_STORED_SIDE_PX,
} from '../engine/image/limits';
import { AppError } from '../errors/AppError';
import {
  createImportPath,
  type PickedFile,
  type Pickers,
} from '../services/mediaServices';
import { prepareAbsolutePath, removeAbsolutePath } from './files';
import { getNativeErrorCode } from './nativeError';

const DOCUMENT_TYPES = {
  ios: { svg: 'public.svg-image', image: 'public.image' },
  android: { svg: 'image/svg+xml', image: 'image/*' },
};

const CANCELLATION_CODES = [
  'E_PICKER_CANCELLED',
  errorCodes.OPERATION_CANCELED,
];

const ERRORS_BY_NATIVE_CODE: Record<string, string> = {
  E_NO_CAMERA_PERMISSION: 'cameraDenied',
  E_NO_LIBRARY_PERMISSION: 'photosDenied',
  E_CAMERA_IS_NOT_AVAILABLE: 'cameraUnavailable',
  E_CANNOT_LAUNCH_CAMERA: 'cameraUnavailable',
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: 'cameraUnavailable',
};

/** The picker's cropping and resizing write JPEG, which turns transparent pixels black. */
const GALLERY_OPTIONS = { mediaType: 'photo', cropping: false } as const;

/** A shot has no transparency to lose, and at full size it could exceed the import limits. */
const CAMERA_OPTIONS = {
  ...GALLERY_OPTIONS,
  compressImageMaxWidth: MAX_STORED_SIDE_PX,
  compressImageMaxHeight: MAX_STORED_SIDE_PX,
  compressImageQuality: 0.95,
} as const;

function getDirectory(absolutePath: string): string {
  return absolutePath.slice(0, absolutePath.lastIndexOf('/'));
}

function removeScheme(uri: string): string {
  return uri.replace(/^file:\/\//, '');
}

/** On Android 9 and earlier, the picker's path can be the user's own photo. */
async function removeTemporaryFile(absolutePath: string): Promise<void> {
  const isTemporary = [
    CachesDirectoryPath,
    TemporaryDirectoryPath,
    ExternalCachesDirectoryPath,
    ExternalDirectoryPath,
  ].some(directory => directory && absolutePath.startsWith(directory));
  if (isTemporary) {
    await removeAbsolutePath(absolutePath);
  }
}

async function copyIntoApp(
  absolutePath: string,
  name: string,
): Promise<PickedFile> {
  const { size } = await stat(absolutePath);
  const path = createImportPath();
  await copyFile(absolutePath, await prepareAbsolutePath(path));
  return { path, name, byteCount: size };
}

async function copyPhoto({ path, filename }: Image): Promise<PickedFile> {
  const absolutePath = removeScheme(path);
  const name = filename ?? '';
  try {
    // Android's picker converts WebP to JPEG whatever the options are.
    if (Platform.OS === 'android' && /\.webp$/i.test(name)) {
      throw new AppError('galleryLosesTransparency');
    }
    return await copyIntoApp(absolutePath, name);
  } finally {
    await removeTemporaryFile(absolutePath);
  }
}

async function takePhoto(): Promise<PickedFile> {
  const photo = await openCamera(CAMERA_OPTIONS);
  const file = await copyPhoto(photo);
  // Android leaves the full-size shot beside the reduced one.
  if (photo.filename) {
    await removeTemporaryFile(
      `${getDirectory(removeScheme(photo.path))}/${photo.filename}`,
    );
  }
  return file;
}

async function pickDocument(
  kinds: Array<'svg' | 'image'>,
): Promise<PickedFile> {
  const types = DOCUMENT_TYPES[Platform.OS === 'ios' ? 'ios' : 'android'];
  const [{ uri, name, size }] = await pick({
    type: kinds.map(kind => types[kind]),
  });
  // A provider may not know the size, so callers check `byteCount` too; this spares the copy.
  if (size !== null && size > MAX_IMAGE_FILE_BYTES) {
    throw new AppError('pickedFileTooLarge');
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const absolutePath = decodeURIComponent(removeScheme(copy.localUri));
  try {
    return await copyIntoApp(absolutePath, name ?? '');
  } finally {
    // Each copy is made in a directory of its own.
    await removeAbsolutePath(getDirectory(absolutePath));
  }
}

/** Resolves null for a cancellation, and otherwise rejects with an `AppError`. */
function translateRejection(error: unknown): null {
  if (error instanceof AppError) {
    throw error;
  }
  const code = getNativeErrorCode(error) ?? '';
  if (CANCELLATION_CODES.includes(code)) {
    return null;
  }
  throw new AppError(
    ERRORS_BY_NATIVE_CODE[code] ?? 'pickFailed',
    {},
    { cause: error },
  );
}

export function createNativePickers(): Pickers {
  return {
    pickDocument: kinds => pickDocument(kinds).catch(translateRejection),
    pickGalleryPhoto: () =>
      openPicker(GALLERY_OPTIONS).then(copyPhoto).catch(translateRejection),
    takePhoto: () => takePhoto().catch(translateRejection),
  };
}
