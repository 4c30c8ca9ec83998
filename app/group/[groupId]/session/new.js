export { NewSessionScreen as default } from '../../../../screens/sessions/SessionFormScreen';
