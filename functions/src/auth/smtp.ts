import type { Mail } from "./services";

const TIMEOUTS = { connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 8000 };

interface SmtpServer {
  /** smtps://user:password@host, or smtp:// for STARTTLS. */
  url: string;
  requireTLS: boolean;
  from: string;
}

export async function sendBySmtp({ from, ...server }: SmtpServer, mail: Mail): Promise<void> {
  const { createTransport } = await import("nodemailer");
  await createTransport({ ...server, ...TIMEOUTS }).sendMail({ from, ...mail });
}
