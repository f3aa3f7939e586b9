import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request as httpRequest, type IncomingMessage } from 'node:http';
import { request as httpsRequest, type RequestOptions } from 'node:https';
import { text } from 'node:stream/consumers';
import { expect, vi } from 'vitest';
import { CHECKOUT } from '../support/server-process.ts';

const START_TIMEOUT_MS = 90_000;

/** Runs the compiled entry point with exactly the variables in `env`. Unlike `npm start`, it reads no .env file. */
export function spawnProductionServer(env: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['apps/server/dist/main.js'], { cwd: CHECKOUT, env });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => (output += chunk.toString()));
  }
  const exitCode = once(child, 'close').then(() => child.exitCode);
  return {
    exitCode,
    getOutput: () => output,
    async waitUntilListening() {
      await vi.waitUntil(() => output.includes('listening') || child.exitCode !== null, START_TIMEOUT_MS);
      expect(output).toContain('Kievit is listening');
    },
    terminate() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}

export type ProductionServer = ReturnType<typeof spawnProductionServer>;

/** Opens a request whose body is sent later. `fetch` cannot do that, nor trust a self-signed certificate. */
export function openRequest(url: string, options: RequestOptions) {
  const request = url.startsWith('https:') ? httpsRequest(url, options) : httpRequest(url, options);
  const response = once(request, 'response').then(async ([message]: IncomingMessage[]) => ({
    status: message?.statusCode,
    headers: message?.headers,
    body: message ? await text(message) : '',
  }));
  return { request, response };
}

export function sendRequest(url: string, options: RequestOptions = {}, body?: object) {
  const { request, response } = openRequest(url, options);
  if (body) request.setHeader('content-type', 'application/json');
  request.end(body && JSON.stringify(body));
  return response;
}
