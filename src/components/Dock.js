import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { space } from '../styles/tokens';
import { Column } from './layout';

const Tray = styled.View`
  background-color: ${({ theme }) => theme.sunken};
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.rule};
  padding: ${space.xs}px ${space.xs}px 0;
`;

const Stack = styled(Column)`
  gap: ${space.xs}px;
`;

/** Holds a screen's actions under the thumb, clear of the home bar. */
export function Dock({ children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tray style={{ paddingBottom: bottom + space.xs }}>
      <Stack>{children}</Stack>
    </Tray>
  );
}
