export { ReadingPage as default } from '../../screens/reading/ReadingPage';
export { ErrorBoundary } from '../../screens/recovery/RecoveryPage';
