import { memo, useRef } from 'react';
import { View } from 'react-native';
import { RectButton, Swipeable } from 'react-native-gesture-handler';
import styled, { useTheme } from 'styled-components/native';
import { space } from '../styles/tokens';
import { Button } from './Button';
import { StructureIcon } from './icons';
import { Fill, Row, ruled } from './layout';
import { Type } from './Type';

const Strip = styled(Row)`
  gap: 0;
  background-color: ${({ theme }) => theme.page};
  ${ruled};
`;

const Content = styled(Row)`
  gap: ${space.m}px;
  padding: ${space.s}px 0 ${space.s}px ${space.l}px;
`;

const Behind = styled.View`
  width: 96px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.roles.invalid.ink};
`;

/** A swipe asks to delete. So does the bin, for those who cannot swipe. */
export const SavedRow = memo(function SavedRow({ record, structure, outcome, date, onOpen, onDelete }) {
  const theme = useTheme();
  const swipeable = useRef(null);
  const about = `${structure.name}  ·  ${date}`;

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
        <Behind aria-hidden>
          <Type variant="strong" colour={theme.page}>
            Delete
          </Type>
        </Behind>
      )}
    >
      <Strip>
        <Fill>
          {/* Unlike Pressable, this button gives way to the swipe. */}
          <RectButton
            testID="saved-row"
            accessible
            accessibilityRole="button"
            accessibilityLabel={`${record.name}, ${outcome}, ${about}`}
            onPress={() => onOpen(record)}
          >
            <Content>
              <StructureIcon icon={structure.icon} />
              <Fill>
                <Type variant="strong">{record.name}</Type>
                <Type>{outcome}</Type>
                <Type variant="small" soft>
                  {about}
                </Type>
              </Fill>
            </Content>
          </RectButton>
        </Fill>
        <View style={{ paddingHorizontal: space.xs }}>
          <Button
            testID="saved-delete"
            tone="quiet"
            icon="bin"
            aria-label={`Delete ${record.name}`}
            onPress={askToDelete}
          />
        </View>
      </Strip>
    </Swipeable>
  );
});
