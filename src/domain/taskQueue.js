/** A rejection handler for a promise whose failure is handled elsewhere or does not matter. */
export function ignoreError() {}

/** Returns enqueueTask(task), which runs task after all earlier tasks have settled and returns its result. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return (task) => {
    const result = lastTask.then(() => task());
    lastTask = result.catch(ignoreError);
    return result;
  };
}
