import { Buffer } from 'buffer';

// Without a global Buffer, Drizzle's sql.js driver decodes binary columns as UTF-8 text.
globalThis.Buffer = Buffer;
