import { View } from 'react-native';

/** Tests fire `open`, `error` and `activity` on the view labelled "Document pages". */
export function FakePdfView(props) {
  return <View accessibilityLabel="Document pages" {...props} />;
}
