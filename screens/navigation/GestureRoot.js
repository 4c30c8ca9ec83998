// The root that a phone's gestures need.
export { GestureHandlerRootView as default } from 'react-native-gesture-handler';
