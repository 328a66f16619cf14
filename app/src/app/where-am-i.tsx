export { WhereAmIScreen as default } from '../features/wayfinding/where-am-i-screen';
