import { createTransport } from 'nodemailer';
import { CODE_LIFETIME_MINUTES } from '../../../schemas/api/auth';
import type { ServerConfig } from '../config';
import type { CodePurpose } from '../database/tables';
import { ApiError } from '../http/ApiError';

/** Each SMTP step fails well before the app's own request timeout. */
const SMTP_TIMEOUT_MS = 8000;

const TEXTS = {
  signIn: {
    subject: 'Your Emberfly sign-in code',
    instruction: 'Enter this code in Emberfly to sign in:',
  },
  deleteAccount: {
    subject: 'Confirm deleting your Emberfly account',
    instruction: 'Enter this code to delete your Emberfly account for good:',
  },
};

export interface Mailer {
  sendCode(email: string, code: string, purpose: CodePurpose): Promise<void>;
}

export function createMailer({ smtpUrl, mailFrom }: ServerConfig): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendCode(email, code, purpose) {
      const { subject, instruction } = TEXTS[purpose];
      const text = [
        instruction,
        code,
        `It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, ignore this e-mail.`,
      ].join('\n\n');
      await transport
        .sendMail({
          from: mailFrom,
          to: { name: '', address: email },
          subject,
          text,
        })
        .catch(cause => {
          throw new ApiError('mailUnavailable', 'SMTP delivery failed', {
            cause,
          });
        });
    },
  };
}
