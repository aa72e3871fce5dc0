import {useState} from 'react';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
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
  const marginRight = Math.min(room.width - width, SCALE_WIDTH);

  return (
    <>
      <LiveReadouts />
      <View
        testID="stage"
        style={styles.stage}
        onLayout={({nativeEvent}) => setRoom(nativeEvent.layout)}>
        {width > 0 && (
          <View style={[size, {marginRight}]}>
            <LivePicture {...size} />
            <Extremes {...size} />
            <Spot {...size} />
          </View>
        )}
        <NotLive />
        <LiveScale onEdit={onEditScale} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
