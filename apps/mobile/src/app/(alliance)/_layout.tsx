export { AllianceLayout as default } from '../../features/shell/AllianceLayout.tsx';

// A deep link opens on top of the tabs, so that it has somewhere to go back to.
export const unstable_settings = { anchor: '(tabs)' };
