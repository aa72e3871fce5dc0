import type {FC} from 'react';
import {View} from 'react-native';
import {StoredPicture} from './StoredPicture';

export const Thumbnail: FC<{path: string | null; side: number}> = ({
  path,
  side,
}) => (
  <View style={{width: side, height: side}}>
    <StoredPicture path={path} />
  </View>
);
