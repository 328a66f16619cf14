import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type ComposedGesture,
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';

interface GestureSurfaceProps {
  moveGesture: ComposedGesture;
  pressGesture: ComposedGesture;
}

/** Covers the drawing instead of containing it: a detector reconfigures its handlers whenever its children change. */
export const GestureSurface = memo(function GestureSurface({
  moveGesture,
  pressGesture,
}: GestureSurfaceProps): ReactElement {
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={Gesture.Race(moveGesture, pressGesture)}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
});
