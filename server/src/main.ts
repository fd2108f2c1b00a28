import { verifiersFromSettings } from './billing/settings';
import { createSmtpMailer } from './mail/mailer';
import { readSettings, SettingsError } from './settings';
import { startServer } from './start';

try {
  const settings = readSettings(process.env);
  const server = await startServer({
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    authSecret: settings.AUTH_SECRET,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    stores: verifiersFromSettings(process.env),
    trustProxy: settings.TRUST_PROXY,
    logger: { level: settings.LOG_LEVEL },
  });
  process.once('SIGTERM', server.close);
  process.once('SIGINT', server.close);
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exitCode = 1;
}
