import difference from 'lodash-es/difference';
import groupBy from 'lodash-es/groupBy';
import {projectFacts} from '../model/facts';
import type {ThermalImage} from '../model/image';
import type {Project, ProjectSummary} from '../model/project';
import {queryWords, wordsIn} from '../model/text';
import type {Repository} from '../storage/repository';

export interface SearchResult {
  project: ProjectSummary;
  /** The images that match. Empty when only the project's own fields do. */
  images: ThermalImage[];
}

/** The date is found both as it is shown and as yyyy-mm-dd. */
const textsOf = (project: Project): string[] => [
  project.name,
  project.inspectionDate,
  ...projectFacts(project).map(({value}) => value),
  ...project.tags,
];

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
  const lacking = new Map(
    projects.map(project => [
      project.id,
      difference(words, wordsIn(textsOf(project), words)),
    ]),
  );
  const matches = await repository.images.find(({projectId, notes, tags}) => {
    const own = wordsIn([notes, ...tags], words);
    const needed = lacking.get(projectId) ?? words;
    return own.length > 0 && needed.every(word => own.includes(word));
  });
  const imagesOf = groupBy(matches, 'projectId');
  return projects
    .filter(({id}) => id in imagesOf || lacking.get(id)?.length === 0)
    .map(project => ({project, images: imagesOf[project.id] ?? []}));
};
