export { default } from '../screens/navigation/Root';
export { default as ErrorBoundary } from '../screens/CrashScreen';
