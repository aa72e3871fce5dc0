import type {GrabbedFrame} from '../camera/camera';
import type {ImageMode} from '../thermal/modes';
import type {PaletteName} from '../thermal/palettes';
import type {ScaleSetting} from '../thermal/scale';
import type {Unit} from '../thermal/units';
import type {Limits} from './edition';
import type {Annotation, ThermalImage} from './image';
import type {Fix} from './location';
import type {
  Project,
  ProjectFields,
  ProjectStatus,
  ProjectSummary,
} from './project';

export interface CaptureRequest {
  projectId: string;
  frame: GrabbedFrame;
  mode: ImageMode;
  palette: PaletteName;
  scale: ScaleSetting;
  fix: Fix | null;
}

/** An image with its place in its project's capture order, from 1. */
export interface NumberedImage extends ThermalImage {
  number: number;
}

export interface ExportRecord {
  id: string;
  projectId: string;
  filePath: string;
  createdAt: string;
  sizeBytes: number;
}

export interface ExportOptions {
  unit: Unit;
  /** Damaged images that the user has agreed to leave out. */
  leaveOut?: string[];
  /** The share of the work that is done, 0–1. */
  onProgress?: (share: number) => void;
}

export interface DamagedImage {
  id: string;
  number: number;
  /** For the user: "its thermal picture is missing". */
  problem: string;
}

export type ExportResult =
  | {outcome: 'created'; record: ExportRecord; imageCount: number}
  /** No ZIP was made. Every damaged image is listed. */
  | {outcome: 'damaged'; images: DamagedImage[]};

/** What deleting a project would take with it. */
export interface ProjectContents {
  imageCount: number;
  /** Images that are in no ZIP yet. */
  unexportedCount: number;
  zipCount: number;
}

export interface SearchResult {
  project: ProjectSummary;
  /** The images that match. Empty when only the project's own fields do. */
  images: NumberedImage[];
}

/**
 * Everything that is stored, behind one door: screens and commands call this.
 * Each call is all or nothing, and an expected failure is an `AppError`.
 */
export interface Workspace {
  readonly limits: Limits;

  /** The latest change first. */
  listProjects(status: ProjectStatus): Promise<ProjectSummary[]>;
  getProject(id: string): Promise<ProjectSummary>;
  createProject(fields: ProjectFields): Promise<Project>;
  updateProject(id: string, fields: ProjectFields): Promise<void>;
  setProjectStatus(id: string, status: ProjectStatus): Promise<void>;
  getProjectContents(id: string): Promise<ProjectContents>;
  deleteProject(id: string): Promise<void>;

  /** In capture order. */
  listImages(projectId: string): Promise<NumberedImage[]>;
  /** Resolves once the files are flushed and the row is committed. */
  capture(request: CaptureRequest): Promise<NumberedImage>;
  annotateImage(id: string, annotation: Annotation): Promise<void>;
  isImageExported(id: string): Promise<boolean>;
  deleteImage(id: string): Promise<void>;

  /** Over active and archived projects. A blank query finds nothing. */
  search(query: string): Promise<SearchResult[]>;

  exportProject(id: string, options: ExportOptions): Promise<ExportResult>;
  /** The latest first. */
  listExports(projectId: string): Promise<ExportRecord[]>;
  deleteExport(id: string): Promise<void>;

  close(): Promise<void>;
}
