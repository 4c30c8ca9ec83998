export { EditMemberScreen as default } from '../../../../../screens/members/MemberFormScreen';
