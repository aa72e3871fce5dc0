import {countOf} from '../../core/model/countOf';
import type {ProjectSummary} from '../../core/model/project';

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
  deleteMessage: ({imageCount, zipCount}: ProjectSummary): string => {
    const contents = [
      imageCount > 0 && countOf(imageCount, 'image'),
      zipCount > 0 && countOf(zipCount, 'ZIP'),
    ]
      .filter(Boolean)
      .join(' and ');
    return contents
      ? `This removes the project, with its ${contents}, from this phone for good. Only what you have sent elsewhere is left.`
      : 'This removes the project from this phone for good. It has no images.';
  },
  stranded: (count: number): string =>
    `Found ${countOf(count, 'image')} in no project`,
  strandedDetail:
    'The database was lost or replaced. Tap to export all files as they are.',
};
