import type {ExportOptions} from '../export/projectZip';
import {writeProjectZip} from '../export/projectZip';
import {zipName} from '../export/zipName';
import type {ExportRecord} from '../model/exportRecord';
import {newId, timestamp} from '../model/stamps';
import type {Context} from './context';
import type {ExportResult} from './workspace';

/**
 * Writes a project's ZIP under a temporary name, moves it into a folder of its
 * own, so that no two exports collide, and then records it.
 */
export const exportProject = (
  {host, repository, housekeeper}: Context,
  projectId: string,
  options: ExportOptions,
): Promise<ExportResult> => {
  const id = newId();
  const folder = `exports/${id}`;

  const exportVia = async (draftPath: string): Promise<ExportResult> => {
    const rows = await repository.exports.readRows(projectId);
    const now = new Date();
    const snapshot = {...rows, exportedAt: timestamp(now)};
    const zip = await writeProjectZip(host, snapshot, draftPath, options);
    if (zip.outcome === 'damaged') {
      return zip;
    }
    const record: ExportRecord = {
      id,
      projectId,
      filePath: `${folder}/${zipName(rows.project, now)}`,
      createdAt: snapshot.exportedAt,
      sizeBytes: zip.sizeBytes,
    };
    const imageIds = rows.images
      .map(image => image.id)
      .filter(imageId => !options.leaveOut?.includes(imageId));
    await housekeeper.fill(folder, async () => {
      await host.files.move(draftPath, record.filePath);
      await repository.exports.add(record, folder, imageIds);
    });
    return {outcome: 'created', record, imageCount: imageIds.length};
  };

  return housekeeper.exclusively(() => housekeeper.withScratchFile(exportVia));
};
