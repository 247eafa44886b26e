import { useEffect, useRef, useState } from 'react';
import { ProgressDialog } from '../components/ProgressDialog';
import { useErrorHandler } from './useErrorHandler';

const INITIAL_PROGRESS = { label: 'Starting', completedCount: 0, totalCount: 0 };

/**
 * Runs one long task at a time behind a dialog with progress and Cancel. The screen renders `progressDialog`.
 * `runTask({ title, errorTitle }, task)` calls task({ signal, onProgress }) and resolves to its result, or to null
 * after a cancellation or after a failure, which it explains.
 */
export function useLongTask() {
  const handleError = useErrorHandler();
  const controllerRef = useRef(null);
  const [dialogProps, setDialogProps] = useState(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask({ title, errorTitle }, task) {
    if (controllerRef.current) return null;
    const controller = new AbortController();
    const onProgress = (progress) => setDialogProps((props) => ({ ...props, progress }));
    const onCancel = () => {
      controller.abort();
      setDialogProps((props) => props && { ...props, isCancelling: true });
    };
    controllerRef.current = controller;
    setDialogProps({ title, progress: INITIAL_PROGRESS, isCancelling: false, onCancel });
    try {
      return await task({ signal: controller.signal, onProgress });
    } catch (error) {
      if (!controller.signal.aborted) handleError(error, errorTitle);
      return null;
    } finally {
      controllerRef.current = null;
      setDialogProps(null);
    }
  }

  return { runTask, progressDialog: dialogProps && <ProgressDialog {...dialogProps} /> };
}
