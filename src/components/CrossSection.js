import { memo } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { DRAWING_LABEL_SIZE, drawingPaint } from '../styles/drawing';
import { font, space } from '../styles/tokens';
import { ruled } from './layout';
import { Type } from './Type';
import { useRise } from './useRise';

const GRID_STEP = 11;
const MOST_WIDTH = 440;

const Sheet = styled.View`
  align-items: center;
  padding: ${space.xs}px ${space.s}px;
  ${ruled};
`;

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
function RisingWater({ waterAt, result }) {
  return <Shapes shapes={waterAt(useRise(result))} />;
}

/** The water rises each time that `risesFor` is a new result, and stands still without one. */
export const CrossSection = memo(function CrossSection({ drawing, risesFor }) {
  const theme = useTheme();
  const { width, height, behind, waterAt, inFront, labels, caption } = drawing;
  const spoken = ['Cross-section', ...labels.map(({ text }) => text), caption].join(', ');
  return (
    <Sheet testID="cross-section" role="img" accessible aria-label={spoken}>
      <Frame style={{ aspectRatio: width / height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <Path d={gridPath(width, height)} stroke={theme.grid} strokeWidth={0.7} />
          <Shapes shapes={behind} />
          {waterAt && risesFor ? <RisingWater waterAt={waterAt} result={risesFor} /> : null}
          {waterAt && !risesFor ? <Shapes shapes={waterAt(1)} /> : null}
          <Shapes shapes={inFront} />
          <G fill={theme.ink} fontFamily={font.regular} fontSize={DRAWING_LABEL_SIZE}>
            {labels.map(({ text, x, y, anchor }, index) => (
              <Text key={index} x={x} y={y} textAnchor={anchor}>
                {text}
              </Text>
            ))}
          </G>
        </Svg>
      </Frame>
      <Type variant="small" soft>
        {caption}
      </Type>
    </Sheet>
  );
});

const Frame = styled.View`
  width: 100%;
  max-width: ${MOST_WIDTH}px;
`;
