import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { CONTROL_TEXT_SCALE, size, space } from '../styles/tokens';
import { Button } from './Button';
import { Column, Fill } from './layout';
import { Type } from './Type';

const Cover = styled.View`
  background-color: ${({ theme }) => theme.cover};
`;

const Bar = styled(Column)`
  flex-direction: row;
  align-items: center;
  gap: ${space.xs}px;
  min-height: ${size.row}px;
  padding: 0 ${space.s}px 0 ${({ $hasBack }) => ($hasBack ? 0 : space.l)}px;
`;

export function Header({ title, subtitle, onBack, children }) {
  const { top } = useSafeAreaInsets();
  const line = { colour: useTheme().onCover, numberOfLines: 1, maxFontSizeMultiplier: CONTROL_TEXT_SCALE };
  return (
    <Cover style={{ paddingTop: top }}>
      <Bar $hasBack={Boolean(onBack)}>
        {onBack ? <Button tone="onCover" icon="back" aria-label="Go back" onPress={onBack} /> : null}
        <Fill>
          <Type variant="title" role="heading" aria-level={1} adjustsFontSizeToFit {...line}>
            {title}
          </Type>
          {subtitle ? (
            <Type variant="small" {...line}>
              {subtitle}
            </Type>
          ) : null}
        </Fill>
        {children}
      </Bar>
    </Cover>
  );
}
