// Usage: npm run test:simulation -- --seed=N --run-count=M
// Runs the seeds N to N + M - 1, and exits with 1 if any fails. A single run also prints its trace.
import { parseArgs } from 'node:util';
import { startGoServer } from '../support/goServer';
import { simulateRun } from './simulateRun';

const PROGRESS_INTERVAL = 100;

function parseOptions() {
  const { values } = parseArgs({
    options: { seed: { type: 'string', default: '1' }, 'run-count': { type: 'string', default: '100' } },
  });
  const [firstSeed, runCount] = [Number(values.seed), Number(values['run-count'])];
  if (!Number.isInteger(firstSeed) || !Number.isInteger(runCount) || runCount < 1) {
    throw new Error('--seed must be an integer, and --run-count a positive integer');
  }
  return { firstSeed, runCount };
}

async function runSimulation({ firstSeed, runCount }) {
  const server = await startGoServer();
  let failureCount = 0;
  try {
    for (let runIndex = 0; runIndex < runCount; runIndex++) {
      const seed = firstSeed + runIndex;
      const { trace, error } = await simulateRun(server, seed);
      if (runCount === 1) console.log(trace.join('\n'));
      if (error) {
        failureCount += 1;
        console.error(`seed ${seed} failed:`, runCount === 1 ? error : error.message.split('\n')[0]);
      }
      if ((runIndex + 1) % PROGRESS_INTERVAL === 0) console.log(`${runIndex + 1} runs done`);
    }
  } finally {
    await server.stop();
  }
  console.log(`${runCount} runs from seed ${firstSeed}: ${failureCount} failed`);
  if (failureCount > 0) console.log('Reproduce one with: npm run test:simulation -- --seed=N --run-count=1');
  process.exitCode = failureCount > 0 ? 1 : 0;
}

runSimulation(parseOptions());
