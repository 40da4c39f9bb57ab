/** @file Metro resolves the import of an asset to a module id. */

declare module '*.png' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.zip' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.otf' {
  const moduleId: number;
  export default moduleId;
}
