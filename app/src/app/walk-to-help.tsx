export { WalkToHelpScreen as default } from '../features/wayfinding/walk-to-help-screen';
