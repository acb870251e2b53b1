import { writeFileSync } from 'node:fs';

import { expect, test } from '../support/fixtures';
import { createPhoto } from './device';
import { assertInvariants } from './invariants';
import { Simulation } from './simulation';

const SEED_COUNT = Number(process.env.SIMULATION_SEEDS ?? 10);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);

for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed += 1) {
  test(`two devices lose, double and revive nothing with seed ${seed}`, async ({ server }, testInfo) => {
    const simulation = new Simulation(server.url, await createPhoto(), seed);
    try {
      assertInvariants(simulation, await simulation.runSteps());
    } catch (error) {
      const path = testInfo.outputPath('steps.txt');
      writeFileSync(path, simulation.trace.join('\n'));
      await testInfo.attach('steps', { path });
      throw error;
    }
  });
}

test('a seed repeats the same steps', async ({ server }) => {
  const first = new Simulation(server.url, await createPhoto(), FIRST_SEED);
  const second = new Simulation(server.url, await createPhoto(), FIRST_SEED);

  await first.runSteps();
  await second.runSteps();

  expect(second.trace).toEqual(first.trace);
});
