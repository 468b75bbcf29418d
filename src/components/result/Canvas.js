import Svg, { G, Text as SvgText } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { DRAWING_LABEL_SIZE } from '../../styles/drawing';
import { font } from '../../styles/tokens';
import { View } from '../device/primitives';

// A phone applies aspectRatio before maxWidth, so each has a view of its own.
export const CanvasFrame = ({ width, height, children }) => (
  <View style={{ width: '100%', maxWidth: width }}>
    <View style={{ width: '100%', aspectRatio: width / height }}>{children}</View>
  </View>
);

/** An SVG at its own size, or smaller where it would not fit, under its `labels`: { text, x, y, anchor }. */
export function Canvas({ width, height, labels, children }) {
  return (
    <CanvasFrame width={width} height={height}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {children}
        <G fill={useTheme().ink} fontFamily={font.regular} fontSize={DRAWING_LABEL_SIZE}>
          {labels.map(({ text, x, y, anchor }, index) => (
            <SvgText key={index} x={x} y={y} textAnchor={anchor}>
              {text}
            </SvgText>
          ))}
        </G>
      </Svg>
    </CanvasFrame>
  );
}
