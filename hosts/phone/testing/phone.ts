import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Os = (typeof PLATFORMS)[number];

/** The app's sandbox, as a real folder. Its name needs escaping in a URL. */
const SANDBOX = mkdtempSync(path.join(tmpdir(), 'phone #1 '));
export const DOCUMENTS = path.join(SANDBOX, 'Documents');
export const LIBRARY = path.join(SANDBOX, 'Library');

/** Stands in for React Native's `Platform`. */
export const Platform = {OS: 'android' as Os};

/** Runs the tests of the enclosing group on a newly installed app. */
export const onPhone = (os: Os) => {
  beforeEach(() => {
    Platform.OS = os;
  });
  afterEach(() => rmSync(SANDBOX, {recursive: true, force: true}));
};

afterAll(() => rmSync(SANDBOX, {recursive: true, force: true}));
