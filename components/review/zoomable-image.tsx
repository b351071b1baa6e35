import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from "react-native-reanimated";

import { useTheme } from "@/hooks/use-theme";

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 6;
const MAX_INDICATED_FRACTION = 0.9;
const MAX_TAP_DISTANCE = 24;

/** Limits the image's offset on one axis so that it covers the viewport, or centers it if it is smaller. */
function clampOffset(
  offset: number,
  imageSize: number,
  viewportSize: number,
): number {
  "worklet";
  const freeSpace = viewportSize - imageSize;
  return freeSpace > 0 ? freeSpace / 2 : clamp(offset, freeSpace, 0);
}

type ZoomableImageProps = { uri: string; label: string; onError: () => void };

/** Opens at the viewport's width, where a long receipt is legible, and pans to show the rest. */
export function ZoomableImage({
  uri,
  label,
  onError,
}: ZoomableImageProps): ReactElement {
  const { colors } = useTheme();
  const [{ width, height }, setViewport] = useState({ width: 1, height: 1 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const imageHeight = width / aspectRatio;
  const minScale = Math.min(height / imageHeight, 1);

  // The offsets locate the image's top left corner in the viewport.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const scale = useSharedValue(1);

  const getVisibleOffset = (): { x: number; y: number } => {
    "worklet";
    return {
      x: clampOffset(offsetX.get(), width * scale.get(), width),
      y: clampOffset(offsetY.get(), imageHeight * scale.get(), height),
    };
  };

  const getZoomedOffset = (
    nextScale: number,
    focalX: number,
    focalY: number,
  ): { x: number; y: number } => {
    "worklet";
    const { x, y } = getVisibleOffset();
    const ratio = nextScale / scale.get();
    return {
      x: focalX - (focalX - x) * ratio,
      y: focalY - (focalY - y) * ratio,
    };
  };

  const pinch = Gesture.Pinch()
    .withTestId("document-pinch")
    .onChange((event) => {
      const nextScale = clamp(
        scale.get() * event.scaleChange,
        minScale,
        MAX_SCALE,
      );
      const { x, y } = getZoomedOffset(nextScale, event.focalX, event.focalY);
      offsetX.set(x);
      offsetY.set(y);
      scale.set(nextScale);
    });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange((event) => {
      const { x, y } = getVisibleOffset();
      offsetX.set(x + event.changeX);
      offsetY.set(y + event.changeY);
    })
    .onEnd((event) => {
      offsetX.set(withDecay({ velocity: event.velocityX }));
      offsetY.set(withDecay({ velocity: event.velocityY }));
    });

  const doubleTap = Gesture.Tap()
    .withTestId("document-double-tap")
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd((event) => {
      const nextScale = scale.get() === 1 ? DOUBLE_TAP_SCALE : 1;
      const currentOffset = getVisibleOffset();
      const nextOffset = getZoomedOffset(nextScale, event.x, event.y);
      offsetX.set(currentOffset.x);
      offsetY.set(currentOffset.y);
      offsetX.set(withTiming(nextOffset.x));
      offsetY.set(withTiming(nextOffset.y));
      scale.set(withTiming(nextScale));
    });

  // Reanimated subscribes only to the shared values that this function reads directly.
  const imageStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width * scale.get(), width) },
      {
        translateY: clampOffset(
          offsetY.get(),
          imageHeight * scale.get(),
          height,
        ),
      },
      { scale: scale.get() },
    ],
  }));

  // Always shown, as the only sign that the receipt continues beyond the viewport.
  const scrollIndicatorStyle = useAnimatedStyle(() => {
    const scaledHeight = imageHeight * scale.get();
    const visibleFraction = height / scaledHeight;
    return {
      opacity: visibleFraction < MAX_INDICATED_FRACTION ? 1 : 0,
      height: height * visibleFraction,
      transform: [
        {
          translateY:
            -clampOffset(offsetY.get(), scaledHeight, height) * visibleFraction,
        },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={(event) => setViewport(event.nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View
          testID="document-page"
          style={[styles.page, { height: imageHeight }, imageStyle]}
        >
          <Image
            source={{ uri }}
            contentFit="contain"
            allowDownscaling={false}
            onLoad={({ source }) =>
              setAspectRatio(source.width / source.height)
            }
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <Animated.View style={[styles.scrollIndicator, scrollIndicatorStyle]}>
          <View
            style={[
              styles.scrollThumb,
              { backgroundColor: colors.accent, borderColor: colors.onAccent },
            ]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { position: "absolute", inset: 0, overflow: "hidden" },
  scrollIndicator: {
    position: "absolute",
    top: 0,
    width: "100%",
    alignItems: "flex-end",
    paddingHorizontal: 3,
    paddingVertical: 10,
    pointerEvents: "none",
  },
  scrollThumb: {
    flex: 1,
    width: 6,
    minHeight: 12,
    borderRadius: 3,
    borderWidth: 1,
  },
  page: { transformOrigin: "left top", pointerEvents: "none" },
});
