import { memo } from 'react';
import { CONTROL_TEXT_SCALE, space } from '../../styles/tokens';
import { View } from '../device/primitives';
import { Text } from '../base/Text';
import { themedStyles } from '../base/themedStyles';
import { Touchable } from '../touch/Touchable';

const useStyles = themedStyles(({ size }) => ({
  line: { flex: 1, justifyContent: 'center', minHeight: size.touch, paddingLeft: space.s },
}));

/** The answer as it is typed, or why Calc is off. A tap on a reason goes to its field. */
export const StatusLine = memo(function StatusLine({ text, tone, fieldKey, onFocus }) {
  const Surface = fieldKey ? Touchable : View;
  return (
    <Surface
      testID="pad-status"
      style={useStyles().line}
      {...(fieldKey && { onPress: () => onFocus(fieldKey) })}
    >
      <Text
        variant={tone === 'result' ? 'control' : 'unit'}
        ink={tone}
        numberOfLines={2}
        maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
      >
        {text}
      </Text>
    </Surface>
  );
});
