export { EditSessionScreen as default } from '../../../../../screens/sessions/SessionFormScreen';
