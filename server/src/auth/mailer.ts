import nodemailer from "nodemailer";

import { ApiError } from "../api/errors";
import { UPSTREAM_TIMEOUT_MS } from "../limits";

export type Mail = { to: string; subject: string; text: string; html: string };

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: UPSTREAM_TIMEOUT_MS,
    connectionTimeout: UPSTREAM_TIMEOUT_MS,
    greetingTimeout: UPSTREAM_TIMEOUT_MS,
    socketTimeout: UPSTREAM_TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({ ...mail, from });
      } catch (cause) {
        throw new ApiError("unavailable", "The SMTP server did not accept the mail", { cause });
      }
    },
  };
}
