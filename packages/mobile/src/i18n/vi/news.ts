export const news = {
  filters: {
    all: 'Tất cả',
    stocks: 'Cổ phiếu',
    crypto: 'Crypto',
    commodities: 'Hàng hóa',
    watchlist: 'Theo dõi',
  },
  age: {
    now: 'Vừa xong',
    minutes: '{{value}} phút trước',
    hours: '{{value}} giờ trước',
  },
  empty: {
    title: 'Chưa có tin',
    message: 'Tin mới sẽ hiện ở đây. Kéo xuống để làm mới.',
    watchlistMessage: 'Chưa có tin nào nhắc đến các mã bạn theo dõi.',
  },
  noWatchedSymbols: {
    title: 'Bạn chưa theo dõi mã nào',
    message: 'Thêm mã vào danh mục theo dõi để đọc tin về các mã đó tại đây.',
    action: 'Mở Thị trường',
  },
  detail: {
    title: 'Tin tức',
    noSummary: 'Tin này không có phần tóm tắt. Mở bài gốc để đọc.',
    relatedAssets: 'Mã liên quan',
    openSource: 'Đọc bài gốc',
    share: 'Chia sẻ',
    shareFailed: 'Không chia sẻ được tin này',
  },
  source: {
    openInBrowser: 'Mở bằng trình duyệt',
    openFailed: 'Không mở được trình duyệt',
    loadFailed: 'Không tải được bài viết',
    loadFailedMessage: 'Hãy kiểm tra kết nối mạng rồi thử lại.',
  },
} as const;
