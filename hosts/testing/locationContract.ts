import type {Fix} from '../../core/model/location';

export type Place = Omit<Fix, 'takenAt'>;

/**
 * One host's `LocationSource` and the world around it. Every call may be
 * async, so that the source can live in a browser.
 */
export interface LocationRig {
  start(): Promise<void>;
  stop(): Promise<void>;
  getFix(): Promise<Fix | null>;
  /** How often the source has called the `onDenied` that `start` gave it. */
  denials(): Promise<number>;
  /** What the user says, or has said, when asked for permission. */
  setPermitted(permitted: boolean): Promise<void>;
  moveTo(place: Place): Promise<void>;
  /** Lets the platform deliver what it has. Defaults to a short real wait. */
  settle?(): Promise<void>;
}

const SITE: Place = {lat: 48.137154, lon: 11.576124, accuracyM: 8};
const FAR_AND_VAGUE: Place = {lat: -33.86, lon: -70.65, accuracyM: 2000};

const TRIES = 100;

export const describeLocationContract = (
  host: string,
  createRig: () => Promise<LocationRig>,
) =>
  describe(`${host}: the location contract`, () => {
    let rig: LocationRig;
    beforeEach(async () => {
      rig = await createRig();
      await rig.moveTo(SITE);
    });
    afterEach(() => rig.stop());

    const settle = () =>
      rig.settle?.() ?? new Promise(resolve => setTimeout(resolve, 50));

    const eventually = async (check: () => Promise<void>) => {
      for (let left = TRIES; left > 0; left--) {
        try {
          return await check();
        } catch {
          await settle();
        }
      }
      await check();
    };

    const expectFixAt = (place: Place) =>
      eventually(async () => expect(await rig.getFix()).toMatchObject(place));

    const startAnswering = async (permitted: boolean) => {
      await rig.setPermitted(permitted);
      await rig.start();
    };

    test('has no fix until it is started', async () => {
      await rig.setPermitted(true);
      await settle();
      expect(await rig.getFix()).toBeNull();
    });

    test('follows the position, however vague, with its accuracy', async () => {
      await startAnswering(true);
      await expectFixAt(SITE);
      await rig.moveTo(FAR_AND_VAGUE);
      await expectFixAt(FAR_AND_VAGUE);
      expect(await rig.denials()).toBe(0);
    });

    test('forgets the position when stopped, and starts again', async () => {
      await startAnswering(true);
      await expectFixAt(SITE);
      await rig.stop();
      await rig.moveTo(FAR_AND_VAGUE);
      await settle();
      expect(await rig.getFix()).toBeNull();

      await rig.start();
      await expectFixAt(FAR_AND_VAGUE);
    });

    test('reports each refusal once, and gives no fix', async () => {
      for (const count of [1, 2]) {
        await startAnswering(false);
        await eventually(async () => expect(await rig.denials()).toBe(count));
        await settle();
        expect([await rig.denials(), await rig.getFix()]).toEqual([
          count,
          null,
        ]);
      }
    });

    test('works once the user changes their mind', async () => {
      await startAnswering(false);
      await eventually(async () => expect(await rig.denials()).toBe(1));
      await startAnswering(true);
      await expectFixAt(SITE);
    });
  });
