import type {Files} from '../../core/storage/files';

/** One host's share adapter, and the user's side of it. */
export interface ShareRig {
  files: Pick<Files, 'create' | 'read'>;
  share(path: string): Promise<void>;
  /** The file last offered, as its receiver gets it. The user takes it. */
  accept(): Promise<{name: string; bytes: Uint8Array}>;
  /** The user turns the last offer down. */
  cancel(): Promise<void>;
}

const ZIP = Uint8Array.of(0x50, 0x4b, 0x05, 0x06, 0x00, 0xff, 0x80, 0x0a);

const NAMES = [
  'project-panel-a-20270106.zip',
  'project-配电柜-20270106.zip',
  'project-щит-20270106.zip',
  'project-𠮷野家-20270106.zip',
];

export const describeShareContract = (
  host: string,
  createRig: () => Promise<ShareRig>,
) =>
  describe(`${host}: the share contract`, () => {
    let rig: ShareRig;
    beforeEach(async () => {
      rig = await createRig();
    });

    const store = async (name: string) => {
      const path = `exports/0a1b/${name}`;
      const writer = await rig.files.create(path);
      await writer.write(ZIP, 0);
      await writer.finish();
      return path;
    };

    const expectAccepted = async (name: string) => {
      const offer = await rig.accept();
      expect([offer.name, [...offer.bytes]]).toEqual([name, [...ZIP]]);
    };

    test.each(NAMES)('offers %s whole and under its own name', async name => {
      await rig.share(await store(name));
      await expectAccepted(name);
    });

    test('a cancelled share leaves the file, to be shared again', async () => {
      const path = await store(NAMES[0]);
      await rig.share(path);
      await rig.cancel();
      expect([...(await rig.files.read(path))]).toEqual([...ZIP]);

      await rig.share(path);
      await expectAccepted(NAMES[0]);
    });

    test('a missing file is an error, not an empty offer', async () => {
      await expect(rig.share('exports/0a1b/gone.zip')).rejects.toBeDefined();
    });
  });
