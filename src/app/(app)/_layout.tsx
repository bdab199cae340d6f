export { SignedInLayout as default } from '@/shell/SignedInLayout';
export { RenderErrorScreen as ErrorBoundary } from '@/shell/FailureScreens';

/** Puts the tabs under a screen that a link opens, so that Back leads to Today. */
export const unstable_settings = { anchor: '(tabs)' };
