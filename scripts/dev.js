// Starts the Go dev server and Expo together, and stops both. Arguments go to `expo start`.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
// `go run` does not forward SIGTERM, so the server runs as a built binary.
const SERVER_BINARY = path.join(ROOT_DIRECTORY, 'node_modules', '.cache', 'retie', 'dev-server.exe');

const childProcesses = new Set();
let isStopping = false;

/** Runs a command to its end, and returns its exit code. */
async function runCommand(command, commandArguments, options) {
  const child = spawn(command, commandArguments, { stdio: ['ignore', 'inherit', 'inherit'], ...options });
  childProcesses.add(child);
  const [exitCode] = await once(child, 'exit').finally(() => childProcesses.delete(child));
  return exitCode;
}

function stopChildProcesses() {
  isStopping = true;
  childProcesses.forEach((child) => child.kill());
}

async function runServer() {
  console.log('Building the sync server. The first build takes a few minutes.');
  const buildExitCode = await runCommand('go', ['build', '-o', SERVER_BINARY, './dev'], { cwd: SERVER_DIRECTORY });
  if (buildExitCode === 0 && !isStopping) await runCommand(SERVER_BINARY, [], { cwd: SERVER_DIRECTORY });
  if (!isStopping) console.warn('The sync server is not running. The app runs on without sync.');
}

async function runExpo() {
  process.exitCode = await runCommand(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', ...process.argv.slice(2)],
    {
      cwd: ROOT_DIRECTORY,
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_DEV_API_PORT: process.env.PORT ?? '8080' },
    },
  );
}

process.on('SIGINT', stopChildProcesses);
process.on('SIGTERM', stopChildProcesses);

runServer().catch((error) => {
  const cause = error.code === 'ENOENT' ? 'Go is not installed' : error.message;
  console.warn(`${cause}. The app runs on without sync.`);
});
runExpo().finally(stopChildProcesses);
