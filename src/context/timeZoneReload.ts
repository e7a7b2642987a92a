import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { useEnvironment, useServices } from './services';

const useReloadBlockerCount = create(() => 0);

/** Postpones the reload while the caller holds state that exists only in memory. */
export function useReloadBlocker(isBlocking: boolean): void {
  useEffect(() => {
    if (!isBlocking) return undefined;
    useReloadBlockerCount.setState((count) => count + 1);
    return () => useReloadBlockerCount.setState((count) => count - 1);
  }, [isBlocking]);
}

/** Hermes keeps the time zone that it started with, so a new zone needs a new runtime. */
export function TimeZoneReloader(): null {
  const { applyTimeZoneChange } = useServices().adapters;
  const timeZone = useEnvironment((state) => state.region.timeZone);
  const [launchTimeZone] = useState(timeZone);
  const isReloadDue = useReloadBlockerCount((count) => count === 0 && timeZone !== launchTimeZone);
  useEffect(() => {
    if (isReloadDue) applyTimeZoneChange();
  }, [isReloadDue, applyTimeZoneChange]);
  return null;
}
