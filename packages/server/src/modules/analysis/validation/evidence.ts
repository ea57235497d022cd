import type { Asset, Figure } from '@phin/core';

import type { Technicals } from '../snapshot/snapshot';

/** The part of a snapshot that one prompt contained. */
export interface Evidence {
  asset: Pick<Asset, 'symbol' | 'name' | 'nameEn' | 'kind' | 'currency'>;
  technicals: Pick<Technicals, 'trend' | 'close' | 'movingAverages'>;
  figures: readonly Figure[];
  /** The headlines and the question, whose numbers an output may repeat. */
  quotableTexts: readonly string[];
}
