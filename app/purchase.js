export { default } from '../screens/settings/PurchaseScreen';
