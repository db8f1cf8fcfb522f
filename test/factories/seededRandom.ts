/** A linear congruential generator with the constants from Numerical Recipes. */
export function createSeededRandom(seed: number) {
  let state = Math.imul(seed, 0x9e3779b1);

  /** Returns an integer in [0, upperBound). */
  function nextInteger(upperBound: number): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return Math.floor((state / 2 ** 32) * upperBound);
  }

  function pickElement<const Element>(elements: readonly Element[]): Element {
    return elements[nextInteger(elements.length)] as Element;
  }

  return { nextInteger, pickElement };
}

export type SeededRandom = ReturnType<typeof createSeededRandom>;
