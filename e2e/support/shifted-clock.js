// Preloaded into a server under test. Its clock runs ahead by the milliseconds written in CLOCK_FILE.
import { readFileSync } from 'node:fs';
import { ServerResponse } from 'node:http';

const realNow = Date.now;
const now = () => realNow() + Number(readFileSync(process.env.CLOCK_FILE, 'utf8'));

Date.now = now;
globalThis.Date = new Proxy(Date, {
  construct: (RealDate, args) => new RealDate(...(args.length > 0 ? args : [now()])),
});

// Node writes the Date header from a clock of its own.
const { writeHead } = ServerResponse.prototype;
ServerResponse.prototype.writeHead = function (...args) {
  this.setHeader('date', new Date().toUTCString());
  return writeHead.apply(this, args);
};
