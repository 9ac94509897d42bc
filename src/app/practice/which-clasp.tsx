export { WhichClaspScreen as default } from '../../features/practice';
