export { MemberLayout as default } from '../../src/features/navigation/member-layout';

// Puts the tabs below a screen that a link or a notification opens, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };
