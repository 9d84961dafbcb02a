import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { nameBatchSchema } from './nameBatch';

/** This device's copy. Its `name` and `updatedAt` replace those in the file, which never changes. */
const localCopySchema = z.object({
  fileId: idSchema,
  name: z.string(),
  updatedAt: timestampSchema,
  materialId: idSchema,
  hasMedia: z.boolean(),
  /** The backend's revision that this copy equals or was edited from; 0 when there is none. */
  revision: z.int(),
  isUploaded: z.boolean(),
});
export type LocalCopy = z.infer<typeof localCopySchema>;

/** The latest that this device knows of the backend's copy. */
const remoteCopySchema = z.object({
  name: z.string(),
  updatedAt: timestampSchema,
  revision: z.int(),
  thumbnailRevision: z.int().nullable(),
});
export type RemoteCopy = z.infer<typeof remoteCopySchema>;

const thumbnailSchema = z.object({
  fileId: idSchema,
  /** Null until a thumbnail that this device made is uploaded. */
  revision: z.int().nullable(),
});
export type Thumbnail = z.infer<typeof thumbnailSchema>;

const savedDesignSchema = z.object({
  id: idSchema,
  local: localCopySchema.nullable(),
  remote: remoteCopySchema.nullable(),
  thumbnail: thumbnailSchema.nullable(),
  /** Identifies this device's last upload in the change feed, in case its reply was lost. */
  sentUpdatedAt: timestampSchema.nullable(),
  /** Hidden, and kept until the backend has deleted it too. */
  isDeleted: z.boolean(),
  /** With `isDeleted`: another device's edit, which must be copied before the deletion is sent. */
  hasUnseenEdit: z.boolean().optional(),
});
export type SavedDesign = z.infer<typeof savedDesignSchema>;

/** One user's saved designs on this device. */
export const designLibrarySchema = z.object({
  designs: z.array(savedDesignSchema),
  /** The position in the backend's change feed. */
  cursor: z.string().optional(),
  /** The unfinished name batches that a sign-out hid, oldest first. */
  hiddenBatches: z.array(nameBatchSchema).optional(),
});
export type DesignLibrary = z.infer<typeof designLibrarySchema>;

/** Says whose draft `draftId` is, and which saved design the next Save replaces. */
export const draftLinkSchema = z.object({
  draftId: idSchema,
  userId: z.uuid(),
  /** Null once that design was deleted or changed elsewhere: Save then creates a new one. */
  designId: idSchema.nullable(),
});
export type DraftLink = z.infer<typeof draftLinkSchema>;
