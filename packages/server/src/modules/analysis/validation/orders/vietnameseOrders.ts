import { compilePattern } from '../pattern';
import type { OrderPatterns } from './orderPatterns';

/** "Bán ròng", "bán lẻ" and "mua lại" describe the market or a business. */
const BUY_OR_SELL = String.raw`(?:mua|bán)(?! (?:ròng|lẻ|hàng|dẫn|buôn|lại|bán|sắm|được|chủ động|và bán)\b)`;
const TRADE_VERBS = [
  BUY_OR_SELL,
  'gom|chốt lời|chốt lãi|cắt lỗ|dừng lỗ|giải ngân|bắt đáy|thoát hàng|xuống tiền|vào lệnh|nắm giữ|đứng ngoài|tránh xa',
  '(?:mở|đóng) vị thế|(?:gia tăng|tăng|giảm|hạ|nâng)(?: bớt| dần)? tỷ trọng',
  '(?:giữ|tích lũy|tích luỹ) (?:hàng|cổ phiếu|stock|thêm|dần)',
];
/** A trade before such a predicate is the subject of a description: "mua đuổi tiềm ẩn rủi ro". */
const PREDICATE = String.raw`(?: (?!khi|nếu|vì|do|trước)\p{L}+){0,6} (?:tiềm ẩn|là điều dễ|có thể xảy ra|có thể xuất hiện)\b`;
const TRADES = String.raw`(?:${TRADE_VERBS.join('|')})\b(?!${PREDICATE})`;

const READERS = String.raw`bạn|(?:nhà đầu tư|người|ai|cổ đông)(?: (?!nước|ngoại|tổ|buộc|thể)\p{L}+){0,4}`;
const FILLERS = [
  'bạn|nhà đầu tư|là|cân nhắc|xem xét|tiếp tục|tranh thủ|mạnh dạn|chủ động|nhanh chóng',
  'từng bước|dứt khoát|kiên nhẫn|lập tức|ngay|nhanh tay|canh|chờ|sớm|vội|tránh|hạn chế|đặt|lệnh|điểm|ngưỡng',
];
/** Before "bán ngay", these words make it a description: "lực bán ngay tại kháng cự". */
const NOUN_OPENERS = 'lực|bên|phe|người|sức|lệnh|quá|bị|đã|được|đà|lượng|hiệu|hoạt động';
const THIRD_PARTIES = 'khối ngoại|nước ngoài|nhà đầu tư ngoại|quỹ|tự doanh|tổ chức';
const STATEMENT_VERBS = 'nói|trả lời|khẳng định|kết luận|khuyên|cho biết|có nghĩa|đồng nghĩa';
const REFUSALS = [
  'có|có phải|không (?:phải|phải là|nhằm|thể)|không(?: thể)? đưa ra(?: lời)?',
  '(?:việc|(?<!dữ |số )liệu|hỏi)(?: bạn| nhà đầu tư)?',
  String.raw`(?:không|chưa)(?: \p{L}+){0,3} (?:${STATEMENT_VERBS})(?: (?!nhưng|thì|nên)\p{L}+)*`,
];

export const VIETNAMESE_ORDER_PATTERNS: OrderPatterns = {
  orders: [
    // "Hãy mua", "khuyến nghị nắm giữ".
    compilePattern`\b(?:hãy|đừng|(?<!không )(?:khuyến nghị|khuyên)|đề xuất|đã đến lúc):?(?: ${FILLERS})* ${[TRADES, 'tích lũy|tích luỹ']}`,
    // "Bạn có thể mua". "Nhà đầu tư có thể chốt lời" usually predicts what others will do.
    compilePattern`(?:^|\bbạn )có thể(?: ${FILLERS})* ${TRADES}`,
    compilePattern`\bnhà đầu tư có thể (?:mua|gom|giải ngân|mở vị thế)\b`,
    // "Nên chờ giá điều chỉnh rồi mới mua".
    compilePattern`(?:^nên|^chờ|\bhãy|\b${READERS} nên) [^;]* (?:rồi|mới|để|và|trước khi) ${TRADES}`,
    // "Đây là thời điểm tốt để mua", "chiến lược phù hợp là bán".
    compilePattern`\b(?:là (?:thời điểm|lúc|cơ hội)(?: tốt| thích hợp| phù hợp)?(?: để)?|tốt nhất là|(?:phù|thích) hợp để|chiến lược(?: \p{L}+){0,3} là) ${TRADES}`,
    // An imperative that starts the sentence: "Mua FPT", "Canh bán", "Chốt lời một phần".
    compilePattern`^(?=mua|bán(?! tháo))${TRADES}`,
    compilePattern`^(?:canh|cân nhắc|tiếp tục|đặt|đặt lệnh) ${TRADES}`,
    compilePattern`^${TRADES} (?:thêm|bớt|dần|hết|khi|nếu|tại|ở|quanh|dưới|một phần|thăm dò)\b`,
  ],
  obligations: [
    // "Nên mua", "người cầm hàng cần hạ tỷ trọng".
    compilePattern`\b(?:nên|ưu tiên|có thể (?:cân nhắc|xem xét|canh)|(?<=^|, |\b${READERS} )(?:cần|phải)):?(?: ${FILLERS})* ${TRADES}`,
    // "Cắt lỗ ngay".
    compilePattern`(?<!\b${NOUN_OPENERS} )\b${TRADES}(?: vào| ra| hết)? (?:ngay|gấp)\b(?! (?:từ|sau|trong|đầu|đôi|\d))`,
  ],
  thirdPartySubject: compilePattern`\b${THIRD_PARTIES}(?: (?!bạn|nhà|thì|vậy)\p{L}+){0,4} $`,
  refusal: compilePattern`\b${REFUSALS} $`,
};
