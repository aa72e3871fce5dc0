export const strings = {
  search: 'Search',
  promptTitle: 'Search all projects',
  promptDetail:
    'Finds words in project fields, notes and tags, archived projects included.',
  noneTitle: 'Nothing found',
  noneDetail: 'Every word must match. Try fewer or shorter words.',
  archived: 'Archived',
};
