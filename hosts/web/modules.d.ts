/** The app's own index.js, by an alias in server/site.mts. */
declare module 'app-entry';

declare module 'react-native-web';
