import { memo } from 'react';
import { View } from 'react-native';
import { size, space } from '../styles/tokens';
import { themedStyles } from './themedStyles';
import { Type } from './Type';

// A longer number would break across two lines on a small phone, and be misread.
const LONGEST_LARGE = 13;

const useStyles = themedStyles(({ roles: { result } }) => ({
  panel: {
    paddingVertical: space.s,
    paddingHorizontal: space.m,
    backgroundColor: result.fill,
    borderLeftWidth: size.roleBar,
    borderLeftColor: result.ink,
  },
  title: { color: result.ink },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.s },
  number: { flexShrink: 1 },
  unit: { flexGrow: 1 },
}));

export const Answer = memo(function Answer({ title, text, unit, second, remark, testID }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.panel}>
      <Type variant="strong" style={styles.title}>
        {title}
      </Type>
      <View style={styles.line}>
        <Type
          variant={text.length > LONGEST_LARGE ? 'longAnswer' : 'answer'}
          testID={testID}
          style={styles.number}
          selectable
        >
          {text}
        </Type>
        <Type variant="key" style={styles.unit}>
          {unit}
        </Type>
        <Type soft>{second}</Type>
      </View>
      {remark ? <Type>{remark}</Type> : null}
    </View>
  );
});
