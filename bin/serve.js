#!/usr/bin/env node
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

const HOST = '127.0.0.1';
// The browser keeps saved calculations by address, so the default port never changes.
const port = Number(process.env.PORT || 4848);

function fail(reason) {
  console.error(`Could not start Hydraulic Calculator: ${reason}`);
  process.exit(1);
}

if (!Number.isInteger(port) || port < 0 || port > 65535) {
  fail(`PORT must be a whole number from 0 to 65535, not "${process.env.PORT}".`);
}

const server = createServer(
  sirv(fileURLToPath(new URL('../dist', import.meta.url)), {
    // Looks each file up when it is asked for, so that a rebuild needs no restart.
    dev: true,
    etag: true,
  }),
);
server.on('error', (error) => fail(`${error.message}. Set PORT to use another port.`));
server.listen(port, HOST, () => {
  console.log(`Hydraulic Calculator is at http://${HOST}:${server.address().port}/`);
});
