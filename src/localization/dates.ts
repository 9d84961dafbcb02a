import { DAY_MS } from '../../schemas/entitlement';
import { i18n } from './i18n';

const LOCALE = 'en-GB';

export function formatLongDate(timestamp: string): string {
  return new Date(timestamp).toLocaleDateString(LOCALE, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}

/** Returns "today", "yesterday", a weekday within the last week, or a short date. */
export function describeDay(timestamp: string, now = new Date()): string {
  const date = new Date(timestamp);
  const getMidnightMs = (time: Date) => new Date(time).setHours(0, 0, 0, 0);
  const dayCount = Math.round(
    (getMidnightMs(now) - getMidnightMs(date)) / DAY_MS,
  );
  if (dayCount <= 1) {
    return i18n.t(dayCount === 1 ? 'designs.yesterday' : 'designs.today');
  }
  if (dayCount < 7) {
    return date.toLocaleDateString(LOCALE, { weekday: 'long' });
  }
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(LOCALE, {
    day: 'numeric',
    month: 'short',
    year,
  });
}
