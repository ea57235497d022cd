import { selectInRotation, type Story, type StoryFigures } from './story';

export function writeCommodityStory(sequenceNumber: number, { percent, count, quarter, year }: StoryFigures): Story {
  const stories: Story[] = [
    {
      headline: 'Giá vàng chờ tín hiệu lãi suất từ Fed',
      summary: `Nhà đầu tư thận trọng trước báo cáo lạm phát của Mỹ. Trong nước, vàng miếng SJC vẫn cao hơn giá thế giới quy đổi khoảng ${count} triệu đồng mỗi lượng.`,
    },
    {
      headline: 'Giá dầu biến động trước cuộc họp của OPEC+',
      summary: `Thị trường chưa rõ liên minh có kéo dài thỏa thuận sản lượng thêm ${count} tháng hay không. Chênh lệch giữa dầu Brent và WTI tiếp tục thu hẹp.`,
    },
    {
      headline: `Xuất khẩu cà phê quý ${quarter} tăng ${percent}% về kim ngạch`,
      summary:
        'Nông dân Tây Nguyên bán ra chậm khiến nguồn hàng Robusta giao ngay không dồi dào. Doanh nghiệp xuất khẩu hạn chế ký hợp đồng giao xa.',
    },
    {
      headline: 'Nhu cầu pin mặt trời tiếp tục nâng đỡ giá bạc',
      summary: `Tiêu thụ công nghiệp được dự báo tăng ${percent}% trong năm ${year}, trong khi sản lượng khai thác gần như không đổi.`,
    },
    {
      headline: `Tồn kho dầu thô của Mỹ giảm ${count} triệu thùng`,
      summary:
        'Các nhà máy lọc dầu tăng công suất sau kỳ bảo dưỡng. Diễn biến của WTI sẽ ảnh hưởng đến kỳ điều hành xăng dầu tới và biên lợi nhuận của Petrolimex.',
    },
    {
      headline: `Ngân hàng trung ương mua ròng vàng tháng thứ ${count} liên tiếp`,
      summary:
        'Lực mua từ châu Á và Đông Âu bù đắp cho dòng vốn rút khỏi các quỹ. Giới phân tích coi đây là điểm tựa dài hạn của giá vàng.',
    },
    {
      headline: 'Giá đồng nhạy cảm với tin gián đoạn khai thác ở Nam Mỹ',
      summary: `Tồn kho tại các sở giao dịch đã giảm ${percent}% trong quý ${quarter}. Nhu cầu từ lưới điện và xe điện vẫn là yếu tố dẫn dắt.`,
    },
    {
      headline: 'Giá khí tự nhiên dao động mạnh theo dự báo thời tiết',
      summary: `Dự trữ tại châu Âu thấp hơn trung bình ${count} năm. Trong nước, PV GAS cho biết đã thu xếp đủ nguồn LNG cho phát điện.`,
    },
    {
      headline: 'Vàng nhẫn khan hàng, chênh lệch mua bán nới rộng',
      summary:
        'Nhiều cửa hàng tại Hà Nội giới hạn lượng bán cho mỗi khách. Chuyên gia cảnh báo người mua ngắn hạn dễ chịu lỗ khi thị trường vàng đảo chiều.',
    },
  ];
  return selectInRotation(stories, sequenceNumber);
}
