import type { DesignChange } from '../../../schemas/api/designs';
import type {
  DesignLibrary,
  LocalCopy,
  RemoteCopy,
  SavedDesign,
  Thumbnail,
} from '../../../schemas/savedDesign';

export function findDesign(library: DesignLibrary, id: string) {
  return library.designs.find(design => design.id === id);
}

export function removeDesign(library: DesignLibrary, id: string): void {
  library.designs = library.designs.filter(design => design.id !== id);
}

export function addDesign(
  library: DesignLibrary,
  fields: Partial<SavedDesign> & { id: string },
): void {
  library.designs.push({
    local: null,
    remote: null,
    thumbnail: null,
    sentUpdatedAt: null,
    isDeleted: false,
    ...fields,
  });
}

/** Adds `local` as a design that the backend does not have. The copies share their files. */
export function addCopy(
  library: DesignLibrary,
  id: string,
  local: LocalCopy,
  thumbnail: Thumbnail | null,
): void {
  addDesign(library, {
    id,
    local: { ...local, revision: 0, isUploaded: false },
    thumbnail: thumbnail && { ...thumbnail, revision: null },
  });
}

export function hasLocalChanges({ local }: SavedDesign): boolean {
  return local !== null && !local.isUploaded;
}

export function hasRemoteChanges({ local, remote }: SavedDesign): boolean {
  return remote !== null && remote.revision > (local?.revision ?? 0);
}

/** Records that the backend holds this device's upload, which a later save can have superseded. */
export function confirmUpload(design: SavedDesign, remote: RemoteCopy): void {
  design.remote = remote;
  design.sentUpdatedAt = null;
  if (design.local) {
    design.local.revision = remote.revision;
    design.local.isUploaded = design.local.updatedAt === remote.updatedAt;
  }
}

/**
 * Applies one entry of the change feed. An edit always outlives another device's deletion:
 * an unsynced one moves to `copyId`, and a synced one cancels this device's pending deletion.
 */
export function applyChange(
  library: DesignLibrary,
  change: DesignChange,
  copyId: string,
): void {
  const design = findDesign(library, change.id);
  if (change.isDeleted) {
    if (design?.local && hasLocalChanges(design)) {
      addCopy(library, copyId, design.local, design.thumbnail);
    }
    if (design) {
      removeDesign(library, design.id);
    }
    return;
  }

  const { id, name, updatedAt, revision, thumbnailRevision } = change;
  const remote = { name, updatedAt, revision, thumbnailRevision };
  if (!design) {
    addDesign(library, { id, remote });
  } else if (updatedAt === design.sentUpdatedAt) {
    confirmUpload(design, remote);
  } else {
    if (revision > (design.remote?.revision ?? 0)) {
      design.isDeleted = false;
    }
    design.remote = remote;
  }
}
