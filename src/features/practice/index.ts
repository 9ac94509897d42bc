export { DesignCaseScreen } from './designCase/DesignCaseScreen';
export { PracticeHubScreen } from './hub/PracticeHubScreen';
export { ApproveOrReturnScreen, TopicRoundScreen, WhichClaspScreen } from './round/exerciseScreens';
export { NameThatClassScreen } from './timedRound/NameThatClassScreen';
export { WeakTopicsScreen } from './topics/WeakTopicsScreen';
