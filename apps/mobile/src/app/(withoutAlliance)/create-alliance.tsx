export { CreateAllianceScreen as default } from '../../features/onboarding/CreateAllianceScreen.tsx';
