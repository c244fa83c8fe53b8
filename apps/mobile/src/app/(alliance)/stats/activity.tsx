export { FallingActivityScreen as default } from '../../../features/stats/FallingActivityScreen.tsx';
