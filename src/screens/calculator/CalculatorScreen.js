import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Page } from '../../components/base/layout';
import { Workspace } from '../../components/entry/Workspace';
import { Thumbs, trackThumbs } from '../../components/touch/thumbs';
import { hasTwoColumns } from '../../styles/tokens';
import { CalculatorFields } from './CalculatorFields';
import { CalculatorHeader } from './CalculatorHeader';
import { CalculatorOutcome } from './CalculatorOutcome';
import { CalculatorPad } from './CalculatorPad';
import { CalculatorSave } from './CalculatorSave';
import { useCalculatorEvents } from './useCalculatorEvents';

/** Each part subscribes to just what it shows, so a key redraws one field and not the screen. */
export function CalculatorScreen({ navigation }) {
  const events = useCalculatorEvents();
  const isWide = hasTwoColumns(useWindowDimensions());
  const [thumbs] = useState(trackThumbs);
  const [isSaving, setIsSaving] = useState(false);
  const isOnTop = useIsFocused() && !isSaving;

  useEffect(
    () => navigation.addListener('beforeRemove', () => events.calculatorLeft()),
    [events, navigation],
  );

  const open = useCallback(
    (destination) => {
      if (destination !== 'Save') return navigation.navigate(destination);
      events.padClosed();
      return setIsSaving(true);
    },
    [events, navigation],
  );

  return (
    <Thumbs value={thumbs}>
      <Page {...thumbs.handlers}>
        <CalculatorHeader isWide={isWide} onBack={navigation.goBack} />
        <Workspace
          hasTwoColumns={isWide}
          fields={<CalculatorFields isOnTop={isOnTop} onOpen={open} />}
          outcome={<CalculatorOutcome />}
          pad={<CalculatorPad isOnTop={isOnTop} onOpen={open} />}
        />
      </Page>
      {/* Outside the page, or a touch on the dialog would bubble to the keys beneath it. */}
      {isSaving ? <CalculatorSave onClose={() => setIsSaving(false)} /> : null}
    </Thumbs>
  );
}
