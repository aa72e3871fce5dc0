import type {GrabbedFrame} from '../camera/camera';
import type {ExportOptions} from '../export/projectZip';
import type {Limits} from '../model/edition';
import type {ExportRecord} from '../model/exportRecord';
import type {Annotation, DamagedImage, NumberedImage} from '../model/image';
import type {Fix} from '../model/location';
import type {
  Project,
  ProjectContents,
  ProjectFields,
  ProjectStatus,
  ProjectSummary,
} from '../model/project';
import type {Choices} from '../thermal/choices';

export interface CaptureRequest {
  projectId: string;
  frame: GrabbedFrame;
  choices: Choices;
  fix: Fix | null;
}

export type ExportResult =
  | {outcome: 'created'; record: ExportRecord; imageCount: number}
  /** No ZIP was made. Every damaged image is listed. */
  | {outcome: 'damaged'; images: DamagedImage[]};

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
