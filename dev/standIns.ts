import type { AdjustableClock } from './adjustableClock';
import { startMailServer, type InboxMessage, type MailServer } from './mail/mailServer';
import type { SimulatedMarket } from './market/simulatedMarket';
import { startUdfServer, type UdfServer } from './market/udfServer';
import { startModelServer, type ModelServer } from './model/modelServer';
import { startNewsServer, type NewsServer } from './news/newsServer';

export interface StandInOptions {
  clock: AdjustableClock;
  /** Null when the database holds imported data, which a simulated feed would overwrite. */
  simulatedMarket: SimulatedMarket | null;
  /** Stored article links contain this port, so it must be the same after a restart. Defaults to a free one. */
  newsPort?: number;
  onMail?: (message: InboxMessage) => void;
}

/** The loopback servers that stand in for the operator's outside services. */
export interface StandIns {
  clock: AdjustableClock;
  mail: MailServer;
  model: ModelServer;
  news: NewsServer;
  feed: UdfServer | null;
  close(): Promise<void>;
}

export async function startStandIns({ clock, simulatedMarket, newsPort, onMail }: StandInOptions): Promise<StandIns> {
  const servers = {
    mail: await startMailServer({ onMessage: onMail }),
    model: await startModelServer(),
    news: await startNewsServer({ clock, port: newsPort }),
    feed: simulatedMarket && (await startUdfServer(simulatedMarket, clock)),
  };
  return {
    ...servers,
    clock,
    async close() {
      for (const server of Object.values(servers)) await server?.close();
    },
  };
}
