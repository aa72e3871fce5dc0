export {createPhoneHost as createHost} from './phone/host';
