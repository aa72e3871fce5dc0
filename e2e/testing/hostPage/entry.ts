// Takes the place of index.js, and lays the real web host open to the tests.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {createHost} from '../../../hosts';
import {drawSample} from './sample';
import {registerScreens} from './screens';

const host = createHost();
const writers = [];
let database;
let denials = 0;

const calls = {
  ...host.files,
  ...host.location,
  ...host.base64,
  share: host.share,
  create: async path => writers.push(await host.files.create(path)) - 1,
  write: (writer, whole, offset, length, position) =>
    writers[writer].write(whole.subarray(offset, offset + length), position),
  finish: writer => writers[writer].finish(),
  abandon: writer => writers[writer].abandon(),
  read: async path => {
    const bytes = await host.files.read(path);
    return (
      bytes && [new Uint8Array(bytes.buffer), bytes.byteOffset, bytes.length]
    );
  },
  fetchBytes: async uri =>
    new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  openDatabase: async () => {
    database = await host.openDatabase();
  },
  readDatabase: host.readDatabase,
  execute: (sql, params) => database.execute(sql, params),
  close: () => database.close(),
  start: () => host.location.start(() => denials++),
  denials: () => denials,
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  drawSample: (...args) => drawSample(host.skia, ...args),
};

window.hostCall = async (name, args) => {
  try {
    return {value: await calls[name](...args)};
  } catch ({message, code}) {
    return {error: {message, code}};
  }
};

registerScreens();
