import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { BasketScreen } from '../screens/basket/BasketScreen.js';
import { SplitScreen } from '../screens/basket/SplitScreen.js';
import { BranchScreen } from '../screens/branch/BranchScreen.js';
import { CategoryOrderScreen } from '../screens/list/CategoryOrderScreen.js';
import { MatchScreen } from '../screens/match/MatchScreen.js';
import { SearchScreen } from '../screens/scan/SearchScreen.js';
import { ChainsScreen } from '../screens/settings/ChainsScreen.js';
import { LocationScreen } from '../screens/settings/LocationScreen.js';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen.js';
import { AddressScreen } from '../screens/setup/AddressScreen.js';
import { DownloadScreen } from '../screens/setup/DownloadScreen.js';
import { WelcomeScreen } from '../screens/setup/WelcomeScreen.js';
import { selectIsFirstDownloadShown, selectLocation } from '../store/locationSlice.js';
import { TabNavigator } from './TabNavigator.js';

const Stack = createNativeStackNavigator();

function selectStage(state) {
  if (selectLocation(state) === null) {
    return 'setup';
  }
  return selectIsFirstDownloadShown(state) ? 'download' : 'main';
}

/** Each stage has its own screens, so finishing setup or deleting all data resets the stack. */
export function RootNavigator() {
  const stage = useSelector(selectStage);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {stage === 'setup' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
      {stage === 'download' && <Stack.Screen name="Download" component={DownloadScreen} />}
      {stage === 'main' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Match" component={MatchScreen} />
          <Stack.Screen name="CategoryOrder" component={CategoryOrderScreen} />
          <Stack.Screen name="Basket" component={BasketScreen} />
          <Stack.Screen name="Split" component={SplitScreen} />
          <Stack.Screen name="Branch" component={BranchScreen} />
        </>
      )}
      <Stack.Group navigationKey={stage}>
        <Stack.Screen name="Location" component={LocationScreen} />
        <Stack.Screen name="Address" component={AddressScreen} />
        <Stack.Screen name="Chains" component={ChainsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
