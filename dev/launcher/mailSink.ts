import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { SignInMail } from '../preview/paths';
import { getServerPort, listenOnLoopback } from './network';

const CODE_PATTERN = /\b\d{6}\b/;

export interface MailSink {
  port: number;
  stop(): Promise<void>;
}

/** An SMTP server on a free port that delivers nothing and reports each sign-in code. */
export async function startMailSink(onMail: (mail: SignInMail) => void): Promise<MailSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ text }) => {
        const code = text?.match(CODE_PATTERN)?.[0];
        if (!code) {
          callback(new Error('The mail holds no six-digit code'));
          return;
        }
        session.envelope.rcptTo.forEach(({ address }) => onMail({ email: address, code }));
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error => console.warn(`Mail sink: ${error.message}`));
  await listenOnLoopback(smtpServer.server, 0);
  return {
    port: getServerPort(smtpServer.server),
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
