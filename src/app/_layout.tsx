export { RootLayout as default } from '@/components/navigation/root-layout';
export { CrashScreen as ErrorBoundary } from '@/components/navigation/crash-screen';
