import { COMPANIES } from './companies';
import { selectInRotation, type Story, type StoryFigures } from './story';

export function writeCompanyStory(sequenceNumber: number, figures: StoryFigures): Story {
  const { symbol, name, business, project } = selectInRotation(COMPANIES, sequenceNumber);
  const { percent, count, amount, quarter, year } = figures;
  const stories: Story[] = [
    {
      headline: `${name} báo lãi quý ${quarter} tăng ${percent}% nhờ mảng ${business}`,
      summary: `${name} (mã ${symbol}) ghi nhận lợi nhuận sau thuế ${amount} tỷ đồng trong quý ${quarter}. Biên lợi nhuận gộp cải thiện quý thứ ${count} liên tiếp, trong khi chi phí tài chính gần như đi ngang.`,
    },
    {
      headline: `${name} rót ${amount} tỷ đồng vào ${project}`,
      summary: `Hội đồng quản trị ${name} (HOSE: ${symbol}) vừa thông qua chủ trương đầu tư ${project}. Vốn tự có chiếm khoảng ${percent + 30}%, phần còn lại được huy động trong ${count} quý tới.`,
    },
    {
      headline: `Quỹ ngoại đăng ký mua thêm ${count} triệu cổ phiếu ${symbol}`,
      summary: `Giao dịch dự kiến thực hiện trong 30 ngày bằng khớp lệnh và thỏa thuận, nhằm cơ cấu danh mục. Nếu mua đủ, nhóm quỹ này sẽ trở thành cổ đông lớn của ${name}.`,
    },
    {
      headline: `Chi phí tăng nhanh, biên lợi nhuận của ${name} thu hẹp`,
      summary: `Chi phí hoạt động quý ${quarter} của ${name} (mã ${symbol}) tăng ${percent}% so với cùng kỳ, nhanh hơn doanh thu. Ban lãnh đạo cho biết cạnh tranh ở mảng ${business} còn gay gắt đến hết năm ${year}.`,
    },
    {
      headline: `${name} chốt quyền trả cổ tức tiền mặt tỷ lệ ${percent}%`,
      summary: `Cổ đông ${symbol} có tên trong danh sách sẽ nhận cổ tức sau khoảng ba tuần. Đây là năm thứ ${count} liên tiếp doanh nghiệp chia cổ tức bằng tiền, lấy từ lợi nhuận chưa phân phối.`,
    },
    {
      headline: `Mảng ${business} có còn là động lực tăng trưởng của ${name}?`,
      summary: `Giới phân tích dự báo doanh thu mảng này tăng ${percent}% trong năm ${year}, nhưng lưu ý định giá cổ phiếu ${symbol} đã phản ánh phần lớn kỳ vọng. Tiến độ ${project} là biến số cần theo dõi.`,
    },
    {
      headline: `${name} huy động thành công ${amount} tỷ đồng trái phiếu`,
      summary: `Lô trái phiếu kỳ hạn ${count} năm được phân phối hết cho nhà đầu tư tổ chức. ${name} (mã ${symbol}) sẽ dùng số tiền này để cơ cấu nợ và bổ sung vốn cho mảng ${business}.`,
    },
    {
      headline: `Cổ đông lớn bán xong ${count} triệu cổ phiếu ${symbol}`,
      summary: `Phần lớn khối lượng được sang tay qua kênh thỏa thuận. Sau giao dịch, tổ chức này vẫn giữ một ghế trong hội đồng quản trị ${name} và cho biết chưa có kế hoạch thoái thêm vốn.`,
    },
    {
      headline: `${name} đặt mục tiêu doanh thu năm ${year} tăng ${percent}%`,
      summary: `Tại buổi gặp gỡ nhà đầu tư, lãnh đạo ${name} (HOSE: ${symbol}) cho biết sẽ ưu tiên mảng ${business} và kiểm soát chi phí. Kế hoạch chưa tính đến đóng góp của ${project}.`,
    },
    {
      headline: `${name} lùi tiến độ ${project} thêm ${count} tháng`,
      summary: `Doanh nghiệp giải thích khâu lựa chọn nhà thầu kéo dài hơn dự kiến. ${name} (mã ${symbol}) khẳng định tổng mức đầu tư ${amount} tỷ đồng không thay đổi.`,
    },
    {
      headline: `${name} sắp phát hành cổ phiếu thưởng tỷ lệ ${percent}%`,
      summary: `Nguồn vốn lấy từ thặng dư và quỹ đầu tư phát triển. Giá tham chiếu của cổ phiếu ${symbol} sẽ được điều chỉnh tương ứng vào ngày giao dịch không hưởng quyền.`,
    },
    {
      headline: `${name} bắt tay đối tác Nhật Bản mở rộng mảng ${business}`,
      summary: `Thỏa thuận có thời hạn ${count} năm, gồm chuyển giao công nghệ và đào tạo nhân sự. ${name} (mã ${symbol}) kỳ vọng hợp tác này mang lại thêm ${amount} tỷ đồng doanh thu mỗi năm.`,
    },
  ];
  return selectInRotation(stories, sequenceNumber);
}
