import { memo } from 'react';
import { variableOf } from '../../hydraulics';
import { CONTROL_TEXT_SCALE, space } from '../../styles/tokens';
import { Fill } from '../base/layout';
import { View } from '../device/primitives';
import { Segments } from '../base/Segments';
import { Text } from '../base/Text';
import { ruled, themedStyles } from '../base/themedStyles';

const useStyles = themedStyles((theme) => ({
  rows: { gap: theme.size.gap, padding: theme.size.gap, paddingLeft: space.s, ...ruled(theme) },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  label: { minWidth: 30 },
}));

function SelectorRow(segments) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text variant="small" ink="soft" maxFontSizeMultiplier={CONTROL_TEXT_SCALE} style={styles.label}>
        {segments.label.replace(' ', '\n')}
      </Text>
      <Fill>
        <Segments isWide {...segments} />
      </Fill>
    </View>
  );
}

/** The unknown, and under it the structure's choice if it has one. */
export const SelectorRows = memo(function SelectorRows({ structure, solveFor, onUnknown, onChoices, ref }) {
  const { choice, choices } = structure;
  const unknowns = Object.keys(structure.unknowns).map((value) => {
    const { shortLabel } = variableOf(structure, value);
    return { value, label: shortLabel, spoken: `Solve for ${shortLabel}` };
  });
  return (
    <View ref={ref} collapsable={false} style={useStyles().rows}>
      <SelectorRow
        name="solve-for"
        label="Solve for"
        tone="result"
        options={unknowns}
        chosen={solveFor}
        onChoose={onUnknown}
      />
      {choice ? (
        <SelectorRow
          name={`choice-${choice.key}`}
          label={choice.label}
          options={Object.entries(choice.options).map(([value, { label }]) => ({ value, label }))}
          chosen={choices[choice.key]}
          onChoose={(value) => onChoices({ [choice.key]: value })}
        />
      ) : null}
    </View>
  );
});
