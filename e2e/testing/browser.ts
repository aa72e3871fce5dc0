import {chromium} from 'playwright-core';
import {findProgram} from '../../testing/needs';

const FLAGS = [
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  // WebGL in software, so that no test needs a graphics card.
  '--use-angle=swiftshader-webgl',
  '--enable-unsafe-swiftshader',
];

const options = () => ({executablePath: findProgram('chromium'), args: FLAGS});

/** The `chromium` on PATH, headless. Guard with `describeNeeding(['chromium'])`. */
export const launchBrowser = () => chromium.launch(options());

/** A normal window. Every context of `launchBrowser` is a private one. */
export const launchWithProfile = folder =>
  chromium.launchPersistentContext(folder, options());
