export { KudosScreen as default } from '../../../features/kudos/KudosScreen.tsx';
