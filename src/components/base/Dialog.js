import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shape, space } from '../../styles/tokens';
import { View } from '../device/primitives';
import { Text } from './Text';
import { themedStyles } from './themedStyles';

const ORIENTATIONS = ['portrait', 'landscape'];

const useStyles = themedStyles((theme) => ({
  scrim: { flex: 1, backgroundColor: theme.scrim },
  margin: { paddingVertical: space.s, paddingHorizontal: space.l },
  sheet: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    gap: space.s,
    padding: space.l,
    borderRadius: shape.radius,
    backgroundColor: theme.page,
  },
}));

/** Sits near the top and scrolls, so that a keyboard hides none of it. */
export function Dialog({ title, onClose, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.margin}>
          <View style={styles.sheet}>
            <Text variant="title" role="heading" aria-level={2}>
              {title}
            </Text>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
