import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { inRepository } from '@urjapath/dev-server/launch/paths';
import { findTakenPort } from '@urjapath/dev-server/launch/prerequisites';
import { basePort, portsFrom } from '@urjapath/dev-server/ports';
import { expect, onTestFinished, test } from 'vitest';

/** Above the last journey worker's ports. */
const PORT_OFFSET = 180;
const SHUTDOWN_TIMEOUT_MS = 60_000;

test('the Firebase CLI and Java stop when their launcher gets SIGKILL', async () => {
  const base = basePort(process.env.URJAPATH_PORT) + PORT_OFFSET;
  const ports = portsFrom(base);
  const script = `
    import { startEmulators } from '@urjapath/dev-server/launch/emulators';
    await startEmulators({ base: ${base}, auth: false }).ready;
    console.log('ready');`;
  const launcher = spawn(process.execPath, ['--import=tsx', '--input-type=module', '-e', script], {
    cwd: inRepository(),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void launcher.kill());
  await Promise.race([once(launcher.stdout, 'data'), once(launcher, 'exit')]);
  expect(await findTakenPort(ports)).toEqual({ name: 'firestore', port: ports.firestore });

  launcher.kill('SIGKILL');

  await expect.poll(() => findTakenPort(ports), { timeout: SHUTDOWN_TIMEOUT_MS }).toBeNull();
});
