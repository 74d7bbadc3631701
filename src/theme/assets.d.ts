// Metro resolves a font file to an asset number; Skia loads it.
declare module '*.ttf' {
  const asset: number;
  export default asset;
}
