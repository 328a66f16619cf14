export { isEmergency } from './assistant/emergency';
export { mapLink } from './geo/map-link';
export { parseAmount } from './input/amount';
export { parsePhone } from './input/phone';
export { periodAt } from './time/period';
