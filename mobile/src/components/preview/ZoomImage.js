import { Image, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch or double-tap to zoom around the fingers, and drag to move. */
const ZoomImage = ({ uri, label, onError }) => {
  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  const place = (scale, x, y) => {
    "worklet";
    const spareX = (frame.value.width * (scale - 1)) / 2;
    const spareY = (frame.value.height * (scale - 1)) / 2;
    view.value = { scale, x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) };
  };

  const zoomAround = (wanted, pointX, pointY) => {
    "worklet";
    const scale = clamp(wanted, 1, MAX_SCALE);
    const growth = scale / view.value.scale;
    const fromCentreX = pointX - frame.value.width / 2;
    const fromCentreY = pointY - frame.value.height / 2;
    place(
      scale,
      fromCentreX + (view.value.x - fromCentreX) * growth,
      fromCentreY + (view.value.y - fromCentreY) * growth,
    );
  };

  const pinch = Gesture.Pinch()
    .withTestId("pinch")
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoomAround(view.value.scale * scaleChange, focalX, focalY),
    );
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      place(view.value.scale, view.value.x + changeX, view.value.y + changeY),
    );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => zoomAround(view.value.scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y));

  const placement = useAnimatedStyle(() => ({
    transform: [{ translateX: view.value.x }, { translateY: view.value.y }, { scale: view.value.scale }],
  }));

  const onLayout = ({ nativeEvent: { layout } }) => {
    frame.value = { width: layout.width, height: layout.height };
  };

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, drag))}>
      <View collapsable={false} onLayout={onLayout} style={{ flex: 1, overflow: "hidden" }}>
        <Animated.View testID="zoomed" style={[{ flex: 1 }, placement]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            resizeMode="contain"
            // Android would otherwise decode at the size of the screen, which blurs when zoomed.
            resizeMethod="resize"
            resizeMultiplier={2}
            onError={onError}
            style={{ flex: 1 }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

export default ZoomImage;
