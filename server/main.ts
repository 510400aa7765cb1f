import { existsSync } from 'node:fs';
import path from 'node:path';
import { pino } from 'pino';
import { createApp } from './app.ts';
import { DEFAULT_TIMEOUTS } from './options.ts';
import { parseSettings } from './settings.ts';
import { createOpenMeteoSource } from './sources/open-meteo.ts';
import { startServer } from './start-server.ts';

const WEB_DIRECTORY = path.join(import.meta.dirname, '../dist');

const logger = pino();

try {
  const { port, host, openMeteo, limits } = parseSettings(process.env);
  const source = createOpenMeteoSource(openMeteo, Date.now);
  const app = createApp({ source, limits, timeouts: DEFAULT_TIMEOUTS, logger, now: Date.now });
  const webDirectory = existsSync(WEB_DIRECTORY) ? WEB_DIRECTORY : undefined;
  const url = await startServer(app, { port, host, webDirectory });
  logger.info({ limits }, `Listening on ${url}`);
} catch (error) {
  console.error(`The backend cannot start: ${(error as Error).message}`);
  process.exitCode = 1;
}
