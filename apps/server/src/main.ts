import { systemClock } from '@alliance/core/time/timestamp';
import { readConfig } from './config.ts';
import { createServer } from './createServer.ts';
import { createHttpDiscordSender, DISCORD_API_URL } from './discord/httpDiscordSender.ts';
import { createSmtpMailer } from './mail/smtpMailer.ts';
import { createExpoPushSender } from './notifications/expoPushSender.ts';
import { createOcrScanReader } from './scans/reader/ocrScanReader.ts';

const config = readConfig(process.env);
const { app } = await createServer({
  databaseUrl: config.DATABASE_URL,
  trustedProxies: config.TRUSTED_PROXIES,
  scanSettings: { monthlyLimit: config.SCAN_MONTHLY_LIMIT },
  logger: true,
  services: {
    clock: systemClock,
    scanReader: createOcrScanReader({ concurrency: config.SCAN_CONCURRENCY }),
    discordSender: createHttpDiscordSender({ apiUrl: DISCORD_API_URL }),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    pushSender: createExpoPushSender({ accessToken: config.EXPO_ACCESS_TOKEN }),
  },
});
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
await app.listen({ host: config.HOST, port: config.PORT });
