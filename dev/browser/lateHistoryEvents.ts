// expo-router waits 100 ms for the popstate event of its own `history.go` call.
const ROUTER_TIMEOUT_MS = 99;

let isTraversalPending = false;

/** True from the router's `history.go` call until its popstate event. */
export function isRouterTraversalPending(): boolean {
  return isTraversalPending;
}

/**
 * On a busy computer that event comes later. The router then takes it for the browser's Back
 * button and remounts every screen, which loses a search or an Undo. Phones have no such code.
 */
export function ignoreLateHistoryEvents(): void {
  const traverseHistory = history.go.bind(history);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isEventLate = false;
  history.go = (delta) => {
    timer = setTimeout(() => (isEventLate = true), ROUTER_TIMEOUT_MS);
    isTraversalPending = true;
    traverseHistory(delta);
  };
  addEventListener('popstate', (event) => {
    if (isEventLate) event.stopImmediatePropagation();
    isEventLate = false;
    isTraversalPending = false;
    clearTimeout(timer);
  });
}
