export { AboutPage as default } from '../screens/about/AboutPage';
export { ErrorBoundary } from '../screens/recovery/RecoveryPage';
