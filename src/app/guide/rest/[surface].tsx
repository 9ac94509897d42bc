export { GuideRestScreen as default } from '../../../features/guide';
