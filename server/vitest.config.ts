import { availableParallelism } from "node:os";
import { clamp } from "lodash-es";
import { defineConfig } from "vitest/config";

/** A test file opens up to 10 connections, or 50 with its server processes, and MySQL allows 151 by default. */
const MAX_WORKER_COUNT = 8;

export default defineConfig({
  test: {
    include: ["test/**/*.test.ts"],
    maxWorkers: clamp(availableParallelism() - 1, 1, MAX_WORKER_COUNT),
    testTimeout: 180_000,
    hookTimeout: 180_000,
    unstubEnvs: true,
  },
});
