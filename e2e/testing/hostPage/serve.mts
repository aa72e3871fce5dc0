import {startServer} from '../../../hosts/web/server/server.mts';

startServer({appEntry: process.argv[2], port: 0}).then(console.log);
