import {messageOf} from '../../core/errors';
import type {Host} from '../../core/host';
import {formatImageCount} from '../../core/model/edition';
import type {Project} from '../../core/model/project';
import {blankProject} from '../../core/model/projectSchema';
import {FIRST_CHOICES} from '../../core/thermal/choices';
import {FACTORY_RADIOMETRY} from '../../core/thermal/radiometry';
import {
  formatReading,
  READING_LABELS,
  READING_NAMES,
} from '../../core/thermal/readings';
import type {Workspace} from '../../core/workspace/workspace';
import {grabFile} from './grabFile';
import type {ReplayOptions} from './replayOptions';

/** Where the command's lines go. */
export interface Reporter {
  saved(line: string): void;
  /** Something was left out, and the rest goes on. */
  problem(line: string): void;
}

/** Passes an error on, with what it concerns before its cause. */
export const blame =
  (subject: string) =>
  (error: unknown): never => {
    throw new Error(`${subject}: ${messageOf(error)}`);
  };

const findOrCreate = async (
  workspace: Workspace,
  name: string,
): Promise<Project> => {
  const projects = [
    ...(await workspace.listProjects('active')),
    ...(await workspace.listProjects('archived')),
  ];
  return (
    projects.find(project => project.name.normalize() === name.normalize()) ??
    workspace.createProject({...blankProject(FACTORY_RADIOMETRY), name})
  );
};

/** Resolves to the ZIP's stored path. Damaged images are named and left out. */
const exportIntact = async (
  workspace: Workspace,
  projectId: string,
  report: Reporter,
): Promise<string> => {
  const leaveOut: string[] = [];
  for (;;) {
    const result = await workspace.exportProject(projectId, {
      unit: 'C',
      leaveOut,
    });
    if (result.outcome === 'created') {
      return result.record.filePath;
    }
    for (const {id, number, problem} of result.images) {
      report.problem(`Image ${number} is left out of the ZIP: ${problem}.`);
      leaveOut.push(id);
    }
  }
};

/** Captures each file into the named project, and then shares its ZIP. */
export const replayProject = async (
  host: Host,
  workspace: Workspace,
  options: ReplayOptions,
  report: Reporter,
): Promise<void> => {
  const project = await findOrCreate(workspace, options.projectName);
  const radiometry = {...project.defaultRadiometry, ...options.radiometry};

  for (const file of options.files) {
    try {
      const image = await workspace
        .capture({
          projectId: project.id,
          frame: await grabFile(host.skia, file, radiometry),
          choices: FIRST_CHOICES,
          fix: null,
        })
        .catch(blame(file.name));
      const count = formatImageCount(image.number, workspace.limits);
      const readings = READING_NAMES.map(
        name => `${READING_LABELS[name]} ${formatReading(image, name, 'C')}`,
      );
      report.saved(`Saved ${count} ${file.name}: ${readings.join(', ')} °C`);
    } catch (error) {
      report.problem(messageOf(error));
    }
  }

  const zip = await exportIntact(workspace, project.id, report).catch(
    blame('No ZIP was made'),
  );
  await host.share(zip).catch(blame(`Cannot write to ${options.outDir}`));
};
