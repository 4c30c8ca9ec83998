export { default } from '../../screens/navigation/MainTabs';
