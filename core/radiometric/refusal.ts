/** Why a file cannot be used. The message is the cause, written for the user. */
export class Refusal extends Error {}

export const noTemperatureData = (why: string): Refusal =>
  new Refusal(`No temperature data: ${why}.`);

export const cutShort = (): Refusal => new Refusal('The file is cut short.');

export const damaged = (what: string): Refusal =>
  new Refusal(`The file is damaged: ${what}.`);

/** Null if what is read is refused. */
export const unlessRefused = <Value>(read: () => Value): Value | null => {
  try {
    return read();
  } catch (error) {
    if (error instanceof Refusal) {
      return null;
    }
    throw error;
  }
};
