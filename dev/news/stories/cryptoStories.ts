import { selectInRotation, type Story, type StoryFigures } from './story';

const NETWORKS = [
  { name: 'Ethereum', ticker: 'ETH' },
  { name: 'Solana', ticker: 'SOL' },
  { name: 'Cardano', ticker: 'ADA' },
  { name: 'BNB Chain', ticker: 'BNB' },
];

export function writeCryptoStory(sequenceNumber: number, { percent, count, amount, quarter }: StoryFigures): Story {
  const { name, ticker } = selectInRotation(NETWORKS, sequenceNumber);
  const stories: Story[] = [
    {
      headline: `Các quỹ ETF Bitcoin hút ròng ${amount} triệu USD trong một tuần`,
      summary: `Đây là tuần thứ ${count} liên tiếp dòng vốn vào ròng. Các quỹ Ethereum cũng được mua thêm, nhưng với quy mô nhỏ hơn nhiều.`,
    },
    {
      headline: `${name} hoàn tất nâng cấp, phí giao dịch giảm ${percent}%`,
      summary: `Bản nâng cấp được kích hoạt sau ${count} tháng thử nghiệm. Các sàn lớn đã mở lại việc nạp và rút ${ticker} sau ít giờ tạm dừng.`,
    },
    {
      headline: `Hơn ${amount} triệu USD vị thế đòn bẩy bị thanh lý trong 24 giờ`,
      summary:
        'Biến động mạnh của BTC và ETH lan sang Dogecoin cùng nhiều đồng vốn hóa nhỏ. Lượng hợp đồng mở đã về mức thấp nhất trong một tháng.',
    },
    {
      headline: 'Thí điểm sàn tài sản mã hóa: nhà đầu tư trong nước cần biết gì?',
      summary: `Dự thảo hướng dẫn yêu cầu tách bạch tài sản của khách hàng và giao dịch bằng đồng Việt Nam. Hiện có ${count} doanh nghiệp chuẩn bị hồ sơ cấp phép.`,
    },
    {
      headline: `Số ví hoạt động trên ${name} tăng ${percent}% trong quý ${quarter}`,
      summary: `Thanh toán bằng stablecoin đóng góp phần lớn mức tăng. Lượng ${ticker} được khóa để xác thực mạng lưới cũng lên cao nhất ${count} tháng.`,
    },
    {
      headline: 'Độ khó khai thác Bitcoin lập kỷ lục, thợ đào nhỏ chịu sức ép',
      summary: `Chi phí để khai thác một BTC đã tăng ${percent}% trong nửa năm. Một số doanh nghiệp chuyển bớt công suất sang cho thuê hạ tầng tính toán.`,
    },
    {
      headline: 'Cộng đồng Uniswap bỏ phiếu về cơ chế chia sẻ phí',
      summary: `Đề xuất dành ${percent}% phí giao thức cho người nắm giữ UNI. Cuộc bỏ phiếu kéo dài ${count} ngày và cần đạt ngưỡng tham gia tối thiểu.`,
    },
    {
      headline: `Ví cá voi chuyển lượng ${ticker} trị giá ${amount} triệu USD lên sàn`,
      summary: `Địa chỉ này không phát sinh giao dịch nào trên ${name} suốt ${count} tháng. Giới quan sát lưu ý việc nạp lên sàn chưa đồng nghĩa với bán ra.`,
    },
    {
      headline: 'Thêm ngân hàng châu Á thử nghiệm chuyển tiền bằng XRP',
      summary: `Chương trình kéo dài ${count} tháng, tập trung vào các khoản kiều hối giá trị nhỏ. Đơn vị triển khai ước tính chi phí giảm khoảng ${percent}%.`,
    },
  ];
  return selectInRotation(stories, sequenceNumber);
}
