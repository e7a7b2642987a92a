import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { routeContext } from '../routeContext';

// Lets Home draw first, and lets a tap through between two steps.
const STEP_DELAY_MS = 100;
const FREQUENT_ROUTE_PATHS = ['./history.tsx', './trends.tsx', './report.tsx'];

/** Mounts Log out of view while Home is open. Each visit uses up that instance and its draft. */
function useLogPrefetch(): void {
  const pathname = usePathname();
  const isPrefetchedRef = useRef(false);
  useEffect(() => {
    if (pathname === '/log') isPrefetchedRef.current = false;
    if (pathname !== '/' || isPrefetchedRef.current) return undefined;
    const timer = setTimeout(() => {
      router.prefetch('/log');
      isPrefetchedRef.current = true;
    }, STEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [pathname]);
}

/** The router would otherwise evaluate a route's modules during the tap that first opens it. */
function useRouteEvaluation(): void {
  useEffect(() => {
    const timers = FREQUENT_ROUTE_PATHS.map((path, index) =>
      setTimeout(() => routeContext(path), (index + 2) * STEP_DELAY_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, []);
}

export function ScreenPreloader(): null {
  useLogPrefetch();
  useRouteEvaluation();
  return null;
}
