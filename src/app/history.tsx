export { HistoryPage as default } from '../screens/history/HistoryPage';
export { ErrorBoundary } from '../screens/recovery/RecoveryPage';
