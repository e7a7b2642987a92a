export { SourcesPage as default } from '../screens/about/SourcesPage';
export { ErrorBoundary } from '../screens/recovery/RecoveryPage';
