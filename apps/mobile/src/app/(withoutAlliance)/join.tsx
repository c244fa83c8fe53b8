export { JoinScreen as default } from '../../features/onboarding/JoinScreen.tsx';
