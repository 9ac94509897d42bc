export { GuideTopicScreen as default } from '../../features/guide';
