export { TurnsScreen as default } from '../../../features/train/TurnsScreen.tsx';
