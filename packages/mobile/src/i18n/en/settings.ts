import type { Translation } from '../translation';
import type { settings as source } from '../vi/settings';

export const settings: Translation<typeof source> = {
  account: {
    title: 'Account',
    signInHint: 'Sync your watchlists, drawings and Coffee',
    email: 'Email',
    sync: 'Sync',
    synced: 'All changes saved',
    unsynced_one: '{{count}} change waiting',
    unsynced_other: '{{count}} changes waiting',
  },
  alias: {
    title: 'Alias',
    edit: 'Change alias',
    hint: 'Shown on your reports instead of your email.',
    invalid: 'Use {{min}} to {{max}} characters.',
  },
  display: {
    title: 'Display',
    language: 'Language',
    theme: 'Theme',
    themes: { system: 'System', dark: 'Dark', light: 'Light' },
  },
  chartDefaults: {
    title: 'Chart defaults',
    message: 'These apply to every symbol whose chart you have not changed yourself.',
    timeframe: 'Timeframe',
  },
  about: { title: 'About Phin', version: 'Version' },
  disclaimer: {
    title: 'Disclaimer',
    summary: 'Educational, not investment advice',
    advice:
      'Phin provides information for education and reference. Nothing in it is personal investment advice or a recommendation to buy or sell.',
    accuracy:
      'Prices and news can be late or wrong. AI analysis and community reports can contain mistakes. Check an official source before you decide.',
    risk: 'Investing can lose money, and past results do not guarantee future ones. You are responsible for your own decisions.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your watchlists, drawings and Coffee stay in your account and return when you sign in.',
    warning_one: '{{count}} change has not synced and will be lost if you sign out now. Go online first to keep it.',
    warning_other:
      '{{count}} changes have not synced and will be lost if you sign out now. Go online first to keep them.',
    discard: 'Discard and sign out',
  },
};
