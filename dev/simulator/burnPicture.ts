import sharp from 'sharp';
import type { VirtualLaser } from './VirtualLaser';

export interface BurnRaster {
  widthPx: number;
  heightPx: number;
  /** One byte a pixel, rear row first: 255 is untouched, 0 was burnt at full power. */
  pixels: Uint8Array;
}

/** Draws the bed as the user sees it from the front, with a beam one pixel wide. */
export function rasterizeBurn(
  laser: VirtualLaser,
  pixelsPerMm = 10,
): BurnRaster {
  const widthPx = Math.ceil(laser.options.bedWidthMm * pixelsPerMm);
  const heightPx = Math.ceil(laser.options.bedHeightMm * pixelsPerMm);
  const pixels = new Uint8Array(widthPx * heightPx).fill(255);
  // The epsilon keeps rows on a pixel boundary from alternating between two pixels.
  const toPixel = (valueMm: number, sizePx: number) =>
    Math.min(Math.floor(valueMm * pixelsPerMm + 1e-6), sizePx - 1);
  for (const { from, to, powerPercent } of laser.records.burnSegments) {
    const gray = Math.floor(255 * (1 - powerPercent / 100));
    const stepCount = Math.max(
      Math.round(Math.hypot(to.x - from.x, to.y - from.y) * pixelsPerMm * 2),
      1,
    );
    for (let step = 0.5; step < stepCount; step += 1) {
      const column = toPixel(
        from.x + ((to.x - from.x) * step) / stepCount,
        widthPx,
      );
      const row =
        heightPx -
        1 -
        toPixel(from.y + ((to.y - from.y) * step) / stepCount, heightPx);
      const index = row * widthPx + column;
      pixels[index] = Math.min(pixels[index], gray);
    }
  }
  return { widthPx, heightPx, pixels };
}

export function renderBurnPng(
  laser: VirtualLaser,
  pixelsPerMm?: number,
): Promise<Buffer> {
  const { widthPx, heightPx, pixels } = rasterizeBurn(laser, pixelsPerMm);
  return sharp(pixels, {
    raw: { width: widthPx, height: heightPx, channels: 1 },
  })
    .png()
    .toBuffer();
}
