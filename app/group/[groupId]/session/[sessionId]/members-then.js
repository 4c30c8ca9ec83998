export { default } from '../../../../../screens/sessions/MembersThenScreen';
