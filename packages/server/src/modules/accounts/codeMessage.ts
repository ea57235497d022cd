import { SIGN_IN_CODE_LIFETIME_MINUTES, type Locale } from '@phin/core';

import type { MailMessage } from '../../adapters/mail/mailer';

const TEXTS_BY_LOCALE: Record<Locale, { subject: string; introduction: string; notice: string }> = {
  vi: {
    subject: 'là mã đăng nhập Phin của bạn',
    introduction: 'Mã đăng nhập Phin của bạn là:',
    notice:
      `Mã có hiệu lực trong ${SIGN_IN_CODE_LIFETIME_MINUTES} phút và chỉ dùng được một lần. ` +
      'Đừng chia sẻ mã với bất kỳ ai.\nNếu bạn không yêu cầu mã, hãy bỏ qua email này.',
  },
  en: {
    subject: 'is your Phin sign-in code',
    introduction: 'Your Phin sign-in code is:',
    notice:
      `It expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes and works once. ` +
      'Never share it with anyone.\nIf you did not ask for a code, you can ignore this email.',
  },
};

export function buildCodeMessage(email: string, code: string, locale: Locale): MailMessage {
  const { subject, introduction, notice } = TEXTS_BY_LOCALE[locale];
  return { to: email, subject: `${code} ${subject}`, text: `${introduction}\n\n${code}\n\n${notice}\n` };
}
