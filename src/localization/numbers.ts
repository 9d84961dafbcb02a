import type { NumberRange } from '../../schemas/common';
import { i18n } from './i18n';

const INTEGER_PATTERN = /^[+-]?\d+$/;
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Returns null unless `text` is a number inside `range`. A comma is a decimal separator. An integer
 * takes no separator at all, because "1,000" could mean 1 or 1000.
 */
export function parseNumber(text: string, range: NumberRange): number | null {
  const normalizedText = text.trim().replace('−', '-');
  if (
    !(range.isInteger ? INTEGER_PATTERN : DECIMAL_PATTERN).test(normalizedText)
  ) {
    return null;
  }
  const value = Number(normalizedText.replace(',', '.'));
  return value >= range.min && value <= range.max ? value : null;
}

/** Rounds to at most `decimalCount` decimals, without trailing zeros. */
export function formatNumber(value: number, decimalCount = 1): string {
  return String(Number(value.toFixed(decimalCount)));
}

export function describeRange({ min, max, isInteger }: NumberRange): string {
  return i18n.t(isInteger ? 'common.integerRange' : 'common.numberRange', {
    min: formatNumber(min, 2),
    max: formatNumber(max, 2),
  });
}
