export { StayScreen as default } from '../features/wayfinding/stay-screen';
