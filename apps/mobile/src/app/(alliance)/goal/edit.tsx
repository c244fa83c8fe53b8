export { GoalFormScreen as default } from '../../../features/goal/GoalFormScreen.tsx';
