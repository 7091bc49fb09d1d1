import { setTimeout } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

const POLL_INTERVAL_MS = 25;
const POLL_TIMEOUT_MS = 60_000;

/** Polls `readValue` until it equals `expected`, and fails with the last value on timeout. */
export async function waitForValue<Value>(readValue: () => Value | Promise<Value>, expected: Value) {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  let value = await readValue();
  while (!isDeepStrictEqual(value, expected) && Date.now() < deadline) {
    await setTimeout(POLL_INTERVAL_MS);
    value = await readValue();
  }
  expect(value).toEqual(expected);
}
