import { memo } from 'react';
import { shape, space } from '../../styles/tokens';
import { Text } from '../base/Text';
import { fillsOrWraps, ruled, themedStyles } from '../base/themedStyles';
import { View } from '../device/primitives';
import { Touchable } from '../touch/Touchable';

// Past this many characters, a verdict squeezed beside two buttons is taller than one above them.
const LONG_VERDICT = 80;

const useStyles = themedStyles((theme) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingHorizontal: space.s,
    ...ruled(theme),
  },
  way: { justifyContent: 'center', paddingHorizontal: space.s, maxWidth: '100%' },
  statement: fillsOrWraps(170),
  long: { flexBasis: 250 },
  verdict: { paddingVertical: space.xs, paddingLeft: space.s },
  meets: { backgroundColor: theme.raised },
  misses: { backgroundColor: theme.roles.invalid.fill, ...barOf(theme.roles.invalid) },
  unchecked: { backgroundColor: theme.caution.fill, ...barOf(theme.caution) },
  action: { textDecorationLine: 'underline' },
}));

function barOf({ ink }) {
  return { borderLeftWidth: shape.roleBar, borderLeftColor: ink, paddingLeft: space.s - shape.roleBar };
}

// A screen reader hears `spoken` last.
const OUTCOMES = {
  meets: { mark: '✓ ', ink: 'result', spoken: 'meets' },
  misses: { mark: '! ', ink: 'invalid', spoken: 'misses' },
  unchecked: { mark: '', ink: 'caution', spoken: 'not known whether it misses' },
};

function Verdict({ outcome, text, shortfall = text }) {
  const styles = useStyles();
  const { mark, ink, spoken } = OUTCOMES[outcome];
  return (
    <View
      testID="verdict"
      role="group"
      accessible
      aria-label={`${text}, ${spoken}`}
      style={[styles.statement, styles.verdict, text.length > LONG_VERDICT && styles.long]}
    >
      <Text variant="control" ink={ink}>
        {mark + shortfall}
        {shortfall === text ? null : <Text variant="unit">{text.slice(shortfall.length)}</Text>}
      </Text>
    </View>
  );
}

function Way({ label, isAction, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.way, style]}>
      <Text
        variant={isAction ? 'control' : 'unit'}
        ink={isAction ? 'plain' : 'soft'}
        style={isAction ? styles.action : undefined}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function LimitWays({ limits, areLimitsOpen, hasVerdict, events }) {
  const styles = useStyles();
  if (areLimitsOpen) {
    return (
      <>
        <Way testID="fold-limits" label="Hide limits" onPress={() => events.limitsFolded()} />
        {limits ? (
          <Way testID="clear-limits" label="Remove limits" onPress={() => events.limitsCleared()} />
        ) : null}
      </>
    );
  }
  const isStated = Boolean(limits) && !hasVerdict;
  const label = isStated ? `Limits: ${limits}` : limits ? 'Limits' : '+ Limits';
  return (
    <Way
      testID="open-limits"
      label={label}
      style={isStated ? styles.statement : undefined}
      onPress={() => events.limitsOpened()}
    />
  );
}

/** The one line under the rows: any verdict, and the ways to the limits and to each detail. */
export const ExtrasLine = memo(function ExtrasLine({
  verdict,
  limits,
  areLimitsOpen,
  resize,
  details,
  events,
}) {
  const styles = useStyles();
  if (limits === undefined && details.length === 0) return null;
  return (
    <View style={[styles.line, styles[verdict?.outcome]]}>
      {verdict ? <Verdict {...verdict} /> : null}
      {limits === undefined ? null : (
        <LimitWays
          limits={limits}
          areLimitsOpen={areLimitsOpen}
          hasVerdict={Boolean(verdict)}
          events={events}
        />
      )}
      {details.map(({ key, label }) => (
        <Way key={key} testID={`add-${key}`} label={`+ ${label}`} onPress={() => events.detailOpened(key)} />
      ))}
      {resize ? (
        <Way testID="size-for-full" isAction label={resize} onPress={() => events.sizeForFullChosen()} />
      ) : null}
    </View>
  );
});
