import type {EmailSender} from '../core/dependencies';

// nodemailer's defaults, up to 10 minutes, exceed the function's timeout. The call would then end
// without `codeNotSent`, and a retry would report the unsent code as sent.
const TIMEOUTS_MS = {connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 10_000};

export function createSmtpEmailSender(smtpUrl: string, fromAddress: string): EmailSender {
  return {
    async send(address, subject, text) {
      // Loaded on first use, to keep it out of every other function's cold start.
      const {createTransport} = await import('nodemailer');
      const transport = createTransport({url: smtpUrl, ...TIMEOUTS_MS});
      await transport.sendMail({from: fromAddress, to: address, subject, text});
    },
  };
}
