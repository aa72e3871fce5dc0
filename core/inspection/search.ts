import groupBy from 'lodash-es/groupBy';
import type {Repository} from '../storage/repository';
import {projectFacts} from './facts';
import type {Project} from './project';
import {foldCase, queryWords} from './text';
import type {SearchResult} from './workspace';

/** The date is found both as it is shown and as yyyy-mm-dd. */
const textsOf = (project: Project): string[] => [
  project.name,
  project.inspectionDate,
  ...projectFacts(project).map(({value}) => value),
  ...project.tags,
];

const wordsIn = (texts: string[], words: string[]): string[] => {
  const folded = foldCase(texts.join('\n'));
  return words.filter(word => folded.includes(word));
};

/**
 * A project matches if its fields hold every word. An image matches if its
 * notes and tags hold at least one word, and its project's fields the rest.
 * This is not done in SQL, whose LIKE ignores the case of ASCII only.
 */
export const search = async (
  repository: Repository,
  query: string,
): Promise<SearchResult[]> => {
  const words = queryWords(query);
  if (words.length === 0) {
    return [];
  }
  const projects = await repository.projects.list();
  const imagesOf = groupBy(await repository.images.listAll(), 'projectId');

  return projects.flatMap(project => {
    const inProject = wordsIn(textsOf(project), words);
    const wanted = words.filter(word => !inProject.includes(word));
    const images = (imagesOf[project.id] ?? []).filter(({notes, tags}) => {
      const inImage = wordsIn([notes, ...tags], words);
      return inImage.length > 0 && wanted.every(word => inImage.includes(word));
    });
    return wanted.length === 0 || images.length > 0 ? [{project, images}] : [];
  });
};
