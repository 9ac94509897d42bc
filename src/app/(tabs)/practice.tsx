export { PracticeHubScreen as default } from '../../features/practice';
