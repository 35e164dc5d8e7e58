export { CrashScreen as ErrorBoundary } from '../src/screens/errors/CrashScreen';
export { RootLayout as default } from '../src/screens/layouts/RootLayout';
