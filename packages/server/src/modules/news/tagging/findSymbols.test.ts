import { describe, expect, it } from 'vitest';

import type { AssetKind } from '@phin/core';

import { findSymbols } from './findSymbols';
import { getTagIndex } from './tagIndex';

const AMBIGUOUS_TICKERS = 'USD SJC HCM CEO VND VPS SMA CPI BOT PPP VIP API TOP NAV MTV SBV SSC VTV GSM HRC'.split(' ');

function createAsset(
  symbol: string,
  name = `Công ty Cổ phần Số ${symbol}`,
  shortName: string | null = null,
  kind: AssetKind = 'stock',
) {
  return { symbol, name, shortName, kind };
}

const INDEX = getTagIndex([
  ...[...AMBIGUOUS_TICKERS.filter((symbol) => symbol !== 'HRC'), 'FPT', 'SSI', 'UNI', 'VET'].map((symbol) =>
    createAsset(symbol),
  ),
  createAsset('HRC', 'Công ty Cổ phần Cao su Hòa Bình'),
  createAsset('VCB', undefined, 'Vietcombank'),
  createAsset('VBS', undefined, 'Chứng khoán Vietcombank'),
  createAsset('VNM', undefined, 'VINAMILK'),
  createAsset('HPG', undefined, 'Hòa Phát'),
  createAsset('FOX', undefined, 'FPT Telecom'),
  createAsset('MSN', undefined, 'Tập đoàn Masan'),
  createAsset('TVN', undefined, 'Thép Việt Nam'),
  createAsset('VNINDEX', 'VN-Index', null, 'index'),
  createAsset('BTC-USD', 'Bitcoin', null, 'crypto'),
  createAsset('UNI-USD', 'Uniswap', null, 'crypto'),
  createAsset('SUI-USD', 'Sui', null, 'crypto'),
  createAsset('GOLD-USD', 'Vàng', null, 'commodity'),
  createAsset('COPPER-USD', 'Đồng', null, 'commodity'),
  createAsset('BRENT-USD', 'Dầu Brent', null, 'commodity'),
  createAsset('WTI-USD', 'Dầu thô WTI', null, 'commodity'),
]);

describe('findSymbols', () => {
  it.each([
    ['SSI mua FPT, rồi lại bán FPT', ['SSI', 'FPT']],
    ['fpt, Fpt, FPTS, ĐFPT và FPT2', []],
    ['Vietcombank và Vinamilk kéo VN-Index', ['VCB', 'VNM', 'VNINDEX']],
    ['Hoà Phát báo lãi', ['HPG']],
    ['Khánh Hòa phát triển du lịch', []],
    ['Đầu tư vào Khánh Hòa. Phát biểu tại hội nghị', []],
    ['FPT Telecom chia cổ tức', ['FOX']],
    ['Chứng khoán Vietcombank tăng vốn', ['VBS']],
    ['Masan mở thêm cửa hàng', ['MSN']],
    ['Thép Việt Nam bị điều tra', []],
    ['Giá vàng và bitcoin cùng tăng', ['GOLD-USD', 'BTC-USD']],
    ['Cơ hội vàng với giá đồng loạt giảm', []],
    ['Giá dầu tăng', ['BRENT-USD', 'WTI-USD']],
    ['Giá dầu Brent tăng', ['BRENT-USD']],
    ['Giá dầu ăn tăng', []],
    ['Thông tư 68/2024/TT-BTC', []],
    ['Giá BTC giảm', ['BTC-USD']],
    ['UNI bị cảnh báo', ['UNI']],
    ['Sui gia của chủ tịch', []],
  ])('tags the stock news "%s" with %j', (text, expectedSymbols) => {
    expect(findSymbols(text, 'stocks', INDEX)).toEqual(expectedSymbols);
  });

  it.each(AMBIGUOUS_TICKERS)('does not tag %s without a cue', (ticker) => {
    expect(findSymbols(`Tin về ${ticker} hôm nay`, 'stocks', INDEX)).toEqual([]);
  });

  it.each([
    ['Cổ phiếu CEO tăng trần', ['CEO']],
    ['Doanh nghiệp (mã: VIP) chia cổ tức', ['VIP']],
    ['Công ty chứng khoán (HoSE: HCM) tăng vốn', ['HCM']],
    ['Cổ phiếu SSI, VND và HCM hút tiền', ['SSI', 'VND', 'HCM']],
    ['Cao su Hòa Bình (HRC) báo lãi', ['HRC']],
    ['Bán cổ phiếu FPT, CEO Nguyễn Văn An thu 5 triệu USD', ['FPT']],
    ['Tỷ giá USD/VND tại TP.HCM', []],
  ])('resolves the ambiguous tickers of "%s" to %j', (text, expectedSymbols) => {
    expect(findSymbols(text, 'stocks', INDEX)).toEqual(expectedSymbols);
  });

  it.each([
    ['BTC, UNI và VET cùng tăng', ['BTC-USD', 'UNI-USD']],
    ['Sui nâng cấp mạng lưới', ['SUI-USD']],
    ['Cổ phiếu SSI hưởng lợi từ sàn tài sản số', ['SSI']],
  ])('tags the crypto news "%s" with %j', (text, expectedSymbols) => {
    expect(findSymbols(text, 'crypto', INDEX)).toEqual(expectedSymbols);
  });

  it.each([
    ['Giá đồng lập đỉnh', ['COPPER-USD']],
    ['Giá đồng USD và tỷ giá đồng rúp', []],
    ['Vàng miếng SJC tăng giá', ['GOLD-USD']],
  ])('tags the commodity news "%s" with %j', (text, expectedSymbols) => {
    expect(findSymbols(text, 'commodities', INDEX)).toEqual(expectedSymbols);
  });
});
