import {useEffect} from 'react';
import type {FC, ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StyleSheet, View} from 'react-native';
import type {Size} from '../../../core/thermal/grid';
import {OVERHANG} from '../../../core/thermal/markers';
import {useServices, useStoreSelector} from '../../../store/hooks';
import {selectUnit} from '../../../store/settings';
import {Action} from '../../Action';
import {Readouts} from '../../thermal/Readouts';
import {useViewed, useViewfinder} from '../context';
import {strings} from '../strings';
import {PointGestures} from './PointGestures';
import {ScaleControl} from './ScaleControl';
import {Veil} from './Veil';

const ViewedReadouts: FC = () => (
  <Readouts
    readings={useViewed(({readings}) => readings)}
    withReference={useViewed(({choices}) => Boolean(choices.points.reference))}
    unit={useStoreSelector(selectUnit)}
  />
);

const Lost: FC = () => {
  const viewfinder = useViewfinder();
  return (
    <Veil text={strings.pictureLost}>
      <Action
        kind="contained"
        label={strings.retry}
        onPress={() => viewfinder.setPictureLost(false)}
      />
    </Veil>
  );
};

interface StageProps {
  /** Of the picture. */
  size: Size;
  /** Reports the room that there is for the picture. */
  onRoom: (room: Size) => void;
  onEditScale: () => void;
  /** Shown over the picture. */
  children: ReactNode;
}

/** The readings, and the picture as large as it can be beside its scale. */
export const Stage: FC<StageProps> = ({
  size,
  onRoom,
  onEditScale,
  children,
}) => {
  const viewfinder = useViewfinder();
  const {watchGraphics} = useServices().host;
  const isLost = useViewed(({isPictureLost}) => isPictureLost);

  useEffect(
    () => watchGraphics?.(() => viewfinder.setPictureLost(true)),
    [watchGraphics, viewfinder],
  );

  return (
    <>
      <ViewedReadouts />
      <View style={styles.stage}>
        <View
          testID="stage"
          style={styles.room}
          onLayout={({nativeEvent}) => onRoom(nativeEvent.layout)}>
          {size.width > 0 && !isLost && (
            <ErrorBoundary
              fallback={null}
              onError={() => viewfinder.setPictureLost(true)}>
              <PointGestures size={size} />
            </ErrorBoundary>
          )}
          {isLost ? <Lost /> : children}
        </View>
        <ScaleControl onEdit={onEditScale} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  stage: {flex: 1, minHeight: 0, flexDirection: 'row'},
  room: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: OVERHANG,
  },
});
