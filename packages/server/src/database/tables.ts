import type { AccountTables } from '../modules/accounts/tables';
import type { AlertTables } from '../modules/alerts/tables';
import type { AnalysisTables } from '../modules/analysis/tables';
import type { MarketTables } from '../modules/market/tables';
import type { NewsTables } from '../modules/news/tables';
import type { ReportTables } from '../modules/reports/tables';
import type { ResearchTables } from '../modules/research/tables';
import type { SyncTables } from '../modules/sync/tables';
import type { WalletTables } from '../modules/wallet/tables';

export interface Tables
  extends
    AccountTables,
    AlertTables,
    AnalysisTables,
    MarketTables,
    NewsTables,
    ReportTables,
    ResearchTables,
    SyncTables,
    WalletTables {}
