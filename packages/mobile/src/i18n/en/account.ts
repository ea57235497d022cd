import type { Translation } from '../translation';
import type { account as source } from '../vi/account';

export const account: Translation<typeof source> = {
  signIn: 'Sign in',
  prompt: {
    title: 'Sign in to continue',
    reasons: {
      watchlist: 'Watchlists are saved to your account and follow you to every phone.',
      analysis: 'AI analysis uses Coffee and is saved to your account for you to read again.',
      report: 'You need an account to unlock, flag and publish community reports.',
      wallet: 'Coffee and VIP belong to your account, so they stay when you change phones.',
      alert: 'Phin watches the price for you and emails you even when the app is closed.',
    },
    note: 'It is free and needs no password.',
    confirm: 'Sign in with email',
  },
  email: {
    title: 'Enter your email',
    message: 'Phin sends you a 6-digit code, so there is no password. A new email gets a free account.',
    label: 'Email',
    placeholder: 'name@example.com',
    invalid: 'Enter an email such as name@example.com.',
    submit: 'Send code',
  },
  benefits: {
    title: 'With an account',
    watchlists: 'Watchlists on every phone',
    drawings: 'Drawings and chart settings backed up',
    alerts: 'Alerts when a price reaches your level',
    analysis: 'Quick Scan and AI Council with Coffee',
  },
  code: {
    title: 'Check your inbox',
    sent: 'Enter the 6-digit code just sent to',
    alreadySent: 'Only one code is sent per minute. Wait to resend, or enter an unused code already sent to',
    label: 'Sign-in code',
    hint: 'The code lasts {{minutes}} minutes.\nNo email yet? Check your spam folder.',
    attemptLimit: 'Too many wrong codes. Ask for a new one.',
    submit: 'Confirm',
    changeEmail: 'Change email',
    resend: 'Resend code',
    resendIn: 'Resend in {{seconds}} s',
  },
  deletion: {
    title: 'Delete account',
    message: 'A deleted account cannot be restored. Read this before you continue.',
    coffee: {
      title: 'You will lose {{balance}} Coffee',
      detail: 'Unused Coffee cannot be refunded or moved to another account.',
    },
    billing: {
      title: 'Store billing continues',
      detail:
        'Deleting your account does not cancel a subscription. If you have VIP, cancel it in the App Store or Google Play.',
      manage: 'Manage subscription',
    },
    data: {
      title: 'Your data is erased',
      detail: 'This covers your email, watchlists, drawings, chart settings, analyses and price alerts.',
    },
    reports: {
      title: 'Published reports remain',
      detail: 'They show “Deleted author”, and their buyers can still read them.',
    },
    confirmTitle: 'Delete your account for good?',
    confirmMessage: 'The account {{email}} is deleted at once and signed out on every device.',
    confirm: 'Delete permanently',
    done: 'Your account has been deleted.',
  },
  sync: {
    failureTitle: 'Some changes were not saved',
    superseded: 'Another device changed or deleted this after you did, so Phin kept the newer change.',
    acknowledge: 'Got it',
    subjects: {
      watchlist: 'List “{{name}}”',
      drawings: 'A drawing on {{symbol}}',
      chartSettings: '{{symbol}} chart settings',
      preferences: 'Account settings',
    },
  },
};
