import type {Manifest} from '../core/export/manifest';
import {formatSiteTime, projectFacts} from '../core/model/facts';
import {FIELD_GROUPS, FIELD_LABELS} from '../core/model/project';
import {html, titledFacts, titledTags, titledText, userText} from './dom';

export const projectFields = ({project, exportedAt}: Manifest): HTMLElement =>
  html(
    'section',
    {class: 'project'},
    html('h1', {}, userText(project.name)),
    html('p', {class: 'muted'}, `Exported ${formatSiteTime(exportedAt)}`),
    html(
      'div',
      {class: 'groups'},
      ...FIELD_GROUPS.map(({title, fields}) =>
        titledFacts(title, projectFacts(project, fields)),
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
