export { LogPage as default } from '../screens/log/LogPage';
export { ErrorBoundary } from '../screens/recovery/RecoveryPage';
