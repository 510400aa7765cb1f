import * as fc from 'fast-check';
import { test } from 'vitest';
import { flushPromises } from '../support/flush-promises.ts';
import { assertInvariants } from './invariants.ts';
import { scenarioArbitrary } from './scenario-arbitrary.ts';
import { Simulation } from './simulation.ts';
import { STEPS } from './steps.ts';

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 200);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 1000;

async function runScenario({ startTime, weather, city, settings, steps }) {
  const simulation = new Simulation(startTime, weather);
  STEPS.openApp(simulation, { isNewProcess: false });
  await flushPromises();

  const setupSteps = [
    { name: 'selectCity', city },
    { name: 'changeSettings', changes: settings },
  ];
  for (const step of [...setupSteps, ...steps]) {
    STEPS[step.name](simulation, step);
    await flushPromises();
    assertInvariants(simulation);
    if (step.isResponseLate) continue;

    simulation.releaseResponses();
    await flushPromises();
    assertInvariants(simulation);
  }
}

test(
  `the app agrees with the reference model after every step of ${RUN_COUNT} random sequences`,
  { timeout: RUN_COUNT * TIMEOUT_PER_RUN_MS },
  () => fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), { seed: SEED, numRuns: RUN_COUNT }),
);
