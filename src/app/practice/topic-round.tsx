export { TopicRoundScreen as default } from '../../features/practice';
