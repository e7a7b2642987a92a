export { NotFoundPage as default } from '../screens/recovery/RecoveryPage';
