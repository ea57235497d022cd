declare module '*.ttf' {
  import type { DataSourceParam } from '@shopify/react-native-skia';

  const source: DataSourceParam;
  export default source;
}
