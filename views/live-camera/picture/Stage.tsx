import {useState} from 'react';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ViewStyle} from 'react-native';
import {Readouts} from '../../../components/thermal/Readouts';
import type {Size} from '../../../core/thermal/grid';
import {useStoreSelector} from '../../../store/hooks';
import {selectUnit} from '../../../store/settings';
import {useReadings, useSession} from '../useSession';
import {Extremes} from './Extremes';
import {LivePicture} from './LivePicture';
import {LiveScale} from './LiveScale';
import {NotLive} from './NotLive';
import {Spot} from './Spot';

const SCALE_WIDTH = 64;

const LiveReadouts: FC = () => (
  <Readouts readings={useReadings()} unit={useStoreSelector(selectUnit)} />
);

/** The readings, and the picture as large as its proportions allow. */
export const Stage: FC<{onEditScale: () => void}> = ({onEditScale}) => {
  const [room, setRoom] = useState<Size>({width: 0, height: 0});
  const ratio = useSession(({frame}) =>
    frame ? frame.grid.width / frame.grid.height : 1,
  );
  const width = Math.min(room.width, room.height * ratio);
  const size = {width, height: width / ratio};
  // Where there is room to spare, the picture steps out from under the scale.
  const spare = room.width - width;
  const frameStyle: ViewStyle = {
    ...size,
    position: 'absolute',
    left: Math.max(spare - SCALE_WIDTH, 0) / 2,
    top: (room.height - size.height) / 2,
  };

  return (
    <>
      <LiveReadouts />
      <View
        testID="stage"
        style={styles.stage}
        onLayout={({nativeEvent}) => setRoom(nativeEvent.layout)}>
        {width > 0 && (
          <View style={frameStyle}>
            <LivePicture {...size} />

            <Spot {...size} />
          </View>
        )}
        <LiveScale onEdit={onEditScale} />
        {/* Over the scale, which must not hide the hottest pixel. */}
        <View style={[styles.markers, frameStyle]}>
          <Extremes {...size} />
        </View>
        <NotLive />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  stage: {flex: 1, overflow: 'hidden'},
  markers: {pointerEvents: 'none'},
});
