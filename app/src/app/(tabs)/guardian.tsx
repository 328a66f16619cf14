export { GuardianScreen as default } from '../../features/guardian/guardian-screen';
