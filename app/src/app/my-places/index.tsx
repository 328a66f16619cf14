export { MyPlacesScreen as default } from '../../features/contributions/my-places-screen';
