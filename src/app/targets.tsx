export { TargetsPage as default } from '../screens/targets/TargetsPage';
export { ErrorBoundary } from '../screens/recovery/RecoveryPage';
