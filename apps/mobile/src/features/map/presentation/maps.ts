// Loaded on first use, and as one chunk: what two chunks share, the bundler
// moves into the code that runs at start-up.
export { RouteMap } from './route-map';

export { NetworkMap } from './map-page/network-map';
