import {useState} from 'react';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, IconButton} from 'react-native-paper';
import {Confirm} from '../../components/Confirm';
import {Group} from '../../components/Group';
import {Row} from '../../components/Row';
import {formatMoment, formatFileSize, joinParts} from '../../helpers/format';
import {TOUCH, useRoles} from '../../helpers/theme';
import {records} from '../../store/records';
import {strings} from './strings';
import {useShare} from './useShare';

/** Every ZIP of the project that is still here, to share again or to delete. */
export const StoredZips: FC<{projectId: string}> = ({projectId}) => {
  const share = useShare();
  const {muted} = useRoles();
  const zips = records.useExportsQuery(projectId).data ?? [];
  const [deleteExport] = records.useDeleteExportMutation();
  const [doomed, setDoomed] = useState<string>();

  return (
    <>
      {zips.length > 0 && <Group title={strings.stored} />}
      {zips.map(({id, filePath, createdAt, sizeBytes}) => (
        <Row
          key={id}
          title={filePath.slice(filePath.lastIndexOf('/') + 1)}
          lines={[
            joinParts(formatFileSize(sizeBytes), formatMoment(createdAt)),
          ]}
          leading={<Icon source="share-variant" size={24} color={muted} />}
          trailing={
            <IconButton
              icon="trash-can-outline"
              accessibilityLabel={strings.deleteZip}
              onPress={() => setDoomed(id)}
              style={styles.delete}
            />
          }
          onPress={() => share(filePath)}
        />
      ))}
      {doomed && (
        <Confirm
          title={strings.deleteTitle}
          message={strings.deleteMessage}
          onConfirm={() => {
            setDoomed(undefined);
            void deleteExport(doomed);
          }}
          onCancel={() => setDoomed(undefined)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  delete: {width: TOUCH, height: TOUCH, margin: 0},
});
