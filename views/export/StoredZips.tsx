import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from 'react-native-paper';
import {Group} from '../../components/Group';
import {useConfirm} from '../../components/useConfirm';
import {ZipRow} from '../../components/zips/ZipRow';
import {countOf} from '../../core/model/countOf';
import type {ExportRecord} from '../../core/model/exportRecord';
import {zipFileName} from '../../core/model/exportRecord';
import {formatSiteSecond} from '../../core/model/facts';
import {formatFileSize, joinParts} from '../../helpers/format';
import {TOUCH} from '../../helpers/theme';
import {records} from '../../store/records';
import {strings} from './strings';

/** To the second, since the names of one day's ZIPs are all alike. */
const timeOf = ({createdAt}: ExportRecord): string =>
  createdAt ? formatSiteSecond(createdAt) : '';

const contentsOf = ({imageCount, sizeBytes}: ExportRecord): string =>
  joinParts(
    imageCount === null ? '' : countOf(imageCount, 'image'),
    formatFileSize(sizeBytes),
  );

/** Every ZIP of the project that is still here, to share again or to delete. */
export const StoredZips: FC<{zips: ExportRecord[]}> = ({zips}) => {
  const [deleteZip] = records.useDeleteZipMutation();
  const [ask, dialog] = useConfirm();
  const askToDelete = (zip: ExportRecord) =>
    ask(() => deleteZip(zip.id), {
      title: strings.deleteTitle(zipFileName(zip.filePath)),
      message: `${joinParts(timeOf(zip), contentsOf(zip))}\n\n${strings.deleteMessage}`,
    });

  return (
    <>
      {zips.length > 0 && <Group title={strings.stored} />}
      {zips.map((zip, index) => (
        <ZipRow
          key={zip.id}
          filePath={zip.filePath}
          lines={[
            joinParts(index === 0 ? strings.latest : '', timeOf(zip)),
            contentsOf(zip),
          ]}
          trailing={
            <IconButton
              icon="trash-can-outline"
              accessibilityLabel={strings.deleteZip}
              onPress={() => askToDelete(zip)}
              style={styles.delete}
            />
          }
        />
      ))}
      {dialog}
    </>
  );
};

const styles = StyleSheet.create({
  delete: {width: TOUCH, height: TOUCH, margin: 0},
});
