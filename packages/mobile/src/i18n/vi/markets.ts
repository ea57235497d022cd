export const markets = {
  segments: {
    stock: 'Cổ phiếu',
    crypto: 'Crypto',
    commodity: 'Hàng hóa',
  },
  allExchanges: 'Tất cả',
  screeners: {
    ceiling: {
      label: 'Tăng trần',
      description: 'Giá đang ở mức trần',
    },
    floor: {
      label: 'Giảm sàn',
      description: 'Giá đang ở mức sàn',
    },
    volumeSpike: {
      label: 'Khối lượng đột biến',
      description: 'KL gấp đôi bình quân trở lên',
    },
    yearHigh: {
      label: 'Đỉnh 52 tuần',
      description: 'Giá cao nhất trong 52 tuần',
    },
    rsiOversold: {
      label: 'RSI < 30',
      description: 'RSI ngày ở vùng quá bán',
    },
    rsiOverbought: {
      label: 'RSI > 70',
      description: 'RSI ngày ở vùng quá mua',
    },
  },
  symbolCount_one: '{{formattedCount}} mã',
  symbolCount_other: '{{formattedCount}} mã',
  defaultOrder: 'Theo GTGD',
  columns: {
    symbol: {
      label: 'Mã',
      action: 'Sắp xếp theo mã',
    },
    price: {
      label: 'Giá',
      action: 'Sắp xếp theo giá',
    },
    volume: {
      label: 'KL',
      action: 'Sắp xếp theo khối lượng',
    },
    change: {
      label: '+/- %',
      action: 'Sắp xếp theo % thay đổi',
    },
  },
  ascending: 'tăng dần',
  descending: 'giảm dần',
  empty: {
    segment: {
      title: 'Chưa có dữ liệu cho nhóm này',
      message: 'Hãy xem một nhóm tài sản khác.',
    },
    exchange: {
      title: 'Không có cổ phiếu nào trên {{exchange}}',
      message: 'Cổ phiếu đã chuyển sàn sẽ nằm ở sàn niêm yết mới.',
    },
    screener: {
      title: 'Không có mã nào thỏa điều kiện',
      message: 'Bộ lọc được tính theo phiên gần nhất.',
    },
    action: 'Xem tất cả cổ phiếu',
  },
} as const;
