import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Animated, Easing } from 'react-native';
import { NATIVE_DRIVER, useReducedMotion } from '../platform/motion';

interface Pose {
  left: number;
  top: number;
  width: number;
  height: number;
  tilt: number;
}

const DURATION = 220;
const LIFT = 1.12;

interface Move {
  from: Pose | null;
  to: Pose;
  progress: Animated.Value | null;
}

const centre = ({ left, top, width, height }: Pose) => ({ x: left + width / 2, y: top + height / 2 });
const move = (from: Pose | null, to: Pose) => ({ from, to, progress: new Animated.Value(0) });

interface Props extends Pose {
  /** False for what lay there when the screen opened, which starts at rest. */
  drops: boolean;
  children: ReactNode;
}

/** Drops its child into a place, and glides it to each new one. With reduced motion it only fades in. */
export function Settling({ drops, children, ...pose }: Props) {
  const reducesMotion = useReducedMotion();
  const [{ from, to, progress }, setMove] = useState<Move>(() =>
    drops ? move(null, pose) : { from: null, to: pose, progress: null },
  );
  if (to.left !== pose.left || to.top !== pose.top || to.width !== pose.width) setMove(move(to, pose));

  useLayoutEffect(() => {
    if (!progress) return;
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: NATIVE_DRIVER,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const { tilt, ...box } = pose;
  if (!progress) {
    return (
      <Animated.View style={{ position: 'absolute', ...box, transform: [{ rotate: `${tilt}deg` }] }}>
        {children}
      </Animated.View>
    );
  }
  const start = (!reducesMotion && from) || pose;
  const between = (first: number, last: number) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [first, last] });
  const transform = [
    { translateX: between(centre(start).x - centre(pose).x, 0) },
    { translateY: between(centre(start).y - centre(pose).y, 0) },
    { rotate: progress.interpolate({ inputRange: [0, 1], outputRange: [`${start.tilt}deg`, `${tilt}deg`] }) },
    { scale: between(from || reducesMotion ? start.width / pose.width : LIFT, 1) },
  ];
  return (
    <Animated.View style={{ position: 'absolute', ...box, opacity: between(from ? 1 : 0.2, 1), transform }}>
      {children}
    </Animated.View>
  );
}
