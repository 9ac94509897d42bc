export { GuideRuleScreen as default } from '../../../features/guide';
