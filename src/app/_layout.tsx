export { RootStack as default } from '@/components/navigation/root-stack';
export { ErrorScreen as ErrorBoundary } from '@/components/status/error-screen';

// A deep link opens above the tabs, so Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };
