const neverSettles = () => new Promise(() => {});

/**
 * Wraps the storage adapters of one app process. After the kill no storage call of that process completes, so its
 * work stops between two statements or file operations, as it does when a phone ends an app.
 */
export function createKillableProcess(adapters) {
  let remainingCallCount = Infinity;
  let reportKill = () => {};

  function guardMethods(target, methodNames) {
    const guardMethod =
      (name) =>
      (...parameters) => {
        if (remainingCallCount-- > 0) return target[name](...parameters);
        reportKill();
        return neverSettles();
      };
    return { ...target, ...Object.fromEntries(methodNames.map((name) => [name, guardMethod(name)])) };
  }

  return {
    adapters: {
      ...adapters,
      openDatabase: async () => guardMethods(await adapters.openDatabase(), ['execute', 'run', 'getAll', 'getFirst']),
      files: guardMethods(adapters.files, ['writeBytes', 'move', 'remove']),
      secureStorage: guardMethods(adapters.secureStorage, ['setItem', 'removeItem']),
      keyValueStorage: guardMethods(adapters.keyValueStorage, ['setItem']),
    },

    /** Runs task, and kills the process after callCount storage calls or at the end of task. */
    async runUntilKilled(callCount, task) {
      remainingCallCount = callCount;
      const kill = new Promise((resolve) => (reportKill = resolve));
      await Promise.race([kill, task()]);
      remainingCallCount = 0;
    },
  };
}
