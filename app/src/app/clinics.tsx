export { ClinicsScreen as default } from '../features/help/clinics-screen';
