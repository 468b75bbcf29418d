import { memo } from 'react';
import { withUnit } from '../../hydraulics';
import { space } from '../../styles/tokens';
import { View } from '../device/primitives';
import { Text } from '../base/Text';
import { themedStyles } from '../base/themedStyles';
import { LiveRegion } from '../device/announcements';
import { Amount, AnswerSurface, RowName, UNIT_WIDTH, useRowStyles, Was } from './rowParts';

// A longer number would break across two lines on a small phone, and be misread.
const LONGEST_LARGE = 13;

const useStyles = themedStyles(() => ({
  readings: { alignItems: 'flex-end', flexShrink: 1 },
  second: { paddingRight: UNIT_WIDTH },
  placeholder: { paddingRight: space.s },
}));

/** The unknown's row, where the answer stands. It is green unless there is no solution. */
export const AnswerRow = memo(function AnswerRow({
  name,
  title,
  remark,
  text,
  unit,
  second,
  was,
  placeholder,
  isFailed,
  ref,
}) {
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const spoken = [title, text ? withUnit(text, unit) : isFailed && placeholder, second, remark, was]
    .filter(Boolean)
    .join(', ');
  return (
    <LiveRegion ref={ref} announcement={text ? spoken : undefined}>
      <AnswerSurface
        $role={isFailed ? 'optional' : 'result'}
        testID={`field-${name}`}
        role="group"
        accessible
        aria-label={`${spoken}, result`}
        style={rowStyles.row}
      >
        <RowName title={title} remark={remark} remarkInk="result" />
        <View style={styles.readings}>
          <Amount unit={unit}>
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
              <Text variant="unit" ink={isFailed ? 'invalid' : 'result'} style={styles.placeholder}>
                {placeholder}
              </Text>
            )}
          </Amount>
          {second || was ? (
            <Text variant="unit" ink="soft" style={styles.second}>
              {was && second ? `${second}, ` : second}
              {was ? <Was name={name} was={was} /> : null}
            </Text>
          ) : null}
        </View>
      </AnswerSurface>
    </LiveRegion>
  );
});
