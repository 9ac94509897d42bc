export { AboutScreen } from './AboutScreen';
export { DisclaimerGuard } from './DisclaimerGuard';
