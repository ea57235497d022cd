import { selectInRotation, type Story, type StoryFigures } from './story';

export function writeMarketStory(sequenceNumber: number, figures: StoryFigures): Story {
  const { percent, count, amount, quarter, year } = figures;
  const stories: Story[] = [
    {
      headline: 'VN-Index giằng co, dòng tiền xoay vòng giữa các nhóm ngành',
      summary:
        'Giao dịch tập trung ở FPT, HPG và SSI, trong khi nhóm vốn hóa nhỏ khá trầm lắng. Nhiều công ty chứng khoán cho rằng thị trường cần thêm thanh khoản để xác lập xu hướng.',
    },
    {
      headline: `Lợi nhuận ngân hàng quý ${quarter} phân hóa mạnh`,
      summary: `Vietcombank và Techcombank giữ nhịp tăng trưởng, còn VPBank và VietinBank tăng trích lập dự phòng. Thu nhập ngoài lãi toàn ngành cao hơn cùng kỳ ${percent}%.`,
    },
    {
      headline: 'Tỷ giá USD/VND hạ nhiệt, lãi suất liên ngân hàng giảm',
      summary: `Nhà điều hành bơm ròng ${amount} tỷ đồng qua thị trường mở. CPI vẫn trong vùng mục tiêu, tạo dư địa giữ mặt bằng lãi suất thấp trong năm ${year}.`,
    },
    {
      headline: 'Các quỹ ETF sẽ mua bán ra sao trong kỳ cơ cấu rổ VN30?',
      summary: `Theo ước tính, các quỹ có thể mua thêm ${count} triệu cổ phiếu MWG và giảm tỷ trọng VNM, MSN. Giao dịch thường dồn vào phiên ATC của ngày cơ cấu.`,
    },
    {
      headline: `Tiêu thụ thép nội địa tăng ${percent}% nhờ đầu tư công`,
      summary:
        'Giá HRC ổn định giúp biên lợi nhuận của Hòa Phát cải thiện. Ngược lại, HSG và NKG vẫn chịu sức ép từ các vụ điều tra phòng vệ thương mại ở thị trường xuất khẩu.',
    },
    {
      headline: 'Dư nợ margin lập đỉnh mới, công ty chứng khoán đua tăng vốn',
      summary: `Dư nợ cho vay ký quỹ cuối quý ${quarter} tăng ${percent}% so với cùng kỳ. Cổ phiếu SSI, VND, HCM và VCI được chú ý khi các kế hoạch phát hành lần lượt được thông qua.`,
    },
    {
      headline: 'Nguồn cung căn hộ tại TP.HCM phục hồi sau khi gỡ vướng pháp lý',
      summary: `Khoảng ${amount} căn hộ được mở bán trong quý ${quarter}. Vinhomes, Novaland cùng KDH và NLG đều có dự án dự kiến bàn giao trong năm ${year}.`,
    },
    {
      headline: 'Khối ngoại thay đổi khẩu vị: ưu tiên bán lẻ và công nghệ',
      summary: `Trong ${count} tuần gần đây, nhà đầu tư nước ngoài giao dịch nhiều nhất ở FPT, MWG và PNJ. Câu chuyện nâng hạng tiếp tục là điểm tựa tâm lý cho VN-Index.`,
    },
    {
      headline: `Sản lượng hàng qua cảng biển tăng ${percent}%`,
      summary:
        'Xuất khẩu điện tử và dệt may khởi sắc giúp các cảng nước sâu chạy gần hết công suất. Gemadept và HAH cho biết giá dịch vụ có thể nhích lên từ quý tới.',
    },
    {
      headline: `Số tài khoản chứng khoán mở mới cao nhất ${count} tháng`,
      summary:
        'Nhà đầu tư cá nhân trong nước vẫn chiếm phần lớn thanh khoản. Chuyên gia lưu ý người mới nên hiểu rõ rủi ro trước khi dùng đòn bẩy.',
    },
    {
      headline: 'Doanh nghiệp dầu khí kín việc nhờ loạt dự án ngoài khơi',
      summary: `PVS và PVD đã ký hợp đồng đủ cho ${count} quý tới. Nhóm này cũng là lực đỡ đáng kể của HNX-Index từ đầu năm ${year}.`,
    },
  ];
  return selectInRotation(stories, sequenceNumber);
}
