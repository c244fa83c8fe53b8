export { TrendsScreen as default } from '../../../features/stats/TrendsScreen.tsx';
