import type { Mail, Mailer } from '../src/gateways/mailer';

export interface SignInSecrets {
  link: string;
  linkToken: string;
  code: string;
}

export interface MailCatcher extends Mailer {
  getLatestMail(address: string): Mail | undefined;
}

/** Reads the link and the code from the text part of a sign-in mail. */
export function parseSignInMail({ text }: Pick<Mail, 'text'>): SignInSecrets {
  const [link, linkToken] = text.match(/https?:\/\/\S+\/sign-in\?token=([\w-]+)/) ?? [];
  const code = text.match(/(?<=^|\s)\d{3} ?\d{3}\b/)?.[0].replace(' ', '');
  if (!link || !linkToken || !code) throw new Error('The mail text holds no sign-in link or no 6-digit code');
  return { link, linkToken, code };
}

export function createMailCatcher(onMail?: (mail: Mail) => void): MailCatcher {
  const latestMailByAddress = new Map<string, Mail>();

  return {
    getLatestMail: (address) => latestMailByAddress.get(address),
    async sendMail(mail) {
      latestMailByAddress.set(mail.to, mail);
      onMail?.(mail);
    },
  };
}
