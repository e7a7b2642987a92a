export { TargetEditorPage as default } from '../screens/targets/TargetEditorPage';
export { ErrorBoundary } from '../screens/recovery/RecoveryPage';
