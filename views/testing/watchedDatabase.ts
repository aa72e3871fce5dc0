import {openSqlite} from '../../hosts/node/sqlite';

/** A database for `startApp` that notes its statements, and can be slow or cut off. */
export const watchDatabase = async () => {
  const {execute} = await openSqlite(':memory:');
  let life = 0;
  const watched = {
    execute,
    statements: [],
    commitMs: 0,
    count: pattern =>
      watched.statements.filter(sql => pattern.test(sql)).length,
    /** As when the app is ended: no statement of its connection runs any more. */
    cutOff: () => {
      life++;
      return execute('ROLLBACK').catch(() => {});
    },
    openDatabase: async () => {
      const ownLife = life;
      return {
        close: async () => {},
        execute: async (sql, params) => {
          if (sql === 'COMMIT' && watched.commitMs > 0) {
            await new Promise(resolve => setTimeout(resolve, watched.commitMs));
          }
          if (ownLife !== life) {
            await new Promise(() => {});
          }
          watched.statements.push(sql);
          return execute(sql, params);
        },
      };
    },
  };
  return watched;
};
