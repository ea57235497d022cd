import type { Locale } from '../text';

/** Ends every AI output. */
export const DISCLAIMER: Record<Locale, string> = {
  vi: 'Nội dung do AI tạo, chỉ nhằm mục đích giáo dục và tham khảo, không phải lời khuyên đầu tư. Bạn tự chịu trách nhiệm về quyết định của mình.',
  en: 'Written by AI for educational purposes only. This is not investment advice, and you are responsible for your own decisions.',
};
