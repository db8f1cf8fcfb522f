import { FUNNEL_STAGES, type Property } from '@giebel/core';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { STATUS_TONES, useTheme } from '../../../shared/ui';

/** By default, withTiming skips the animation if the system asks for reduced motion. */
const TIMING = { duration: 400 };
const FILL_STYLE = { height: '100%', borderRadius: 3 } as const;

function StageSegment({
  color,
  isReached,
}: {
  color: string;
  isReached: boolean;
}) {
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(isReached ? '100%' : '0%', TIMING),
    backgroundColor: withTiming(color, TIMING),
  }));
  return (
    <View className="h-1.5 flex-1 rounded-full bg-border">
      <Animated.View style={[FILL_STYLE, animatedStyle]} />
    </View>
  );
}

/** For a rejected property, it shows the stage in which it was rejected. */
export function StageProgress({ property }: { property: Property }) {
  const { tones } = useTheme();
  const lastStage = property.statusHistory
    .filter(({ status }) => status !== 'rejected')
    .at(-1)?.status;
  const stageIndex = FUNNEL_STAGES.findIndex(stage => stage === lastStage);
  return (
    <View aria-hidden className="flex-row gap-[3px]">
      {FUNNEL_STAGES.map((stage, index) => (
        <StageSegment
          key={stage}
          color={tones[STATUS_TONES[property.status]].fill}
          isReached={index <= stageIndex}
        />
      ))}
    </View>
  );
}
