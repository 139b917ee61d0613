export interface Random {
  /** Uniform in [0, 1). */
  getUniform(): number;
  /** Approximately normal, with mean 0 and standard deviation 1. */
  getNormal(): number;
}

/** A seeded linear congruential generator: the same `seed` gives the same audio everywhere. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 32;
  // The multiplication spreads neighbouring seeds over the generator's cycle.
  const state = Uint32Array.of(Math.imul(seed + 1, 2654435761));

  function getUniform(): number {
    state[0] = Math.imul(state[0], 1664525) + 1013904223;
    return state[0] / modulus;
  }

  return {
    getUniform,
    getNormal: () => 2 * (getUniform() + getUniform() + getUniform() - 1.5),
  };
}
