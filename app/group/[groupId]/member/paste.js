export { default } from '../../../../screens/members/PasteNamesScreen';
