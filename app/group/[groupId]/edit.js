export { EditGroupScreen as default } from '../../../screens/GroupFormScreen';
