import { useImperativeHandle } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate, useAnimatedStyle, useSharedValue, withSpring, withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SWIPE_ACTIONS } from '@teeward/rules/match/labels';
import {
  makeStyles, motion, radii, spacing, Text,
} from '../../design-system';

const DIRECTIONS = { pass: -1, connect: 1 };
const SWIPE_DISTANCE = 110;
// A release is projected this far along its velocity, so that a short flick counts as a swipe.
const PROJECTION_SECONDS = 0.12;
const DEGREES_PER_POINT = 0.04;
const EXIT_ANIMATION = { duration: motion.normal };

function ActionLabel({ action, offset }) {
  const styles = useStyles();
  const direction = DIRECTIONS[action];
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(offset.get() * direction, [0, SWIPE_DISTANCE], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={[styles.label, styles[action], animatedStyle]}>
      <Text variant="title" color={action === 'connect' ? 'onFlag' : 'text'}>{SWIPE_ACTIONS[action]}</Text>
    </Animated.View>
  );
}

/**
 * Dragging right connects and dragging left passes; `ref.swipeOut(action)` does the same without
 * a gesture. `onSwipe(action)` is called once the card has left the screen.
 */
export default function SwipeCard({
  ref, isBehind, disabled, onSwipe, children,
}) {
  const styles = useStyles();
  const exitDistance = useWindowDimensions().width * 1.25;
  const offset = useSharedValue(0);
  const isExiting = useSharedValue(false);

  const swipeOut = (action) => {
    'worklet';

    if (isExiting.get()) return;
    isExiting.set(true);
    offset.set(withTiming(DIRECTIONS[action] * exitDistance, EXIT_ANIMATION, () => {
      scheduleOnRN(onSwipe, action);
    }));
  };
  useImperativeHandle(ref, () => ({ swipeOut }));

  const pan = Gesture.Pan()
    .enabled(!isBehind && !disabled)
    .activeOffsetX([-10, 10])
    .failOffsetY([-20, 20])
    .onUpdate(({ translationX }) => {
      if (!isExiting.get()) offset.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, wasReleased) => {
      if (isExiting.get()) return;
      const projectedX = translationX + velocityX * PROJECTION_SECONDS;
      const isSwipe = wasReleased && projectedX * Math.sign(translationX) > SWIPE_DISTANCE;
      if (isSwipe) swipeOut(translationX > 0 ? 'connect' : 'pass');
      else offset.set(withSpring(0));
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { rotate: `${offset.get() * DEGREES_PER_POINT}deg` }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View
        aria-hidden={isBehind}
        style={[isBehind ? styles.behind : styles.front, animatedStyle]}
      >
        {children}
        <ActionLabel action="connect" offset={offset} />
        <ActionLabel action="pass" offset={offset} />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = makeStyles((colors) => ({
  front: { flexGrow: 1 },
  behind: {
    position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: radii.lg, pointerEvents: 'none',
  },
  label: {
    position: 'absolute',
    top: spacing.xxxl + spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    pointerEvents: 'none',
  },
  connect: { left: spacing.xl, backgroundColor: colors.flag },
  pass: { right: spacing.xl, backgroundColor: colors.surface },
}));
