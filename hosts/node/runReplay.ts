import sortBy from 'lodash-es/sortBy';
import {isDatabaseFailure, messageOf} from '../../core/errors';
import {describeDamage} from '../../core/export/manifest';
import {countOf} from '../../core/model/countOf';
import type {ProjectSummary} from '../../core/model/project';
import {describeProjectDamage} from '../../core/model/project';
import {blankProject, shownName} from '../../core/model/projectSchema';
import {FACTORY_RADIOMETRY} from '../../core/thermal/radiometry';
import {exportProject} from '../../core/workspace/exportProject';
import {findAllFiles, rescueFiles} from '../../core/workspace/rescue';
import type {Workspace} from '../../core/workspace/workspace';
import {openWorkspace} from '../../core/workspace/workspace';
import type {NodeHost} from './host';
import {explainedBy, reportProblem} from './problems';
import {adjustImage, captureFiles} from './replayImages';
import type {ReplayOptions} from './replayOptions';

/** Throws for an unknown name with no files, which is likelier a typo than a new project. */
const findProject = async (
  {projects}: Workspace,
  {projectName, dataDir, files, adjust}: ReplayOptions,
): Promise<ProjectSummary | undefined> => {
  const all = sortBy(await projects.list(), 'status');
  const project = all.find(
    ({name}) => name.normalize() === shownName(projectName).normalize(),
  );
  if (!project && files.length === 0 && (adjust || all.length > 0)) {
    const names = all.map(({name}) => `“${name}”`).join(', ') || 'none';
    throw new Error(
      `There is no project “${projectName}” in ${dataDir}. It has: ${names}.`,
    );
  }
  return project;
};

const deliverRescue = async (host: NodeHost, found: string): Promise<void> => {
  const contents = await findAllFiles(host);
  const {filePath, unreadable} = await rescueFiles(host, contents);
  const {zipName, imageFolders, storedZips} = contents;
  reportProblem(
    `${found} The files of ${countOf(imageFolders.length, 'image')}, ${countOf(storedZips.length, 'stored ZIP')} and the database are in ${zipName}, as they are.`,
  );
  unreadable.forEach(path => reportProblem(`${path} cannot be read.`));
  await host.share(filePath);
};

/** Resolves to whether its images were all whole. */
const deliverProject = async (
  host: NodeHost,
  workspace: Workspace,
  projectId: string,
  {outDir}: ReplayOptions,
): Promise<boolean> => {
  const result = await exportProject(workspace, projectId, {
    unit: 'C',
    acceptDamage: true,
  }).catch(explainedBy('No ZIP was made'));
  result.damaged.map(describeDamage).forEach(reportProblem);
  const [latest] = await workspace.zips.list(projectId);
  await host
    .share(latest.filePath)
    .catch(explainedBy(`Cannot write to ${outDir}`));
  return result.damaged.length === 0;
};

/** Earlier ZIPs were delivered when they were made. Those of 1.0.0, with no fingerprint, stay. */
const removeEarlierZips = async ({zips}: Workspace, projectId: string) => {
  for (const {id, fingerprint} of (await zips.list(projectId)).slice(1)) {
    if (fingerprint) {
      await zips.remove(id);
    }
  }
};

const runInWorkspace = async (
  host: NodeHost,
  workspace: Workspace,
  options: ReplayOptions,
) => {
  const {projectName: name, files, adjust: adjustedNumber} = options;
  const stranded = await workspace.housekeeper.countStrandedImages();
  if (stranded > 0) {
    const found = `${countOf(stranded, 'image')} ${stranded > 1 ? 'are' : 'is'} in no project: the database was lost or replaced.`;
    await deliverRescue(host, found);
  }
  const existing = await findProject(workspace, options);
  if (!existing && stranded > 0 && files.length === 0) {
    return;
  }
  if (existing?.unreadableFields.length) {
    reportProblem(`“${name}”: ${describeProjectDamage(existing)}`);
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
  );
  const isWhole = await deliverProject(host, workspace, project.id, options);
  // After any damage, an earlier ZIP may be the last copy of what it cost.
  if (isWhole && stranded === 0 && !existing?.unreadableFields.length) {
    await removeEarlierZips(workspace, project.id);
  }
};

/** Captures or adjusts in the named project, and then delivers its ZIP. */
export const runReplay = async (
  host: NodeHost,
  options: ReplayOptions,
): Promise<void> => {
  try {
    const workspace = await openWorkspace(host, options.edition);
    await runInWorkspace(host, workspace, options).finally(workspace.close);
  } catch (error) {
    if (![error, (error as Error).cause].some(isDatabaseFailure)) {
      throw error;
    }
    await deliverRescue(host, messageOf(error));
  }
};
