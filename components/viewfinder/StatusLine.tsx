import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {describeOutOfRange} from '../../core/thermal/figures';
import {bothReadSamePart} from '../../core/workspace/aiming/parts';
import {CHROME, RADIUS} from '../../helpers/theme';
import {useStoreSelector} from '../../store/hooks';
import {selectUnit} from '../../store/settings';
import {Action} from '../Action';
import {ChromeText} from '../ChromeText';
import {strings} from '../strings';
import {RangeNote} from '../thermal/RangeNote';
import {useNotice} from '../useNotice';
import {useViewed} from './context';
import {strings as ownStrings} from './strings';

const Warning: FC = () => {
  const unit = useStoreSelector(selectUnit);
  const text = useViewed(
    ({readings}) => readings && describeOutOfRange(readings, unit),
  );
  const isSamePart = useViewed(
    ({analysis}) =>
      analysis &&
      bothReadSamePart(analysis.subject.grid, analysis.points, analysis.places),
  );
  return <RangeNote text={isSamePart ? ownStrings.samePart : text} />;
};

/** The toast of a screen on which nothing may cover the picture or its keys. */
export const StatusLine: FC = () => {
  const {notice, dismiss} = useNotice();
  return (
    <View style={styles.line}>
      {notice ? (
        <View role="alert" aria-live="polite" style={styles.notice}>
          <ChromeText numberOfLines={0} style={styles.text}>
            {notice.text}
          </ChromeText>
          {notice.problem && (
            <Action
              kind="text"
              label={strings.dismiss}
              textColor={CHROME.ground}
              onPress={dismiss}
            />
          )}
        </View>
      ) : (
        <Warning />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    minHeight: 26,
    justifyContent: 'center',
    paddingHorizontal: 4,
    pointerEvents: 'box-none',
  },
  notice: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingVertical: 1,
    marginVertical: 3,
    borderRadius: RADIUS,
    backgroundColor: CHROME.text,
  },
  text: {flexShrink: 1, color: CHROME.ground, textAlign: 'center'},
});
