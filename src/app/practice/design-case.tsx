export { DesignCaseScreen as default } from '../../features/practice';
