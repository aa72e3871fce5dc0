import {useDispatch, useSelector} from 'react-redux';
import type {StoreDispatch, StoreState} from './createStore';
import type {Services} from './services';

export const useStoreDispatch = useDispatch.withTypes<StoreDispatch>();
export const useStoreSelector = useSelector.withTypes<StoreState>();

export const useServices = (): Services =>
  useStoreDispatch()((_dispatch, _getState, services) => services);
