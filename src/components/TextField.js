import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { size, space, type } from '../styles/tokens';
import { useAnnouncement } from './announcements';
import { Type } from './Type';

const Input = styled.TextInput`
  min-height: ${({ multiline }) => (multiline ? 2 * size.touch : size.touch)}px;
  max-height: ${3 * size.touch}px;
  margin-top: ${space.xs}px;
  padding: ${space.s}px ${space.m}px;
  border: 1px solid ${({ theme }) => theme.outline};
  border-radius: ${size.radius}px;
  background-color: ${({ theme }) => theme.raised};
  color: ${({ theme }) => theme.ink};
`;

// 16 points, below which a phone's browser zooms in on the field.
const inputText = { fontFamily: type.body.fontFamily, fontSize: 16 };

export function TextField({ label, problem, ...props }) {
  const theme = useTheme();
  useAnnouncement(problem);
  return (
    <View>
      <Type variant="unit" soft>
        {label}
      </Type>
      <Input
        aria-label={label}
        placeholderTextColor={theme.softInk}
        style={[inputText, props.multiline && { textAlignVertical: 'top' }]}
        {...props}
      />
      {problem ? (
        <Type variant="unit" role="alert" colour={theme.roles.invalid.ink}>
          {problem}
        </Type>
      ) : null}
    </View>
  );
}
