/** Metro turns an imported image into an ID in React Native's asset registry. */
declare module '*.png' {
  const assetId: number;
  export default assetId;
}
