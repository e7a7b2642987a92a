import { router } from 'expo-router';
import { isRouterTraversalPending } from './lateHistoryEvents';

const DRAFT_PATH_PATTERN = /^\/(log|reading|target-editor|import|patient)\b/;

function isBackFromDraft({ navigationType, destination }: NavigateEvent): boolean {
  return (
    navigationType === 'traverse' &&
    destination.sameDocument &&
    destination.index < (navigation.currentEntry?.index ?? 0) &&
    !isRouterTraversalPending() &&
    DRAFT_PATH_PATTERN.test(location.pathname)
  );
}

/**
 * Makes the browser's Back button act as a phone's back action on a screen that holds a draft.
 * The router would restore an earlier state instead, which no screen can prevent.
 */
export function mapBackButtonToBackAction(): void {
  let draftEntry: { state: unknown; url: string } | undefined;
  window.navigation?.addEventListener('navigate', (event) => {
    draftEntry = isBackFromDraft(event) ? { state: history.state, url: location.href } : undefined;
  });
  // The router mounts later, so its listener comes after this one.
  addEventListener('popstate', (event) => {
    if (!draftEntry) return;
    event.stopImmediatePropagation();
    history.pushState(draftEntry.state, '', draftEntry.url);
    router.back();
  });
}
