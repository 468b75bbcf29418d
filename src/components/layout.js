import styled from 'styled-components/native';
import { pageStyle } from '../styles/page';
import { size, space } from '../styles/tokens';
import { Type } from './Type';

export const Page = styled.View(({ theme }) => ({ ...pageStyle, backgroundColor: theme.page }));

/** Keeps content to a readable width on a tablet or desktop. */
export const columnStyle = { width: '100%', maxWidth: size.content, alignSelf: 'center' };

export const Column = styled.View(columnStyle);

export const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${space.s}px;
`;

export const Fill = styled.View`
  flex: 1;
`;

export const Padded = styled.View`
  padding: ${space.m}px ${space.l}px;
  gap: ${space.s}px;
`;

export const ruled = ({ theme }) => ({ borderBottomWidth: 1, borderBottomColor: theme.rule });

export const Heading = styled(Type).attrs(({ variant = 'strong' }) => ({
  variant,
  role: 'heading',
  'aria-level': 2,
}))`
  padding: ${space.l}px ${space.l}px ${space.xs}px;
`;
