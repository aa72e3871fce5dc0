import sortBy from 'lodash-es/sortBy';
import {messageOf} from '../../core/errors';
import {choicesOf} from '../../core/model/adjustments';
import {formatImageCount} from '../../core/model/edition';
import type {ThermalImage} from '../../core/model/image';
import type {Project} from '../../core/model/project';
import type {Choices} from '../../core/thermal/choices';
import {FIRST_CHOICES} from '../../core/thermal/choices';
import {figuresOf, NO_FIGURE} from '../../core/thermal/figures';
import {adjust, openImage} from '../../core/workspace/adjust';
import {capture} from '../../core/workspace/capture';
import type {Workspace} from '../../core/workspace/workspace';
import {grabFile} from './grabFile';
import {explainedBy, reportProblem} from './problems';
import type {ReplayOptions} from './replayOptions';

const withOptions = (
  choices: Choices,
  {radiometry, points, palette}: ReplayOptions,
): Choices => ({
  ...choices,
  radiometry: {...choices.radiometry, ...radiometry},
  points: {...choices.points, ...points},
  palette: palette ?? choices.palette,
});

const describeReadings = (image: ThermalImage): string => {
  const figures = figuresOf(image, 'C').map(
    ({label, text}) => `${label} ${text ?? NO_FIGURE}`,
  );
  return `${figures.join(', ')} °C`;
};

export const captureFiles = async (
  workspace: Workspace,
  project: Project,
  options: ReplayOptions,
): Promise<void> => {
  const choices = withOptions(
    {...FIRST_CHOICES, radiometry: project.defaultRadiometry},
    options,
  );
  for (const file of options.files) {
    try {
      const frame = await grabFile(
        workspace.host.skia,
        file,
        choices.radiometry,
      );
      const request = {projectId: project.id, frame, choices, fix: null};
      const {image, imageCount} = await capture(workspace, request).catch(
        explainedBy(file.name),
      );
      const count = formatImageCount(imageCount, workspace.limits);
      console.log(`Saved ${count} ${file.name}: ${describeReadings(image)}`);
    } catch (error) {
      reportProblem(messageOf(error));
    }
  }
};

export const adjustImage = async (
  workspace: Workspace,
  project: Project,
  options: ReplayOptions,
): Promise<void> => {
  const {images, unreadable} = await workspace.images.ofProject(project.id);
  const all = sortBy([...images, ...unreadable], 'number');
  const stored = all.find(({number}) => number === options.adjust);
  if (!stored) {
    const numbers = all.map(({number}) => number).join(', ') || 'none';
    throw new Error(
      `“${project.name}” has no image ${options.adjust}. It has: ${numbers}.`,
    );
  }
  const image = await openImage(workspace, stored.id)
    .then(opened =>
      adjust(workspace, opened, withOptions(choicesOf(opened.image), options)),
    )
    .catch(explainedBy(`Image ${stored.number}`));
  console.log(`Saved image ${image.number} again: ${describeReadings(image)}`);
};
