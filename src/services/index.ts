export * from './services';
export { ServicesProvider, useServices } from './ServicesProvider';
