import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { concurrently } from 'concurrently';

const API_PORT = 3000;
const EXPO_PORT = 8081;
const PREVIEW_PORT = 8082;

// Expo's online checks end the process when there is no network. EXPO_OFFLINE=0 turns them on.
const EXPO_SETTINGS = { EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1' };

if (!existsSync('server/node_modules')) {
  console.error('The server’s packages are not installed. Run "npm ci --prefix server".');
  process.exit(1);
}

const preparation = spawnSync('npm run --silent dev:prepare', {
  cwd: 'server',
  shell: true,
  stdio: 'inherit',
});
if (preparation.status !== 0) process.exit(1);

console.log(`
Browser preview    http://localhost:${PREVIEW_PORT}
Phone              scan the QR code below (Expo, port ${EXPO_PORT})
API                http://localhost:${API_PORT}
API documentation  http://localhost:${API_PORT}/docs/

E-mails are printed here. Ctrl-C stops everything.
`);

const { result } = concurrently(
  [
    { name: 'api', command: 'npm run --silent dev', cwd: 'server', env: { PORT: API_PORT } },
    {
      name: 'preview',
      command: `expo start dev/preview --web --port ${PREVIEW_PORT}`,
      env: { ...EXPO_SETTINGS, BROWSER: 'none' },
    },
    // Expo draws its QR code only when it has the terminal, which `raw` gives it.
    { name: 'phone', command: `expo start --port ${EXPO_PORT}`, env: EXPO_SETTINGS, raw: true },
  ],
  { killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

result.catch(() => {
  process.exitCode = 1;
});
