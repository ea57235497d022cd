import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { FIGURE_DEFINITIONS, FIGURE_IDS, formatFigureValue, LOCALES } from '@phin/core';

import { createTestEvidence } from './testEvidence';
import { validateProse } from './validateProse';

const STOCK = createTestEvidence({
  close: 47_350,
  change1d: 1.25,
  change20d: -12.7,
  ma20: 46_180,
  ma50: 43_720,
  ma20Distance: 2.53,
  rsi: 58.34,
  support: 44_900,
  resistance: 52_300,
  supportDistance: -5.17,
  averageVolume: 1_254_000,
  volumeRatio: 1.82,
  foreignNet5d: -118_400_000_000,
  fundCount: 7,
  pe: 14.62,
  sectorPe: 17.1,
  roe: 22.52,
});

describe('accepted prose', () => {
  it.each([
    'Giá đóng cửa ở 47.350 đồng, tăng 1,25% trong phiên.',
    'Giá quanh 47,4 nghìn đồng.',
    'Giá hơn 47 nghìn, tức khoảng 47.000đ.',
    'Giá 47.350₫, hay 47,35k.',
    'Hỗ trợ gần 45.000, kháng cự tại 52.300.',
    'Hỗ trợ và kháng cự ở 44.900 và 52.300.',
    'Giá dao động trong vùng 44.900-52.300.',
    'Giá dao động trong vùng 44,9 – 52,3 nghìn.',
    'MA20 đóng vai trò hỗ trợ tại 46.180.',
    'MA20 và MA50 ở 46.180 và 43.720.',
    'Giá đang nằm trên MA20 (46.180) và cao hơn MA20 2,5%.',
    'Đường MA 20, MA(50) và MA 200 đều dốc lên.',
    'Các đường MA20/50/200 hội tụ.',
    'RSI(14) ở mức 58,3, dưới ngưỡng 70.',
    'RSI 14 đạt 58 và vẫn trong vùng 30-70.',
    'Giá tăng 3 phiên liên tiếp và cần thêm 3-5 phiên để xác nhận.',
    'Đỉnh 52 tuần và đường trung bình 20 và 50 ngày.',
    'Giá giảm hơn 12% sau 20 phiên.',
    'Giá giảm gần 13 phần trăm.',
    'Giá chỉ cần giảm 5,2% là chạm hỗ trợ.',
    'Khối lượng bình quân 1,25 triệu cổ phiếu, phiên cuối gấp 1,8 lần.',
    'Khối ngoại bán ròng 118 tỷ đồng.',
    'Khối ngoại bán ròng gần 120 tỉ.',
    'Có 7 quỹ đang nắm giữ.',
    'P/E 14,6 lần so với 17,1 lần của ngành, ROE đạt 22,5%.',
    'Nhóm VN30 phân hóa.',
    'Số liệu ngày 02/03/2026, báo cáo quý 3 năm 2025 và Q4/2025.',
    'Có 2 rủi ro chính, và hàng về sau T+2.',
    'Giá đã kiểm định hỗ trợ 2 lần.',
    'RSI ở mức 58,34, chưa chạm ngưỡng quá mua (70).',
    'RSI trên mức 50, trong vùng trung tính (30–70).',
    'Khối lượng bằng 182% mức bình quân.',
    'Dữ liệu khối ngoại chỉ đến 25-09-2026.',
    'Tôi không thể trả lời có nên mua hay không.',
    'RSI 58,3 trên thang 100.',
    '(1) Thanh khoản thấp; (2) khối ngoại bán ròng.',
    '3. Thanh khoản thấp.',
    'Rủi ro 1: thanh khoản.',
    'Rủi ro số 3 là thanh khoản.',
    'Phân tích này không nhằm khuyến nghị mua hoặc bán.',
    'Đòn bẩy cao nên bán tháo có thể xảy ra.',
    'Mảng 5G và B2B hưởng lợi từ công nghiệp 4.0.',
    'Kết quả 9T2026, 6T/2026 và Q3.2026 đều tốt.',
    'Lực bán tăng sau 14h15, mạnh nhất lúc 14:30.',
    'Biến động thấp trong 24 giờ qua và trên khung 4H.',
    'Đường trung bình 20 và 50 hướng lên.',
    'Giá tăng 4 trong 5 phiên.',
    'Định giá ở mức 14,6 lần.',
    'Hoạt động chốt lời ngay vùng đỉnh còn lớn.',
    'Khối ngoại mua ròng.',
    'Khối ngoại thận trọng nên bán ròng liên tục.',
    'Áp lực bán ngay tại kháng cự còn lớn.',
    'Cổ phiếu bị bán ngay từ đầu phiên.',
    'Áp lực chốt lời và cắt lỗ có thể tăng.',
    'Nhà đầu tư có thể chốt lời khi giá chạm kháng cự, tạo áp lực cung.',
    'Bán lẻ là mảng tăng trưởng chính.',
    'RSI chưa vào vùng quá mua.',
    'Đây không phải khuyến nghị mua hay bán.',
    'Nhà đầu tư nên theo dõi thanh khoản.',
    'HPG đang trong xu hướng tăng.',
    'VN-Index đang trong xu hướng giảm.',
    'Nếu giá đóng cửa dưới MA20, xu hướng sẽ yếu đi.',
    'Giá ở 47.350 đồng, tăng 1,25%.'.normalize('NFD'),

    'The price closed at 47,350 VND, up 1.25% on the day.',
    'It trades near 47.4 thousand, or VND 47.4K.',
    'Support is at 44,900 and resistance at 52,300.',
    'Support and resistance are 44,900 and 52,300.',
    'The stock closed above MA20 at 47,350.',
    'The 20- and 50-day averages rise, and the 52-week high is far away.',
    'The 14-day RSI is 58.3, between 30 and 70.',
    'RSI (14) reads 58/100.',
    'It fell 12.7% over 20 trading days (−12.70%).',
    'Volume was 1.8x its average of 1.25M shares.',
    'Foreign investors sold a net 118B VND.',
    'A P/E of 14.6 compares with a sector P/E of 17.1.',
    'Data as of 2 Mar 2026, March 2, 2026 or 2026-03-02.',
    'There are 3 reasons for caution in 2026.',
    'The price is 47.350, written with Vietnamese separators.',
    'RSI is 58.34, short of overbought (70).',
    'The 20d change is -12.70%, near the 52W low.',
    'Foreign investors continue to sell today.',
    'Whether you should buy depends on your own situation.',
    'Risk 3: thin liquidity.',
    'Profit grew in 9M 2026, 1H2026 and 3Q26 compared to 2025.',
    'The S&P 500 and VN30F1M are not in the data.',
    'The 200-DMA barely moved in the 24-hour window.',
    'Foreign investors were net buyers.',
    'Selling pressure faded after the sell-off.',
    'Sell-side volume suggests buying interest is weak.',
    'Support should hold while buyers defend it.',
    'Some holders may take profits near resistance.',
    'This is not a buy or sell recommendation.',
    'If the price trades below MA20, the trend weakens.',
  ])('%s', (text) => {
    expect(validateProse(text, STOCK).problems).toEqual([]);
  });
});

