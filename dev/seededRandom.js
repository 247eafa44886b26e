/** Returns reproducible random helpers for one seed. */
export function createSeededRandom(seed) {
  let state = seed >>> 0;

  /** A linear congruential generator with an output mix. Returns a number in [0, 1). */
  function getNumber() {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    const mixed = Math.imul(state ^ (state >>> 16), 0x45d9f3b);
    return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
  }
  const getInteger = (minimum, maximum) => minimum + Math.floor(getNumber() * (maximum - minimum + 1));

  return {
    getNumber,
    /** Both limits are included. */
    getInteger,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
    createUuid: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => getInteger(0, 15).toString(16)),
  };
}
