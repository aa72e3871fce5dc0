import {Platform} from 'react-native';
import type {PositionService} from '../../core/model/location';
import {createAndroidPositions} from './positionAndroid';
import {createIosPositions} from './positionIos';

/** The library behaves too differently on the two platforms for one adapter. */
export const createPositionService = (): PositionService =>
  Platform.OS === 'ios' ? createIosPositions() : createAndroidPositions();
