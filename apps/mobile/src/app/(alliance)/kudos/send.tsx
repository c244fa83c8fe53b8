export { SendKudosScreen as default } from '../../../features/kudos/SendKudosScreen.tsx';
