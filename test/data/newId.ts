export { newId } from '../../src/platform/newId.web';
