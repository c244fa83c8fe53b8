export { ShieldsScreen as default } from '../../../features/shields/ShieldsScreen.tsx';
