import { LOGINS } from '../demo/people';
import { seedDemoOnce } from '../demo/seedOnce';
import { startBackend, type Backend } from './backend';
import { createDevDatabaseIfMissing, devDatabaseUrl } from './databases';

/** The backend of `npm run dev` and `npm run dev:server`, on the dev database with its demo. */
export async function startDevBackend(): Promise<Backend> {
  await createDevDatabaseIfMissing();
  await seedDemoOnce(devDatabaseUrl);
  return startBackend({
    databaseUrl: devDatabaseUrl,
    host: process.env.HOST || undefined,
    port: Number(process.env.PORT || 3000),
    smtpUrl: process.env.SMTP_URL,
    onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
  });
}

export function describeBackend({ apiUrl }: Backend): string {
  return [
    `  API: ${apiUrl}`,
    '',
    '  Test logins:',
    ...LOGINS.map(({ email, about }) => `    ${email.padEnd(28)}${about}`),
    '',
    process.env.SMTP_URL
      ? '  Codes are mailed through SMTP_URL.'
      : '  Mailed codes appear here.',
    '  Ctrl-C stops everything.',
    '',
  ].join('\n');
}
