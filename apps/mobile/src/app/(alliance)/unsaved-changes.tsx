export { UnsavedChangesScreen as default } from '../../features/shell/UnsavedChangesScreen.tsx';
