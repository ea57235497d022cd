export interface MailMessage {
  /** The local part of the Message-ID, by which a mailbox can discard a repeated delivery. Random by default. */
  id?: string;
  to: string;
  subject: string;
  text: string;
}

export interface DeliveryOptions {
  /** How long a connected mail server may take for each response. The default suits a waiting request. */
  responseTimeoutMs?: number;
}

export interface Mailer {
  /** Resolves once the mail server has accepted `message`. A rejection holds no address, so it is safe to log. */
  sendMail(message: MailMessage, options?: DeliveryOptions): Promise<void>;
}
