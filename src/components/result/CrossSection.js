import { memo } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { drawingPaint } from '../../styles/drawing';
import { View } from '../device/primitives';
import { Text } from '../base/Text';
import { themedStyles } from '../base/themedStyles';
import { Canvas, CanvasFrame } from './Canvas';
import { useRise } from './useRise';

const GRID_STEP = 11;

const useStyles = themedStyles(() => ({
  sheet: { alignItems: 'center' },
  caption: { textAlign: 'center' },
}));

function gridPath(width, height) {
  const lines = (extent, line) =>
    Array.from({ length: Math.floor(extent / GRID_STEP) + 1 }, (_, index) => line(index * GRID_STEP)).join(
      '',
    );
  return lines(width, (x) => `M${x + 5} 0V${height}`) + lines(height, (y) => `M0 ${y}H${width}`);
}

function Shapes({ shapes }) {
  const paint = drawingPaint(useTheme());
  return shapes.map(({ part, path }) => (
    <Path key={part} testID={`drawn-${part}`} d={path} {...paint[part]} />
  ));
}

// The water's shape is computed for each frame, since devices do not redraw an animated clip path.
const RisingWater = ({ waterAt, result }) => <Shapes shapes={waterAt(useRise(result))} />;

/** The water rises each time that `risesFor` is a new result, and stands still without one. */
export const CrossSection = memo(function CrossSection({ drawing, risesFor }) {
  const styles = useStyles();
  const { width, height, behind, waterAt, inFront, labels, caption } = drawing;
  const spoken = ['Cross-section', ...labels.map(({ text }) => text), caption].join(', ');
  return (
    <View testID="cross-section" role="img" accessible aria-label={spoken} style={styles.sheet}>
      <Canvas width={width} height={height} labels={labels}>
        <Path d={gridPath(width, height)} stroke={useTheme().grid} strokeWidth={0.7} />
        <Shapes shapes={behind} />
        {risesFor ? <RisingWater waterAt={waterAt} result={risesFor} /> : <Shapes shapes={waterAt(1)} />}
        <Shapes shapes={inFront} />
      </Canvas>
      <Text variant="small" ink="soft" style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
});

/** Holds a drawing's place for the frame before it is ready. */
export function DrawingSpace({ width, height }) {
  return (
    <View style={useStyles().sheet}>
      <CanvasFrame width={width} height={height} />
      <Text variant="small"> </Text>
    </View>
  );
}
