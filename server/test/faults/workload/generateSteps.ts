import Big from 'big.js';
import fc from 'fast-check';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const OPERATION_COUNT = Number(process.env.FAULT_OPERATION_COUNT ?? 2000);

const WEIGHT_BY_OPERATION = { submit: 42, retry: 10, cancel: 12, execute: 20, reject: 9, import: 7 };
const WEIGHT_BY_EVENT = {
  none: 146,
  queuePayments: 24,
  inviteClient: 5,
  killProcess: 1,
  cutConnections: 4,
  dropCommitReply: 10,
  dropHttpReply: 10,
};

function createWeightedChoice(weightByName) {
  return fc.oneof(
    ...Object.entries(weightByName).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  );
}

function createAmount(maxPounds) {
  return fc.integer({ min: 1, max: maxPounds * 100 }).map((pence) => new Big(pence).div(100).toFixed(2));
}

/** Each step is an event followed by an operation. `choice` selects the payer, payment or server instance. */
export function generateSteps() {
  const step = fc.record({
    event: createWeightedChoice(WEIGHT_BY_EVENT),
    operation: createWeightedChoice(WEIGHT_BY_OPERATION),
    choice: fc.nat(),
    // Deposits fall a little short of spending, so payments compete for the last of the cash.
    amount: createAmount(2000),
    depositAmount: createAmount(3000),
    tapCount: fc.constantFrom(1, 1, 1, 2),
  });
  const steps = fc.sample(step, { seed: SEED, numRuns: OPERATION_COUNT, unbiased: true });
  return steps.map((values, index) => ({ ...values, index }));
}
