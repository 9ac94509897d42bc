export { WeakTopicsScreen as default } from '../../features/practice';
