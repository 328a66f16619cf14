export { AlertPreviewScreen as default } from '../features/check-in/alert-preview-screen';
