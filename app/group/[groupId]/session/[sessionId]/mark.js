export { default } from '../../../../../screens/sessions/MarkManuallyScreen';
