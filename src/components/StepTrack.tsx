import { StyleSheet, View } from 'react-native';

import { RADII, type ColorName } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { Row } from './Layout';

interface StepTrackProps {
  stepCount: number;
  completedCount: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Decorative: the text beside it names the current step. */
export function StepTrack({
  stepCount,
  completedCount,
  color = 'primary',
  trackColor = 'border',
}: StepTrackProps) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" aria-hidden>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.step,
            {
              backgroundColor:
                colors[index < completedCount ? color : trackColor],
            },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, height: 4, borderRadius: RADII.round },
});
