export { BlockedAuthorsScreen as default } from '../../features/contributions/reviews/blocked-authors-screen';
