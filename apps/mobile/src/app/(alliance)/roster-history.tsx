export { RosterHistoryScreen as default } from '../../features/members/history/RosterHistoryScreen.tsx';
