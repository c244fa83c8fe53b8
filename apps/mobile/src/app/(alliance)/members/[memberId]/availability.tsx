export { StandingAvailabilityScreen as default } from '../../../../features/signups/StandingAvailabilityScreen.tsx';
