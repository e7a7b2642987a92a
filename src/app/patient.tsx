export { PatientPage as default } from '../screens/report/PatientPage';
export { ErrorBoundary } from '../screens/recovery/RecoveryPage';
