import { memo } from 'react';
import { formatNumber } from '../../hydraulics';
import { space } from '../../styles/tokens';
import { Fill } from '../base/layout';
import { Text } from '../base/Text';
import { ruled, themedStyles } from '../base/themedStyles';
import { Touchable } from '../touch/Touchable';

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
    paddingHorizontal: space.l,
    ...ruled(theme),
  },
}));

const asText = (n) => formatNumber(n, 3);

export const MaterialRow = memo(function MaterialRow({ material, onPick }) {
  const { id, name, nMin, nTypical, nMax } = material;
  const range = nMin === nMax ? 'One published value' : `${asText(nMin)} to ${asText(nMax)}`;
  return (
    <Touchable
      testID={`material-${id}`}
      aria-label={`${name}, ${range}, ${asText(nTypical)} typical`}
      style={useStyles().row}
      onPress={() => onPick(material)}
    >
      <Fill>
        <Text>{name}</Text>
        <Text variant="small" ink="soft">
          {range}
        </Text>
      </Fill>
      <Text variant="title">{asText(nTypical)}</Text>
    </Touchable>
  );
});
