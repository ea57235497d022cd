import type { ColumnDefinition } from '../csv/header';

/** "ma" without its accent is left out, because TradingView names a moving average's column "MA". */
export const SYMBOL_COLUMN: ColumnDefinition = {
  names: ['symbol', 'ticker', 'code', 'mã', 'mã CK', 'ma_ck', 'mã CP', 'mã chứng khoán', 'mã cổ phiếu'],
};

export const DATE_COLUMN: ColumnDefinition = {
  names: [
    'date',
    'trading_date',
    'date_time',
    'DTYYYYMMDD',
    'ngày',
    'ngay',
    'ngày giao dịch',
    'timestamp',
    'time',
    'thời gian',
    't',
  ],
};
