export { ShareHiveScreen as default } from '../../../features/hive/ShareHiveScreen.tsx';
