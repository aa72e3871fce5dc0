import maxBy from 'lodash-es/maxBy';
import pick from 'lodash-es/pick';
import type {Radiometry} from '../thermal/radiometry';
import {RADIOMETRY_KEYS} from '../thermal/radiometry';

export const INSPECTION_TYPE_LABELS = {
  electrical: 'Electrical',
  building: 'Building',
  hvac: 'HVAC',
  industrial: 'Industrial',
  solar: 'Solar',
  other: 'Other',
};
export type InspectionType = keyof typeof INSPECTION_TYPE_LABELS;
export const INSPECTION_TYPES = Object.keys(
  INSPECTION_TYPE_LABELS,
) as InspectionType[];

export const TEXT_FIELD_LABELS = {
  customerName: 'Customer name',
  customerContact: 'Contact',
  siteName: 'Site',
  siteAddress: 'Address',
  deviceName: 'Inspected asset',
  deviceType: 'Asset type',
  deviceId: 'Asset ID',
  inspectorName: 'Inspector',
  weather: 'Weather',
  wind: 'Wind',
  ambient: 'Ambient',
  conclusion: 'Conclusion',
};
export type TextField = keyof typeof TEXT_FIELD_LABELS;
export const TEXT_FIELDS = Object.keys(TEXT_FIELD_LABELS) as TextField[];

export const FIELD_LABELS = {
  ...TEXT_FIELD_LABELS,
  inspectionType: 'Inspection type',
  inspectionDate: 'Inspection date',
};
export type GroupedField = keyof typeof FIELD_LABELS;

/** The five groups, in the order of the editor, the summary and the report. */
export const FIELD_GROUPS: {title: string; fields: GroupedField[]}[] = [
  {title: 'Customer', fields: ['customerName', 'customerContact']},
  {title: 'Location', fields: ['siteName', 'siteAddress']},
  {title: 'Device', fields: ['deviceName', 'deviceType', 'deviceId']},
  {
    title: 'Inspection',
    fields: ['inspectionType', 'inspectionDate', 'inspectorName'],
  },
  {title: 'Environment', fields: ['weather', 'wind', 'ambient']},
];

/** What the user enters. Text that was left out is ''. */
export interface ProjectFields extends Record<TextField, string> {
  name: string;
  inspectionType: InspectionType;
  /** yyyy-mm-dd */
  inspectionDate: string;
  defaultRadiometry: Radiometry;
  tags: string[];
}

export type ProjectStatus = 'active' | 'archived';

export interface Project extends ProjectFields {
  id: string;
  status: ProjectStatus;
  /** The radiometry in force. Null until a value is set on the live screen. */
  liveRadiometry: Radiometry | null;
  createdAt: string;
  /** The last change to the project's fields or to any of its images. */
  updatedAt: string;
}

export interface ProjectSummary extends Project {
  imageCount: number;
  zipCount: number;
  /** The picture of the latest image. */
  coverPath: string | null;
  /** The fields that damage made unreadable. They hold stand-ins until the project is saved. */
  unreadableFields: (keyof Project)[];
}

export const radiometryInForce = (project: Project): Radiometry =>
  project.liveRadiometry ?? project.defaultRadiometry;

/**
 * The editor shows the values in force, and what it saves is in force. Only a
 * value that was changed there becomes the project's default.
 */
export const radiometryAfterEdit = (
  project: Project,
  saved: Radiometry,
): Pick<Project, 'defaultRadiometry' | 'liveRadiometry'> => {
  const shown = radiometryInForce(project);
  const changed = RADIOMETRY_KEYS.filter(key => saved[key] !== shown[key]);
  return {
    defaultRadiometry: {...project.defaultRadiometry, ...pick(saved, changed)},
    liveRadiometry: project.liveRadiometry && saved,
  };
};

/** The inspector of the project that was created last. */
export const latestInspector = (projects: Project[]): string =>
  maxBy(projects, ({createdAt}) => Date.parse(createdAt))?.inspectorName ?? '';

export const ARCHIVED_MESSAGE =
  'This project is archived. Unarchive it to add images.';

const DAMAGE_LABELS: Partial<Record<keyof Project, string>> = {
  ...FIELD_LABELS,
  name: 'Name',
  tags: 'Tags',
  defaultRadiometry: 'Default radiometry',
  liveRadiometry: 'Radiometry in force',
};

export const describeProjectDamage = ({
  unreadableFields,
}: ProjectSummary): string => {
  const labels = new Set(
    unreadableFields.map(field => DAMAGE_LABELS[field] ?? 'Status and dates'),
  );
  return `Damaged: ${[...labels].join(', ')} could not be read. Edit and save the project, or delete it.`;
};
