import { memo } from 'react';
import { variableOf } from '../../hydraulics';
import { CONTROL_TEXT_SCALE, space } from '../../styles/tokens';
import { Fill } from '../base/layout';
import { View } from '../device/primitives';
import { ChoiceSegments, Segments } from '../base/Segments';
import { Text } from '../base/Text';
import { ruled, themedStyles } from '../base/themedStyles';

const useStyles = themedStyles((theme) => ({
  rows: {
    gap: theme.size.gap,
    paddingVertical: theme.size.gap,
    paddingLeft: space.s,
    paddingRight: space.xs,
    ...ruled(theme),
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { minWidth: 30 },
}));

function SelectorRow({ label, children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text variant="small" ink="soft" maxFontSizeMultiplier={CONTROL_TEXT_SCALE} style={styles.label}>
        {label.replace(' ', '\n')}
      </Text>
      <Fill>{children}</Fill>
    </View>
  );
}

/** The unknown, and under it the structure's choices. */
export const SelectorRows = memo(function SelectorRows({ structure, solveFor, onUnknown, onChoices, ref }) {
  const { choicesAsked, choices, sizes } = structure;
  const unknowns = Object.keys(structure.unknowns).map((value) => {
    const { shortLabel } = variableOf(structure, value);
    return { value, label: shortLabel, spoken: `Solve for ${shortLabel}` };
  });
  return (
    <View ref={ref} collapsable={false} style={useStyles().rows}>
      <SelectorRow label="Solve for">
        <Segments
          isWide
          name="solve-for"
          label="Solve for"
          tone="result"
          options={unknowns}
          chosen={solveFor}
          onChoose={onUnknown}
        />
      </SelectorRow>
      {choicesAsked
        .filter(({ key }) => key !== sizes?.choiceKey)
        .map((choice) => (
          <SelectorRow key={choice.key} label={choice.label}>
            <ChoiceSegments choice={choice} choices={choices} onChoices={onChoices} />
          </SelectorRow>
        ))}
    </View>
  );
});
