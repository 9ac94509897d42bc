export { NameThatClassScreen as default } from '../../features/practice';
