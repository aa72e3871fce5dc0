import type {FC, ReactNode} from 'react';
import {ActivityIndicator, Icon} from 'react-native-paper';
import {zipFileName} from '../../core/model/exportRecord';
import {useRoles} from '../../helpers/theme';
import {Row} from '../Row';
import {useStoredZip} from './useStoredZip';

interface ZipRowProps {
  filePath: string;
  lines?: string[];
  trailing?: ReactNode;
}

/** A stored ZIP, which a tap checks and shares. */
export const ZipRow: FC<ZipRowProps> = ({filePath, lines = [], trailing}) => {
  const {isSharing, share} = useStoredZip(filePath);
  const {muted} = useRoles();
  return (
    <Row
      title={zipFileName(filePath)}
      lines={lines}
      leading={
        isSharing ? (
          <ActivityIndicator size={24} color={muted} />
        ) : (
          <Icon source="share-variant" size={24} color={muted} />
        )
      }
      trailing={trailing}
      onPress={share}
    />
  );
};
