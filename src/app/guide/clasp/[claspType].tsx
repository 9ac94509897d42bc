export { GuideClaspScreen as default } from '../../../features/guide';
