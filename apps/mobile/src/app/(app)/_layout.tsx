export { SignedInLayout as default } from '@/shell/signed-in-layout';

export const unstable_settings = { anchor: '(tabs)' };
