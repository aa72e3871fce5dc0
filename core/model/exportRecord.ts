export interface ExportRecord {
  id: string;
  projectId: string;
  filePath: string;
  createdAt: string;
  sizeBytes: number;
}
