export { NewMemberScreen as default } from '../../../../screens/members/MemberFormScreen';
