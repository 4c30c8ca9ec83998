export { default } from '../../../../../screens/sessions/FullScreenCodeScreen';
