import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

export interface NewsAge {
  unit: 'now' | 'minutes' | 'hours';
  value: number;
}

/** Returns null from 24 hours on, when the date says more than the age. */
export function calculateNewsAge(publishedAt: string, currentTime: number): NewsAge | null {
  const ageMs = currentTime - Date.parse(publishedAt);
  if (ageMs < millisecondsInMinute) return { unit: 'now', value: 0 };
  if (ageMs < millisecondsInHour) return { unit: 'minutes', value: Math.floor(ageMs / millisecondsInMinute) };
  return ageMs < millisecondsInDay ? { unit: 'hours', value: Math.floor(ageMs / millisecondsInHour) } : null;
}
