import type {EmailSender} from '../core/dependencies';

export function createSmtpEmailSender(smtpUrl: string, fromAddress: string): EmailSender {
  return {
    async send(address, subject, text) {
      // Loaded on first use, to keep it out of every other function's cold start.
      const {createTransport} = await import('nodemailer');
      await createTransport(smtpUrl).sendMail({from: fromAddress, to: address, subject, text});
    },
  };
}
