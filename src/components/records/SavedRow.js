import { memo, useRef } from 'react';
// Deprecated, but its successor needs Reanimated, a native library that nothing else here uses.
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { space } from '../../styles/tokens';
import { Button } from '../base/Button';
import { StructureIcon } from '../base/icons';
import { Fill } from '../base/layout';
import { View } from '../device/primitives';
import { Text } from '../base/Text';
import { ruled, themedStyles } from '../base/themedStyles';
import { Touchable } from '../touch/Touchable';

const UNSAVED_EDITS = 'Unsaved edits kept: open it to restore or discard them';

const useStyles = themedStyles((theme) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    backgroundColor: theme.page,
    ...ruled(theme),
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
    paddingLeft: space.l,
  },
  behind: {
    width: 96,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.roles.invalid.ink,
  },
}));

/** A swipe asks to delete. So does the bin, for those who cannot swipe. */
export const SavedRow = memo(function SavedRow({
  record,
  icon,
  outcome,
  miss,
  about,
  hasEdits,
  onOpen,
  onDelete,
}) {
  const styles = useStyles();
  const swipeable = useRef(null);

  function askToDelete() {
    swipeable.current.close();
    onDelete(record);
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      useNativeAnimations={false}
      onSwipeableOpen={askToDelete}
      renderRightActions={() => (
        <View aria-hidden style={styles.behind}>
          <Text variant="strong" ink="page">
            Delete
          </Text>
        </View>
      )}
    >
      <View style={styles.strip}>
        <Touchable
          testID="saved-row"
          aria-label={[record.name, outcome, miss, about, hasEdits && UNSAVED_EDITS]
            .filter(Boolean)
            .join(', ')}
          style={styles.content}
          onPress={() => onOpen(record)}
        >
          <StructureIcon icon={icon} />
          <Fill>
            <Text variant="strong">{record.name}</Text>
            <Text>{outcome}</Text>
            {miss ? <Text variant="unit" ink="invalid">{`! ${miss}`}</Text> : null}
            <Text variant="small" ink="soft">
              {about}
            </Text>
            {hasEdits ? (
              <Text variant="small" ink="caution">
                {UNSAVED_EDITS}
              </Text>
            ) : null}
          </Fill>
        </Touchable>
        <Button
          testID="saved-delete"
          tone="quiet"
          icon="bin"
          aria-label={`Delete ${record.name}`}
          onPress={askToDelete}
        />
      </View>
    </Swipeable>
  );
});