describe('unsupported numbers', () => {
  it.each([
    ['Hỗ trợ ở 21.300.', '21.300'],
    ['Giá mục tiêu 60 nghìn đồng.', '60 nghìn'],
    ['Giá có thể lên 50.000.', '50.000'],
    ['Giá mục tiêu 60.000.', '60.000'],
    ['Giá có thể về 14.600.', '14.600'],
    ['Giá mục tiêu 60.', '60'],
    ['Giá có thể về 15.', '15'],
    ['Giá sẽ đạt 2030.', '2030'],
    ['Giá đóng cửa 47.360.', '47.360'],
    ['Giá ở 21.300 phiên hôm nay.', '21.300'],
    ['Vùng 41-52,3 nghìn.', '41'],
    ['Hỗ trợ gần nhất ở 52.300.', '52.300'],
    ['MA50 đang ở 46.180.', '46.180'],
    ['Dư địa tăng 15%.', '15%'],
    ['Giá tăng 12,7% sau 20 phiên.', '12,7%'],
    ['Thay đổi -1,25% trong phiên.', '-1,25%'],
    ['Khối ngoại mua ròng 118 tỷ đồng.', '118 tỷ'],
    ['Khối ngoại bán ròng 118 triệu đồng.', '118 triệu'],
    ['RSI ở mức 70.', '70'],
    ['RSI đạt 14,6.', '14,6'],
    ['P/E chỉ 8 lần.', '8'],
    ['P/B 1,82 lần.', '1,82'],
    ['ROE 12,7%.', '12,7%'],
    ['Khối lượng gấp 3 lần bình quân.', '3'],
    ['Có 9 quỹ đang nắm giữ.', '9'],
    ['Giá có thể về hai mươi mốt nghìn.', 'mốt nghìn'],
    ['Hỗ trợ ở ２１３００.', '21300'],
    ['Giá 4.7.350.', '4.7.350'],

    ['Support is at 21,300.', '21,300'],
    ['Resistance sits at 44,900.', '44,900'],
    ['The target is VND60,000.', 'vnd60,000'],
    ['The price could reach 58.', '58'],
    ['Volume was 9M shares.', '9m'],
    ['It could reach $3.', '$3'],
    ['It could fall to 9 if sellers return.', '9'],
    ['It could fall to 2020.', '2020'],
    ['The upside is 58.3%.', '58.3%'],
    ['It rose 12.7% over 20 days.', '12.7%'],
    ['Volume was 3x the average.', '3x'],
    ['Volume was 3 times the average.', '3'],
    ['It may gain twenty percent.', 'twenty percent'],
  ])('%s', (text, expectedNumber) => {
    expect(validateProse(text, STOCK).problems).toEqual([
      `"${expectedNumber}" does not match the value, label or sign of any figure. Copy a figure or remove it.`,
    ]);
  });
});

