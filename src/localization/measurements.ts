import type { FitTarget } from '../../schemas/design';
import { i18n } from './i18n';
import { formatNumber } from './numbers';

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1000000;

export function describeSize(widthMm: number, heightMm: number): string {
  return i18n.t('common.sizeMm', {
    width: formatNumber(widthMm),
    height: formatNumber(heightMm),
  });
}

export function describeItemSize({ shape, w_mm, h_mm }: FitTarget): string {
  return shape === 'circle'
    ? i18n.t('common.diameterMm', { diameter: formatNumber(w_mm) })
    : describeSize(w_mm, h_mm);
}

/** Returns an estimate as "45 s", "11 min" or "1 h 5 min". */
export function describeDuration(durationSeconds: number): string {
  const seconds = Math.max(1, Math.round(durationSeconds));
  if (seconds < 60) {
    return i18n.t('burn.units.seconds', { seconds });
  }
  const minutes = Math.round(seconds / 60);
  return minutes < 60
    ? i18n.t('burn.units.minutes', { minutes })
    : i18n.t('burn.units.hours', {
        hours: Math.floor(minutes / 60),
        minutes: minutes % 60,
      });
}

/** Returns a timer's reading as "6:48" or "1:02:03". */
export function formatClock(durationSeconds: number): string {
  const total = Math.round(durationSeconds);
  const hours = Math.floor(total / 3600);
  const minutes = Math.floor(total / 60) % 60;
  const parts =
    hours > 0 ? [hours, minutes, total % 60] : [minutes, total % 60];
  return parts
    .map((part, index) => String(part).padStart(index === 0 ? 1 : 2, '0'))
    .join(':');
}

/** Both counts use the unit that suits `totalByteCount`. */
export function describeTransfer(
  sentByteCount: number,
  totalByteCount: number,
): string {
  const isLarge = totalByteCount >= BYTES_PER_MEGABYTE;
  const formatCount = (byteCount: number) =>
    isLarge
      ? (byteCount / BYTES_PER_MEGABYTE).toFixed(1)
      : String(Math.ceil(byteCount / BYTES_PER_KILOBYTE));
  return i18n.t(isLarge ? 'burn.units.megabytes' : 'burn.units.kilobytes', {
    sent: formatCount(sentByteCount),
    total: formatCount(totalByteCount),
  });
}
