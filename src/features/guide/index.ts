export { GuideIndexScreen } from './GuideIndexScreen';
export {
  GuideClaspScreen,
  GuideConnectorScreen,
  GuideRestScreen,
  GuideRuleScreen,
  GuideTopicScreen,
} from './routeScreens';
