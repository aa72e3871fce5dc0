// Modules that server/site.mts supplies when it builds the page.

declare module 'virtual:served' {
  export const viewerTemplate: string;

  export interface ListedFile {
    name: string;
    size: number;
    url: string;
  }

  /** The JPEGs of the `--replay` folder, or null without that option. */
  export const replayListing: ListedFile[] | null;
}

/** The app's own index.js. */
declare module 'app-entry';

declare module 'react-native-web';
