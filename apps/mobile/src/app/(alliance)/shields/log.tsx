export { LogShieldScreen as default } from '../../../features/shields/LogShieldScreen.tsx';
