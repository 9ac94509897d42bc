export { AboutScreen as default } from '../features/disclaimer';
