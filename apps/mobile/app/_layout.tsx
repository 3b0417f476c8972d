export { CrashScreen as ErrorBoundary } from '../src/features/navigation/crash-screen';
export { RootLayout as default } from '../src/features/navigation/root-layout';
