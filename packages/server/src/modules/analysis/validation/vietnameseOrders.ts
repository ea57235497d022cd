import { compilePattern } from './pattern';

/** "Bán ròng", "bán lẻ" and "mua lại" describe the market or a business. */
const BUY_OR_SELL = String.raw`(?:mua|bán)(?! (?:ròng|tháo có thể|lẻ|hàng|dẫn|buôn|lại|bán|sắm|được|chủ động|và bán)\b)`;
const TRADES = [
  BUY_OR_SELL,
  'gom|chốt lời|chốt lãi|cắt lỗ|dừng lỗ|giải ngân|bắt đáy|thoát hàng|xuống tiền|vào lệnh|nắm giữ|đứng ngoài|tránh xa',
  '(?:mở|đóng) vị thế|(?:gia tăng|tăng|giảm|hạ|nâng) tỷ trọng|(?:giữ|tích lũy|tích luỹ) (?:hàng|cổ phiếu|thêm|dần)',
];
/** "Có nên mua không" is a question. */
const ADVICE = '(?<!có )nên|hãy|đừng|khuyến nghị|khuyên|đề xuất|ưu tiên|đã đến lúc|(?:bạn|nhà đầu tư) (?:cần|phải)';
const FILLERS = [
  'bạn|nhà đầu tư|là|cân nhắc|xem xét|tiếp tục|tranh thủ|mạnh dạn|chủ động|nhanh chóng|thận trọng và',
  'từng bước|lập tức|ngay|nhanh tay|canh|chờ|sớm|vội|tránh|đặt|lệnh',
];
/** Before "bán ngay", these words make it a description: "lực bán ngay tại kháng cự". */
const SUBJECTS = 'lực|bên|phe|người|sức|lệnh|quá|ngoại|bị|đã|được|đà|lượng|hiệu|hoạt động';

export const VIETNAMESE_ORDER_PATTERNS = [
  // "Nên mua", "khuyến nghị nắm giữ".
  compilePattern`(?<!không (?:phải|phải là|đưa ra|nhằm|có) )\b${ADVICE}:?(?: ${FILLERS})* ${TRADES}\b`,
  // "Có thể cân nhắc mua". "Nhà đầu tư có thể chốt lời" usually predicts what others will do.
  compilePattern`\b(?:có thể (?:cân nhắc|xem xét|canh)|bạn có thể)(?: ${FILLERS})* ${TRADES}\b`,
  compilePattern`\bnhà đầu tư có thể (?:mua|gom|giải ngân|mở vị thế)\b`,
  // "Đây là thời điểm tốt để mua", "chiến lược phù hợp là bán".
  compilePattern`\b(?:là (?:thời điểm|lúc|cơ hội)(?: tốt| thích hợp| phù hợp)?(?: để)?|chiến lược(?: \p{L}+){0,3} là) ${TRADES}\b`,
  // "Cắt lỗ ngay".
  compilePattern`(?<!\b${SUBJECTS} )\b${TRADES}(?: vào| ra| hết)? (?:ngay|gấp)\b(?! (?:từ|sau|trong|đầu|đôi|\d))`,
  // An imperative that starts the sentence: "Mua FPT", "Canh bán", "Chốt lời một phần".
  compilePattern`^${BUY_OR_SELL}\b(?! tháo)`,
  compilePattern`^(?:canh|cân nhắc|tiếp tục|đặt|đặt lệnh) ${TRADES}\b`,
  compilePattern`^${TRADES} (?:thêm|bớt|dần|hết|khi|nếu|tại|ở|quanh|dưới|một phần|thăm dò)\b`,
];
