import type { Asset, Locale } from '@phin/core';

/** Nearly every listed company's name holds its legal form, which would fill a row. */
const LEGAL_FORM_PATTERN = /^(Công ty (Cổ phần|CP)|CTCP)\s+(-\s+)?|\s+Joint Stock Company$/i;
const ASCII_PATTERN = /^[ -~]*$/;

export function getAssetName(asset: Asset, locale: Locale): string {
  return locale === 'en' ? (asset.nameEn ?? asset.name) : asset.name;
}

/** The shortest name that says more than the ticker. A trading name without accents, like "Vinamilk", suits English too. */
export function getShortAssetName(asset: Asset, locale: Locale): string {
  const { kind, shortName, symbol } = asset;
  const fullName = getAssetName(asset, locale);
  if (kind !== 'stock') return fullName;

  const isFullNameVietnamese = fullName === asset.name;
  if (shortName && shortName !== symbol && (isFullNameVietnamese || ASCII_PATTERN.test(shortName))) return shortName;
  const nameWithoutLegalForm = fullName.replace(LEGAL_FORM_PATTERN, '');
  return nameWithoutLegalForm === symbol ? fullName : nameWithoutLegalForm;
}
