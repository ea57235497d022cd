import type { GeneratedAlways, JSONColumnType } from 'kysely';

import type { ChartSettings, DrawingPoint, DrawingType } from '@phin/core';

/** Identifies one user's chart of one symbol. */
export interface ChartKey {
  userId: string;
  symbol: string;
}

export interface VersionColumns {
  updatedAt: Date;
  /** Tombstones are never purged, because a device can upload an older edit at any later time. */
  deletedAt: Date | null;
}

/** Every primary key starts with `userId`, so an id chosen by one user cannot address another user's row. */
export interface SyncTables {
  watchlists: VersionColumns & { userId: string; id: string; name: string; order: number; symbols: string[] };
  chartSettings: ChartKey & { settings: ChartSettings; updatedAt: Date };
  drawings: ChartKey &
    VersionColumns & {
      id: string;
      /** Creation order, which is the stacking order on the chart. */
      sequenceNumber: GeneratedAlways<number>;
      type: DrawingType;
      points: JSONColumnType<DrawingPoint[]>;
      /** The asset's factor that `points` refer to. They are converted to the current one when read. */
      adjustmentFactor: number;
      text: string | null;
      color: string;
    };
}
