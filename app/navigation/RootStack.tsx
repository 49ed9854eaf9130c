import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import { AddressesScreen, AddressFormScreen } from '@app/features/addresses';
import { AreaSelectScreen } from '@app/features/areas';
import { PhoneEntryScreen, PinVerifyScreen } from '@app/features/auth';
import { BookPickupScreen, CameraScreen } from '@app/features/booking';
import { HomeScreen } from '@app/features/home';
import {
  OrderDetailScreen,
  OrdersScreen,
  PhotoViewerScreen,
  ProblemReportScreen,
} from '@app/features/orders';
import {
  DeletionPendingScreen,
  DeletionReceivedScreen,
  ProfileScreen,
} from '@app/features/profile';
import { RateListScreen, RateSearchScreen } from '@app/features/rates';
import { type RootState, selectUser, useAppSelector } from '@app/redux';

import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

const NO_HEADER: NativeStackNavigationOptions = { headerShown: false };
const MODAL: NativeStackNavigationOptions = { presentation: 'modal' };
const FULL_SCREEN: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'fullScreenModal',
  animation: 'fade',
};

type Stage = 'signedOut' | 'deletionPending' | 'needsArea' | 'ready';

function selectStage(state: RootState): Stage {
  const user = selectUser(state);
  if (!user) {
    return 'signedOut';
  }
  if (user.deletionRequestedAt) {
    return 'deletionPending';
  }
  return user.areaId ? 'ready' : 'needsArea';
}

/** Each stage has its own routes, so a change of stage also clears the history. */
export function RootStack(): ReactElement {
  const stage = useAppSelector(selectStage);
  return (
    <Stack.Navigator
      screenOptions={{
        // On Android, ScreenHeader renders Paper's app bar instead.
        headerShown: Platform.OS === 'ios',
        headerBackButtonDisplayMode: 'minimal',
        headerShadowVisible: false,
      }}
    >
      {stage === 'signedOut' && (
        <>
          <Stack.Screen
            name="PhoneEntry"
            component={PhoneEntryScreen}
            options={NO_HEADER}
          />
          <Stack.Screen name="PinVerify" component={PinVerifyScreen} />
          <Stack.Screen
            name="DeletionReceived"
            component={DeletionReceivedScreen}
            options={NO_HEADER}
          />
        </>
      )}
      {stage === 'deletionPending' && (
        <Stack.Screen
          name="DeletionPending"
          component={DeletionPendingScreen}
          options={NO_HEADER}
        />
      )}
      {stage === 'needsArea' && (
        <Stack.Screen
          name="FirstAreaSelect"
          component={AreaSelectScreen}
          options={NO_HEADER}
        />
      )}
      {stage === 'ready' && (
        <>
          <Stack.Screen
            name="Home"
            component={HomeScreen}
            options={NO_HEADER}
          />
          <Stack.Screen name="AreaSelect" component={AreaSelectScreen} />
          <Stack.Screen name="RateList" component={RateListScreen} />
          <Stack.Screen name="RateSearch" component={RateSearchScreen} />
          <Stack.Screen name="BookPickup" component={BookPickupScreen} />
          <Stack.Screen
            name="Camera"
            component={CameraScreen}
            options={FULL_SCREEN}
          />
          <Stack.Screen name="Orders" component={OrdersScreen} />
          <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={FULL_SCREEN}
          />
          <Stack.Screen
            name="ProblemReport"
            component={ProblemReportScreen}
            options={MODAL}
          />
          <Stack.Screen name="Addresses" component={AddressesScreen} />
          <Stack.Screen
            name="AddressForm"
            component={AddressFormScreen}
            options={MODAL}
          />
          <Stack.Screen name="Profile" component={ProfileScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
