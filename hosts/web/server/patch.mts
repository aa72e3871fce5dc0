export interface Patch {
  /** The end of the module's path. */
  file: string;
  find: string | RegExp;
  replacement: string;
}
