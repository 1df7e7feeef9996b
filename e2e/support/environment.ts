import { execSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const REDIS_DATABASE_INDEX = 15;

/** The tests use the ten ports from this one on. */
export const BASE_PORT = Number(process.env.E2E_PORT ?? 8100);
export const API_URL = `http://127.0.0.1:${BASE_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${BASE_PORT + 1}`;

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const PREVIEW_DIRECTORY = `${ROOT_DIRECTORY}dev/dist`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///sprava');
databaseUrl.pathname += '_e2e';
const redisUrl = new URL(
  `/${REDIS_DATABASE_INDEX}`,
  process.env.REDIS_URL ?? 'redis://127.0.0.1:6379',
);

export const SERVER_ENVIRONMENT = {
  API_PORT: String(BASE_PORT),
  MAIL_PORT: String(BASE_PORT + 2),
  PUBLIC_URL: API_URL,
  DATABASE_URL: databaseUrl.href,
  REDIS_URL: redisUrl.href,
  DATA_DIRECTORY: `${ROOT_DIRECTORY}test-results/server`,
  PYTHONPATH: 'api',
};

export function findChromiumPath() {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser').toString().trim()
  );
}
