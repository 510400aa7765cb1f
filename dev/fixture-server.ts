// Usage: tsx dev/fixture-server.ts [WEB_BUILD_DIRECTORY]
import { parseSettings } from '../server/settings.ts';
import { startServer } from '../server/start-server.ts';
import { createFixtureApp } from './fixture-app.ts';

const { port, host } = parseSettings(process.env);
const url = await startServer(createFixtureApp(Date.now), { port, host, webDirectory: process.argv[2] });
console.log(`Sample weather backend: ${url}`);
