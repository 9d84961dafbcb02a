import type { DesignChange } from '../../../schemas/api/designs';
import type {
  DesignLibrary,
  LocalCopy,
  RemoteCopy,
  SavedDesign,
  Thumbnail,
} from '../../../schemas/savedDesign';
import { createCopyName } from './designNames';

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
 * Applies one entry of the change feed. A deletion is never undone, but an edit that the deleting
 * device had not seen becomes a new design: this device's as `copyId`, another's by a sync step.
 */
export function applyChange(
  library: DesignLibrary,
  change: DesignChange,
  copyId: string,
): void {
  const design = findDesign(library, change.id);
  if (change.isDeleted) {
    if (design?.local && hasLocalChanges(design)) {
      const name = createCopyName(design.local.name, 'recovered');
      addCopy(library, copyId, { ...design.local, name }, design.thumbnail);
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
    if (design.isDeleted && revision > (design.remote?.revision ?? 0)) {
      design.hasUnseenEdit = true;
    }
    design.remote = remote;
  }
}
