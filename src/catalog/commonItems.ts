/** Blanks that craft shops commonly sell. */
export const COMMON_ITEMS = [
  { id: 'roundCoaster', shape: 'circle', w_mm: 100, h_mm: 100 },
  { id: 'squareCoaster', shape: 'rectangle', w_mm: 100, h_mm: 100 },
  { id: 'hatPatch', shape: 'rectangle', w_mm: 76, h_mm: 51 },
  { id: 'ornament', shape: 'circle', w_mm: 70, h_mm: 70 },
  { id: 'keyring', shape: 'rectangle', w_mm: 50, h_mm: 30 },
  { id: 'businessCard', shape: 'rectangle', w_mm: 85, h_mm: 54 },
  { id: 'petTag', shape: 'circle', w_mm: 30, h_mm: 30 },
  { id: 'sign', shape: 'rectangle', w_mm: 200, h_mm: 100 },
] as const;

export type CommonItem = (typeof COMMON_ITEMS)[number];
