export type FontCategory =
  | 'script'
  | 'serif'
  | 'sans'
  | 'display'
  | 'handwriting'
  | 'stencil'
  | 'monospace';

export interface FontEntry {
  id: string;
  family: string;
  category: FontCategory;
  /** In `src/assets/fonts`. */
  fileName: string;
}

export const FONTS: readonly FontEntry[] = [
  {
    id: 'great-vibes',
    family: 'Great Vibes',
    category: 'script',
    fileName: 'GreatVibes-Regular.ttf',
  },
  {
    id: 'pacifico',
    family: 'Pacifico',
    category: 'script',
    fileName: 'Pacifico-Regular.ttf',
  },
  {
    id: 'playfair-display',
    family: 'Playfair Display',
    category: 'serif',
    fileName: 'PlayfairDisplay-Bold.ttf',
  },
  {
    id: 'bebas-neue',
    family: 'Bebas Neue',
    category: 'display',
    fileName: 'BebasNeue-Regular.ttf',
  },
  {
    id: 'caveat',
    family: 'Caveat',
    category: 'handwriting',
    fileName: 'Caveat-Bold.ttf',
  },
  {
    id: 'dm-sans',
    family: 'DM Sans',
    category: 'sans',
    fileName: 'DMSans-Bold.ttf',
  },
  {
    id: 'dancing-script',
    family: 'Dancing Script',
    category: 'script',
    fileName: 'DancingScript-Bold.ttf',
  },
  {
    id: 'lobster',
    family: 'Lobster',
    category: 'script',
    fileName: 'Lobster-Regular.ttf',
  },
  {
    id: 'cinzel',
    family: 'Cinzel',
    category: 'serif',
    fileName: 'Cinzel-Bold.ttf',
  },
  {
    id: 'lora',
    family: 'Lora',
    category: 'serif',
    fileName: 'Lora-Regular.ttf',
  },
  {
    id: 'montserrat',
    family: 'Montserrat',
    category: 'sans',
    fileName: 'Montserrat-Medium.ttf',
  },
  {
    id: 'oswald',
    family: 'Oswald',
    category: 'sans',
    fileName: 'Oswald-Medium.ttf',
  },
  {
    id: 'abril-fatface',
    family: 'Abril Fatface',
    category: 'display',
    fileName: 'AbrilFatface-Regular.ttf',
  },
  {
    id: 'patrick-hand',
    family: 'Patrick Hand',
    category: 'handwriting',
    fileName: 'PatrickHand-Regular.ttf',
  },
  {
    id: 'saira-stencil-one',
    family: 'Saira Stencil One',
    category: 'stencil',
    fileName: 'SairaStencilOne-Regular.ttf',
  },
  {
    id: 'black-ops-one',
    family: 'Black Ops One',
    category: 'stencil',
    fileName: 'BlackOpsOne-Regular.ttf',
  },
  {
    id: 'courier-prime',
    family: 'Courier Prime',
    category: 'monospace',
    fileName: 'CourierPrime-Regular.ttf',
  },
];

/** Too thin to offer for small engraving, but the nearest to the plain text of most imported files. */
export const REGULAR_SANS_FONT: FontEntry = {
  id: 'dm-sans-regular',
  family: 'DM Sans',
  category: 'sans',
  fileName: 'DMSans-Regular.ttf',
};

export const DEFAULT_FONT_ID = 'great-vibes';
