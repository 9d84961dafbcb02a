import type { TimeSlicer } from '../../task';
import { forEachRow } from '../forEachRow';
import type { PixelSize, RgbaImage } from '../types';

/** CIE L*a*b*, in which distances approximate perceived differences. Three floats a pixel. */
export interface LabImage extends PixelSize {
  colors: Float32Array;
}

const ROOT_TABLE_SIZE = 4096;

function decodeGamma(value: number): number {
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function compressComponent(value: number): number {
  return value > 0.008856 ? Math.cbrt(value) : 7.787 * value + 16 / 116;
}

export async function convertToLab(
  { width, height, pixels }: RgbaImage,
  slicer: TimeSlicer,
): Promise<LabImage> {
  const linear = Float32Array.from(
    { length: 256 },
    (_, value) => decodeGamma(value / 255) * ROOT_TABLE_SIZE,
  );
  const roots = Float32Array.from({ length: ROOT_TABLE_SIZE + 1 }, (_, index) =>
    compressComponent((index + 0.5) / ROOT_TABLE_SIZE),
  );
  const colors = new Float32Array(width * height * 3);
  const convertRow = (row: number) => {
    const end = 3 * width * (row + 1);
    for (
      let from = 4 * width * row, to = 3 * width * row;
      to < end;
      from += 4, to += 3
    ) {
      const red = linear[pixels[from]];
      const green = linear[pixels[from + 1]];
      const blue = linear[pixels[from + 2]];
      // sRGB to XYZ, with each row divided by the D65 white point.
      const x = roots[(0.4339 * red + 0.3762 * green + 0.1899 * blue) | 0];
      const y = roots[(0.2126 * red + 0.7152 * green + 0.0722 * blue) | 0];
      const z = roots[(0.0177 * red + 0.1095 * green + 0.8728 * blue) | 0];
      colors[to] = 116 * y - 16;
      colors[to + 1] = 500 * (x - y);
      colors[to + 2] = 200 * (y - z);
    }
  };
  await forEachRow(height, convertRow, slicer);
  return { width, height, colors };
}

/** Returns the squared distance between two entries of `colors`. */
export function measureColorDistance(
  colors: Float32Array,
  firstIndex: number,
  secondIndex: number,
): number {
  const first = firstIndex * 3;
  const second = secondIndex * 3;
  const lightness = colors[first] - colors[second];
  const greenRed = colors[first + 1] - colors[second + 1];
  const blueYellow = colors[first + 2] - colors[second + 2];
  return lightness * lightness + greenRed * greenRed + blueYellow * blueYellow;
}
