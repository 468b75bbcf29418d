import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsPadOpen } from '../store/calculator/selectors';
import { CalculatorScreen } from './calculator/CalculatorScreen';
import { HomeScreen } from './HomeScreen';
import { InfoScreen } from './InfoScreen';
import { linking } from './linking';
import { ReportScreen } from './ReportScreen';
import { RoughnessScreen } from './RoughnessScreen';
import { SavedScreen } from './SavedScreen';

const Stack = createStackNavigator();

// Each screen draws its own header. Without `flex`, a browser's card grows and never scrolls.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

// Only iOS has a swipe back. It starts up to 50 points from the edge, and would take a sliding tap on 7, 4, 1 or 0.
const selectCanSwipeBack = (state) => Platform.OS === 'ios' && !selectIsPadOpen(state);

export function Navigator() {
  // Waiting for these means that no structure opens in the wrong units, or without its work.
  const isLoaded = useSelector((state) => state.settings.isLoaded && state.drafts.isLoaded);
  const gestureEnabled = useSelector(selectCanSwipeBack);
  if (!isLoaded) return null;
  return (
    <NavigationContainer linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Calculator" component={CalculatorScreen} options={{ gestureEnabled }} />
        <Stack.Screen name="Roughness" component={RoughnessScreen} />
        <Stack.Screen name="Info" component={InfoScreen} />
        <Stack.Screen name="Saved" component={SavedScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
