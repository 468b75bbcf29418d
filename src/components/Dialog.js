import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { size, space } from '../styles/tokens';
import { Type } from './Type';

const Scrim = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${({ theme }) => theme.scrim};
`;

const Sheet = styled.View`
  width: 100%;
  max-width: 420px;
  align-self: center;
  gap: ${space.m}px;
  padding: ${space.l}px;
  border-radius: ${size.radius}px;
  background-color: ${({ theme }) => theme.page};
`;

/** Sits near the top and scrolls, so that a keyboard hides none of it. */
export function Dialog({ title, onClose, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Scrim behavior="padding">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ padding: space.l, paddingTop: top + size.row + space.s }}
        >
          <Sheet>
            <Type variant="title" role="heading" aria-level={2}>
              {title}
            </Type>
            {children}
          </Sheet>
        </ScrollView>
      </Scrim>
    </Modal>
  );
}
