import { AppError } from '../../errors/AppError';

function splitIds(ids: string): string[] {
  return ids.trim().split(/\s+/);
}

/**
 * Saved designs refer to these ids, so none may be removed. Frames and the mascot are drawn in
 * dev/art; the others are Phosphor icons. `npm run build-art` regenerates their outlines.
 */
export const ART_IDS_BY_CATEGORY = {
  mascot: splitIds('mascot mascot-waving mascot-heart'),
  frames: splitIds(`
    double-ring beaded-ring scalloped-ring sunburst-ring laurel-wreath leaf-wreath heart-wreath
    star-wreath stitched-frame corner-frame hexagon-frame ribbon-banner heart-divider leaf-divider
    diamond-divider arrow-divider`),
  animals: splitIds(`
    cat dog paw-print bone rabbit horse cow bird butterfly fish fish-simple shrimp bug bug-beetle
    feather egg footprints piggy-bank barn`),
  nature: splitIds(`
    mountains tree tree-evergreen tree-palm leaf flower flower-lotus flower-tulip plant potted-plant
    cactus acorn grains sun sun-horizon moon moon-stars cloud cloud-sun cloud-rain rainbow rainbow-cloud
    lightning drop waves wind fire island planet shooting-star globe-hemisphere-west`),
  love: splitIds(`
    heart heart-straight heartbeat heart-half hand-heart infinity diamond crown crown-simple key
    lock-simple envelope-simple cheers dress baby baby-carriage house-line sparkle smiley smiley-wink
    peace yin-yang`),
  holidays: splitIds(`
    gift balloon cake confetti champagne snowflake bell-ringing star star-four sock ghost skull
    clover egg-crack church cross star-of-david star-and-crescent graduation-cap disco-ball mask-happy
    magic-wand flag-pennant beach-ball sunglasses airplane-tilt suitcase-rolling lighthouse`),
  food: splitIds(`
    coffee coffee-bean tea-bag wine beer-stein beer-bottle pint-glass martini brandy pizza hamburger
    cheese bread cookie ice-cream popsicle popcorn cherries orange orange-slice avocado carrot pepper
    onigiri bowl-food bowl-steam cooking-pot chef-hat fork-knife jar-label`),
  hobbies: splitIds(`
    campfire tent compass-rose binoculars backpack boot anchor sailboat bicycle motorcycle jeep tractor
    rocket-launch guitar music-notes piano-keys headphones vinyl-record camera film-slate book-open
    palette paint-brush scissors yarn needle hammer axe wrench shovel game-controller dice-five
    puzzle-piece spade soccer-ball basketball baseball football tennis-ball golf barbell boxing-glove
    trophy medal person-simple-hike person-simple-ski cowboy-hat`),
};

export type ArtCategory = keyof typeof ART_IDS_BY_CATEGORY;

/** Returns SVG path data with Y down, filled by the non-zero rule. */
export function getArtPathData(artId: string): string {
  // Required here so that the outlines load on first use, not at start-up.
  const pathDataById: Record<string, string> = require('./pathData.json');
  if (!Object.hasOwn(pathDataById, artId)) {
    throw new AppError('unknownArt', { artId });
  }
  return pathDataById[artId];
}

/** Every piece is drawn inside a square of this side. */
export const ART_VIEW_SIZE = 256;
