import { once } from "node:events";
import { appendFileSync, readFileSync, writeFileSync } from "node:fs";

import { retry } from "es-toolkit";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

type Mail = { recipient: string; subject: string; text: string };

/** Starts an SMTP server that appends each mail to `mailboxPath`, where test workers read it. */
export async function startMailServer(mailboxPath: string) {
  writeFileSync(mailboxPath, "");
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData: async (stream, { envelope }, acknowledge) => {
      const { subject, text } = await simpleParser(stream);
      const mail = { recipient: envelope.rcptTo[0].address, subject, text };
      appendFileSync(mailboxPath, `${JSON.stringify(mail)}\n`);
      acknowledge();
    },
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  return { port: listener.address().port, stop: () => listener.close() };
}

function listMails(mailboxPath: string, recipient: string): Mail[] {
  const lines = readFileSync(mailboxPath, "utf8").split("\n").filter(Boolean);
  return lines.map((line) => JSON.parse(line)).filter((mail) => mail.recipient === recipient);
}

/** Waits for a mail to `recipient` with a link to `path`, and returns the latest such link. */
export function waitForLink(mailboxPath: string, recipient: string, path: string) {
  async function findLink() {
    const link = listMails(mailboxPath, recipient)
      .flatMap((mail) => mail.text.match(/https?:\S+/g) ?? [])
      .findLast((url) => new URL(url).pathname === path);
    if (!link) {
      throw new Error(`No mail to ${recipient} links to ${path}`);
    }
    return link;
  }
  return retry(findLink, { retries: 400, delay: 50 });
}
