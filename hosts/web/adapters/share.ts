import type {Host} from '../../../core/host';
import type {Files} from '../../../core/storage/files';
import {MISSING_FILE_URL} from './objectUrls';
import {nameOf} from './opfs';

/** A browser's share sheet is a download. */
export const createShare =
  (files: Files): Host['share'] =>
  async path => {
    const href = await files.uriFor(path);
    const download = nameOf(path);
    if (href === MISSING_FILE_URL) {
      throw new Error(`${download} is no longer stored.`);
    }
    Object.assign(document.createElement('a'), {href, download}).click();
  };
