import './testing/mocks';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {writeFile} from '../../core/storage/writeFile';
import {describeShareContract} from '../testing/shareContract';
import {files} from './files';
import {share} from './share';
import {sheet} from './testing/fakeShare';
import {onPhone, PLATFORMS} from './testing/phone';

jest.useFakeTimers();

const shareAndWait = async stored => {
  const sharing = share(stored);
  await Promise.allSettled([sharing, jest.advanceTimersByTimeAsync(5000)]);
  return sharing;
};

describe.each(PLATFORMS)('%s', os => {
  onPhone(os);

  describeShareContract('phone', async () => ({
    files,
    share: shareAndWait,
    accept: async () => {
      sheet.close('shared');
      return {name: path.basename(sheet.file), bytes: readFileSync(sheet.file)};
    },
    cancel: async () => sheet.close('cancelled'),
  }));

  test('a sheet that is closed at once is no error', async () => {
    await writeFile(files, 'exports/1/a.zip', Uint8Array.of(1));
    const sharing = share('exports/1/a.zip');
    await jest.advanceTimersByTimeAsync(10);
    sheet.close('cancelled');
    await expect(sharing).resolves.toBeUndefined();
  });
});

describe('Android’s provider', () => {
  onPhone('android');

  test.each(['images/a.png', 'inspections.db'])(
    'does not serve %s',
    async file => {
      await writeFile(files, file, Uint8Array.of(1));
      await expect(share(file)).rejects.toThrow('null Uri');
    },
  );
});
