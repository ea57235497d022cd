import { z } from 'zod';

import { publishEvent, type EventDefinition } from '../../background/eventBus';
import type { Database } from '../../database/connection';

export const marketDataChangedEvent: EventDefinition<null> = { name: 'marketDataChanged', payloadSchema: z.null() };

export const candlesChangedEvent: EventDefinition<{ symbol: string }> = {
  name: 'candlesChanged',
  payloadSchema: z.object({ symbol: z.string() }),
};

export const feedPolledEvent: EventDefinition<{ feedName: string }> = {
  name: 'feedPolled',
  payloadSchema: z.object({ feedName: z.string() }),
};

/** Makes every running instance reload its market data. Call it in the transaction that changed the data. */
export async function publishMarketDataChange(database: Database): Promise<void> {
  await publishEvent(database, marketDataChangedEvent, null);
}
