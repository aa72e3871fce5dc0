import type {ExportedImage, Manifest} from '../core/export/manifest';
import type {Fact} from '../core/model/facts';
import {formatDay, formatSiteTime, projectFacts} from '../core/model/facts';
import {FIELD_GROUPS, FIELD_LABELS} from '../core/model/project';
import {html, titledFacts, titledTags, titledText} from './dom';

const captureDays = (images: ExportedImage[]): string => {
  const times = images.map(({capturedAt}) => capturedAt).sort();
  return [...new Set(times.map(time => formatDay(time)))].join(', ');
};

/** Images may be of other days than the one that was typed in, so their days follow it. */
const withCaptureDays = (facts: Fact[], images: ExportedImage[]): Fact[] =>
  facts.flatMap(fact =>
    fact.label === FIELD_LABELS.inspectionDate && images.length > 0
      ? [fact, {label: 'Images captured', value: captureDays(images)}]
      : fact,
  );

export const projectFields = (
  {project, exportedAt}: Manifest,
  listed: ExportedImage[],
): HTMLElement =>
  html(
    'section',
    {class: 'project'},
    html('p', {class: 'muted'}, `Exported ${formatSiteTime(exportedAt)}`),
    html(
      'div',
      {class: 'groups'},
      ...FIELD_GROUPS.map(({title, fields}) =>
        titledFacts(
          title,
          withCaptureDays(projectFacts(project, fields), listed),
        ),
      ),
    ),
    titledTags('Project tags', project.tags),
    titledText(FIELD_LABELS.conclusion, project.conclusion),
    html(
      'p',
      {class: 'muted on-screen'},
      'Fields are read-only. Editing them here is in the full edition.',
    ),
  );
