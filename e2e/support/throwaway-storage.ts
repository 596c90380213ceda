import { randomBytes } from 'node:crypto';
import os from 'node:os';

import { Redis } from 'ioredis';
import { Client } from 'pg';

const ASYNQ_QUEUE_SET_KEY = 'asynq:queues';

/** A database and a Redis prefix that belong to one test run. */
export interface ThrowawayStorage {
  /** The dev server's variables. It creates the database itself. */
  readonly environment: Readonly<Record<string, string>>;
  remove(): Promise<void>;
}

function formatDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432');
  url.username ||= process.env.PGUSER ?? os.userInfo().username;
  url.pathname = databaseName;
  return url.href;
}

async function dropDatabase(databaseName: string): Promise<void> {
  const client = new Client(formatDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  } finally {
    await client.end();
  }
}

/** Libraries put their own prefix before ours, so `name` may be anywhere in a key. */
async function deleteRedisKeys(redisUrl: string, name: string): Promise<void> {
  const redis = new Redis(redisUrl, { retryStrategy: null });
  try {
    for (const key of await redis.keys(`*${name}*`)) await redis.del(key);
    for (const queue of await redis.smembers(ASYNQ_QUEUE_SET_KEY)) {
      if (queue.includes(name)) await redis.srem(ASYNQ_QUEUE_SET_KEY, queue);
    }
  } finally {
    redis.disconnect();
  }
}

export function createThrowawayStorage(): ThrowawayStorage {
  const name = `crownline_e2e_${randomBytes(6).toString('hex')}`;
  const redisUrl = process.env.REDIS_URL ?? 'redis://localhost:6379';
  return {
    environment: {
      DATABASE_URL: formatDatabaseUrl(name),
      REDIS_URL: redisUrl,
      REDIS_PREFIX: `${name}:`,
    },
    async remove() {
      await Promise.all([dropDatabase(name), deleteRedisKeys(redisUrl, name)]);
    },
  };
}
