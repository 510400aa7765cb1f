import { concurrently } from 'concurrently';
import { EXPO_CLI_ENV, providePublicDirectory, REPOSITORY_ROOT } from '../scripts/expo-cli.ts';

const APP_PORT = 8081;
/** The port that src/adapters/backend-url.ts expects in development. */
const BACKEND_PORT = 8787;

console.log(`
  In a browser, open http://localhost:${APP_PORT}
  On a phone on the same Wi-Fi, scan the QR code below.
`);

const { result } = concurrently(
  [
    { command: 'tsx dev/fixture-server.ts', env: { PORT: BACKEND_PORT } },
    {
      command: `expo start --port ${APP_PORT} dev`,
      env: {
        ...EXPO_CLI_ENV,
        // The dev server cannot serve a lazy chunk from outside its project root.
        EXPO_NO_METRO_LAZY: '1',
        EXPO_PUBLIC_FOLDER: providePublicDirectory(import.meta.dirname),
      },
    },
  ],
  // Expo draws its QR code only when it inherits the terminal, which `raw` allows.
  { cwd: REPOSITORY_ROOT, raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

// The command that failed has already printed its error.
await result.catch(() => {
  process.exitCode = 1;
});
