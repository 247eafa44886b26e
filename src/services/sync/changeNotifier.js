const MIN_INTERVAL_MS = 1000;

/** Refreshes the open screens during a sync, at most once per MIN_INTERVAL_MS unless flushed. */
export function createChangeNotifier({ adapters: { clock }, notebook }) {
  let hasChange = false;
  let lastFlushTime = clock.now();

  function flush() {
    lastFlushTime = clock.now();
    if (!hasChange) return;
    hasChange = false;
    notebook.emitChange('sync');
  }

  return {
    flush,
    reportChange() {
      hasChange = true;
      if (clock.now() - lastFlushTime >= MIN_INTERVAL_MS) flush();
    },
  };
}
