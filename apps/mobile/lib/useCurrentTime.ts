import { useEffect, useState } from 'react';

import { useForegroundEffect } from './useForegroundEffect';

const MINUTE_MS = 60_000;

/** The current time, renewed at each full minute (so also at midnight) and on foreground. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), MINUTE_MS - (Date.now() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);
  useForegroundEffect(() => setNow(new Date()));

  return now;
}
