import { nanoid } from '@reduxjs/toolkit';
import { designSchema, type Design } from '../../schemas/design';
import { listMediaPaths } from '../../schemas/designObject';
import type { LocalCopy, SavedDesign } from '../../schemas/savedDesign';
import { AppError } from '../errors/AppError';
import type { FileStore } from './storageServices';

export const DESIGNS_DIRECTORY = 'designs';

export function getUserDirectory(userId: string): string {
  return `${DESIGNS_DIRECTORY}/${userId}`;
}

export function getDocumentPath(userId: string, fileId: string): string {
  return `${getUserDirectory(userId)}/${fileId}.json`;
}

export function getThumbnailPath(userId: string, fileId: string): string {
  return `${getUserDirectory(userId)}/${fileId}.png`;
}

export function listDesignFiles(userId: string, designs: SavedDesign[]) {
  return designs.flatMap(({ local, thumbnail }) => [
    ...(local ? [getDocumentPath(userId, local.fileId)] : []),
    ...(thumbnail ? [getThumbnailPath(userId, thumbnail.fileId)] : []),
  ]);
}

export function listDesignMedia(design: Design): string[] {
  return [...new Set(design.objects.flatMap(listMediaPaths))];
}

/** Always writes a new file, so a kill during the write leaves the previous copy whole. */
export async function writeDocument(
  files: FileStore,
  userId: string,
  design: Design,
): Promise<LocalCopy> {
  const fileId = nanoid();
  await files
    .writeText(getDocumentPath(userId, fileId), JSON.stringify(design))
    .catch(cause => {
      throw new AppError('designNotStored', {}, { cause });
    });
  return {
    fileId,
    name: design.name,
    updatedAt: design.updatedAt,
    materialId: design.materialId,
    hasMedia: listDesignMedia(design).length > 0,
    revision: 0,
    isUploaded: false,
  };
}

export async function readDocument(
  files: FileStore,
  { userId, id }: { userId: string; id: string },
  { fileId, name, updatedAt }: LocalCopy,
): Promise<Design> {
  try {
    const text = await files.readText(getDocumentPath(userId, fileId));
    return designSchema.parse({ ...JSON.parse(text), id, name, updatedAt });
  } catch (cause) {
    throw new AppError('designUnreadable', { name }, { cause });
  }
}
