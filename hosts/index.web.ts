export {createHost} from './web/host';
