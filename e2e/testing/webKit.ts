import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {until} from './until';

const freePort = async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
};

/** WebKitGTK on a screen of its own, over WebDriver. Its driver cannot print. */
export const openWebKitTab = async () => {
  const screen = spawn('Xvfb', ['-displayfd', '1'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const [display] = await once(screen.stdout, 'data');
  const port = await freePort();
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], {
    env: {...process.env, DISPLAY: `:${Number(display)}`},
    stdio: 'ignore',
  });
  const stop = () => [driver, screen].forEach(child => child.kill());

  const call = async (method, path, body) => {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, {
      method,
      body: JSON.stringify(body),
    });
    const {value} = await response.json();
    if (!response.ok) {
      throw new Error(`${path}: ${value.error}. ${value.message}`);
    }
    return value;
  };
  const {sessionId} = await until(() => call('GET', '/status'))
    .then(() => call('POST', '/session', {capabilities: {}}))
    .catch(error => {
      stop();
      throw error;
    });
  const session = `/session/${sessionId}`;
  const send = (command, body) => call('POST', `${session}/${command}`, body);
  const actOn = async (selector, action, body) => {
    const found = await send('element', {
      using: 'css selector',
      value: selector,
    });
    await send(`element/${Object.values(found)[0]}/${action}`, body);
  };

  return {
    goto: url => send('url', {url}),
    // Not by a script: the driver never answers a call whose page is left meanwhile.
    back: () => send('back', {}),
    evaluate: code =>
      send('execute/sync', {script: `return ${code}`, args: []}),
    type: (selector, text) => actOn(selector, 'value', {text}),
    choose: (selector, value) =>
      actOn(`${selector} [value="${value}"]`, 'click', {}),
    close: () => call('DELETE', session).finally(stop),
  };
};
