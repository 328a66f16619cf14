export { PinScreen as default } from '../features/check-in/pin-screen';
