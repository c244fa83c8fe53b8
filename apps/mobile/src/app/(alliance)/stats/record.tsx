export { StormRecordScreen as default } from '../../../features/stats/StormRecordScreen.tsx';
