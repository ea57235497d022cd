import type { Locale } from '@phin/core';

export function getSectorName<Sector extends string | null>(
  names: { sector: Sector; sectorEn: string | null },
  locale: Locale,
): Sector | string {
  return locale === 'en' ? (names.sectorEn ?? names.sector) : names.sector;
}
