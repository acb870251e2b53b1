import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseRetryAfter } from './throttle';

const NOW = Date.parse('2026-01-01T00:00:00Z');

for (const [header, expected] of [
  ['120', 120_000],
  ['Thu, 01 Jan 2026 00:00:30 GMT', 30_000],
  ['Wed, 31 Dec 2025 00:00:00 GMT', 0],
  ['soon', 5_000],
  [null, 5_000],
] as const) {
  test(`Retry-After ${header} is a delay of ${expected} ms`, () => {
    assert.equal(parseRetryAfter(header, NOW), expected);
  });
}
