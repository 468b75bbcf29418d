export { shareSaved } from './savedTable';
