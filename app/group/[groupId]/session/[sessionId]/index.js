export { default } from '../../../../../screens/sessions/SessionScreen';
