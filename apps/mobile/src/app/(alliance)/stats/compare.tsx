export { CompareScreen as default } from '../../../features/stats/CompareScreen.tsx';
