// Entry point of `npm run dev`: starts the server, Expo, the browser preview and the admin app.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { existsSync } = require('node:fs');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const { concurrently } = require('concurrently');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const HEALTH_POLL_INTERVAL_MS = 250;

// The other ports follow PORT, so that two checkouts can run at once.
const serverPort = Number(process.env.PORT ?? 8000);
const expoPort = serverPort + 81;
const previewPort = serverPort + 82;
const adminPort = serverPort + 83;
const serverUrl = `http://127.0.0.1:${serverPort}`;

const clientCommands = [
  {
    cwd: 'mobile',
    command: `expo start --offline --port ${expoPort}`,
    env: { EXPO_PUBLIC_API_PORT: serverPort },
  },
  // Only the phone's Expo process reads the terminal, so the other two get an empty standard input.
  {
    cwd: 'dev/preview',
    command: `expo start --offline --port ${previewPort} < /dev/null > /dev/null`,
    env: { EXPO_PUBLIC_API_URL: serverUrl, EXPO_UNSTABLE_HEADLESS: '1' },
  },
  {
    cwd: 'admin',
    command: `vite --port ${adminPort} --strictPort --logLevel warn --clearScreen false < /dev/null`,
    env: { API_URL: serverUrl },
  },
];

function startServer() {
  return spawn('.venv/bin/python', ['-m', 'dev'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

function startClients() {
  return concurrently(
    clientCommands.map((command) => ({ ...command, cwd: path.join(ROOT_DIRECTORY, command.cwd) })),
    // Expo prints its QR code only when it writes directly to the terminal.
    { raw: true, killOthersOn: ['success', 'failure'] },
  );
}

/** Resolves to true once the health check passes, or to false if `serverProcess` exits first. */
async function waitForServer(serverProcess) {
  while (serverProcess.exitCode === null && serverProcess.signalCode === null) {
    const response = await fetch(`${serverUrl}/api/health`).catch(() => null);
    if (response?.ok) return true;
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  return false;
}

function printAddresses() {
  console.log(`
  Browser preview  http://localhost:${previewPort}
  Admin app        http://localhost:${adminPort}/admin/
  API              ${serverUrl}
  Phone            scan Expo's QR code from the same network

  Sign-in codes are printed here. Ctrl-C stops everything.
`);
}

async function main() {
  if (!existsSync(path.join(ROOT_DIRECTORY, 'server/.venv/bin/uvicorn'))) {
    console.error(
      "The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock",
    );
    process.exit(1);
  }

  // The server starts alone so that its start-up error, such as an unreachable database, is the last line.
  const serverProcess = startServer();
  const serverExitCode = once(serverProcess, 'exit').then(([exitCode]) => exitCode ?? 0);
  if (!(await waitForServer(serverProcess))) process.exit(1);

  printAddresses();
  const clients = startClients();
  const clientsExitCode = clients.result.then(
    () => 0,
    () => 1,
  );
  process.exitCode = await Promise.race([serverExitCode, clientsExitCode]);
  [serverProcess, ...clients.commands].forEach((child) => child.kill());
}

main();
