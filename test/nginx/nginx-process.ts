import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { onTestFinished, vi } from 'vitest';

const SHIPPED_CONFIG = readFileSync(path.join(import.meta.dirname, '../../deploy/nginx.conf'), 'utf8');
const TEMP_PATH_MODULES = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];
const OPENSSL_ARGUMENTS =
  'req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem -subj /CN=localhost';

/** Runs deploy/nginx.conf until the test ends. Only its addresses and directories are replaced. */
export async function startNginx(replicas) {
  const directory = mkdtempSync(path.join(tmpdir(), 'sunrise-nginx-'));
  // Under root, the worker processes run as another user.
  chmodSync(directory, 0o755);
  const readFile = (name) => readFileSync(path.join(directory, name), 'utf8');
  execFileSync('openssl', OPENSSL_ARGUMENTS.split(' '), { cwd: directory, stdio: 'ignore' });

  const port = await findFreePort();
  const configPath = path.join(directory, 'nginx.conf');
  writeFileSync(configPath, buildConfig(directory, port, replicas));
  const child = spawn('nginx', ['-c', configPath], { stdio: 'inherit' });
  const exit = once(child, 'exit');
  onTestFinished(async () => {
    child.kill();
    await exit;
    rmSync(directory, { recursive: true });
  });

  const connection = { host: '127.0.0.1', port, servername: 'localhost', ca: readFile('fullchain.pem') };
  async function request(requestPath, clientAddress = '127.0.0.1') {
    const [response] = await once(
      get({ ...connection, path: requestPath, localAddress: clientAddress }),
      'response',
    );
    return { status: response.statusCode, headers: response.headers, body: await text(response) };
  }

  await vi.waitFor(() => request('/health'), { timeout: 20_000 });
  return { request, readLogs: () => readFile('sunrise-access.log') + readFile('sunrise-error.log') };
}

function buildConfig(directory, port, replicas) {
  const site = SHIPPED_CONFIG.replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace('127.0.0.1:8787', new URL(replicas[0].origin).host)
    .replace('127.0.0.1:8788', new URL(replicas[1].origin).host)
    .replaceAll(/\/var\/lib\/nginx|\/var\/log\/nginx|\/etc\/ssl\/sunrise/g, directory);
  const tempPaths = TEMP_PATH_MODULES.map((name) => `${name}_temp_path ${directory}/${name};`).join('\n');
  return `daemon off;\npid ${directory}/nginx.pid;\nevents {}\nhttp {\n${tempPaths}\n${site}}\n`;
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}
