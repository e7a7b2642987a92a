export { SettingsPage as default } from '../screens/settings/SettingsPage';
export { ErrorBoundary } from '../screens/recovery/RecoveryPage';
