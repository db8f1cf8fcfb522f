import { useEffect, useState, type PropsWithChildren } from 'react';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './services';

const MINUTE_MS = 60_000;

const [NowValueProvider, useNow] = createRequiredContext<Date>('NowProvider');
export { useNow };

/** Updates useNow on each full minute and on return to the foreground. */
export function NowProvider({ children }: PropsWithChildren) {
  const { clock, subscribeToForeground } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(
    () => subscribeToForeground(() => setNow(clock.now())),
    [clock, subscribeToForeground],
  );
  useEffect(() => {
    const timer = setTimeout(
      () => setNow(clock.now()),
      MINUTE_MS - (now.getTime() % MINUTE_MS),
    );
    return () => clearTimeout(timer);
  }, [clock, now]);

  return <NowValueProvider value={now}>{children}</NowValueProvider>;
}
