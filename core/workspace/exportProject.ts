import noop from 'lodash-es/noop';
import {checkZip} from '../export/checkZip';
import type {ContentsOptions} from '../export/contents';
import {fingerprintOf, gatherContents} from '../export/contents';
import type {Damage} from '../export/manifest';
import {writeProjectZip} from '../export/projectZip';
import {zipName} from '../export/zipName';
import type {ExportRecord} from '../model/exportRecord';
import {newId, timestamp} from '../model/stamps';
import {zipFolder} from '../storage/folders';
import {withScratchFile} from '../storage/scratch';
import type {Workspace} from './workspace';

export interface ExportOptions extends Omit<ContentsOptions, 'exportedAt'> {
  /** The user has agreed to a ZIP that lacks what is damaged. */
  acceptDamage?: boolean;
}

export type ExportResult =
  /** With `unchanged`, the latest ZIP held all of it, and passed its check. */
  | {outcome: 'created' | 'unchanged'; record: ExportRecord; damaged: Damage[]}
  /** No ZIP was made. */
  | {outcome: 'damaged'; damaged: Damage[]};

/** The part of an export's time that goes into checking its files. */
const CHECKING = 0.25;

/**
 * Writes a project's ZIP under a temporary name, moves it into a folder of its
 * own, so that no two exports collide, and then records it.
 */
export const exportProject = (
  {host, zips, housekeeper}: Workspace,
  projectId: string,
  {unit, acceptDamage, onProgress = noop}: ExportOptions,
): Promise<ExportResult> =>
  housekeeper.exclusively(async () => {
    const {files} = host;
    const now = new Date();
    const rows = await zips.readRows(projectId);
    const contents = await gatherContents(files, rows, {
      unit,
      exportedAt: timestamp(now),
      onProgress: done => onProgress(done * CHECKING),
    });
    const {damaged, images, exportedAt} = contents.manifest;
    if (damaged.length > 0 && !acceptDamage) {
      return {outcome: 'damaged', damaged};
    }

    const fingerprint = fingerprintOf(contents, host.viewerTemplate);
    const [latest] = await zips.list(projectId);
    if (
      latest?.fingerprint === fingerprint &&
      !(await checkZip(files, latest.filePath))
    ) {
      return {outcome: 'unchanged', record: latest, damaged};
    }

    return withScratchFile(files, async draftPath => {
      const id = newId();
      const record: ExportRecord = {
        id,
        projectId,
        filePath: `${zipFolder(id)}/${zipName(rows.project, now)}`,
        createdAt: exportedAt,
        sizeBytes: await writeProjectZip(host, contents, draftPath, done =>
          onProgress(CHECKING + done * (1 - CHECKING)),
        ),
        imageCount: images.length,
        fingerprint,
      };
      await housekeeper.fill(zipFolder(id), async () => {
        await files.move(draftPath, record.filePath);
        await zips.add(record, zipFolder(id));
      });
      onProgress(1);
      return {outcome: 'created', record, damaged};
    });
  });
