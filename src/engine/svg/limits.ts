export const MAX_SVG_MEGABYTES = 5;
export const MAX_SVG_BYTE_COUNT = MAX_SVG_MEGABYTES * 1024 * 1024;

/** Counts nested elements and followed references together. */
export const MAX_NESTING_DEPTH = 100;
/** Counts each copy that a reference makes. */
export const MAX_ELEMENT_COUNT = 150_000;
/** Characters of markup after entity expansion, and of geometry after references are followed. */
export const MAX_EXPANDED_LENGTH = 2 * MAX_SVG_BYTE_COUNT;
/** Vertices of the flattened drawing. */
export const MAX_VERTEX_COUNT = 3_000_000;
/** Vertices passed to polygon operations in one import, or in one change of operations. */
export const MAX_CLIPPED_VERTEX_COUNT = 8_000_000;
export const MAX_SELECTOR_TEST_COUNT = 2_000_000;
export const MAX_BITMAP_COUNT = 12;
/** Beyond this, similar colours are merged. */
export const MAX_COLOR_COUNT = 16;
