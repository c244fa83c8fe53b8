export { PendingScreen as default } from '../features/onboarding/PendingScreen.tsx';
