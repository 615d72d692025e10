import { LOOPBACK } from "@dev/addresses";
import { simpleParser } from "mailparser";
import { once } from "node:events";
import { SMTPServer } from "smtp-server";

export interface ReceivedMail {
  to: string;
  subject: string;
  /** The first link of the text. */
  link: string;
}

/** Accepts any mail and delivers none. Resolves to its inbox, which keeps the newest first. */
export async function startMailServer(port: number): Promise<readonly ReceivedMail[]> {
  const inbox: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        const link = text.match(/http\S+/)?.[0] ?? "";
        inbox.unshift(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, link })));
        done();
      }, done);
    },
  });
  await once(server.listen(port, LOOPBACK), "listening");
  return inbox;
}
