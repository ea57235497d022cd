export const market = {
  kinds: {
    stock: 'Cổ phiếu',
    index: 'Chỉ số',
    crypto: 'Crypto',
    commodity: 'Hàng hóa',
  },
  exchanges: {
    HOSE: 'HOSE',
    HNX: 'HNX',
    UPCOM: 'UPCoM',
  },
  session: {
    preOpen: 'Trước giờ mở cửa',
    morning: 'Phiên sáng',
    lunch: 'Nghỉ trưa',
    afternoon: 'Phiên chiều',
    closed: 'Đóng cửa',
  },
  freshness: {
    offline: 'Ngoại tuyến · {{time}}',
    stale: 'Giá cũ · {{time}}',
    asOf: 'Cập nhật {{time}}',
    delayed: 'Trễ {{minutes}} phút',
    live: 'Trực tiếp',
  },
  limits: {
    ceiling: 'Trần',
    floor: 'Sàn',
  },
  stale: 'Giá cũ',
  noData: 'Không có dữ liệu',
  volume: 'Khối lượng {{volume}}',
  openChart: 'Mở biểu đồ {{symbol}}',
} as const;
