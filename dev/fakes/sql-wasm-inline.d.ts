/** The sql.js build with its WebAssembly embedded, which needs no asset in Node or a browser. */
declare module 'sql.js/dist/sql-wasm-inline.js' {
  import initSqlJs from 'sql.js';

  export default initSqlJs;
}
