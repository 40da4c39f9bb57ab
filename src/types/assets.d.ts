/** @file Metro resolves an asset import to a module id. */

declare module '*.otf' {
  const moduleId: number;
  export default moduleId;
}
