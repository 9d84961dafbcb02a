import {
  DESIGNS_DIRECTORY,
  getDocumentPath,
  getUserDirectory,
} from '../../services/designFiles';
import { MEDIA_DIRECTORY } from '../../services/mediaFiles';
import { IMPORT_DIRECTORY } from '../../services/mediaServices';
import type { FileStore } from '../../services/storageServices';
import { readArchivedSlices } from '../persistence';
import type { AppThunk, RootState } from '../types';
import { selectLibraryDesigns } from './designSelectors';
import { getSyncQueue } from './syncQueue';

/** Searching text finds the references of every slice and of every format version alike. */
function findMediaPaths(json: string): string[] {
  return json.match(/media\/[\w-]+\.\w+/g) ?? [];
}

async function listPaths(files: FileStore, directory: string) {
  const names = await files.listDirectory(directory);
  return names.map(name => `${directory}/${name}`);
}

/** Reads the documents on disk and not only the indexed ones, so a lost index loses no photo. */
async function listSavedMedia(files: FileStore, state: RootState) {
  const mediaPaths: string[] = [];
  for (const userId of await files.listDirectory(DESIGNS_DIRECTORY)) {
    const pathsWithoutMedia = new Set(
      selectLibraryDesigns(state, userId).map(
        ({ local }) =>
          local?.hasMedia === false && getDocumentPath(userId, local.fileId),
      ),
    );
    for (const path of await listPaths(files, getUserDirectory(userId))) {
      if (path.endsWith('.json') && !pathsWithoutMedia.has(path)) {
        mediaPaths.push(...findMediaPaths(await files.readText(path)));
      }
    }
  }
  return mediaPaths;
}

/**
 * Removes the photos, drawings and SVG files that nothing references. Call it only while no import
 * is under way. It removes nothing when a document cannot be read, and never rejects.
 */
export function removeUnusedMedia(): AppThunk<Promise<void>> {
  return (_dispatch, getState, services) => {
    const { files, storage } = services;
    async function removeFiles() {
      const stateAtStart = getState();
      // Listed first, so that a file written from now on is no candidate.
      const candidatePaths = [
        ...(await listPaths(files, MEDIA_DIRECTORY)),
        ...(await listPaths(files, IMPORT_DIRECTORY)),
      ];
      if (candidatePaths.length === 0) {
        return;
      }
      const usedPaths = new Set([
        ...(await listSavedMedia(files, stateAtStart)),
        ...findMediaPaths((await readArchivedSlices(storage)).join()),
        ...findMediaPaths(JSON.stringify([stateAtStart, getState()])),
      ]);
      for (const path of candidatePaths.filter(file => !usedPaths.has(file))) {
        await files.removePath(path);
      }
    }
    return getSyncQueue(services)
      .enqueueTask(removeFiles)
      .catch(() => {});
  };
}
