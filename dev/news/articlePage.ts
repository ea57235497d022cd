import { formatDateTime, type NewsCategory } from '@phin/core';

import type { Article } from './articles';
import type { Publisher } from './publishers';

const BACKGROUND_PARAGRAPHS: Record<NewsCategory, readonly string[]> = {
  stocks: [
    'Theo giới phân tích, tác động của thông tin này còn tùy thuộc vào mặt bằng lãi suất, sức cầu trong nước và diễn biến của dòng vốn ngoại trong các quý tới.',
    'Nhà đầu tư được khuyến nghị đọc kỹ báo cáo tài chính và các công bố chính thức, thay vì chỉ dựa vào biến động của một vài phiên.',
  ],
  crypto: [
    'Thị trường tài sản mã hóa giao dịch liên tục và không có biên độ, nên giá thường phản ứng rất nhanh với tin tức, nhất là vào cuối tuần khi thanh khoản mỏng.',
    'Các chuyên gia nhắc lại rằng khung pháp lý vẫn đang hoàn thiện, và người tham gia cần tự đánh giá rủi ro về nơi lưu ký.',
  ],
  commodities: [
    'Ngoài cung cầu, giá hàng hóa còn chịu ảnh hưởng từ sức mạnh của đồng USD, chi phí vận tải và vị thế của các quỹ trên thị trường kỳ hạn.',
    'Giá trong nước thường đi sau thế giới và có thể chênh lệch đáng kể do thuế, phí và tỷ giá.',
  ],
};

/** Every interpolated text is written in this directory, so none needs escaping. */
export function renderArticlePage({ source, category }: Publisher, article: Article): string {
  return `<!doctype html>
<html lang="vi">
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>${article.headline}</title>
  <style>
    body { max-width: 40rem; margin: auto; padding: 0 20px 24px; font: 17px/1.6 system-ui, sans-serif; color: #222 }
    header { padding: 14px 0; border-bottom: 2px solid; font-size: 20px; font-weight: 800; color: #9b1c1c }
    h1 { margin-bottom: 8px; font-size: 24px; line-height: 1.3 }
    time, footer { font-size: 13px; color: #666 }
  </style>
  <header>${source}</header>
  <h1>${article.headline}</h1>
  <time>${formatDateTime(article.publishedAt, 'vi')}</time>
  <p><strong>${article.summary}</strong></p>
  ${BACKGROUND_PARAGRAPHS[category].map((paragraph) => `<p>${paragraph}</p>`).join('\n')}
  <footer>Bài viết mẫu. Tên báo, sự kiện và số liệu đều là hư cấu.</footer>
</html>`;
}
