export { default } from '../../../../../screens/members/MergeScreen';
