import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

const DRAFT_PATH_PATTERN = /^\/(log|reading|target-editor|import|patient)\b/;

/**
 * Makes the browser's Back button act as a phone's back action on a screen that holds a draft.
 * The router would restore an earlier state instead, which no screen can prevent.
 */
export function BackButtonListener(): null {
  const pathname = usePathname();
  const isBackFromDraft = useEffectEvent(
    ({ navigationType, destination }: NavigateEvent) =>
      navigationType === 'traverse' &&
      destination.sameDocument &&
      destination.index < (navigation.currentEntry?.index ?? 0) &&
      // When the router itself goes back, it has left the screen before the URL changes.
      location.pathname === pathname &&
      DRAFT_PATH_PATTERN.test(pathname),
  );
  useEffect(() => {
    let draftEntry: { state: unknown; url: string } | undefined;
    const rememberDraftEntry = (event: NavigateEvent): void => {
      draftEntry = isBackFromDraft(event)
        ? { state: history.state, url: location.href }
        : undefined;
    };
    const dispatchBackAction = (event: PopStateEvent): void => {
      if (!draftEntry) return;
      // The router mounts after start-up, so its listener comes after this one.
      event.stopImmediatePropagation();
      history.pushState(draftEntry.state, '', draftEntry.url);
      router.back();
    };

    const controller = new AbortController();
    const { signal } = controller;
    window.navigation?.addEventListener('navigate', rememberDraftEntry, { signal });
    window.addEventListener('popstate', dispatchBackAction, { signal });
    return () => controller.abort();
  }, []);
  return null;
}
