export { createDeviceServices } from './deviceServices';
