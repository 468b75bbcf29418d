import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useSelector } from 'react-redux';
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

export function Navigator() {
  // Waiting for the settings means that no structure opens in the wrong units.
  const isLoaded = useSelector((state) => state.settings.isLoaded);
  if (!isLoaded) return null;
  return (
    <NavigationContainer linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Calculator" component={CalculatorScreen} />
        <Stack.Screen name="Roughness" component={RoughnessScreen} />
        <Stack.Screen name="Info" component={InfoScreen} />
        <Stack.Screen name="Saved" component={SavedScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
