import { useImperativeHandle } from 'react';
import { View } from 'react-native';

// react-native-maps publishes no mock. This one records props, renders and camera commands.

export const mapCommands = { setCamera: jest.fn(), animateCamera: jest.fn(), getCamera: jest.fn() };
export const recordMarkerRender = jest.fn();
export const PROVIDER_GOOGLE = 'google';

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => mapCommands);
  return <View testID="google-map" {...props} />;
}

export function Marker(props) {
  recordMarkerRender(props.identifier);
  return <View testID="google-marker" {...props} />;
}

export function Polyline(props) {
  return <View testID="google-line" {...props} />;
}
