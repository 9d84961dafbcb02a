/** The package root also loads the CSS lexer and its large data tables; its typings omit this entry. */
declare module 'css-tree/parser' {
  import type { parse } from 'css-tree';
  const parseCss: typeof parse;
  export default parseCss;
}
