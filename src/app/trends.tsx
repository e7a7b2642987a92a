export { TrendsPage as default } from '../screens/trends/TrendsPage';
export { ErrorBoundary } from '../screens/recovery/RecoveryPage';
