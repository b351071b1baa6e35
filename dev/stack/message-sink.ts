import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo, Server } from "node:net";
import { json } from "node:stream/consumers";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A mail or an SMS that the server sent. An SMS has no subject. */
export type Message = { recipient: string; subject?: string; text: string };

export type MessageSink = {
  smtpPort: number;
  smsGatewayUrl: string;
  getSignInCode: (recipient: string) => string;
  stop: () => void;
};

export function findSignInCode(message: Message): string | undefined {
  return message.text.match(/\b\d{6}\b/)?.[0];
}

export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return (server.address() as AddressInfo).port;
}

/** Starts an SMTP server and an SMS gateway that record messages and deliver none. */
export async function startMessageSink(
  onMessage?: (message: Message) => void,
): Promise<MessageSink> {
  const codesByRecipient = new Map<string, string>();

  function recordMessage(message: Message): void {
    const code = findSignInCode(message);
    if (code) codesByRecipient.set(message.recipient, code);
    onMessage?.(message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject, text = "" }) => {
        recordMessage({ recipient: envelope.rcptTo[0].address, subject, text });
        callback();
      }, callback);
    },
  });
  smtpServer.on("error", (error) => console.error(`[smtp] ${error.message}`));

  const smsGateway = createServer(async (request, response) => {
    const { to, text } = (await json(request)) as { to: string; text: string };
    recordMessage({ recipient: to, text });
    response.end();
  });

  return {
    smtpPort: await listenOnLoopback(smtpServer.server),
    smsGatewayUrl: `http://127.0.0.1:${await listenOnLoopback(smsGateway)}`,
    getSignInCode(recipient) {
      const code = codesByRecipient.get(recipient);
      if (!code) throw new Error(`No sign-in code was sent to ${recipient}`);
      return code;
    },
    stop() {
      smtpServer.close();
      smsGateway.close();
    },
  };
}
