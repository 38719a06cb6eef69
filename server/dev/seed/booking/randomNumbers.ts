import { createHash } from 'node:crypto';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export interface RandomSource {
  /** Uniform between 0 and 1, both excluded. */
  nextUniform(): number;
  /** Normal with mean 0 and standard deviation 1. */
  nextNormal(): number;
}

/** A Lehmer generator. The same `seedText` gives the same sequence, so the sample data is repeatable. */
export function createRandomSource(seedText: string): RandomSource {
  let state = (createHash('sha256').update(seedText).digest().readUInt32BE() % (MODULUS - 1)) + 1;

  function nextUniform(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function nextNormal(): number {
    return Math.sqrt(-2 * Math.log(nextUniform())) * Math.cos(2 * Math.PI * nextUniform());
  }

  return { nextUniform, nextNormal };
}
