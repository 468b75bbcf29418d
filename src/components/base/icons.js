import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { inksOf } from './Text';

const LINE = { fill: 'none', strokeWidth: 1.8, strokeLinecap: 'round', strokeLinejoin: 'round' };

const GLYPHS = {
  back: 'M15 5l-7 7l7 7',
  down: 'M5 9l7 7l7-7',
  backspace: 'M9 5h12v14H9l-6-7zM12 9l6 6M18 9l-6 6',
  save: 'M6 4h12v17l-6-4l-6 4z',
  bin: 'M5 7h14M10 4h4M7 7l1 13h8l1-13',
};

export const Icon = memo(function Icon({ name, ink = 'plain', size = 24 }) {
  const theme = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d={GLYPHS[name]} stroke={inksOf(theme)[ink]} {...LINE} />
    </Svg>
  );
});

export const StructureIcon = memo(function StructureIcon({ icon }) {
  const theme = useTheme();
  return (
    <Svg width={36} height={36} viewBox="0 0 32 32" aria-hidden>
      <Path d={icon.water} fill={theme.water} fillRule="evenodd" />
      <Path d={icon.wall} stroke={theme.ink} {...LINE} strokeWidth={1.5} />
    </Svg>
  );
});
