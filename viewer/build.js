const {createHash} = require('node:crypto');
const path = require('node:path');
const {buildSync} = require('esbuild');

const bundle = file =>
  buildSync({
    entryPoints: [path.join(__dirname, file)],
    bundle: true,
    minify: true,
    legalComments: 'inline',
    target: ['chrome90', 'firefox90', 'safari15'],
    write: false,
  }).outputFiles[0].text.trim();

const hashOf = text =>
  `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

/** The viewer as one page, with a slot for core/export/viewerPage.ts to fill. */
const buildViewer = () => {
  const script = bundle('main.ts');
  const style = bundle('viewer.css');
  const paperStyle = bundle('paper.css');
  const policy = [
    "default-src 'none'",
    `script-src ${hashOf(script)}`,
    `style-src ${hashOf(style)} ${hashOf(paperStyle)}`,
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Thermal Inspection</title>
<style>${style}</style>
<style media="print">${paperStyle}</style>
</head>
<body>
<noscript>This page needs JavaScript. The pictures are also in the ZIP's images folder.</noscript>
<div hidden><!-- project data --></div>
<script>${script}</script>
</body>
</html>
`;
};

module.exports = {buildViewer};
