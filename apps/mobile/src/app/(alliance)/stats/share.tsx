export { ShareRecapScreen as default } from '../../../features/stats/ShareRecapScreen.tsx';
