import { useMutation } from '@tanstack/react-query';
import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';

const RESEND_DELAY_SECONDS = 60;

/**
 * Requests another code, at most once in RESEND_DELAY_SECONDS. The countdown starts when it mounts.
 * @param {{ email: string, onSuccess: () => void, onError: (error: Error) => void }} props
 */
export function ResendCodeButton({ email, onSuccess, onError }) {
  const styles = useStyles();
  const { adapters, sync } = useServices();
  const { clock } = adapters;
  const [sentAt, setSentAt] = useState(clock.now);
  const [now, setNow] = useState(sentAt);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.floor(Math.max(now - sentAt, 0) / millisecondsInSecond);
  const isWaiting = remainingSeconds > 0;

  // Each tick reads the clock, so that the time spent in the mail app counts.
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(() => setNow(clock.now()), millisecondsInSecond);
    return () => clearInterval(timer);
  }, [clock, isWaiting]);

  const codeRequest = useMutation({
    mutationFn: () => sync.requestCode(email),
    onSuccess: () => setSentAt(clock.now()),
  });

  if (isWaiting) {
    return (
      <AppText color="textSecondary" align="center" style={styles.countdown}>
        {`Send a new code in ${remainingSeconds} s`}
      </AppText>
    );
  }
  return (
    <Button
      title="Send a new code"
      variant="text"
      isLoading={codeRequest.isPending}
      onPress={() => codeRequest.mutate(undefined, { onSuccess, onError })}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  countdown: { paddingVertical: spacing.lg - 1, fontVariant: ['tabular-nums'] },
}));
