// Reaches sqlite-wasm's pool from a page that has not opened the database.
import findKey from 'lodash-es/findKey';
import mapValues from 'lodash-es/mapValues';

/** Each slot's bytes by its name. A `change` is `[slot, position, bytes]`, written first. */
export const poolSlots = async (page, change = null) => {
  const slots = await page.evaluate(
    `(async change => {
      const root = await navigator.storage.getDirectory();
      const pool = await root.getDirectoryHandle('.opsqlite-opfs-sahpool');
      const slots = {};
      for await (const handle of (await pool.getDirectoryHandle('.opaque')).values()) {
        if (handle.name === change?.[0]) {
          const stream = await handle.createWritable({keepExistingData: true});
          await stream.write({type: 'write', position: change[1], data: Uint8Array.from(change[2])});
          await stream.close();
        }
        slots[handle.name] = new Uint8Array(await (await handle.getFile()).arrayBuffer());
      }
      return slots;
    })(${JSON.stringify(change)})`,
  );
  return mapValues(slots, bytes => Buffer.from(bytes));
};

/** The name of the slot whose header names this file. */
export const slotOf = (slots, file) =>
  findKey(
    slots,
    bytes => bytes.toString('latin1', 0, 512).split('\0')[0] === file,
  );
