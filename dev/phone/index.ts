import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Alert } from 'react-native';

import { App } from '@/App';
import { createNativeServices } from '@/services/native/createNativeServices';

import {
  createBillingStandIn,
  PURCHASE_OUTCOMES,
  type PurchaseOutcome,
  STORE_DIALOG_TITLE,
} from '../billing/createBillingStandIn';

function chooseOutcome(): Promise<PurchaseOutcome> {
  return new Promise((resolve) => {
    const buttons = PURCHASE_OUTCOMES.map((outcome) => ({
      text: outcome,
      onPress: () => resolve(outcome),
    }));
    Alert.alert(STORE_DIALOG_TITLE, undefined, buttons);
  });
}

const nativeServices = createNativeServices();
const services = {
  ...nativeServices,
  billing: createBillingStandIn(nativeServices.secureStorage, chooseOutcome),
};

registerRootComponent(() => createElement(App, { services }));
