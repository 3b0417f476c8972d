import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';

const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

function areServerPackagesInstalled(): boolean {
  const pythonArguments = ['python', '-c', 'import apiflask, crisper'];
  return spawnSync('poetry', ['-C', 'apps/api', 'run', ...pythonArguments]).status === 0;
}

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanEntry = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.LAN_ADDRESS ?? lanEntry?.address ?? 'localhost';
}

if (!areServerPackagesInstalled()) {
  console.error("The server's packages are missing. Run: poetry -C apps/api install");
  process.exit(1);
}

const lanAddress = getLanAddress();
const phoneApiUrl = `http://${lanAddress}:${API_PORT}`;

const { result } = concurrently(
  [
    {
      name: 'api',
      command: `poetry -C apps/api run python -m dev --port ${API_PORT}`,
      env: { PUBLIC_URL: phoneApiUrl, PYTHONUNBUFFERED: '1' },
    },
    {
      name: 'preview',
      command: `npm start --workspace dev/preview -- --port ${PREVIEW_PORT}`,
      env: { EXPO_PUBLIC_API_URL: `http://localhost:${API_PORT}`, EXPO_OFFLINE: '1' },
    },
    {
      name: 'phone',
      command: `npm start --workspace apps/mobile -- --port ${METRO_PORT}`,
      env: {
        EXPO_PUBLIC_API_URL: phoneApiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
        EXPO_OFFLINE: '1',
      },
      // Expo prints its QR code and reads its keyboard shortcuts only when it owns the terminal.
      raw: true,
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: 'auto' },
);

result.catch(() => {
  process.exitCode = 1;
});
