export { createServices } from './services';
export { ServicesProvider, useServices } from './services-provider';
