import { FUNNEL_STAGES, type Property } from '@giebel/core';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { STATUS_TONES, useTheme } from '../../../shared/ui';

const SEGMENT_STYLE = { flex: 1, height: 6, borderRadius: 3 };

function StageSegment({ color }: { color: string }) {
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(color, { duration: 400 }),
  }));
  return <Animated.View style={[SEGMENT_STYLE, colorStyle]} />;
}

/** For a rejected property, it shows the stage in which it was rejected. */
export function StageProgress({ property }: { property: Property }) {
  const { colors, tones } = useTheme();
  const lastStage = property.statusHistory
    .filter(({ status }) => status !== 'rejected')
    .at(-1)?.status;
  const stageIndex = FUNNEL_STAGES.findIndex(stage => stage === lastStage);
  return (
    <View aria-hidden className="flex-row gap-[3px]">
      {FUNNEL_STAGES.map((stage, index) => (
        <StageSegment
          key={stage}
          color={
            index <= stageIndex
              ? tones[STATUS_TONES[property.status]].fill
              : colors.border
          }
        />
      ))}
    </View>
  );
}
