/** A ZIP that is still on the phone. */
export interface ExportRecord {
  id: string;
  projectId: string;
  filePath: string;
  /** Null where damage has cost it. */
  createdAt: string | null;
  sizeBytes: number;
  /** Null in format 1. */
  imageCount: number | null;
  /** Equal for two ZIPs of one day that hold the same. Null in format 1. */
  fingerprint: string | null;
}

export const zipFileName = (filePath: string): string =>
  filePath.slice(filePath.lastIndexOf('/') + 1);
