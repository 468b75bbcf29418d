import { scaleLinear } from 'd3-scale';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { formatBrief } from '../../hydraulics';
import { View } from '../device/primitives';
import { themedStyles } from '../base/themedStyles';
import { Canvas } from './Canvas';

const WIDTH = 340;
const HEIGHT = 210;
const PLOT = { left: 56, right: WIDTH - 24, top: 26, bottom: HEIGHT - 38 };
const TICKS = 4;

const useStyles = themedStyles(() => ({ sheet: { alignItems: 'center' } }));

/** Flow against level, with the result's `point` marked. */
export function RatingCurve({ headings: [levelTitle, flowTitle], curve, point }) {
  const theme = useTheme();
  const [mostLevel, mostFlow] = [0, 1].map((axis) => Math.max(...curve.map((pair) => pair[axis])));
  const x = scaleLinear([curve[0][0], mostLevel], [PLOT.left, PLOT.right]);
  const y = scaleLinear([0, mostFlow], [PLOT.bottom, PLOT.top]).nice(TICKS);
  const [markX, markY] = [x(point[0]), y(point[1])];

  const grid = [
    ...x.ticks(TICKS).map((tick) => `M${x(tick)} ${PLOT.top}V${PLOT.bottom}`),
    ...y.ticks(TICKS).map((tick) => `M${PLOT.left} ${y(tick)}H${PLOT.right}`),
  ];
  const labels = [
    ...x
      .ticks(TICKS)
      .map((tick) => ({ text: formatBrief(tick), x: x(tick), y: PLOT.bottom + 15, anchor: 'middle' })),
    ...y
      .ticks(TICKS)
      .map((tick) => ({ text: formatBrief(tick), x: PLOT.left - 5, y: y(tick) + 4, anchor: 'end' })),
    { text: levelTitle, x: (PLOT.left + PLOT.right) / 2, y: HEIGHT - 6, anchor: 'middle' },
    { text: flowTitle, x: PLOT.left, y: 14, anchor: 'middle' },
  ];

  return (
    <View
      testID="rating-curve"
      role="img"
      accessible
      aria-label={`${flowTitle} against ${levelTitle}, with this result marked`}
      style={useStyles().sheet}
    >
      <Canvas width={WIDTH} height={HEIGHT} labels={labels}>
        <Path d={grid.join('')} stroke={theme.rule} strokeWidth={0.7} />
        <Path d={`M${PLOT.left} ${PLOT.top}V${PLOT.bottom}H${PLOT.right}`} fill="none" stroke={theme.ink} />
        <Path
          d={`M${curve.map(([level, flow]) => `${x(level)} ${y(flow)}`).join('L')}`}
          fill="none"
          stroke={theme.roles.required.ink}
          strokeWidth={2}
        />
        <Path
          d={`M${PLOT.left} ${markY}H${markX}V${PLOT.bottom}`}
          fill="none"
          stroke={theme.roles.result.ink}
          strokeDasharray="3 3"
        />
        <Circle cx={markX} cy={markY} r={5} fill={theme.roles.result.ink} />
      </Canvas>
    </View>
  );
}
