import difference from 'lodash-es/difference';
import groupBy from 'lodash-es/groupBy';
import mapValues from 'lodash-es/mapValues';
import memoize from 'lodash-es/memoize';
import sortBy from 'lodash-es/sortBy';
import type {Fact} from '../model/facts';
import {formatDay, projectFacts} from '../model/facts';
import {foldForSearch} from '../model/folding';
import type {ThermalImage} from '../model/image';
import type {Project, ProjectSummary} from '../model/project';
import {TEXT_FIELDS} from '../model/project';
import type {Word} from '../model/text';
import {isLabel, queryWords, wordsIn} from '../model/text';
import type {Repository} from '../storage/repository';

export interface SearchResult {
  project: ProjectSummary;
  /** The images that match. Empty when only the project's own fields do. */
  images: ThermalImage[];
}

/** The A of "Phase A is hot", and not the article, which most notes hold. */
const LABEL_A = /\w A\b|\b[Aa]\b(?! \w)/;

const spellingsOf = memoize((date: string): string[] => [
  formatDay(date),
  formatDay(date, 'd MMMM yyyy'),
  date,
]);

/** A day counts only beside its month or year, or "breaker 9" would find every 9th. */
const wordsInDate = ({inspectionDate}: Project, words: Word[]): Word[] => {
  const found = wordsIn(spellingsOf(inspectionDate), words);
  return found.every(isLabel) ? [] : found;
};

/** All that is searched of a project but its name and date. */
const searchedFacts = (project: Project): Fact[] => [
  {label: 'Tags', value: project.tags.join(', ')},
  ...projectFacts(project, [...TEXT_FIELDS, 'inspectionType']),
];

/** For each word that the date and the texts on show lack, the first field that has it. */
export const matchingFacts = (
  project: Project,
  words: Word[],
  onShow: string[],
): Fact[] => {
  const seen = [...wordsIn(onShow, words), ...wordsInDate(project, words)];
  return searchedFacts(project).filter(({value}) => {
    const added = wordsIn([value], difference(words, seen));
    seen.push(...added);
    return added.length > 0;
  });
};

/** The query's words in each of a project's fields, with the name first. */
const wordsByField = (project: Project, words: Word[]): Word[][] => [
  wordsIn([project.name], words),
  wordsInDate(project, words),
  ...searchedFacts(project).map(({value}) => wordsIn([value], words)),
];

/**
 * An image matches if it holds some of the words, and its project the rest. The
 * more words stand in one note or field, the earlier the result comes.
 * This is not done in SQL, whose LIKE ignores the case of ASCII only.
 */
export const search = async (
  repository: Repository,
  query: string,
): Promise<SearchResult[]> => {
  const words = queryWords(query);
  const projects = words.length > 0 ? await repository.projects.list() : [];
  const inFields = Object.fromEntries(
    projects.map(project => [project.id, wordsByField(project, words)]),
  );
  const lacking = mapValues(inFields, each => difference(words, each.flat()));
  const countInImage = new Map<string, number>();
  const found = await repository.images.find(({id, projectId, notes, tags}) => {
    const texts = [notes, ...tags];
    const own = wordsIn(texts, words);
    countInImage.set(id, own.length);
    const countsA = () => words.length === 1 || LABEL_A.test(texts.join('\n'));
    return (
      own.some(({text}) => text !== 'A' || countsA()) &&
      (lacking[projectId] ?? words).every(word => own.includes(word))
    );
  });
  const closestFirst = sortBy(found, ({id}) => -countInImage.get(id)!);
  const imagesOf = groupBy(closestFirst, 'projectId');
  const mostInOneText = ({id}: Project): number => {
    const inBestImage = countInImage.get(imagesOf[id]?.[0].id) ?? 0;
    return Math.max(inBestImage, ...inFields[id].map(({length}) => length));
  };
  return sortBy(
    projects.filter(({id}) => lacking[id].length === 0 || id in imagesOf),
    project => -mostInOneText(project),
    ({name}) => foldForSearch(name) !== foldForSearch(query.trim()),
    ({id}) => -inFields[id][0].length,
    ({id}) => lacking[id].length,
  ).map(project => ({project, images: imagesOf[project.id] ?? []}));
};
