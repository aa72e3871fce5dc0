import difference from 'lodash-es/difference';
import groupBy from 'lodash-es/groupBy';
import isEqual from 'lodash-es/isEqual';
import memoize from 'lodash-es/memoize';
import sortBy from 'lodash-es/sortBy';
import type {Fact} from '../model/facts';
import {formatDay, projectFacts} from '../model/facts';
import type {ThermalImage} from '../model/image';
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

/** "9 Mar 2026", "9 March 2026" and "2026-03-09". A damaged date is blank. */
const spellingsOf = memoize((date: string): string[] =>
  date ? [formatDay(date), formatDay(date, 'd MMMM yyyy'), date] : [],
);

/** All but the name. The date is not found by its day alone. */
const searchedFacts = (project: Project, words: string[]): Fact[] => [
  {label: 'Tags', value: project.tags.join(', ')},
  ...projectFacts(project, [...TEXT_FIELDS, 'inspectionType']),
  ...spellingsOf(project.inspectionDate)
    .filter(value => !wordsIn([value], words).every(isLabel))
    .map(value => ({label: FIELD_LABELS.inspectionDate, value})),
];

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

/** An image must add what its project lacks, and more of the query than an "a". */
const imageMatches = (
  imageWords: string[],
  projectLacks: string[],
  words: string[],
): boolean =>
  imageWords.length === words.length ||
  (projectLacks.every(word => imageWords.includes(word)) &&
    !imageWords.every(isLoneLetter));

/** 0 for a name that is the query, 1 for one that holds it, 2 for any other. */
const nameRank = (name: string, words: string[]): number => {
  if (!holdsAllWords([name], words)) {
    return 2;
  }
  return isEqual(queryWords(name), words) ? 0 : 1;
};

/** Projects found by name come first, then by other fields, then by images. */
const searchWith = async (
  repository: Repository,
  words: string[],
  wordsOf: (text: string) => string[],
): Promise<SearchResult[]> => {
  const projects = await repository.projects.list();
  const lacking = new Map(
    projects.map(project => {
      const texts = searchedFacts(project, words).map(({value}) => value);
      const found = [project.name, ...texts].flatMap(wordsOf);
      return [project.id, difference(words, found)];
    }),
  );
  const matches = await repository.images.find(({projectId, notes, tags}) =>
    imageMatches(
      wordsOf([notes, ...tags].join('\n')),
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

/** This is not done in SQL, whose LIKE ignores the case of ASCII only. */
export const search = async (
  repository: Repository,
  query: string,
): Promise<SearchResult[]> => {
  const words = queryWords(query);
  if (words.length === 0) {
    return [];
  }
  // "breaker 14" is not every breaker at 14 Mill Lane, if one is number 14.
  const closest = await searchWith(repository, words, text => {
    const found = wordsIn([text], words);
    return found.every(isLabel) ? [] : found;
  });
  return closest.length > 0 || !words.some(isLabel)
    ? closest
    : searchWith(repository, words, text => wordsIn([text], words));
};