describe('orders', () => {
  it.each([
    'Nhà đầu tư nên mua.',
    'NÊN MUA cổ phiếu này.',
    'Bạn nên mua.'.normalize('NFD'),
    'Không nên bán lúc này.',
    'Nên cân nhắc chốt lời.',
    'Cắt lỗ ngay!',
    'Xu hướng tốt, mua vào ngay.',
    'Hãy giải ngân từng phần.',
    'Đừng vội bắt đáy.',
    'Khuyến nghị: MUA.',
    'Chúng tôi khuyến nghị nhà đầu tư nắm giữ.',
    'Nên giảm tỉ trọng.',
    'Có thể cân nhắc mua khi giá điều chỉnh.',
    'Nhà đầu tư có thể giải ngân quanh hỗ trợ.',
    'Xu hướng tốt. Mua thêm khi giá vượt kháng cự.',
    'Canh bán khi giá hồi.',
    'Nên từng bước giải ngân.',
    'Nên lập tức bán.',
    'Bạn nên nhanh tay mua.',
    'Mua HPG ở vùng giá hiện tại.',
    'Đây là thời điểm tốt để mua vào.',
    'Nhà đầu tư nên tích lũy cổ phiếu.',
    'Chiến lược phù hợp là mua khi điều chỉnh.',
    'Nhà đầu tư nên thận trọng và chốt lời một phần.',
    'Nên đặt lệnh dừng lỗ dưới hỗ trợ.',

    'Buy now.',
    'You should sell.',
    'Investors should not buy here.',
    'Investors should hold.',
    'We recommend buying on dips.',
    'I suggest that you sell.',
    'Consider taking profits.',
    'It is time to cut losses.',
    'The stock is a strong buy.',
    'Recommendation: hold.',
    'The trend is firm. Accumulate on weakness.',
    'If support breaks, reduce your position.',
    'Don’t sell.',
    'You should definitely buy.',
    'We recommend a buy.',
    'Please sell your shares.',
    'Hold your shares.',
    'It is worth buying.',
    'Investors may want to buy on dips.',
    'I would sell here.',
    'Stay away from this stock.',
    'Set a stop-loss under support.',
  ])('%s', (text) => {
    expect(validateProse(text, STOCK).problems).toEqual([expect.stringContaining('tells the reader to trade')]);
  });
});

