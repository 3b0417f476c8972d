// Metro resolves an imported asset to its numeric id.
declare module '*.svg' {
  const assetId: number;
  export default assetId;
}

declare module '*.otf' {
  const assetId: number;
  export default assetId;
}
