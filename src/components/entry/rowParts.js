// What the rows of the inputs and of the answer share.
import { memo } from 'react';
import styled from 'styled-components/native';
import { leadsNumber } from '../../hydraulics';
import { shape, space } from '../../styles/tokens';
import { View } from '../device/primitives';
import { Text } from '../base/Text';
import { fillsOrWraps, ruled, themedStyles } from '../base/themedStyles';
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
    paddingRight: space.s,
    borderLeftWidth: shape.roleBar,
    ...ruled(theme),
  },
  name: fillsOrWraps(110),
  amount: { flexDirection: 'row', alignItems: 'baseline', flexShrink: 1 },
  number: { flexShrink: 1 },
  leadingUnit: { paddingRight: space.xs },
  unit: { minWidth: UNIT_WIDTH, paddingLeft: space.xs },
}));

/** `was` is the row's value in the previous result. */
export const Was = ({ name, was, ...props }) => (
  <Text variant="small" ink="soft" testID={`was-${name}`} {...props}>
    {was}
  </Text>
);

export const RowName = memo(function RowName({ name, title, remark, remarkInk = 'soft', was }) {
  return (
    <View style={useRowStyles().name}>
      <Text>{title}</Text>
      {remark || was ? (
        <Text variant="small" ink={remarkInk}>
          {remark && was ? `${remark} · ` : remark}
          {was ? <Was name={name} was={was} /> : null}
        </Text>
      ) : null}
    </View>
  );
});

/** A number, its `children`, with its unit after it, or before it as in "1 in 200". */
export function Amount({ aside, unit, children }) {
  const styles = useRowStyles();
  const leads = leadsNumber(unit);
  return (
    <View style={styles.amount}>
      {aside}
      {leads ? (
        <Text variant="unit" ink="soft" style={styles.leadingUnit}>
          {unit}
        </Text>
      ) : null}
      {children}
      <Text variant="unit" ink="soft" style={styles.unit}>
        {leads ? '' : unit}
      </Text>
    </View>
  );
}
