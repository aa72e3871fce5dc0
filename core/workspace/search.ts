import difference from 'lodash-es/difference';
import groupBy from 'lodash-es/groupBy';
import isEqual from 'lodash-es/isEqual';
import sortBy from 'lodash-es/sortBy';
import type {Fact} from '../model/facts';
import {formatDay, projectFacts} from '../model/facts';
import type {Annotation, ThermalImage} from '../model/image';
import type {Project, ProjectSummary} from '../model/project';
import {FIELD_LABELS, TEXT_FIELDS} from '../model/project';
import {
  holdsAllWords,
  isLabel,
  isLoneLetter,
  queryWords,
  wordsIn,
} from '../model/text';
import type {Repository} from '../storage/repository';

export interface SearchResult {
  project: ProjectSummary;
  /** The images that match. Empty when only the project's own fields do. */
  images: ThermalImage[];
}

/** The query's words that each of a project's or an image's texts holds. */
type WordsByText = string[][];

/** All but the name. The date is found in three spellings, but not by its day alone. */
const searchedFacts = (project: Project, words: string[]): Fact[] => {
  const date = project.inspectionDate;
  return [
    {label: 'Tags', value: project.tags.join(', ')},
    ...projectFacts(project, [...TEXT_FIELDS, 'inspectionType']),
    ...(date ? [formatDay(date), formatDay(date, 'd MMMM yyyy'), date] : [])
      .filter(value => !wordsIn([value], words).every(isLabel))
      .map(value => ({label: FIELD_LABELS.inspectionDate, value})),
  ];
};

/** For each word that the texts on show lack, the project's first field that has it. */
export const matchingFacts = (
  project: Project,
  words: string[],
  onShow: string[],
): Fact[] => {
  let unseen = difference(words, wordsIn(onShow, words));
  return searchedFacts(project, words).filter(({value}) => {
    const countBefore = unseen.length;
    unseen = difference(unseen, wordsIn([value], words));
    return unseen.length < countBefore;
  });
};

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
  const inProjects = new Map(
    projects.map((project): [string, WordsByText] => [
      project.id,
      [project.name, ...searchedFacts(project, words).map(({value}) => value)]
        .map(text => wordsIn([text], words))
        .filter(found => found.length > 0),
    ]),
  );
  const inProject = (id: string) => inProjects.get(id) ?? [];
  const inImage = ({notes, tags}: Annotation) =>
    wordsIn([notes, ...tags], words);
  const areAll = (found: WordsByText) =>
    words.every(word => found.some(some => some.includes(word)));

  // An image must add what its project lacks, and more of the query than an "a".
  const images = await repository.images.find(image => {
    const found = inImage(image);
    return (
      areAll([found]) ||
      (!found.every(isLoneLetter) &&
        areAll([found, ...inProject(image.projectId)]))
    );
  });

  const resultsWhere = (matches: (found: WordsByText) => boolean) => {
    const imagesOf = groupBy(
      images.filter(image =>
        matches([inImage(image), ...inProject(image.projectId)]),
      ),
      'projectId',
    );
    const byFields = ({id}: Project) => matches(inProject(id));
    return [
      ...sortBy(projects.filter(byFields), ({name}) => nameRank(name, words)),
      ...projects.filter(
        project => !byFields(project) && project.id in imagesOf,
      ),
    ].map(project => ({project, images: imagesOf[project.id] ?? []}));
  };

  // "breaker 14" is not every breaker at 14 Mill Lane, if one is number 14.
  const closest = resultsWhere(found =>
    areAll(found.filter(some => !some.every(isLabel))),
  );
  return closest.length > 0 ? closest : resultsWhere(areAll);
};
