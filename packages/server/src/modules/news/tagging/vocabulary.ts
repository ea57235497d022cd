/** Tickers that usually mean something else in Vietnamese financial news. */
export const AMBIGUOUS_TICKERS: ReadonlySet<string> = new Set(
  [
    // Currencies, statistics and financial terms.
    'USD VND CPI PCE PPI NAV SMA AAA ABS BOT PPP POS CEO MTV VIP API ICT CNC',
    // Places, public bodies, and organizations other than the listed company.
    'HCM SBV SSC VNX DOC CIA FCC ICC SEA VIE SJC VPS GSM VNG VNA VNR VEC VRG CMC TTC TCT VIN VTV HTV VTC CNN ABC',
    // Materials.
    'HRC CRC PVC PET CNG',
    // Words in an upper-case headline.
    'TOP HOT BIG NET ONE PRO COM CAN HAM LAI NHA THU TIN TRA VUA',
  ].flatMap((group) => group.split(' ')),
);

/** What the press calls an asset, where the listing's names do not say. */
export const EXTRA_NAMES_BY_SYMBOL: Readonly<Record<string, readonly string[]>> = {
  CEO: ['CEO Group'],
  MBB: ['MB Bank', 'Ngân hàng Quân đội'],
  POW: ['PV Power'],
  VCI: ['Vietcap'],
  VJC: ['Vietjet'],
  VND: ['VNDIRECT'],
  'GOLD-USD': ['vàng miếng', 'vàng nhẫn', 'vàng SJC', 'vàng thế giới', 'thị trường vàng'],
  'WTI-USD': ['WTI', 'giá dầu WTI', 'giá dầu', 'dầu thô'],
  'BRENT-USD': ['Brent', 'giá dầu thô Brent', 'dầu thô Brent', 'giá dầu', 'dầu thô'],
  'GAS-USD': ['giá khí đốt'],
  'ROBUSTA-USD': ['Robusta', 'giá cà phê'],
};

/** Phrases that overlap a commodity's name but mean something else, such as "giá đồng USD" beside "giá đồng". */
export const UNRELATED_PHRASES: readonly string[] = [
  'tỷ giá',
  'tỉ giá',
  'đánh giá',
  'phá giá',
  ...['ăn', 'cọ', 'diesel', 'đậu'].map((word) => `giá dầu ${word}`),
  ...['tỷ', 'triệu'].map((word) => `giá bạc ${word}`),
  ...['USD', 'đô', 'bạc', 'euro', 'yên', 'bảng', 'nhân', 'tiền', 'loạt', 'thời', 'hồ'].map(
    (word) => `giá đồng ${word}`,
  ),
];
