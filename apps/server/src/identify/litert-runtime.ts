import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { compileFunction } from 'node:vm';
import { loadLiteRt } from '@litertjs/core';

const require = createRequire(import.meta.url);
const WASM_DIRECTORY = join(dirname(require.resolve('@litertjs/core/package.json')), 'wasm');

/**
 * Replaces the Web Worker function through which LiteRT runs its Emscripten loader. The loader is CommonJS in
 * an ES module package, so neither `require` nor `import` can load it.
 */
function importScripts(path: string): void {
  const module = { exports: {} };
  const scope = { module, exports: module.exports, require, __filename: path, __dirname: dirname(path) };
  const script = compileFunction(readFileSync(path, 'utf8'), Object.keys(scope), { filename: path });
  Reflect.apply(script, undefined, Object.values(scope));
  Object.assign(globalThis, { ModuleFactory: module.exports });
}

function printErrorLine(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) console.error(line);
}

/** Starts LiteRT, which targets browsers, in Node. It sets globals: call it once, and not in the server's thread. */
export async function startLiteRt(): Promise<void> {
  Object.assign(globalThis, { self: globalThis, importScripts, Module: { printErr: printErrorLine } });

  // LiteRT always probes for WebGPU, and prints a stack trace as a warning when there is none.
  const { warn } = console;
  console.warn = () => undefined;
  try {
    await loadLiteRt(WASM_DIRECTORY);
  } finally {
    console.warn = warn;
  }
}
