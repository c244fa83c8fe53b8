import { spawn } from 'node:child_process';
import { systemClock } from '@alliance/core/time/timestamp';
import { createServer } from '@alliance/server/createServer';
import { createOcrScanReader } from '@alliance/server/scans/reader/ocrScanReader';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/logins.ts';
import { seedDemo } from './demo/seedDemo.ts';
import { createFakeServices } from './fakes/createFakeServices.ts';
import { createDatabaseIfMissing, DATABASE_URL, exitWithMessage, requirePostgres } from './localDatabase.ts';
import { copyWasmFiles, DEV_APP_DIRECTORY, EXPO_CLI_PATH } from './previewFiles.ts';

const apiPort = process.env.PORT ?? '3000';
const previewPort = process.env.PREVIEW_PORT ?? '8081';

await requirePostgres();
await createDatabaseIfMissing();

const fakes = createFakeServices();
fakes.discordSender.onPost = (content) => console.log(`\nDiscord post:\n${content}\n`);
fakes.mailer.onMail = ({ to, text }) => console.log(`\nMail to ${to}: ${text}\n`);
fakes.pushSender.onMessage = ({ title, body }) => console.log(`\nPush: ${title}. ${body}\n`);
const { app, context } = await createServer({
  databaseUrl: DATABASE_URL,
  services: { ...fakes, clock: systemClock, scanReader: createOcrScanReader() },
  logger: { level: 'warn' },
  allowedOrigins: [`http://localhost:${previewPort}`, `http://127.0.0.1:${previewPort}`],
});
await seedDemo(context);
// Phones on the same network connect too.
await app
  .listen({ host: '0.0.0.0', port: Number(apiPort) })
  .catch((error: Error) =>
    exitWithMessage(`Cannot listen on port ${apiPort} (${error.message}). Set PORT to a free one.`),
  );

console.log(`
API      http://localhost:${apiPort}
Preview  http://localhost:${previewPort}  (each browser tab is a separate phone)

Demo logins, all with the password "${DEMO_PASSWORD}":
${Object.values(DEMO_LOGINS)
  .map(({ email, description }) => `  ${email.padEnd(24)}${description}`)
  .join('\n')}
`);

copyWasmFiles();
const expo = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', previewPort], {
  cwd: DEV_APP_DIRECTORY,
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_API_PORT: apiPort },
});
expo.once('exit', (exitCode) => void app.close().then(() => process.exit(exitCode)));
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.once(signal, () => expo.kill(signal));
