export const search = {
  placeholder: 'Mã hoặc tên, ví dụ FPT',
  recent: 'Tìm kiếm gần đây',
  clearRecent: 'Xóa lịch sử',
  mostTraded: 'Giao dịch nhiều nhất',
  noResults: {
    title: 'Không tìm thấy “{{query}}”',
    message: 'Hãy thử mã chứng khoán hoặc tên công ty, có dấu hay không dấu đều được.',
  },
} as const;
