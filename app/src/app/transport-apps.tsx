export { TransportAppsScreen as default } from '../features/guides/transport-apps-screen';
