const MIB = 1024 * 1024;

export const MAX_STORAGE_BYTES = 1024 * MIB;
export const MAX_IMAGE_BYTES = 20 * MIB;
export const MAX_VECTOR_BYTES = 5 * MIB;
export const MAX_THUMBNAIL_BYTES = MIB;

/** Keyed by the extension of a media path. */
export const MEDIA_CONTENT_TYPES = {
  png: 'image/png',
  jpg: 'image/jpeg',
  svg: 'image/svg+xml',
  json: 'application/json',
} as const;
type MediaExtension = keyof typeof MEDIA_CONTENT_TYPES;
export type MediaContentType = (typeof MEDIA_CONTENT_TYPES)[MediaExtension];

/** Splits `directory/<id>.<extension>`; the API addresses the file by that `id`. */
export function parseMediaPath(path: string): {
  id: string;
  contentType: MediaContentType;
} {
  const [id, extension] = path.slice(path.lastIndexOf('/') + 1).split('.');
  return { id, contentType: MEDIA_CONTENT_TYPES[extension as MediaExtension] };
}