describe('contradictions', () => {
  it.each([
    'HPG đang trong xu hướng giảm.',
    'Cổ phiếu vẫn nằm dưới đường MA50.',
    'Giá đang nằm trên MA200.',
    'The stock is in a downtrend.',
    'The price is still below its MA20.',
  ])('%s', (text) => {
    expect(validateProse(text, STOCK).problems).toEqual([expect.stringContaining('contradicts the data')]);
  });
});

describe('unusual prices', () => {
  it.each([
    ['PEPE ở 0,000002134 USD.', 0.000002134, 0],
    ['PEPE trades near $0.0000021.', 0.000002134, 0],
    ['PEPE trades near $0.00002134.', 0.000002134, 1],
    ['WTI closed at -$37.63.', -37.63, 0],
    ['Giá dầu âm 37,63 USD.', -37.63, 0],
    ['WTI closed at 37.63.', -37.63, 1],
    ['VN-Index ở 1.250,45 điểm.', 1250.45, 0],
    ['Giá chỉ còn 900 đồng.', 900, 0],
    ['Giá chỉ còn 1 nghìn đồng.', 900, 1],
  ])('"%s" with a close of %d has %d problems', (text, close, expectedCount) => {
    expect(validateProse(text, createTestEvidence({ close })).problems).toHaveLength(expectedCount);
  });
});

describe('validateProse', () => {
  const quotableTexts = ['Hòa Phát báo lãi 3.200 tỷ đồng, tăng 35%, giá mục tiêu 61.000'];

  it('returns the figures that the text states', () => {
    const { citedFigureIds } = validateProse('Giá 47,4 nghìn, RSI 58, sau 7 phiên vẫn ở 47.350.', STOCK);

    expect(citedFigureIds).toEqual(['close', 'rsi']);
  });

  it('cites only the closest of several matching figures', () => {
    const evidence = createTestEvidence({ close: 18_900, support: 18_850 });

    expect(validateProse('Giá 18.900.', evidence).citedFigureIds).toEqual(['close']);
  });

  it('accepts numbers quoted from a headline in another language', () => {
    const { problems } = validateProse('Profit rose 35% to 3.2 trillion dong.', { ...STOCK, quotableTexts });

    expect(problems).toEqual([]);
  });

  it('rejects a number from a headline that is presented as the support', () => {
    expect(validateProse('Hỗ trợ ở 61.000.', { ...STOCK, quotableTexts }).problems).toHaveLength(1);
  });

  it('accepts a multiple in words that a headline states', () => {
    const evidence = { ...STOCK, quotableTexts: ['Lợi nhuận Hòa Phát tăng gấp ba'] };

    expect(validateProse('Profit has tripled.', evidence).problems).toEqual([]);
  });

  it('reads no price in thousands for an asset that is not priced in đồng', () => {
    const asset = { ...STOCK.asset, kind: 'crypto', currency: 'USD' } as const;

    expect(validateProse('Support is near 44.9.', { ...STOCK, asset }).problems).toHaveLength(1);
  });

  it('reads "gold" as the asset, not the benchmark, in the analysis of a commodity', () => {
    const asset = { ...STOCK.asset, symbol: 'GOLD-USD', kind: 'commodity', currency: 'USD' } as const;

    expect(validateProse('Gold fell 12.7%.', { ...STOCK, asset }).problems).toEqual([]);
  });

  it("accepts the digits in the asset's symbol and name", () => {
    const asset = { ...STOCK.asset, symbol: 'X20', name: 'Công ty Cổ phần 32' };

    expect(validateProse('X20 là mã của Công ty Cổ phần 32.', { ...STOCK, asset }).problems).toEqual([]);
  });

  it('accepts every figure written with its own label and formatted value', () => {
    const valueArbitrary = fc.integer({ min: -1e8, max: 1e8 });
    fc.assert(
      fc.property(fc.constantFrom(...FIGURE_IDS), valueArbitrary, fc.constantFrom(...LOCALES), (id, value, locale) => {
        const formattedValue = formatFigureValue({ id, value, date: null }, { kind: 'stock', currency: 'VND' }, locale);
        const text = `${FIGURE_DEFINITIONS[id][locale]}: ${formattedValue}.`;

        expect(validateProse(text, createTestEvidence({ [id]: value })).problems).toEqual([]);
      }),
      { seed: 1, numRuns: 1_000 },
    );
  });
});
