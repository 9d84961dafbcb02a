import { AppError } from '../../src/errors/AppError';
import type { PickedFile, Pickers } from '../../src/services/mediaServices';
import { createImportPath } from '../../src/services/mediaServices';
import type { FileStore } from '../../src/services/storageServices';

const ACCEPTED_TYPES = { svg: '.svg', image: 'image/*,.heic' };

/** `localStorage.deniedPermissions = 'camera,photos'` refuses those permissions. */
function assertPermission(name: 'camera' | 'photos'): void {
  if (localStorage.getItem('deniedPermissions')?.split(',').includes(name)) {
    throw new AppError(`${name}Denied`);
  }
}

function chooseFile(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.hidden = true;
    const finishChoice = () => {
      input.remove();
      resolve(input.files?.[0] ?? null);
    };
    input.addEventListener('change', finishChoice);
    input.addEventListener('cancel', finishChoice);
    document.body.append(input);
    input.click();
  });
}

/** The camera, the gallery and Files are all the browser's file chooser. */
export function createBrowserPickers(
  files: Pick<FileStore, 'writeBytes'>,
): Pickers {
  async function pickFile(accept: string): Promise<PickedFile | null> {
    const file = await chooseFile(accept);
    if (!file) {
      return null;
    }
    const path = createImportPath();
    await files.writeBytes(path, new Uint8Array(await file.arrayBuffer()));
    return { path, name: file.name, byteCount: file.size };
  }

  return {
    pickDocument: kinds =>
      pickFile(kinds.map(kind => ACCEPTED_TYPES[kind]).join(',')),
    async pickGalleryPhoto() {
      assertPermission('photos');
      return pickFile(ACCEPTED_TYPES.image);
    },
    async takePhoto() {
      assertPermission('camera');
      return pickFile(ACCEPTED_TYPES.image);
    },
  };
}
