export { HomePage as default } from '../screens/home/HomePage';
export { ErrorBoundary } from '../screens/recovery/RecoveryPage';
