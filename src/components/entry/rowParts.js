// What the rows of the inputs and of the answer share.
import { memo } from 'react';
import styled from 'styled-components/native';
import { shape, space } from '../../styles/tokens';
import { View } from '../device/primitives';
import { Text } from '../base/Text';
import { ruled, themedStyles } from '../base/themedStyles';
import { Touchable } from '../touch/Touchable';

export const UNIT_WIDTH = 48;

const roleColours = ({ theme, $role }) => {
  const { fill, ink } = theme.roles[$role];
  return { backgroundColor: fill, borderLeftColor: ink, outlineColor: ink };
};

export const InputSurface = styled(Touchable)(roleColours);
export const AnswerSurface = styled.View(roleColours);

export const useRowStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    minHeight: theme.size.touch,
    paddingVertical: 2,
    paddingLeft: space.m,
    paddingRight: space.xs,
    borderLeftWidth: shape.roleBar,
    ...ruled(theme),
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  amount: { flexDirection: 'row', alignItems: 'baseline', flexShrink: 1 },
  number: { flexShrink: 1 },
  unit: { minWidth: UNIT_WIDTH, paddingLeft: space.xs },
}));

export const RowName = memo(function RowName({ title, remark, remarkInk = 'soft' }) {
  return (
    <View style={useRowStyles().name}>
      <Text>{title}</Text>
      {remark ? (
        <Text variant="small" ink={remarkInk}>
          {remark}
        </Text>
      ) : null}
    </View>
  );
});
