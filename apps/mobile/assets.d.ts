// Metro turns an imported file into an asset's id.
declare module '*.png' {
  const asset: number;
  export default asset;
}
