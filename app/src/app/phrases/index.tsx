export { PhrasesScreen as default } from '../../features/phrases/phrases-screen';
