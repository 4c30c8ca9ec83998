export { default } from '../../../screens/GroupHomeScreen';
