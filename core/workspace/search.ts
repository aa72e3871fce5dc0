import difference from 'lodash-es/difference';
import groupBy from 'lodash-es/groupBy';
import isEqual from 'lodash-es/isEqual';
import sortBy from 'lodash-es/sortBy';
import type {Fact} from '../model/facts';
import {projectFacts} from '../model/facts';
import type {ThermalImage} from '../model/image';
import type {Project, ProjectSummary} from '../model/project';
import {FIELD_LABELS} from '../model/project';
import {
  holdsAllWords,
  isLoneCharacter,
  queryWords,
  wordsIn,
} from '../model/text';
import type {Repository} from '../storage/repository';

export interface SearchResult {
  project: ProjectSummary;
  /** The images that match. Empty when only the project's own fields do. */
  images: ThermalImage[];
}

/** All but the name. The date is found both as it is shown and as yyyy-mm-dd. */
const searchedFacts = (project: Project): Fact[] => [
  {label: 'Tags', value: project.tags.join(', ')},
  ...projectFacts(project),
  {label: FIELD_LABELS.inspectionDate, value: project.inspectionDate},
];

const textsOf = (project: Project): string[] => [
  project.name,
  ...searchedFacts(project).map(({value}) => value),
];

/** For each word that the texts on show lack, the project's first field that has it. */
export const matchingFacts = (
  project: Project,
  words: string[],
  onShow: string[],
): Fact[] => {
  let unseen = difference(words, wordsIn(onShow, words));
  return searchedFacts(project).filter(({value}) => {
    const countBefore = unseen.length;
    unseen = difference(unseen, wordsIn([value], words));
    return unseen.length < countBefore;
  });
};

/** An image must add what its project lacks, and more of the query than an "a". */
const imageMatches = (
  imageWords: string[],
  projectLacks: string[],
  words: string[],
): boolean =>
  imageWords.length === words.length ||
  (projectLacks.every(word => imageWords.includes(word)) &&
    !imageWords.every(isLoneCharacter));

/** 0 for a name that is the query, 1 for one that holds it, 2 for any other. */
const nameRank = (name: string, words: string[]): number => {
  if (!holdsAllWords([name], words)) {
    return 2;
  }
  return isEqual(queryWords(name), words) ? 0 : 1;
};

/**
 * Projects found by name come first, then by other fields, then by images.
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
  const matches = await repository.images.find(({projectId, notes, tags}) =>
    imageMatches(
      wordsIn([notes, ...tags], words),
      lacking.get(projectId) ?? words,
      words,
    ),
  );
  const imagesOf = groupBy(matches, 'projectId');
  const holdsAll = ({id}: Project) => lacking.get(id)?.length === 0;
  return [
    ...sortBy(projects.filter(holdsAll), ({name}) => nameRank(name, words)),
    ...projects.filter(project => !holdsAll(project) && project.id in imagesOf),
  ].map(project => ({project, images: imagesOf[project.id] ?? []}));
};
