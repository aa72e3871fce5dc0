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

/** Writes a project's ZIP into a folder of its own, so that no two collide, and records it. */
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

    const id = newId();
    const folder = zipFolder(id);
    const filePath = `${folder}/${zipName(rows.project, now)}`;
    return housekeeper.fill(folder, async () => {
      const record: ExportRecord = {
        id,
        projectId,
        filePath,
        createdAt: exportedAt,
        sizeBytes: await writeProjectZip(host, contents, filePath, done =>
          onProgress(CHECKING + done * (1 - CHECKING)),
        ),
        imageCount: images.length,
        fingerprint,
      };
      await zips.add(record, folder);
      onProgress(1);
      return {outcome: 'created', record, damaged};
    });
  });
