export { default } from '../../screens/GroupFormScreen';
