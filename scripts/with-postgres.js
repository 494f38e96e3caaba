// Runs a command with TEST_DATABASE_URL pointing at a throwaway PostgreSQL cluster.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres.js';

const [command, ...args] = process.argv.slice(2);
const cluster = await startPostgres(['fsync=off', 'max_connections=200']);
// Ctrl-C stops the command, and this process stays to clean up.
process.on('SIGINT', () => {});
const env = { ...process.env, TEST_DATABASE_URL: cluster.url };
process.exitCode = spawnSync(command, args, { stdio: 'inherit', env }).status ?? 1;
cluster.stop();
