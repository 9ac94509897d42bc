export { DesignerScreen as default } from '../../../features/designer';
