export { TaxiCardScreen as default } from '../features/wayfinding/taxi-card-screen';
