// Usage: node supervisor.js COMMAND [ARGUMENT…]
//
// Runs COMMAND, and sends it SIGTERM when standard input closes. The kernel closes that pipe however
// the parent exits, SIGKILL included. Plain JavaScript, so that it starts without a loader.

import { spawn } from 'node:child_process';

const [command, ...args] = process.argv.slice(2);
const child = spawn(command, args, { stdio: ['ignore', 'pipe', 'pipe'] });

// The output is drained even after the parent has gone. A child that met a broken pipe would crash
// before it had stopped its own children.
for (const stream of ['stdout', 'stderr']) {
  child[stream].on('data', (chunk) => process[stream].write(chunk));
  process[stream].on('error', () => undefined);
}

function terminateChild() {
  // A second signal would make the Firebase CLI quit at once and leave Java running.
  if (!child.killed) child.kill('SIGTERM');
}

process.stdin.on('close', terminateChild).resume();
process.on('SIGTERM', terminateChild);

child.on('error', (error) => console.error(`Error: ${error.message}`));
child.on('close', (exitCode) => {
  process.exitCode = exitCode === 0 ? 0 : 1;
  process.stdin.destroy();
});
