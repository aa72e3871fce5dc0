import sortBy from 'lodash-es/sortBy';
import {isDatabaseFailure, messageOf} from '../../core/errors';
import {describeDamage} from '../../core/export/manifest';
import type {Host} from '../../core/host';
import {countOf} from '../../core/model/countOf';
import {zipFileName} from '../../core/model/exportRecord';
import type {ProjectSummary} from '../../core/model/project';
import {describeProjectDamage} from '../../core/model/project';
import {blankProject, shownName} from '../../core/model/projectSchema';
import {FACTORY_RADIOMETRY} from '../../core/thermal/radiometry';
import {exportProject} from '../../core/workspace/exportProject';
import {rescueFiles} from '../../core/workspace/rescue';
import type {Workspace} from '../../core/workspace/workspace';
import {openWorkspace} from '../../core/workspace/workspace';
import {adjustImage, captureFiles} from './replayImages';
import type {ReplayOptions} from './replayOptions';
import type {Reporter} from './reporter';
import {explainedBy} from './reporter';

const findProject = async (
  {projects}: Workspace,
  name: string,
): Promise<ProjectSummary | undefined> =>
  sortBy(await projects.list(), 'status').find(
    project => project.name.normalize() === shownName(name).normalize(),
  );

const deliverRescue = async (
  host: Host,
  found: string,
  report: Reporter,
): Promise<void> => {
  const {filePath, imageCount, unreadable} = await rescueFiles(host);
  report.problem(
    `${found} The files of ${countOf(imageCount, 'image')} and the database are in ${zipFileName({filePath})}, as they are.`,
  );
  unreadable.forEach(path => report.problem(`${path} cannot be read.`));
  await host.share(filePath);
};

const deliverProject = async (
  host: Host,
  workspace: Workspace,
  projectId: string,
  {outDir}: ReplayOptions,
  report: Reporter,
): Promise<void> => {
  const result = await exportProject(workspace, projectId, {
    unit: 'C',
    acceptDamage: true,
  }).catch(explainedBy('No ZIP was made'));
  result.damaged.map(describeDamage).forEach(report.problem);
  const [latest, ...earlier] = await workspace.zips.list(projectId);
  await host
    .share(latest.filePath)
    .catch(explainedBy(`Cannot write to ${outDir}`));
  // Each earlier one was delivered in its turn. One of format 1, or one that may
  // hold what is damaged now, is not this command's to remove.
  for (const {id, fingerprint} of earlier) {
    if (fingerprint && result.damaged.length === 0) {
      await workspace.zips.remove(id);
    }
  }
};

const runInWorkspace = async (
  host: Host,
  workspace: Workspace,
  options: ReplayOptions,
  report: Reporter,
) => {
  const {projectName: name, files, adjust: adjustedNumber} = options;
  const stranded = await workspace.housekeeper.countStrandedImages();
  if (stranded > 0) {
    const found = `${countOf(stranded, 'image')} ${stranded > 1 ? 'are' : 'is'} in no project: the database was lost or replaced.`;
    await deliverRescue(host, found, report);
  }
  const existing = await findProject(workspace, name);
  if (!existing && adjustedNumber) {
    throw new Error(`There is no project “${name}” in ${options.dataDir}.`);
  }
  if (!existing && stranded > 0 && files.length === 0) {
    return;
  }
  if (existing?.unreadableFields.length) {
    report.problem(`“${name}”: ${describeProjectDamage(existing)}`);
  }
  const project =
    existing ??
    (await workspace.projects.create({
      ...blankProject(FACTORY_RADIOMETRY),
      name,
    }));
  await (adjustedNumber ? adjustImage : captureFiles)(
    workspace,
    project,
    options,
    report,
  );
  await deliverProject(host, workspace, project.id, options, report);
};

/** Captures or adjusts in the named project, and then delivers its ZIP. */
export const runReplay = async (
  host: Host,
  options: ReplayOptions,
  report: Reporter,
): Promise<void> => {
  try {
    const workspace = await openWorkspace(host, options.edition);
    await runInWorkspace(host, workspace, options, report).finally(
      workspace.close,
    );
  } catch (error) {
    if (![error, (error as Error).cause].some(isDatabaseFailure)) {
      throw error;
    }
    await deliverRescue(host, messageOf(error), report);
  }
};
