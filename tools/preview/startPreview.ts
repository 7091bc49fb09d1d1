import { fork } from 'node:child_process';
import { join } from 'node:path';
import { PROJECT_ROOT } from '../paths';

interface PreviewServer {
  url: string;
  stop(): void;
}

/** Vite runs in a child process, because it is ESM-only and needs its own NODE_ENV. */
export function startPreview(mode: 'production' | 'development'): Promise<PreviewServer> {
  const child = fork(join(__dirname, 'serve.mts'), {
    cwd: PROJECT_ROOT,
    env: { ...process.env, NODE_ENV: mode },
    execArgv: ['--import', 'tsx'],
  });
  return new Promise((resolve, reject) => {
    child.once('message', url => resolve({ url: String(url), stop: () => child.disconnect() }));
    child.once('exit', exitCode => reject(new Error(`The preview build exited with code ${exitCode}`)));
  });
}
