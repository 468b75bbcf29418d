import { memo } from 'react';
import { withUnit } from '../../hydraulics';
import { space } from '../../styles/tokens';
import { View } from '../device/primitives';
import { Text } from '../base/Text';
import { themedStyles } from '../base/themedStyles';
import { LiveRegion } from '../device/announcements';
import { AnswerSurface, RowName, UNIT_WIDTH, useRowStyles } from './rowParts';

// A longer number would break across two lines on a small phone, and be misread.
const LONGEST_LARGE = 13;

const useStyles = themedStyles(() => ({
  readings: { alignItems: 'flex-end', flexShrink: 1 },
  second: { paddingRight: UNIT_WIDTH },
  placeholder: { paddingRight: space.s },
}));

/** The unknown's green row, where the answer stands. */
export const AnswerRow = memo(function AnswerRow({
  name,
  title,
  remark,
  text,
  unit,
  second,
  placeholder,
  ref,
}) {
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const spoken = [title, text && withUnit(text, unit), second, remark].filter(Boolean).join(', ');
  return (
    <LiveRegion ref={ref} announcement={text ? spoken : undefined}>
      <AnswerSurface
        $role="result"
        testID={`field-${name}`}
        role="group"
        accessible
        aria-label={`${spoken}, result`}
        style={rowStyles.row}
      >
        <RowName title={title} remark={remark} remarkInk="result" />
        <View style={styles.readings}>
          <View style={rowStyles.amount}>
            {text ? (
              <Text
                variant={text.length > LONGEST_LARGE ? 'value' : 'answer'}
                testID={`value-${name}`}
                style={rowStyles.number}
                selectable
              >
                {text}
              </Text>
            ) : (
              <Text variant="unit" ink="result" style={styles.placeholder}>
                {placeholder}
              </Text>
            )}
            <Text variant="unit" ink="soft" style={rowStyles.unit}>
              {unit}
            </Text>
          </View>
          {second ? (
            <Text variant="unit" ink="soft" style={styles.second}>
              {second}
            </Text>
          ) : null}
        </View>
      </AnswerSurface>
    </LiveRegion>
  );
});
