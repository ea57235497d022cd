export interface Company {
  symbol: string;
  name: string;
  business: string;
  project: string;
}

const ROWS = [
  ['FPT', 'FPT', 'dịch vụ công nghệ', 'trung tâm dữ liệu tại Đà Nẵng'],
  ['VCB', 'Vietcombank', 'tín dụng bán lẻ', 'nền tảng ngân hàng số'],
  ['HPG', 'Hòa Phát', 'thép xây dựng', 'dây chuyền thép ray Dung Quất'],
  ['VNM', 'Vinamilk', 'sữa xuất khẩu', 'trang trại bò sữa tại Tây Ninh'],
  ['VHM', 'Vinhomes', 'bàn giao căn hộ', 'khu đô thị ven biển'],
  ['MWG', 'Thế Giới Di Động', 'bách hóa', 'hệ thống kho vận miền Trung'],
  ['SSI', 'Chứng khoán SSI', 'cho vay ký quỹ', 'hệ thống giao dịch mới'],
  ['GAS', 'PV GAS', 'khí hóa lỏng', 'kho cảng LNG phía Bắc'],
  ['TCB', 'Techcombank', 'quản lý tài sản', 'hệ thống ngân hàng lõi'],
  ['MSN', 'Masan', 'hàng tiêu dùng', 'chuỗi cửa hàng nông thôn'],
  ['VJC', 'Vietjet', 'bay quốc tế', 'trung tâm bảo dưỡng Long Thành'],
  ['DGC', 'Hóa chất Đức Giang', 'phốt pho', 'tổ hợp hóa chất Nghi Sơn'],
  ['MBB', 'MBBank', 'khách hàng doanh nghiệp', 'hạ tầng dữ liệu'],
  ['VIC', 'Vingroup', 'công nghiệp', 'tổ hợp sản xuất tại Hà Tĩnh'],
  ['GMD', 'Gemadept', 'khai thác cảng', 'cảng nước sâu giai đoạn 2'],
  ['PLX', 'Petrolimex', 'bán lẻ xăng dầu', 'chuỗi trạm dừng nghỉ cao tốc'],
  ['CTG', 'VietinBank', 'tài trợ thương mại', 'trung tâm vận hành số'],
] as const;

export const COMPANIES: readonly Company[] = ROWS.map(([symbol, name, business, project]) => ({
  symbol,
  name,
  business,
  project,
}));
