import styled, { useTheme } from 'styled-components/native';
import { size, space } from '../styles/tokens';
import { useAnnouncement } from './announcements';
import { Icon } from './icons';
import { Fill } from './layout';
import { Type } from './Type';

const Band = styled.View`
  flex-direction: row;
  gap: ${space.s}px;
  padding: ${space.s}px ${space.m}px;
  border-left-width: ${size.roleBar}px;
`;

/** A caution, or with `isError` a failure. */
export function Notice({ headline, detail, isError, ...props }) {
  const theme = useTheme();
  useAnnouncement(props.role === 'alert' && `${headline}. ${detail}`);
  const { ink, fill } = isError ? theme.roles.invalid : theme.caution;
  return (
    <Band {...props} style={{ backgroundColor: fill, borderLeftColor: ink }}>
      <Icon name="caution" colour={ink} size={20} />
      <Fill>
        {headline ? (
          <Type variant="strong" colour={ink}>
            {headline}
          </Type>
        ) : null}
        {detail ? (
          <Type variant="unit" colour={ink}>
            {detail}
          </Type>
        ) : null}
      </Fill>
    </Band>
  );
}
