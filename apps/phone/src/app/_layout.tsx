export { CrashScreen as ErrorBoundary } from '../features/shell/CrashScreen';
export { RootLayout as default } from '../features/shell/RootLayout';

/** Keeps the tabs below a screen that a link opens directly. */
export const unstable_settings = { anchor: '(tabs)' };
