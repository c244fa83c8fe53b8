export { DataExportScreen as default } from '../../../features/account/DataExportScreen.tsx';
