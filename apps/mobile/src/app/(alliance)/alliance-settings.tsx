export { AllianceSettingsScreen as default } from '../../features/alliance/AllianceSettingsScreen.tsx';
