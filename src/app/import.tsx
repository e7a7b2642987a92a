export { ImportPage as default } from '../screens/import/ImportPage';
export { ErrorBoundary } from '../screens/recovery/RecoveryPage';
