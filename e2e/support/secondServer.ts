import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { BASE_PORT, ROOT_DIRECTORY, SERVER_ENVIRONMENT } from './environment';
import { expect, test as appTest } from './fixtures';

const PORT = BASE_PORT + 3;

export const test = appTest.extend({
  /** The address of another API process on the same PostgreSQL and Redis. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
  async secondServerUrl({}, use) {
    const url = `http://127.0.0.1:${PORT}`;
    const server = spawn('api/.venv/bin/python', ['-m', 'dev.server.api_process'], {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...SERVER_ENVIRONMENT, API_PORT: String(PORT) },
      stdio: 'inherit',
    });
    const exit = once(server, 'exit');
    try {
      await expect(() => fetch(`${url}/health`)).toPass({ timeout: 60_000 });
      await use(url);
    } finally {
      server.kill();
      await exit;
    }
  },
});
