import type {Manifest} from '../core/export/manifest';
import {
  formatSiteTime,
  projectFacts,
  radiometryFacts,
} from '../core/model/facts';
import {FIELD_GROUPS} from '../core/model/project';
import {factList, html, titled, titledTags, userText} from './dom';

export const projectFields = ({
  project,
  unit,
  exportedAt,
}: Manifest): HTMLElement => {
  const groups = FIELD_GROUPS.map(({title, fields}) => {
    const facts = projectFacts(project, fields);
    return facts.length > 0 && titled(title, factList(facts));
  });
  const defaults = JSON.parse(project.defaultRadiometryJson ?? 'null');
  return html(
    'section',
    {class: 'project'},
    html('h1', {}, userText(project.name)),
    html('p', {class: 'muted'}, `Exported ${formatSiteTime(exportedAt)}`),
    html(
      'div',
      {class: 'groups'},
      ...groups,
      defaults &&
        titled('Default radiometry', factList(radiometryFacts(defaults, unit))),
    ),
    titledTags('Project tags', project.tags),
    html(
      'p',
      {class: 'muted on-screen'},
      'Fields are read-only. Editing them here is in the full edition.',
    ),
  );
};
