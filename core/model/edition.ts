import type {TemperatureRange} from '../thermal/range';

export const EDITIONS = ['demo', 'pro'] as const;
export type Edition = (typeof EDITIONS)[number];

export interface Limits {
  activeProjects: number;
  imagesPerProject: number;
  range: TemperatureRange;
}

export const LIMITS: Record<Edition, Limits> = {
  demo: {
    activeProjects: 2,
    imagesPerProject: 5,
    range: {lowC: -20, highC: 120},
  },
  pro: {
    activeProjects: Infinity,
    imagesPerProject: Infinity,
    // All that a grid can hold.
    range: {lowC: -273, highC: 750},
  },
};

export const atProjectLimit = (activeCount: number, limits: Limits): boolean =>
  activeCount >= limits.activeProjects;

export const atImageLimit = (imageCount: number, limits: Limits): boolean =>
  imageCount >= limits.imagesPerProject;

export const projectLimitMessage = ({activeProjects}: Limits): string =>
  `Demo allows ${activeProjects} active projects. Archive or delete one.`;

export const imageLimitMessage = ({imagesPerProject}: Limits): string =>
  `Demo allows ${imagesPerProject} images per project. Delete one to capture another.`;

/** "3/5", or "3" where there is no limit. */
export const formatImageCount = (
  count: number,
  {imagesPerProject}: Limits,
): string =>
  Number.isFinite(imagesPerProject)
    ? `${count}/${imagesPerProject}`
    : `${count}`;
