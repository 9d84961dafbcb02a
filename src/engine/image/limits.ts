export const MAX_IMAGE_FILE_MB = 20;
export const MAX_IMAGE_FILE_BYTES = MAX_IMAGE_FILE_MB * 1024 * 1024;

/** Admits a 64 MP phone camera. Android decodes at full size, at four bytes a pixel. */
export const MAX_IMAGE_MEGAPIXELS = 65;

/** The longer side of a stored image: one pixel a dot at 200 mm, and one for two dots at 400 mm. */
export const MAX_STORED_SIDE_PX = 2048;

/** Pixels larger than this, about 85 dpi, show as blur or steps on the material. */
export const MAX_SHARP_PIXEL_MM = 0.3;
