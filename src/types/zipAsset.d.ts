/** @file Metro treats a ZIP file as an asset and resolves its import to a module id. */

declare module '*.zip' {
  const moduleId: number;
  export default moduleId;
}
