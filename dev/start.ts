import concurrently from 'concurrently';
import { APP_PORT } from './ports';

console.log(`Open http://localhost:${APP_PORT}. The first load takes a minute to bundle.`);

const { commands, result } = concurrently(
  [
    {
      name: 'app',
      command: `expo start dev --web --port ${APP_PORT}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
    { name: 'api', command: 'node --import tsx dev/server/main.ts' },
  ],
  { prefixColors: ['yellow', 'cyan'], successCondition: 'command-app' }
);

// The app outlives a failed server, because reading needs none.
const [app, api] = commands;
app?.close.subscribe(() => api?.kill());

result.catch(() => {
  process.exitCode = 1;
});
