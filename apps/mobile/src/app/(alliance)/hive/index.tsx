export { HiveScreen as default } from '../../../features/hive/HiveScreen.tsx';
