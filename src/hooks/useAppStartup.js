import { useEffect, useState } from 'react';
import { openApp } from '../openApp';

/** Opens the notebook. Returns `{ services, error, retry }`, with neither services nor error while it opens. */
export function useAppStartup(adapters) {
  const [result, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    openApp(adapters).then(
      (services) => setResult({ services }),
      (error) => setResult({ error }),
    );
  }, [adapters, attemptCount]);

  function retry() {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  return { ...result, retry };
}
