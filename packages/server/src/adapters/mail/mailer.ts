export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted `message`. A rejection holds no address, so it is safe to log. */
  sendMail(message: MailMessage): Promise<void>;
}
