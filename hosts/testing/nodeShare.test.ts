import {readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import {createNodeHost} from '../node/host';
import {scratchFolders} from '../node/testing/scratch';
import {describeShareContract} from './shareContract';

const newFolder = scratchFolders();

describeShareContract('Node', async () => {
  let copy;
  const {files, share} = await createNodeHost({
    dataDir: newFolder(),
    outDir: newFolder(),
    onShared: file => (copy = file),
  });
  return {
    files,
    share,
    accept: async () => ({
      name: path.basename(copy),
      bytes: readFileSync(copy),
    }),
    cancel: async () => rmSync(copy),
  };
});
