export { EmergencyNumbersScreen as default } from '../features/help/emergency-numbers-screen';
