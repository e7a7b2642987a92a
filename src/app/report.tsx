export { ReportPage as default } from '../screens/report/ReportPage';
export { ErrorBoundary } from '../screens/recovery/RecoveryPage';
