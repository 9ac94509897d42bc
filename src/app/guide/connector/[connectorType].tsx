export { GuideConnectorScreen as default } from '../../../features/guide';
