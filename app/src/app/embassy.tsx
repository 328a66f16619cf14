export { EmbassyScreen as default } from '../features/help/embassy-screen';
