export const settings = {
  account: {
    title: 'Tài khoản',
    signInHint: 'Đồng bộ danh mục, hình vẽ và Coffee',
    email: 'Email',
    sync: 'Đồng bộ',
    synced: 'Đã lưu mọi thay đổi',
    unsynced_one: '{{count}} thay đổi đang chờ',
    unsynced_other: '{{count}} thay đổi đang chờ',
  },
  alias: {
    title: 'Biệt danh',
    edit: 'Đổi biệt danh',
    hint: 'Hiện trên báo cáo bạn đăng, thay cho email.',
    invalid: 'Biệt danh cần từ {{min}} đến {{max}} ký tự.',
  },
  display: {
    title: 'Hiển thị',
    language: 'Ngôn ngữ',
    theme: 'Giao diện',
    themes: { system: 'Theo hệ thống', dark: 'Tối', light: 'Sáng' },
  },
  chartDefaults: {
    title: 'Biểu đồ mặc định',
    message: 'Áp dụng cho những mã bạn chưa tự chỉnh biểu đồ.',
    timeframe: 'Khung thời gian',
  },
  about: { title: 'Về Phin', version: 'Phiên bản' },
  disclaimer: {
    title: 'Miễn trừ trách nhiệm',
    summary: 'Thông tin chỉ mang tính tham khảo',
    advice:
      'Thông tin trên Phin chỉ để tìm hiểu và tham khảo, không phải là tư vấn đầu tư cá nhân hay khuyến nghị mua bán.',
    accuracy:
      'Giá và tin tức có thể chậm hoặc sai lệch. Phân tích AI và báo cáo cộng đồng có thể có sai sót. Hãy đối chiếu với nguồn chính thức trước khi quyết định.',
    risk: 'Đầu tư luôn có rủi ro mất vốn. Kết quả quá khứ không bảo đảm lợi nhuận tương lai. Bạn tự chịu trách nhiệm về quyết định của mình.',
  },
  signOut: {
    action: 'Đăng xuất',
    title: 'Đăng xuất?',
    message: 'Danh mục, hình vẽ và Coffee vẫn được giữ trong tài khoản. Đăng nhập lại để dùng tiếp.',
    warning_one:
      '{{count}} thay đổi chưa được đồng bộ và sẽ mất nếu bạn đăng xuất bây giờ. Hãy kết nối mạng trước để giữ lại.',
    warning_other:
      '{{count}} thay đổi chưa được đồng bộ và sẽ mất nếu bạn đăng xuất bây giờ. Hãy kết nối mạng trước để giữ lại.',
    discard: 'Bỏ thay đổi và đăng xuất',
  },
} as const;
