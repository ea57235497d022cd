export const account = {
  signIn: 'Đăng nhập',
  prompt: {
    title: 'Đăng nhập để tiếp tục',
    reasons: {
      watchlist: 'Danh mục theo dõi được lưu trong tài khoản và đồng bộ giữa các điện thoại của bạn.',
      analysis: 'Phân tích AI dùng Coffee và được lưu trong tài khoản để bạn xem lại.',
      report: 'Bạn cần tài khoản để mở khóa, đăng báo cáo cộng đồng hoặc báo vi phạm.',
      wallet: 'Coffee và gói VIP gắn với tài khoản, nên không mất khi bạn đổi điện thoại.',
      alert: 'Phin theo dõi giá giúp bạn và gửi email cả khi bạn đã đóng ứng dụng.',
    },
    note: 'Miễn phí, không cần mật khẩu.',
    confirm: 'Đăng nhập bằng email',
  },
  email: {
    title: 'Nhập email của bạn',
    message:
      'Phin sẽ gửi mã 6 số để bạn đăng nhập, không cần mật khẩu. Nếu bạn chưa có tài khoản, Phin sẽ tạo miễn phí.',
    label: 'Email',
    placeholder: 'ten@example.com',
    invalid: 'Email chưa đúng định dạng, ví dụ: ten@example.com.',
    submit: 'Gửi mã',
  },
  benefits: {
    title: 'Khi có tài khoản',
    watchlists: 'Danh mục theo dõi trên mọi điện thoại',
    drawings: 'Sao lưu hình vẽ và thiết lập biểu đồ',
    alerts: 'Cảnh báo khi giá chạm ngưỡng',
    analysis: 'Quét nhanh và Hội đồng AI bằng Coffee',
  },
  code: {
    title: 'Kiểm tra hộp thư',
    sent: 'Nhập mã 6 số vừa được gửi tới',
    alreadySent: 'Mỗi phút chỉ gửi được một mã. Hãy chờ để gửi lại, hoặc nhập mã chưa dùng đã gửi tới',
    label: 'Mã đăng nhập',
    hint: 'Mã có hiệu lực trong {{minutes}} phút.\nChưa thấy email? Hãy xem mục thư rác.',
    attemptLimit: 'Bạn đã nhập sai quá nhiều lần. Hãy lấy mã mới.',
    submit: 'Xác nhận',
    changeEmail: 'Đổi email',
    resend: 'Gửi lại mã',
    resendIn: 'Gửi lại sau {{seconds}} giây',
  },
  deletion: {
    title: 'Xóa tài khoản',
    message: 'Tài khoản đã xóa không thể khôi phục. Hãy đọc kỹ trước khi tiếp tục.',
    coffee: {
      title: 'Bạn sẽ mất {{balance}} Coffee',
      detail: 'Coffee chưa dùng không được hoàn tiền hay chuyển sang tài khoản khác.',
    },
    billing: {
      title: 'Cửa hàng ứng dụng vẫn thu phí VIP',
      detail: 'Xóa tài khoản không hủy gói đăng ký. Nếu đang dùng VIP, hãy hủy trong App Store hoặc Google Play.',
      manage: 'Quản lý gói đăng ký',
    },
    data: {
      title: 'Dữ liệu của bạn sẽ bị xóa',
      detail: 'Gồm email, danh mục theo dõi, hình vẽ, thiết lập biểu đồ, các phiên phân tích và cảnh báo giá.',
    },
    reports: {
      title: 'Báo cáo đã đăng vẫn còn',
      detail: 'Tên bạn được thay bằng “Tác giả đã xóa tài khoản” và người đã mua vẫn đọc được.',
    },
    confirmTitle: 'Xóa vĩnh viễn tài khoản?',
    confirmMessage: 'Tài khoản {{email}} sẽ bị xóa ngay và đăng xuất trên mọi thiết bị.',
    confirm: 'Xóa vĩnh viễn',
    done: 'Tài khoản của bạn đã được xóa.',
  },
  sync: {
    failureTitle: 'Có thay đổi không được lưu',
    superseded: 'Một thiết bị khác đã sửa hoặc xóa mục này sau bạn, nên Phin giữ thay đổi mới hơn.',
    acknowledge: 'Đã hiểu',
    subjects: {
      watchlist: 'Danh mục “{{name}}”',
      drawings: 'Hình vẽ trên {{symbol}}',
      chartSettings: 'Thiết lập biểu đồ {{symbol}}',
      preferences: 'Cài đặt tài khoản',
    },
  },
} as const;
