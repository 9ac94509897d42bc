export { ApproveOrReturnScreen as default } from '../../features/practice';
