import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

const PASSWORD = 'smtp-password';

/** Starts an SMTP server without TLS on loopback. `settings` point the product's adapter at it. */
export async function startSmtpServer() {
  const mails = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth({ username, password }, _session, respond) {
      respond(password === PASSWORD ? null : new Error('Invalid password.'), { user: username });
    },
    async onData(stream, session, respond) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      mails.push({ ...(await simpleParser(stream)), recipients });
      respond();
    },
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  const settings = {
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(server.server.address().port),
    SMTP_TLS: 'none',
    SMTP_USER: 'travel-safety',
    SMTP_PASSWORD: PASSWORD,
    SMTP_FROM: 'Travel Safety <codes@safety.test>',
  };
  return { mails, settings };
}
