export { AllianceScreen as default } from '../../../features/alliance/AllianceScreen.tsx';
