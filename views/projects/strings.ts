import type {ProjectContents} from '../../core/model/project';
import {countOf} from '../../helpers/format';

export const strings = {
  title: 'Projects',
  newProject: 'New project',
  search: 'Search',
  settings: 'Settings',
  emptyTitle: 'Create your first project',
  emptyDetail:
    'A project holds the thermal images, readings and notes of one site visit.',
  noneActive: 'No active projects',
  noneActiveDetail: 'Create one, or unarchive one.',
  archivedTitle: 'Archived',
  noneArchived: 'No archived projects',
  noneArchivedDetail:
    'Archiving a project frees its place and keeps all its data.',
  archive: 'Archive',
  unarchive: 'Unarchive',
  delete: 'Delete',
  archived: 'Project archived',
  unarchived: 'Project unarchived',
  deleted: 'Project deleted',
  menu: (name: string): string => `Menu for ${name}`,
  changed: (moment: string): string => `Changed ${moment}`,
  deleteTitle: (name: string): string => `Delete “${name}”?`,
  deleteMessage: ({
    imageCount,
    unexportedCount,
    zipCount,
  }: ProjectContents): string =>
    [
      `This removes the project and its files from this phone for good: ${countOf(imageCount, 'image')}${zipCount > 0 ? ` and ${countOf(zipCount, 'ZIP')}` : ''}.`,
      unexportedCount > 0 &&
        `${countOf(unexportedCount, 'image')} ${unexportedCount === 1 ? 'is' : 'are'} in no ZIP yet.`,
    ]
      .filter(Boolean)
      .join('\n\n'),
};
