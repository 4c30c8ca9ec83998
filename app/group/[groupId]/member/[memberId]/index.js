export { default } from '../../../../../screens/members/MemberDetailScreen';
