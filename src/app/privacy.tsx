export { PrivacyPage as default } from '../screens/about/PrivacyPage';
export { ErrorBoundary } from '../screens/recovery/RecoveryPage';
