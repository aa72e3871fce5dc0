import type {FC, ReactNode} from 'react';
import {ActivityIndicator, Icon} from 'react-native-paper';
import {zipFileName} from '../../core/model/exportRecord';
import {useRoles} from '../../helpers/theme';
import {Row} from '../Row';
import {strings} from './strings';
import {useStoredZip} from './useStoredZip';

interface ZipRowProps {
  filePath: string;
  lines?: string[];
  trailing?: ReactNode;
}

/** A stored ZIP, which a tap checks and shares. A fault then stays in its row. */
export const ZipRow: FC<ZipRowProps> = ({filePath, lines = [], trailing}) => {
  const {fault, isSharing, share} = useStoredZip(filePath);
  const {muted, error} = useRoles();
  return (
    <Row
      title={zipFileName({filePath})}
      // In the last line's place, so that no row moves under the finger.
      lines={fault ? [...lines.slice(0, -1), strings.fault(fault)] : lines}
      leading={
        isSharing ? (
          <ActivityIndicator size={24} color={muted} />
        ) : (
          <Icon
            source={fault ? 'alert-circle-outline' : 'share-variant'}
            size={24}
            color={fault ? error : muted}
          />
        )
      }
      trailing={trailing}
      onPress={share}
    />
  );
};
