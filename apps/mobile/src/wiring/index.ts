export { type AppPorts, createServices, type Services } from './services';
export { ServicesProvider, useServices } from './services-provider';
