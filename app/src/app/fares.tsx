export { FaresScreen as default } from '../features/fares/fares-screen';
