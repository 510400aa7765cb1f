export { ErrorScreen as ErrorBoundary } from '../screens/shell/error-screen.tsx';
export { RootLayout as default } from '../screens/shell/root-layout.tsx';
