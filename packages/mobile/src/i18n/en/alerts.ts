import type { Translation } from '../translation';
import type { alerts as source } from '../vi/alerts';

export const alerts: Translation<typeof source> = {
  title: 'Price alerts',
  create: 'Create alert',
  created: 'Price alert created',
  deleted: '{{symbol}} alert deleted',
  delete: 'Delete the {{symbol}} alert: {{condition}}',
  operators: { above: 'Rises to', below: 'Falls to' },
  currentPrice: 'Now {{price}}',
  fired: 'Reached {{price}} at {{time}}',
  firedCount: '{{alertCount}} price alerts were triggered',
  view: 'View',
  form: {
    title: '{{symbol}} price alert',
    currentPrice: 'Current price',
    price: 'Target price',
    units: { VND: 'VND', USD: 'USD', points: 'points' },
    distance: '{{percent}} from the current price',
    alreadyReached: 'The price is already there, so Phin will alert you on the next quote.',
    hint: 'An alert goes off once, then turns itself off.',
    errors: {
      empty: 'Enter a price.',
      malformed: 'That is not a price. For example: {{example}}.',
      outOfRange: 'That price is out of range. For example: {{example}}.',
      fractionalDong: 'Enter the price in đồng, not in thousands. For example: {{example}}.',
    },
  },
  list: {
    active: 'Active',
    fired: 'Triggered',
    pickAsset: 'Choose an asset',
    emptyTitle: 'No alerts yet',
    emptyMessage: 'Choose an asset and a price, and Phin tells you when it gets there.',
  },
  settings: {
    list: 'My alerts',
    activeCount: '{{activeCount}} active',
    notifications: 'Notifications',
    permissions: { granted: 'Allowed', denied: 'Off', undetermined: 'Not allowed yet' },
    allow: 'Allow',
    openSettings: 'Open settings',
    email: 'Alerts by email',
    emailDetail: 'Sent even when Phin is closed',
    denied: 'Notifications are off. Your alerts are still saved.',
  },
};
